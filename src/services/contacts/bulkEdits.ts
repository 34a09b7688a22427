import { and, eq } from 'drizzle-orm'

import { listCadenceUpdates } from '@/services/contacts/contactUpdates'
import { isOneOf, selectRows } from '@/services/database/bulk'
import { contacts, contactTags } from '@/services/database/tables'
import type { Account } from '@/services/session/openAccount'
import { type Change, createRecord, deleteRecord, updateRecord } from '@/services/sync/changes'
import type { WriteResult } from '@/services/sync/recordWriter'
import type { Tier } from '@/types/contacts'
import { splitIntoChunks } from '@/utils/splitIntoChunks'

import { readTimezone } from './readTimezone'

/** Bounds the memory of one read, and lets the interface respond between reads. */
const BATCH_SIZE = 1000

/** Makes one write, so that the screens reload once, and a failure changes nobody. */
async function writeForContacts(
  account: Account,
  contactIds: readonly string[],
  listChanges: (batchIds: string[]) => Promise<Change[]>,
): Promise<WriteResult> {
  const changes: Change[] = []
  for (const batchIds of splitIntoChunks(contactIds, BATCH_SIZE)) {
    changes.push(...(await listChanges(batchIds)))
  }
  return account.records.write(changes)
}

export async function setContactTier(
  account: Account,
  contactIds: readonly string[],
  tier: Tier,
): Promise<WriteResult> {
  const timezone = await readTimezone(account)
  return writeForContacts(account, contactIds, async (batchIds) => {
    const rows = await selectRows(account.database, contacts, isOneOf(contacts.id, batchIds))
    // Picking the top or warm tier that an import assigned starts the deferred cadence.
    return rows
      .filter((contact) => contact.tier !== tier || (contact.isCadenceDeferred && tier !== 'other'))
      .flatMap((contact) => listCadenceUpdates(contact, { tier }, timezone))
  })
}

export function setContactsArchived(
  account: Account,
  contactIds: readonly string[],
  isArchived: boolean,
): Promise<WriteResult> {
  return writeForContacts(account, contactIds, async (batchIds) => {
    const rows = await account.database
      .select({ id: contacts.id })
      .from(contacts)
      .where(and(isOneOf(contacts.id, batchIds), eq(contacts.isArchived, !isArchived)))
    return rows.map(({ id }) => updateRecord('contacts', id, { isArchived }))
  })
}

function selectTagLinks({ database }: Account, contactIds: string[], tagId: string) {
  return database
    .select()
    .from(contactTags)
    .where(and(eq(contactTags.tagId, tagId), isOneOf(contactTags.contactId, contactIds)))
}

export function addTagToContacts(
  account: Account,
  contactIds: readonly string[],
  tagId: string,
): Promise<WriteResult> {
  return writeForContacts(account, contactIds, async (batchIds) => {
    const links = await selectTagLinks(account, batchIds, tagId)
    const taggedIds = new Set(links.map((link) => link.contactId))
    // Another device may have deleted a contact since the user chose it.
    const rows = await account.database
      .select({ id: contacts.id })
      .from(contacts)
      .where(isOneOf(contacts.id, batchIds))
    return rows
      .map(({ id }) => id)
      .filter((contactId) => !taggedIds.has(contactId))
      .map((contactId) => createRecord('contactTags', account.createId(), { contactId, tagId }))
  })
}

export function removeTagFromContacts(
  account: Account,
  contactIds: readonly string[],
  tagId: string,
): Promise<WriteResult> {
  return writeForContacts(account, contactIds, async (batchIds) => {
    const links = await selectTagLinks(account, batchIds, tagId)
    return links.map((link) => deleteRecord('contactTags', link.id))
  })
}

/** Cannot be undone: the server deletes each contact's history with it. */
export async function deleteContacts(
  account: Account,
  contactIds: readonly string[],
): Promise<void> {
  await account.records.write(contactIds.map((id) => deleteRecord('contacts', id)))
}
