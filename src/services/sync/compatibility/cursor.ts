import { z } from 'zod'

import type { Database, Queries } from '@/services/database/createDatabase'
import { deleteValue, readValue, writeValue } from '@/services/database/keyValueStore'
import { zSyncChanges } from '@/types/generated/zod.gen'

const CURSOR_KEY = 'sync.cursor'
const SCHEMA_KEY = 'sync.cursorSchema'

export function readCursor(queries: Queries): Promise<string | null> {
  return readValue(queries, CURSOR_KEY)
}

export function writeCursor(queries: Queries, cursor: string): Promise<void> {
  return writeValue(queries, CURSOR_KEY, cursor)
}

/**
 * A cursor passes the collections, fields and enum values that its release does not know, so a
 * release with another schema must pull everything again. The generated JSON Schema serves as the
 * version, because a number would depend on someone remembering to raise it.
 */
export async function discardOutdatedCursor(
  database: Database,
  schema: z.ZodType = zSyncChanges,
): Promise<void> {
  const schemaVersion = JSON.stringify(z.toJSONSchema(schema))
  if ((await readValue(database, SCHEMA_KEY)) === schemaVersion) return
  await database.runTransaction(async (transaction) => {
    await deleteValue(transaction, CURSOR_KEY)
    await writeValue(transaction, SCHEMA_KEY, schemaVersion)
  })
}
