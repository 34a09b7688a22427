import { NotificationSwitchRow } from '@/components/reminders/NotificationSwitchRow'
import { useMeetingPromptSetting } from '@/hooks/meetings/useMeetingPromptSetting'

export function MeetingPromptSettingsRow() {
  return (
    <NotificationSwitchRow
      title="Remind me after meetings"
      subtitle="A notification that asks how it went"
      setting={useMeetingPromptSetting()}
    />
  )
}
