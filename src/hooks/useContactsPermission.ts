import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'
import { AppState } from 'react-native'

import { useServices } from '@/hooks/useServices'
import type { ContactsPermission } from '@/services/device/phoneContacts/phoneContactsService'

const QUERY_KEY = ['contactsPermission']

export function useContactsPermission(): {
  permission: ContactsPermission | undefined
  requestPermission: () => Promise<ContactsPermission>
} {
  const { phoneContacts } = useServices()
  const queryClient = useQueryClient()
  const { data: permission, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => phoneContacts.getPermission(),
  })

  // The user changes the permission in the system settings, while the app is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refetch()
    })
    return () => subscription.remove()
  }, [refetch])

  async function requestPermission() {
    const result = await phoneContacts.requestPermission()
    queryClient.setQueryData(QUERY_KEY, result)
    return result
  }

  return { permission, requestPermission }
}
