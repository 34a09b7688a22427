import { useNavigation } from '@react-navigation/native'
import Lock from 'lucide-react-native/icons/lock'

import { Button } from '@/components/shared/buttons/Button'
import { EmptyState } from '@/components/shared/feedback/EmptyState'

export function LockedSignals() {
  const navigation = useNavigation()
  return (
    <EmptyState
      icon={Lock}
      color="signal"
      title="Signals come with Pro"
      message="Hear when someone is promoted, changes jobs or has a birthday, with an opening line ready to send."
    >
      <Button
        label="Unlock signals"
        hasArrow
        onPress={() => navigation.navigate('Paywall', { limit: 'signals' })}
      />
    </EmptyState>
  )
}
