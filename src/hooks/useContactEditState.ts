import type { UseQueryResult } from '@tanstack/react-query'

import { FREE_LIMITS } from '@/constants/plans'
import { countContacts } from '@/services/contacts/listContacts'
import { type ContactSnapshot, readContactSnapshot } from '@/services/contacts/saveContact'
import { readRecord } from '@/services/sync/recordRows'

import { useAccount } from './useAccount'
import { useLocalQuery } from './useLocalQuery'
import { useServices } from './useServices'
import { useSyncStatus } from './useSyncStatus'

export type ContactEditState = {
  /** Null for a new contact. */
  snapshot: ContactSnapshot | null
  phoneRegion: string
  /** The contact is new, and the free plan has no room for it. */
  isAtPlanLimit: boolean
}

/**
 * Reads what the form starts from, once: a later change must not replace what the user is typing.
 * `data` is null if `contactId` names no contact.
 */
export function useContactEditState(contactId?: string): UseQueryResult<ContactEditState | null> {
  const { userId } = useAccount()
  const { getDeviceLocale } = useServices()
  const hasCompletedFirstSync = useSyncStatus((status) => status.hasCompletedFirstSync)

  return useLocalQuery({
    queryKey: ['contactEditState', contactId],
    tables: [],
    gcTime: 0,
    enabled: !contactId || hasCompletedFirstSync,
    async read(database) {
      const user = await readRecord(database, 'users', userId)
      const phoneRegion = user?.phoneRegion ?? getDeviceLocale().phoneRegion
      if (contactId) {
        const snapshot = await readContactSnapshot(database, contactId)
        return snapshot && { snapshot, phoneRegion, isAtPlanLimit: false }
      }
      const isAtPlanLimit =
        user?.plan === 'free' && (await countContacts(database)) >= FREE_LIMITS.contacts
      return { snapshot: null, phoneRegion, isAtPlanLimit }
    },
  })
}
