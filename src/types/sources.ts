import type { SourceKind } from '@/types/contacts'
import type { RecordOf } from '@/types/records'

export type SourceConnection = RecordOf<'sourceConnections'>

/** The sources that the server reads from an account and refreshes. */
export type AccountKind = Extract<SourceKind, 'mail' | 'addressbook' | 'calendar'>

/** The sources that take a file. */
export type FileKind = Extract<SourceKind, 'network' | 'crm_csv' | 'addressbook'>

/** The origin of an exported file, which selects the instructions and the source kind. */
export type FileOrigin = 'linkedin' | 'crm' | 'vcard' | 'google' | 'outlook'

/** The ways to connect a calendar besides a CalDAV account. */
export type CalendarMethod = 'phone' | 'address' | 'file'
