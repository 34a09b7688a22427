import { eq, ne } from 'drizzle-orm'

import type { Database, Queries } from './createDatabase'
import type { LocalQuery } from './localQuery'
import { keyValues } from './syncTables'

/** Strings that belong to one account on one device, and are cleared on sign-out. */
export type KeyValueStore = {
  get: (key: string) => Promise<string | null>
  set: (key: string, value: string) => Promise<void>
  remove: (key: string) => Promise<void>
}

export async function readValue(queries: Queries, key: string): Promise<string | null> {
  const row = await queries.select().from(keyValues).where(eq(keyValues.key, key)).get()
  return row?.value ?? null
}

export function buildValueQuery(key: string): LocalQuery<string | null> {
  return {
    queryKey: ['keyValue', key],
    tables: ['keyValues'],
    read: (database) => readValue(database, key),
  }
}

/** Leaves an equal value alone, so that a pull without changes does not write to disk. */
export async function writeValue(queries: Queries, key: string, value: string): Promise<void> {
  await queries
    .insert(keyValues)
    .values({ key, value })
    .onConflictDoUpdate({
      target: keyValues.key,
      set: { value },
      setWhere: ne(keyValues.value, value),
    })
}

export async function deleteValue(queries: Queries, key: string): Promise<void> {
  await queries.delete(keyValues).where(eq(keyValues.key, key))
}

export function createKeyValueStore(database: Database): KeyValueStore {
  return {
    get: (key) => readValue(database, key),
    async set(key, value) {
      await writeValue(database, key, value)
      database.notifyChanged(['keyValues'])
    },
    async remove(key) {
      await deleteValue(database, key)
      database.notifyChanged(['keyValues'])
    },
  }
}
