import { eq } from 'drizzle-orm'

import type { Queries } from '@/services/database/createDatabase'
import { contactTags } from '@/services/database/tables'
import type { Account } from '@/services/session/openAccount'
import { type Change, createRecord, deleteRecord } from '@/services/sync/changes'
import { readRecord } from '@/services/sync/recordRows'
import type { Contact } from '@/types/contacts'
import type { RecordOf } from '@/types/records'
import { computeNextDueDate } from '@/utils/contacts/cadence'

import type { ContactFormOutput } from './contactForm'
import { listContactUpdates } from './contactUpdates'
import { readTimezone } from './readTimezone'

/** A contact as it was when its form opened. */
export type ContactSnapshot = { contact: Contact; tagLinks: RecordOf<'contactTags'>[] }

export async function readContactSnapshot(
  database: Queries,
  contactId: string,
): Promise<ContactSnapshot | null> {
  const contact = await readRecord(database, 'contacts', contactId)
  if (!contact) return null
  const tagLinks = await database
    .select()
    .from(contactTags)
    .where(eq(contactTags.contactId, contactId))
  return { contact, tagLinks }
}

function listTagChanges(
  account: Account,
  contactId: string,
  tagLinks: ContactSnapshot['tagLinks'],
  tagIds: string[],
): Change[] {
  const removedLinks = tagLinks.filter((link) => !tagIds.includes(link.tagId))
  const addedTagIds = tagIds.filter((tagId) => !tagLinks.some((link) => link.tagId === tagId))
  return [
    ...removedLinks.map((link) => deleteRecord('contactTags', link.id)),
    ...addedTagIds.map((tagId) =>
      createRecord('contactTags', account.createId(), { contactId, tagId }),
    ),
  ]
}

/** Returns the id of the new contact. */
export async function createContact(
  account: Account,
  { tagIds, ...fields }: ContactFormOutput,
): Promise<string> {
  const id = account.createId()
  const createdAt = account.clock.now().toISOString()
  const timezone = await readTimezone(account)
  const nextDueAt = computeNextDueDate({ ...fields, createdAt, lastTouchAt: null }, timezone)
  await account.records.write([
    createRecord('contacts', id, fields, { nextDueAt }),
    ...listTagChanges(account, id, [], tagIds),
  ])
  return id
}

/** Writes only what differs from `snapshot`, so another device's edits of other fields stay. */
export async function updateContact(
  account: Account,
  { contact, tagLinks }: ContactSnapshot,
  { tagIds, ...fields }: ContactFormOutput,
): Promise<void> {
  await account.records.write([
    ...listContactUpdates(contact, fields, await readTimezone(account)),
    ...listTagChanges(account, contact.id, tagLinks, tagIds),
  ])
}
