/** The device's own tables: the edit queue, the upload queue, sync bookkeeping and the search index. */
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core'

import type { ErrorBody } from '@/services/api/ApiError'
import type { AnyFields, AnyRecord, CollectionName } from '@/types/records'

/**
 * `pending` edits await their result. `local` edits are never sent: they predict what the server
 * derives, until a pull delivers it. `rejected` and `superseded` edits await the user's decision.
 */
export type EditStatus = 'pending' | 'local' | 'rejected' | 'superseded'

export type EditAction = 'create' | 'update' | 'delete' | 'undelete'

export const edits = sqliteTable(
  'edits',
  {
    sequence: integer().primaryKey(),
    editId: text().notNull(),
    /** Shared by the edits of one write. */
    batchId: text().notNull(),
    collection: text().$type<CollectionName>().notNull(),
    recordId: text().notNull(),
    action: text().$type<EditAction>().notNull(),
    fields: text({ mode: 'json' }).$type<AnyFields>().notNull(),
    /** The record before the edit; for a creation, the new record. */
    snapshot: text({ mode: 'json' }).$type<AnyRecord>(),
    status: text().$type<EditStatus>().notNull(),
    error: text({ mode: 'json' }).$type<ErrorBody>(),
    /** Set when the edit fails, because the cause may be that its contact is about to disappear. */
    contactName: text(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('editsByStatus').on(table.status, table.sequence),
    index('editsByRecord').on(table.recordId, table.sequence),
  ],
)

export type Edit = typeof edits.$inferSelect
export type NewEdit = typeof edits.$inferInsert

/** The server's state of each record that has pending or local edits; null if it has none. */
export const serverRecords = sqliteTable(
  'serverRecords',
  {
    collection: text().$type<CollectionName>().notNull(),
    id: text().notNull(),
    record: text({ mode: 'json' }).$type<AnyRecord>(),
  },
  (table) => [primaryKey({ columns: [table.collection, table.id] })],
)

/** The records that the running full pull has not delivered yet. */
export const staleRecords = sqliteTable(
  'staleRecords',
  {
    collection: text().$type<CollectionName>().notNull(),
    id: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.collection, table.id] })],
)

export type UploadRequest = {
  /** The API path that takes the multipart POST, such as `/voice-notes`. */
  path: string
  formFields: Record<string, string>
  file: { fieldName: string; blobKey: string; name: string; mimeType: string }
  /** The file is a recording that the device has not yet tried to transcribe. */
  needsTranscript?: boolean
}

export const uploads = sqliteTable('uploads', {
  /** The id of the record that the upload creates. */
  id: text().primaryKey(),
  collection: text().$type<CollectionName>().notNull(),
  contactId: text(),
  /** Names the upload after its contact is deleted. */
  contactName: text(),
  request: text({ mode: 'json' }).$type<UploadRequest>().notNull(),
  status: text().$type<'pending' | 'rejected'>().notNull(),
  error: text({ mode: 'json' }).$type<ErrorBody>(),
  createdAt: text().notNull(),
})

export type Upload = typeof uploads.$inferSelect

export const keyValues = sqliteTable('keyValues', {
  key: text().primaryKey(),
  value: text().notNull(),
})

/** The folded text of all of a contact's notes. The triggers of migration 003 keep it current. */
export const contactNotes = sqliteTable('contactNotes', {
  contactId: text().primaryKey(),
  searchText: text(),
})
