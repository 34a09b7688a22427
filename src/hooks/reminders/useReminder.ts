import { useAccount } from '@/hooks/session/useAccount'
import { usePreference } from '@/hooks/settings/usePreference'
import type { NotificationSetting } from '@/services/device/reminders/reminderServices'
import { getChoiceKey, isNotificationEnabled } from '@/services/reminders/notificationSettings'

import { useNotificationPermission } from './useNotificationPermission'

type Reminder = NotificationSetting & {
  /** True until the user has made a choice, if the device can show a reminder. */
  shouldOffer: boolean
}

/** The morning reminder setting, which belongs to one account on one device. */
export function useReminder(): Reminder {
  const { permission, requestPermission } = useNotificationPermission()
  const [choice, setChoice] = usePreference(getChoiceKey('reminder', useAccount().userId))

  return {
    permission: choice === undefined ? undefined : permission,
    isEnabled: isNotificationEnabled('reminder', choice, permission),
    shouldOffer: choice === null && (permission === 'granted' || permission === 'undetermined'),
    setIsEnabled: (isEnabled) => {
      setChoice(isEnabled ? 'on' : 'off')
      if (isEnabled) requestPermission()
    },
  }
}
