/** Validates the records of a server that may be older or newer than this release. */
import { getTableColumns } from 'drizzle-orm'
import type { z } from 'zod'

import { getCollection } from '@/services/sync/collections'
import type { RecordStates } from '@/services/sync/recordRows'
import { zSyncChanges } from '@/types/generated/zod.gen'
import type { AnyFields, AnyRecord, CollectionName } from '@/types/records'
import { groupBy } from '@/utils/groupBy'

/** Returns the column's default, null if it is nullable, or else undefined. */
function getFallbackValue(name: CollectionName, field: string): unknown {
  const column = getTableColumns(getCollection(name).table)[field]
  return column?.default ?? (column?.notNull ? undefined : null)
}

/**
 * Replaces absent fields and unknown enum values, and throws `error` for any other issue.
 * Returns null if an unknown enum value has no replacement.
 */
function repairRecord(
  name: CollectionName,
  fields: AnyFields,
  error: z.ZodError,
): AnyRecord | null {
  const record = { ...fields }
  for (const [field, issues] of groupBy(error.issues, (issue) => String(issue.path[0]))) {
    const value = fields[field]
    const fallbackValue = getFallbackValue(name, field)
    const isUnknownEnumValue =
      value !== undefined && issues.every(({ code }) => code === 'invalid_value')
    if (isUnknownEnumValue && Array.isArray(value)) {
      record[field] = value.filter((_, index) => !issues.some(({ path }) => path[1] === index))
    } else if ((isUnknownEnumValue || value === undefined) && fallbackValue !== undefined) {
      record[field] = fallbackValue
    } else if (isUnknownEnumValue) {
      return null
    } else {
      throw error
    }
  }
  return record as AnyRecord
}

/** Returns null for a record that this release cannot represent, which hides it until an upgrade. */
export function parseRecord(name: CollectionName, fields: AnyFields): AnyRecord | null {
  const { data, error } = zSyncChanges.shape[name].element.safeParse(fields)
  return error ? repairRecord(name, fields, error) : data
}

export function parseRecords(name: CollectionName, records: AnyFields[]): RecordStates {
  return new Map(records.map((fields) => [String(fields.id), parseRecord(name, fields)]))
}
