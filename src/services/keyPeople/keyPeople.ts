import { and, desc, eq } from 'drizzle-orm'

import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { contacts } from '@/services/database/tables'
import { TIER_RANK } from '@/services/keyPeople/tierRank'
import { buildSearchConditions } from '@/services/search/searchConditions'
import type { Contact, Tier } from '@/types/contacts'
import type { EvidenceSource } from '@/utils/contacts/evidenceLabels'

/** A row of the picker: a contact on this device, or one that the server lists. */
export type PickerContact = Pick<Contact, 'id' | 'name' | 'title' | 'company'> &
  EvidenceSource & {
    /** `other` if the contact is not one of the key people. */
    savedTier: Tier
  }

/** A tier that an import assigned is no pick while the contact's cadence is deferred. */
export function toPickerContact(
  contact: Omit<PickerContact, 'savedTier'> & Pick<Contact, 'tier' | 'isCadenceDeferred'>,
): PickerContact {
  return { ...contact, savedTier: contact.isCadenceDeferred ? 'other' : contact.tier }
}

/** The matching contacts on this device: key people first, then the most relevant. */
export function buildPickerContactsQuery(
  searchText: string,
  limit: number,
): LocalQuery<PickerContact[]> {
  return {
    queryKey: ['pickerContacts', searchText, limit],
    tables: ['contacts'],
    async read(database) {
      const search = await buildSearchConditions(database, searchText)
      const rows = await database
        .select()
        .from(contacts)
        .where(and(eq(contacts.isArchived, false), search?.matchesFields))
        .orderBy(TIER_RANK, desc(contacts.relevance), contacts.sortName, contacts.id)
        .limit(limit)
      return rows.map(toPickerContact)
    },
  }
}

export type KeyPeopleCounts = { top: number; warm: number }

function countKeyPeople(database: Queries, tier: Tier): Promise<number> {
  return database.$count(
    contacts,
    and(
      eq(contacts.tier, tier),
      eq(contacts.isCadenceDeferred, false),
      eq(contacts.isArchived, false),
    ),
  )
}

export function buildKeyPeopleCountsQuery(): LocalQuery<KeyPeopleCounts> {
  return {
    queryKey: ['keyPeopleCounts'],
    tables: ['contacts'],
    read: async (database) => ({
      top: await countKeyPeople(database, 'top'),
      warm: await countKeyPeople(database, 'warm'),
    }),
  }
}
