import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission'
import { useAccount } from '@/hooks/session/useAccount'
import { usePreference } from '@/hooks/settings/usePreference'
import type { NotificationSetting } from '@/services/device/reminders/reminderServices'
import { getChoiceKey, isNotificationEnabled } from '@/services/reminders/notificationSettings'

/** The notification after a meeting. It is on wherever the device allows it, until turned off. */
export function useMeetingPromptSetting(): NotificationSetting {
  const { permission, requestPermission } = useNotificationPermission()
  const [choice, setChoice] = usePreference(getChoiceKey('meetingPrompts', useAccount().userId))
  return {
    permission: choice === undefined ? undefined : permission,
    isEnabled: isNotificationEnabled('meetingPrompts', choice, permission),
    setIsEnabled(isEnabled) {
      setChoice(isEnabled ? 'on' : 'off')
      if (isEnabled) requestPermission()
    },
  }
}
