import { isOneOf } from '@/services/database/bulk'
import type { Queries } from '@/services/database/createDatabase'
import type { Edit } from '@/services/database/syncTables'
import { contacts } from '@/services/database/tables'

/** Returns a field as the edit leaves it. */
export function getEditedValue(edit: Edit, field: string): unknown {
  return field in edit.fields ? edit.fields[field] : edit.snapshot?.[field]
}

/** Returns names by id, and skips values of `contactIds` that are not stored contacts. */
export async function readContactNames(
  queries: Queries,
  contactIds: unknown[],
): Promise<Record<string, string>> {
  const rows = await queries
    .select({ id: contacts.id, name: contacts.name })
    .from(contacts)
    .where(isOneOf(contacts.id, contactIds.map(String)))
  return Object.fromEntries(rows.map(({ id, name }) => [id, name]))
}

export async function addContactNames(queries: Queries, edits: Edit[]): Promise<Edit[]> {
  if (edits.length === 0) return []
  const getContactId = (edit: Edit): string => String(getEditedValue(edit, 'contactId'))
  const names = await readContactNames(queries, edits.map(getContactId))
  return edits.map((edit) => ({ ...edit, contactName: names[getContactId(edit)] ?? null }))
}
