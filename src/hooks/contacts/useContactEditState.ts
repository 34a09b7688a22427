import type { UseQueryResult } from '@tanstack/react-query'

import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { useAccount } from '@/hooks/session/useAccount'
import { useServices } from '@/hooks/session/useServices'
import { useSyncStatus } from '@/hooks/sync/useSyncStatus'
import {
  buildContactEditStateQuery,
  type ContactEditState,
} from '@/services/contacts/readContactEditState'

/** Reads what the form starts from, once. `data` is null if `contactId` names no contact. */
export function useContactEditState(contactId?: string): UseQueryResult<ContactEditState | null> {
  const { userId } = useAccount()
  const { getDeviceLocale } = useServices()
  const hasCompletedFirstSync = useSyncStatus((status) => status.hasCompletedFirstSync)

  return useLocalQuery(
    buildContactEditStateQuery({
      contactId,
      userId,
      devicePhoneRegion: getDeviceLocale().phoneRegion,
    }),
    { gcTime: 0, enabled: !contactId || hasCompletedFirstSync },
  )
}
