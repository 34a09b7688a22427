import type { Edit } from '@/services/database/syncTables'
import { getColumnDefaults } from '@/services/sync/recordRows'
import type { AnyFields } from '@/types/records'

/**
 * An older server applies an edit without the fields that it does not know. Returns those fields
 * as a rejected update, so that their text stays readable and can be restored after an upgrade.
 */
export function findIgnoredEdit(edit: Edit, serverRecord: AnyFields): Edit | null {
  const unknownEntries = Object.entries(edit.fields).filter(([field]) => !(field in serverRecord))
  if (unknownEntries.length === 0) return null

  const defaults = getColumnDefaults(edit.collection)
  const fields = Object.fromEntries(
    unknownEntries.filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(defaults[field]),
    ),
  )
  const fieldNames = Object.keys(fields)
  if (fieldNames.length === 0) return null

  const message = `the server does not store ${fieldNames.join(', ')} in ${edit.collection}`
  const error = { code: 'field_not_supported', message, details: {} }
  return { ...edit, action: 'update', fields, status: 'rejected', error }
}
