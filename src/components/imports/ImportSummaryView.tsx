import { StyleSheet, View } from 'react-native'

import { ImportIssueList } from '@/components/imports/ImportIssueList'
import { OverLimitCard } from '@/components/imports/OverLimitCard'
import { AppText } from '@/components/shared/content/AppText'
import { Card } from '@/components/shared/content/Card'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { SwitchRow } from '@/components/shared/fields/SwitchRow'
import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { DuplicateReviewLink } from '@/components/sources/DuplicateReviewLink'
import { spacing } from '@/constants/theme'
import { useSetDeferredCadence } from '@/hooks/imports/useImportSummary'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import type { ImportSummary } from '@/types/generated'
import { formatCount, formatNumber } from '@/utils/text'

function DeferredCadenceRow({ summary }: { summary: ImportSummary }) {
  const { showError } = useSnackbar()
  const { mutate, isPending, variables } = useSetDeferredCadence(summary.id)
  const isDeferred = isPending ? variables : summary.isCadenceDeferred
  const peopleText = formatCount(summary.deferredContactCount, 'person', 'people')
  return (
    <SwitchRow
      title="We'll introduce these people a few at a time"
      subtitle={
        isDeferred
          ? 'They fill spare places on Today, so your top clients come first.'
          : `Off: ${peopleText} will fall due together.`
      }
      value={isDeferred}
      isDisabled={isPending}
      onChange={(value) => mutate(value, { onError: showError })}
    />
  )
}

export function ImportSummaryView({ summary }: { summary: ImportSummary }) {
  const { createdCount, issues } = summary
  const isTable = summary.kind === 'network' || summary.kind === 'crm_csv'
  const counts = [
    { label: 'Added', count: createdCount },
    { label: 'Merged', count: summary.mergedCount },
    { label: 'Skipped', count: summary.skippedRowCount },
  ]
  return (
    <>
      <ScreenTitle
        title={
          createdCount > 0 ? `${formatCount(createdCount, 'person', 'people')} added` : 'Nobody new'
        }
        description={
          summary.mergedCount > 0
            ? 'Anyone you already had was merged, not added twice.'
            : undefined
        }
      />
      <Card style={styles.counts}>
        {counts.map(({ label, count }) => (
          <View key={label} accessible style={styles.count}>
            <AppText variant="caption">{label}</AppText>
            <AppText variant="heading">{formatNumber(count)}</AppText>
          </View>
        ))}
      </Card>
      {summary.overLimitContactCount > 0 && (
        <OverLimitCard contactCount={summary.overLimitContactCount} />
      )}
      {summary.deferredContactCount > 0 && (
        <RowGroup>
          <DeferredCadenceRow summary={summary} />
        </RowGroup>
      )}
      {summary.duplicatePairCount > 0 && (
        <RowGroup>
          <DuplicateReviewLink pairCount={summary.duplicatePairCount} />
        </RowGroup>
      )}
      <ImportIssueList
        label="Skipped"
        hasRowNumbers={isTable}
        issues={issues.filter((issue) => issue.isRowSkipped)}
      />
      <ImportIssueList
        label="Imported without a detail"
        hasRowNumbers={isTable}
        issues={issues.filter((issue) => !issue.isRowSkipped)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  count: { flexGrow: 1, gap: 2 },
})
