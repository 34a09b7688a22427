import { useQuery, useQueryClient } from '@tanstack/react-query'

import { useAccount } from '@/hooks/session/useAccount'
import { useServices } from '@/hooks/session/useServices'
import { usePreference } from '@/hooks/settings/usePreference'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import type { ReminderPermission } from '@/services/device/reminders/reminderServices'

const PERMISSION_QUERY_KEY = ['reminderPermission']

type Reminder = {
  /** Undefined while the permission or the user's choice is loading. */
  permission: ReminderPermission | undefined
  isEnabled: boolean
  /** True until the user has made a choice, if the device can show a reminder. */
  shouldOffer: boolean
  /** Turning the reminder on shows the system's permission prompt if needed. */
  setIsEnabled: (isEnabled: boolean) => void
}

/** The morning reminder setting, which belongs to one account on one device. */
export function useReminder(): Reminder {
  const { reminders } = useServices()
  const queryClient = useQueryClient()
  const { showError } = useSnackbar()
  const [choice, setChoice] = usePreference(`reminder.${useAccount().userId}`)
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: reminders.getPermission,
  })

  return {
    permission: choice === undefined ? undefined : permission,
    isEnabled: choice === 'on' && permission === 'granted',
    shouldOffer: choice === null && (permission === 'granted' || permission === 'undetermined'),
    setIsEnabled: (isEnabled) => {
      setChoice(isEnabled ? 'on' : 'off')
      if (!isEnabled) return
      reminders
        .requestPermission()
        .then((result) => queryClient.setQueryData(PERMISSION_QUERY_KEY, result), showError)
    },
  }
}
