import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core'

import * as tables from '@/services/database/tables'
import { computeContactColumns, computeNoteColumns } from '@/services/search/searchColumns'
import type { AnyFields, CollectionName, RecordOf } from '@/types/records'

type RecordTable = SQLiteTable & { id: SQLiteColumn }

export type Collection<Record = AnyFields> = {
  /** The row type must cover the server's record, so a new server field fails the type check. */
  table: RecordTable & { $inferSelect: Record }
  /** Maps each reference field to its collection. Deleting a parent deletes this record. */
  parents?: { [Field in keyof Record]?: CollectionName }
  /** The server accepts `deletedAt: null` for a deleted record. */
  canUndelete?: boolean
  /** Computes the columns that exist only on the device. */
  computeColumns?(record: Record): AnyFields
}

const COLLECTIONS: { [Name in CollectionName]: Collection<RecordOf<Name>> } = {
  users: { table: tables.users },
  contacts: { table: tables.contacts, computeColumns: computeContactColumns },
  tags: { table: tables.tags },
  contactTags: {
    table: tables.contactTags,
    canUndelete: true,
    parents: { contactId: 'contacts', tagId: 'tags' },
  },
  savedFilters: { table: tables.savedFilters },
  touches: {
    table: tables.touches,
    canUndelete: true,
    parents: { contactId: 'contacts' },
    computeColumns: ({ note }) => computeNoteColumns(note),
  },
  followUps: {
    table: tables.followUps,
    canUndelete: true,
    parents: { contactId: 'contacts' },
    computeColumns: ({ text }) => computeNoteColumns(text),
  },
  shortlists: { table: tables.shortlists },
  shortlistItems: {
    table: tables.shortlistItems,
    parents: { shortlistId: 'shortlists', contactId: 'contacts' },
  },
  signals: { table: tables.signals, parents: { contactId: 'contacts' } },
  voiceNotes: {
    table: tables.voiceNotes,
    parents: { contactId: 'contacts' },
    computeColumns: ({ transcript }) => computeNoteColumns(transcript),
  },
  noteContacts: {
    table: tables.noteContacts,
    canUndelete: true,
    parents: { contactId: 'contacts' },
  },
  extractions: {
    table: tables.extractions,
    canUndelete: true,
    parents: { voiceNoteId: 'voiceNotes', contactId: 'contacts' },
    computeColumns: ({ accepted, text }) => computeNoteColumns(accepted ? text : null),
  },
  drafts: { table: tables.drafts, parents: { contactId: 'contacts' } },
  draftTemplates: { table: tables.draftTemplates, canUndelete: true },
  briefcaseFiles: { table: tables.briefcaseFiles },
  sourceConnections: { table: tables.sourceConnections },
  duplicatePairs: {
    table: tables.duplicatePairs,
    parents: { contactId: 'contacts', otherContactId: 'contacts' },
  },
  meetings: { table: tables.meetings },
  contactSuggestions: { table: tables.contactSuggestions },
  wins: { table: tables.wins, canUndelete: true, parents: { contactId: 'contacts' } },
}

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[]

export function getCollection(name: CollectionName): Collection {
  return COLLECTIONS[name]
}
