import { useQuery, useQueryClient } from '@tanstack/react-query'

import { useServices } from '@/hooks/session/useServices'
import type { ContactsPermission } from '@/services/device/phoneContacts/phoneContactsService'

const QUERY_KEY = ['contactsPermission']

export function useContactsPermission(): {
  permission: ContactsPermission | undefined
  requestPermission: () => Promise<ContactsPermission>
} {
  const { phoneContacts } = useServices()
  const queryClient = useQueryClient()
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => phoneContacts.getPermission(),
  })

  async function requestPermission() {
    const result = await phoneContacts.requestPermission()
    queryClient.setQueryData(QUERY_KEY, result)
    return result
  }

  return { permission, requestPermission }
}
