import { desc } from 'drizzle-orm'

import { setContactsArchived, setContactTier } from '@/services/contacts/bulkEdits'
import { IS_UNSORTED } from '@/services/database/indexConditions'
import type { LocalQuery } from '@/services/database/localQuery'
import { contacts } from '@/services/database/tables'
import type { Account } from '@/services/session/openAccount'
import { updateRecord } from '@/services/sync/changes'
import type { WriteResult } from '@/services/sync/recordWriter'
import { readLastNotes } from '@/services/today/readLastNotes'
import type { Contact, SortChoice } from '@/types/contacts'

export type UnsortedContact = { contact: Contact; lastNote: string | null; unsortedCount: number }

export function buildUnsortedCountQuery(): LocalQuery<number> {
  return {
    queryKey: ['unsortedCount'],
    tables: ['contacts'],
    read: (database) => database.$count(contacts, IS_UNSORTED),
  }
}

/** The most relevant contact that the user has given no tier, or null if none is left. */
export function buildNextUnsortedQuery(): LocalQuery<UnsortedContact | null> {
  return {
    queryKey: ['nextUnsorted'],
    tables: ['contacts', 'touches', 'voiceNotes', 'extractions'],
    async read(database) {
      const [contact] = await database
        .select()
        .from(contacts)
        .where(IS_UNSORTED)
        .orderBy(desc(contacts.relevance), desc(contacts.lastTouchAt), contacts.sortName)
        .limit(1)
      if (!contact) return null
      const lastNote = (await readLastNotes(database, [contact.id])).get(contact.id) ?? null
      return { contact, lastNote, unsortedCount: await database.$count(contacts, IS_UNSORTED) }
    },
  }
}

export function sortContact(
  account: Account,
  contactId: string,
  choice: SortChoice,
): Promise<WriteResult> {
  if (choice === 'archive') return setContactsArchived(account, [contactId], true)
  if (choice === 'keep') {
    return account.records.write([updateRecord('contacts', contactId, { isTierConfirmed: true })])
  }
  return setContactTier(account, [contactId], choice)
}
