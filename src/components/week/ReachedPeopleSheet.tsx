import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/shared/buttons/IconButton'
import { AppText } from '@/components/shared/content/AppText'
import { spacing } from '@/constants/theme'
import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import type { SheetControl } from '@/hooks/week/useSheetSelection'
import { buildReachedPeopleQuery, listWeekStartDates } from '@/services/week/reach'
import {
  describeReachedPerson,
  formatPersonCount,
  formatWeekName,
  formatWeekRange,
} from '@/services/week/weekLabels'
import type { WeekContext } from '@/types/week'

import { ListSheet } from './ListSheet'
import { PersonRow } from './PersonRow'

type ReachedPeopleSheetProps = SheetControl & {
  startDate: string
  context: WeekContext
  onSelect: (startDate: string) => void
}

/** Its arrows reach every week at full target size, which a phone's narrow bars cannot offer. */
export function ReachedPeopleSheet(props: ReachedPeopleSheetProps) {
  const { startDate, context, onSelect, ...control } = props
  const query = useLocalQuery(buildReachedPeopleQuery(startDate, context.timezone), {
    enabled: control.isVisible,
  })
  const startDates = listWeekStartDates(context.weekStartDate)
  const earlierDate = startDates.findLast((date) => date < startDate)
  const laterDate = startDates.find((date) => date > startDate)

  return (
    <ListSheet
      {...control}
      title={formatWeekName(startDate, context)}
      subtitle={query.data ? `${formatPersonCount(query.data.length)} reached` : ' '}
      items={query.data}
      query={query}
      getKey={({ person }) => person.id}
      renderItem={(entry) => (
        <PersonRow person={entry.person} subtitle={describeReachedPerson(entry, context)} />
      )}
      emptyMessage="A quiet week."
      footer={
        <View style={styles.stepper}>
          <IconButton
            icon={ChevronLeft}
            label="Earlier week"
            isRepeatable
            isDisabled={!earlierDate}
            onPress={() => earlierDate && onSelect(earlierDate)}
          />
          <AppText variant="control" aria-live="polite" style={styles.range}>
            {formatWeekRange(startDate, context.today)}
          </AppText>
          <IconButton
            icon={ChevronRight}
            label="Later week"
            isRepeatable
            isDisabled={!laterDate}
            onPress={() => laterDate && onSelect(laterDate)}
          />
        </View>
      }
    />
  )
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  range: { flex: 1, textAlign: 'center' },
})
