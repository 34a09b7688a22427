import { FREE_LIMITS } from '@/constants/plans'
import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { readRecord } from '@/services/sync/recordRows'

import { countContacts } from './listContacts'
import { type ContactSnapshot, readContactSnapshot } from './saveContact'

export type ContactEditState = {
  /** Null for a new contact. */
  snapshot: ContactSnapshot | null
  phoneRegion: string
  /** The contact is new, and the free plan has no room for it. */
  isAtPlanLimit: boolean
}

type ContactEditOptions = {
  contactId: string | undefined
  userId: string
  devicePhoneRegion: string
}

async function readContactEditState(
  database: Queries,
  { contactId, userId, devicePhoneRegion }: ContactEditOptions,
): Promise<ContactEditState | null> {
  const user = await readRecord(database, 'users', userId)
  const phoneRegion = user?.phoneRegion ?? devicePhoneRegion
  if (contactId) {
    const snapshot = await readContactSnapshot(database, contactId)
    return snapshot && { snapshot, phoneRegion, isAtPlanLimit: false }
  }
  const isAtPlanLimit =
    user?.plan === 'free' && (await countContacts(database)) >= FREE_LIMITS.contacts
  return { snapshot: null, phoneRegion, isAtPlanLimit }
}

/** Declares no tables, because a reload would replace what the user is typing. */
export function buildContactEditStateQuery(
  options: ContactEditOptions,
): LocalQuery<ContactEditState | null> {
  return {
    queryKey: ['contactEditState', options.contactId],
    tables: [],
    read: (database) => readContactEditState(database, options),
  }
}
