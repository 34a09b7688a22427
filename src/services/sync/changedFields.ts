import type { AnyFields, RecordOf, WritableCollectionName, WritableFieldsOf } from '@/types/records'

import { type Change, updateRecord } from './changes'

/** Returns the entries of `values` that differ from `initialValues`, compared as JSON. */
export function pickChangedFields<Values extends AnyFields>(
  initialValues: AnyFields,
  values: Values,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([field, value]) =>
      value !== undefined && JSON.stringify(value) !== JSON.stringify(initialValues[field]),
  )
  return Object.fromEntries(changedEntries) as Partial<Values>
}

/**
 * Returns an update of the `values` that differ from `record`, or no change if none does.
 * Sending an unchanged field would overwrite another device's edit of it.
 */
export function updateChangedFields<Name extends WritableCollectionName>(
  collection: Name,
  record: RecordOf<Name>,
  values: Partial<WritableFieldsOf<Name>>,
): Change[] {
  const changedFields = pickChangedFields(record, values)
  if (Object.keys(changedFields).length === 0) return []
  return [updateRecord(collection, record.id, changedFields as typeof values)]
}
