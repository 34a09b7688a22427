import { and, inArray, sql } from 'drizzle-orm'

import { deleteContacts } from '@/services/contacts/bulkEdits'
import { isOneOf } from '@/services/database/bulk'
import { edits, uploads } from '@/services/database/syncTables'
import type { Account } from '@/services/session/openAccount'

/**
 * Deletes the contacts with whatever is unsent about them: recordings, failed edits and half-typed
 * text. When another device deletes a contact these stay instead, for the user to decide on.
 */
export async function eraseContacts(
  account: Account,
  contactIds: readonly string[],
): Promise<void> {
  const { database } = account
  const unsentUploads = await database
    .select({ id: uploads.id })
    .from(uploads)
    .where(isOneOf(uploads.contactId, contactIds))
  for (const { id } of unsentUploads) await account.uploads.discard(id)

  // A refused creation has no row for the deletion to cascade to.
  const parentId = sql`coalesce(${edits.fields} ->> 'contactId', ${edits.snapshot} ->> 'contactId')`
  await database
    .delete(edits)
    .where(and(inArray(edits.status, ['rejected', 'superseded']), isOneOf(parentId, contactIds)))
  account.unsavedInputs.removeForContacts(contactIds)
  await deleteContacts(account, contactIds)
}
