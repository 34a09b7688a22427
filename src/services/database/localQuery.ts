import type { Queries, TableName } from './createDatabase'

/** A read of the device's database for `useLocalQuery`. It is declared beside its reader. */
export type LocalQuery<Data> = {
  /** Identifies the result in the cache: a name, then the reader's arguments. */
  queryKey: readonly unknown[]
  /** The tables that `read` selects from. The query reloads when one of them changes. */
  tables: readonly TableName[]
  /** Must not resolve to undefined; use null for a missing row. */
  read: (database: Queries) => PromiseLike<Data>
}
