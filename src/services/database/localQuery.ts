import type { Queries, TableName } from './createDatabase'

/** A read of the device's database for `useLocalQuery`. It is declared beside its reader. */
export type LocalQuery<Data> = {
  /** Identifies the result in the cache: a name, then the reader's arguments. */
  queryKey: readonly unknown[]
  /** The tables that `read` selects from. The query reloads when one of them changes. */
  tables: readonly TableName[]
  /**
   * Set if `read` needs only Today's list and the records of these contacts. During a long first
   * sync it then runs if the preview holds them; other queries wait for the last page.
   */
  previewContactIds?: readonly string[]
  /** Must not resolve to undefined; use null for a missing row. */
  read: (database: Queries) => PromiseLike<Data>
}
