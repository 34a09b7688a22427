import { useNavigation } from '@react-navigation/native'
import Radio from 'lucide-react-native/icons/radio'

import { Button } from '@/components/shared/buttons/Button'
import { EmptyState } from '@/components/shared/feedback/EmptyState'

export function NoSignals({ hasNetworkData }: { hasNetworkData: boolean }) {
  const navigation = useNavigation()
  return (
    <EmptyState
      icon={Radio}
      color="signal"
      title="No signals yet"
      message={
        hasNetworkData
          ? 'Birthdays show up on the day. Promotions and new jobs show up when you import a newer LinkedIn export.'
          : "Import your LinkedIn connections once a month, and we'll tell you who was promoted or changed jobs."
      }
    >
      <Button
        label={hasNetworkData ? 'Import a newer export' : 'Import connections'}
        variant={hasNetworkData ? 'secondary' : 'primary'}
        onPress={() => navigation.navigate('ImportFile', { origin: 'linkedin' })}
      />
    </EmptyState>
  )
}
