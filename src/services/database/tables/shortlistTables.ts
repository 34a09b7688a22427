import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'

import type { RecordOf } from '@/types/records'

import { booleanColumn, enumColumn, recordColumns } from './columns'

export const shortlists = sqliteTable(
  'shortlists',
  {
    ...recordColumns,
    date: text().notNull(),
  },
  (table) => [index('shortlistsByDate').on(table.date)],
)

export const shortlistItems = sqliteTable(
  'shortlistItems',
  {
    ...recordColumns,
    shortlistId: text().notNull(),
    contactId: text().notNull(),
    date: text().notNull(),
    rank: integer().notNull(),
    reason: enumColumn<RecordOf<'shortlistItems'>['reason']>(),
    state: enumColumn<RecordOf<'shortlistItems'>['state']>(),
    snoozedUntil: text(),
  },
  (table) => [
    index('shortlistItemsByDate').on(table.date, table.rank),
    index('shortlistItemsByShortlist').on(table.shortlistId, table.rank),
    index('shortlistItemsByContact').on(table.contactId, table.date),
  ],
)

export const signals = sqliteTable(
  'signals',
  {
    ...recordColumns,
    contactId: text().notNull(),
    type: enumColumn<RecordOf<'signals'>['type']>(),
    kind: enumColumn<RecordOf<'signals'>['kind']>(),
    summary: text().notNull(),
    opener: text().notNull(),
    detectedAt: text().notNull(),
    read: booleanColumn(),
    dismissed: booleanColumn(),
  },
  (table) => [
    index('signalsByContact').on(table.contactId, table.detectedAt),
    index('signalsByState').on(table.dismissed, table.read, table.detectedAt),
  ],
)
