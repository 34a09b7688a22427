import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'

import type { RecordOf } from '@/types/records'

import { booleanColumn, enumColumn, recordColumns } from './columns'

export const users = sqliteTable('users', {
  ...recordColumns,
  email: text().notNull(),
  displayName: text().notNull(),
  voiceSample: text().notNull(),
  shortlistSize: integer().notNull(),
  shortlistHour: integer().notNull(),
  timezone: text().notNull(),
  phoneRegion: text().notNull(),
  isMorningEmailEnabled: booleanColumn(),
  allowedAssistantHost: text(),
  pausedSince: text(),
  pausedUntil: text(),
  plan: enumColumn<RecordOf<'users'>['plan']>().default('free'),
})

export const sourceConnections = sqliteTable('sourceConnections', {
  ...recordColumns,
  kind: enumColumn<RecordOf<'sourceConnections'>['kind']>(),
  status: enumColumn<RecordOf<'sourceConnections'>['status']>(),
  lastSyncAt: text(),
  error: text(),
  accountLabel: text(),
  processedCount: integer().notNull(),
  totalCount: integer().notNull(),
  createdCount: integer().notNull(),
  lastImportId: text(),
})

export const briefcaseFiles = sqliteTable('briefcaseFiles', {
  ...recordColumns,
  name: text().notNull(),
  mime: text().notNull(),
  sizeBytes: integer().notNull(),
})

export const draftTemplates = sqliteTable('draftTemplates', {
  ...recordColumns,
  name: text().notNull(),
  subject: text(),
  body: text().notNull(),
})
