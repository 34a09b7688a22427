import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'

import { booleanColumn, jsonColumn, recordColumns } from './columns'

export const meetings = sqliteTable(
  'meetings',
  {
    ...recordColumns,
    title: text().notNull(),
    startsAt: text().notNull(),
    endsAt: text().notNull(),
    contactIds: jsonColumn<string[]>().default([]),
    isReviewed: booleanColumn(),
  },
  (table) => [index('meetingsByStart').on(table.startsAt)],
)

export const contactSuggestions = sqliteTable('contactSuggestions', {
  ...recordColumns,
  name: text().notNull(),
  email: text().notNull(),
  meetingCount: integer().notNull(),
  lastMetAt: text().notNull(),
  isDismissed: booleanColumn(),
})
