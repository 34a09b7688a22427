import Bell from 'lucide-react-native/icons/bell'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { ButtonRow } from '@/components/shared/buttons/ButtonRow'
import { Card } from '@/components/shared/content/Card'
import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'
import { useReminder } from '@/hooks/reminders/useReminder'
import { useUser } from '@/hooks/settings/useUser'
import { formatHour } from '@/utils/time/dates'

/** Offers the morning reminder until the user has answered once. */
export function ReminderPrompt() {
  const { shouldOffer, setIsEnabled } = useReminder()
  const user = useUser()
  if (!shouldOffer || !user) return null

  return (
    <Card isPadded={false}>
      <ListRow
        title="Want a daily reminder?"
        subtitle={`One notification at ${formatHour(user.shortlistHour)}, when your list is ready.`}
        leading={<IconTile icon={Bell} color="accentText" />}
      />
      <View style={styles.actions}>
        <ButtonRow>
          <Button label="Not now" variant="quiet" onPress={() => setIsEnabled(false)} />
          <Button label="Remind me" variant="secondary" onPress={() => setIsEnabled(true)} />
        </ButtonRow>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: 14, paddingBottom: 14 },
})
