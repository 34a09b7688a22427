import { integer, text } from 'drizzle-orm/sqlite-core'

export const recordColumns = {
  id: text().primaryKey(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  deletedAt: text(),
  version: integer().notNull().default(0),
}

/** The record's folded text, or null if it has none to search. */
export const searchColumns = { searchText: text() }

export const booleanColumn = () => integer({ mode: 'boolean' }).notNull().default(false)
export const enumColumn = <Value extends string>() => text().$type<Value>().notNull()
export const jsonColumn = <Value>() => text({ mode: 'json' }).$type<Value>().notNull()
