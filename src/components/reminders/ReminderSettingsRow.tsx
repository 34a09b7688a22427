import { Linking } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { ListRow } from '@/components/shared/content/ListRow'
import { SwitchRow } from '@/components/shared/fields/SwitchRow'
import { useReminder } from '@/hooks/reminders/useReminder'

const TITLE = 'Daily reminder'

export function ReminderSettingsRow() {
  const { permission, isEnabled, setIsEnabled } = useReminder()

  if (permission === 'unavailable') {
    return <ListRow title={TITLE} subtitle="Turn it on in the phone app" />
  }
  if (permission === 'denied') {
    return (
      <ListRow
        title={TITLE}
        subtitle="Notifications are off for Warmlist"
        subtitleColor="accentText"
        actions={
          <Button
            label="Settings"
            accessibilityLabel="Open notification settings"
            variant="secondary"
            onPress={() => void Linking.openSettings()}
          />
        }
      />
    )
  }
  return (
    <SwitchRow
      title={TITLE}
      subtitle="A notification when your list is ready"
      value={isEnabled}
      onChange={setIsEnabled}
    />
  )
}
