import { useReminder } from '@/hooks/reminders/useReminder'

import { NotificationSwitchRow } from './NotificationSwitchRow'

export function ReminderSettingsRow() {
  return (
    <NotificationSwitchRow
      title="Daily reminder"
      subtitle="A notification when your list is ready"
      setting={useReminder()}
    />
  )
}
