import { useNavigation } from '@react-navigation/native'
import PartyPopper from 'lucide-react-native/icons/party-popper'
import { ScrollView, StyleSheet } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { SORT_CHOICE_STYLES, SORT_CHOICES } from '@/constants/sortChoices'
import { useOverPlanLimitCount } from '@/hooks/billing/useOverPlanLimitCount'
import { useGoBack } from '@/hooks/navigation/useGoBack'
import { useScreenPadding } from '@/hooks/shared/useScreenPadding'
import type { SortDecision } from '@/hooks/triage/useQuickSort'
import { formatCount, formatNumber, joinPresent } from '@/utils/text'

function formatTotals(decisions: SortDecision[]): string {
  const totals = SORT_CHOICES.map((choice) => {
    const count = decisions.filter((decision) => decision.choice === choice).length
    return count > 0 ? `${SORT_CHOICE_STYLES[choice].label} ${formatNumber(count)}` : null
  })
  return joinPresent(totals, ' · ')
}

function formatTitle(hasDecisions: boolean, hasOverPlanLimitContacts: boolean): string {
  if (hasOverPlanLimitContacts) return 'Your active contacts are sorted'
  return hasDecisions ? 'Everyone is sorted' : 'Nobody to sort'
}

export function SortFinished({ decisions }: { decisions: SortDecision[] }) {
  const navigation = useNavigation()
  const goBack = useGoBack()
  const padding = useScreenPadding()
  const overPlanLimitCount = useOverPlanLimitCount()
  const hasDecisions = decisions.length > 0
  const hasOverPlanLimitContacts = overPlanLimitCount > 0
  const waitingText = hasOverPlanLimitContacts
    ? `${formatCount(overPlanLimitCount, 'more person is', 'more people are')} waiting on the free plan.`
    : null
  const message = joinPresent([formatTotals(decisions), waitingText], '\n')
  return (
    <ScrollView contentContainerStyle={[styles.content, padding]}>
      <EmptyState
        icon={PartyPopper}
        color="success"
        title={formatTitle(hasDecisions, hasOverPlanLimitContacts)}
        message={message || 'People you import next will show up here.'}
      >
        <Button label="Done" hasArrow onPress={goBack} />
        {hasOverPlanLimitContacts && (
          <Button
            label="Choose who's active"
            variant="secondary"
            onPress={() => navigation.navigate('ActiveContacts')}
          />
        )}
        {!hasDecisions && !hasOverPlanLimitContacts && (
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
