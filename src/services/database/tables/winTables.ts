import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core'

import { recordColumns } from './columns'

export const wins = sqliteTable(
  'wins',
  {
    ...recordColumns,
    contactId: text().notNull(),
    text: text().notNull(),
    wonOn: text().notNull(),
    /** A decimal such as "1200.5". */
    amount: text(),
    currency: text(),
  },
  (table) => [index('winsByContact').on(table.contactId, table.wonOn)],
)
