import { useQuery, useQueryClient } from '@tanstack/react-query'

import { useServices } from '@/hooks/session/useServices'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import type { ReminderPermission } from '@/services/device/reminders/reminderServices'

const QUERY_KEY = ['reminderPermission']

export function useNotificationPermission(): {
  permission: ReminderPermission | undefined
  requestPermission: () => void
} {
  const { reminders } = useServices()
  const queryClient = useQueryClient()
  const { showError } = useSnackbar()
  const { data: permission } = useQuery({ queryKey: QUERY_KEY, queryFn: reminders.getPermission })

  function requestPermission() {
    reminders
      .requestPermission()
      .then((result) => queryClient.setQueryData(QUERY_KEY, result), showError)
  }

  return { permission, requestPermission }
}
