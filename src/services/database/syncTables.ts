/** The device's own tables: the edit queue, the upload queue and sync bookkeeping. */
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'

import type { ErrorBody } from '@/services/api/ApiError'
import type { AnyFields, AnyRecord, CollectionName } from '@/types/records'

/**
 * `pending` edits await their result. `local` edits are never sent: they predict what the server
 * derives, until a pull delivers it. `rejected` and `superseded` edits await the user's decision.
 */
export type EditStatus = 'pending' | 'local' | 'rejected' | 'superseded'

export type EditAction = 'create' | 'update' | 'delete' | 'undelete'

export const edits = sqliteTable('edits', {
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
})

export type Edit = typeof edits.$inferSelect
export type NewEdit = typeof edits.$inferInsert

/** The server's state of each record that has pending or local edits; null if it has none. */
export const serverRecords = sqliteTable('serverRecords', {
  collection: text().$type<CollectionName>().notNull(),
  id: text().notNull(),
  record: text({ mode: 'json' }).$type<AnyRecord>(),
})

/** The records that the running full pull has not delivered yet. */
export const staleRecords = sqliteTable('staleRecords', {
  collection: text().$type<CollectionName>().notNull(),
  id: text().notNull(),
})

export type UploadRequest = {
  /** The API path that takes the multipart POST, such as `/voice-notes`. */
  path: string
  formFields: Record<string, string>
  file: { fieldName: string; blobKey: string; name: string; mimeType: string }
}

export const uploads = sqliteTable('uploads', {
  /** The id of the record that the upload creates. */
  id: text().primaryKey(),
  collection: text().$type<CollectionName>().notNull(),
  contactId: text(),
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
