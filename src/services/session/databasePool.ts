import type { DatabasePool } from './platform'

/** A phone stores any number of databases. */
export const databasePool: DatabasePool | null = null
