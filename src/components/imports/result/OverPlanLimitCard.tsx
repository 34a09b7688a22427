import { useNavigation } from '@react-navigation/native'

import { Button } from '@/components/shared/buttons/Button'
import { formatCount } from '@/utils/text'

import { SummaryCard } from './SummaryCard'

export function OverPlanLimitCard({ contactCount }: { contactCount: number }) {
  const navigation = useNavigation()
  return (
    <SummaryCard
      title={`${formatCount(contactCount, 'contact is', 'contacts are')} waiting`}
      message="Your free plan is full, so we started with the people you seem closest to. Nothing is lost."
    >
      <Button
        label="See Pro"
        variant="secondary"
        onPress={() => navigation.navigate('Paywall', { limit: 'contacts' })}
      />
      <Button
        label="Choose who's active"
        variant="secondary"
        onPress={() => navigation.navigate('ActiveContacts')}
      />
    </SummaryCard>
  )
}
