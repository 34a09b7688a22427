/**
 * One table per synced collection. They hold live records only: a deleted record has no row.
 * There are no foreign keys, because a pull can deliver a child before its parent. A column's
 * default also replaces a value that an older server omits, or that this release does not know.
 */
export * from './accountTables'
export * from './activityTables'
export * from './calendarTables'
export * from './contactTables'
export * from './shortlistTables'
export * from './winTables'
