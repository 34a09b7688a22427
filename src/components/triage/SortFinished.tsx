import { useNavigation } from '@react-navigation/native'
import PartyPopper from 'lucide-react-native/icons/party-popper'
import { ScrollView, StyleSheet } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { SORT_CHOICE_STYLES, SORT_CHOICES } from '@/constants/sortChoices'
import { useGoBack } from '@/hooks/navigation/useGoBack'
import { useScreenPadding } from '@/hooks/shared/useScreenPadding'
import type { SortDecision } from '@/hooks/triage/useQuickSort'
import { formatNumber, joinPresent } from '@/utils/text'

function formatTotals(decisions: SortDecision[]): string {
  const totals = SORT_CHOICES.map((choice) => {
    const count = decisions.filter((decision) => decision.choice === choice).length
    return count > 0 ? `${SORT_CHOICE_STYLES[choice].label} ${formatNumber(count)}` : null
  })
  return joinPresent(totals, ' · ')
}

export function SortFinished({ decisions }: { decisions: SortDecision[] }) {
  const navigation = useNavigation()
  const goBack = useGoBack()
  const padding = useScreenPadding()
  return (
    <ScrollView contentContainerStyle={[styles.content, padding]}>
      <EmptyState
        icon={PartyPopper}
        color="success"
        title={decisions.length > 0 ? 'Everyone is sorted' : 'Nobody to sort'}
        message={formatTotals(decisions) || 'People you import next will show up here.'}
      >
        <Button label="Done" hasArrow onPress={goBack} />
        {decisions.length === 0 && (
          <Button
            label="Import contacts"
            variant="secondary"
            onPress={() => navigation.navigate('Sources')}
          />
        )}
      </EmptyState>
    </ScrollView>
  )
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } })
