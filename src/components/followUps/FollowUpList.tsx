import { FlashList } from '@shopify/flash-list'
import { StyleSheet, View } from 'react-native'

import { NotesToReview } from '@/components/notes/NotesToReview'
import { RowGroupItem } from '@/components/shared/content/RowGroup'
import { SectionLabel } from '@/components/shared/content/SectionLabel'
import { spacing } from '@/constants/theme'
import { useDoubleTapGuard } from '@/hooks/shared/useDoubleTapGuard'
import { useScreenPadding } from '@/hooks/shared/useScreenPadding'
import { useToday } from '@/hooks/shared/useToday'
import { type DueGroup, getDueGroup } from '@/services/followUps/dueGroups'
import type { OpenFollowUp } from '@/services/followUps/readOpenFollowUps'
import { groupBy } from '@/utils/groupBy'
import { formatNumber } from '@/utils/text'

import { type FollowUpActions, FollowUpListRow } from './FollowUpListRow'

type ListItem =
  | { type: 'heading'; key: string; label: string }
  | { type: 'row'; key: string; entry: OpenFollowUp; isFirst: boolean; isLast: boolean }

const GROUP_LABELS: Record<DueGroup, string> = {
  overdue: 'Overdue',
  thisWeek: 'This week',
  later: 'Later',
  undated: 'No date',
}

/** `entries` are ordered by due date, which is also the order of the groups. */
function buildListItems(entries: OpenFollowUp[], today: string): ListItem[] {
  const groups = groupBy(entries, ({ followUp }) => getDueGroup(followUp.dueDate, today))
  return [...groups].flatMap(([group, groupEntries]): ListItem[] => [
    {
      type: 'heading',
      key: group,
      label: `${GROUP_LABELS[group]} · ${formatNumber(groupEntries.length)}`,
    },
    ...groupEntries.map((entry, index) => ({
      type: 'row' as const,
      key: entry.followUp.id,
      entry,
      isFirst: index === 0,
      isLast: index === groupEntries.length - 1,
    })),
  ])
}

export function FollowUpList({
  entries,
  ...actions
}: FollowUpActions & { entries: OpenFollowUp[] }) {
  const today = useToday()
  const padding = useScreenPadding()
  const runOnce = useDoubleTapGuard()

  function renderItem({ item }: { item: ListItem }) {
    if (item.type === 'heading') {
      return (
        <View style={styles.heading}>
          <SectionLabel>{item.label}</SectionLabel>
        </View>
      )
    }
    return (
      <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
        <FollowUpListRow entry={item.entry} today={today} guardToggle={runOnce} {...actions} />
      </RowGroupItem>
    )
  }

  return (
    <FlashList
      data={buildListItems(entries, today)}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      // The list would otherwise scroll along with a rescheduled first row.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
      ListHeaderComponent={NotesToReview}
      renderItem={renderItem}
    />
  )
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.lg, paddingBottom: 10 } })
