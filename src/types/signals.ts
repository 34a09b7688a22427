import type { Contact } from './contacts'
import type { RecordOf } from './records'

export type Signal = RecordOf<'signals'>

export type SignalWithContact = Signal & {
  contactName: string
  contactTier: Contact['tier']
  contactTitle: string | null
  contactCompany: string | null
}
