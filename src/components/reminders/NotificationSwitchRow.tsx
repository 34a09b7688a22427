import { Linking } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { ListRow } from '@/components/shared/content/ListRow'
import { SwitchRow } from '@/components/shared/fields/SwitchRow'
import type { NotificationSetting } from '@/services/device/reminders/reminderServices'

type NotificationSwitchRowProps = { title: string; subtitle: string; setting: NotificationSetting }

export function NotificationSwitchRow({ title, subtitle, setting }: NotificationSwitchRowProps) {
  if (setting.permission === 'unavailable') {
    return <ListRow title={title} subtitle="Turn it on in the phone app" />
  }
  if (setting.permission === 'denied') {
    return (
      <ListRow
        title={title}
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
      title={title}
      subtitle={subtitle}
      value={setting.isEnabled}
      onChange={setting.setIsEnabled}
    />
  )
}
