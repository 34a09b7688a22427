import { isSameYear, parseISO } from 'date-fns'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import { StyleSheet } from 'react-native'

import { Touchable } from '@/components/shared/buttons/Touchable'
import { Icon } from '@/components/shared/content/Icon'
import { Pill } from '@/components/shared/content/Pill'
import { type ColorName, layout } from '@/constants/theme'
import { type DueGroup, getDueGroup } from '@/services/followUps/dueGroups'
import type { FollowUp } from '@/types/contacts'
import { formatShortDate, formatWeekdayDate } from '@/utils/time/dates'

type DueDateButtonProps = { followUp: FollowUp; today: string; onPress: () => void }

const GROUP_COLORS: Record<DueGroup, ColorName> = {
  overdue: 'error',
  thisWeek: 'accentText',
  later: 'textSecondary',
  undated: 'textSecondary',
}

/** A date in another year drops its weekday, to fit a small phone. */
function formatDueDate(dueDate: string, today: string): string {
  if (dueDate === today) return 'Today'
  const isThisYear = isSameYear(parseISO(dueDate), parseISO(today))
  return isThisYear ? formatWeekdayDate(dueDate, today) : formatShortDate(dueDate, today)
}

export function DueDateButton({ followUp: { text, dueDate }, today, onPress }: DueDateButtonProps) {
  const group = getDueGroup(dueDate, today)
  const dateLabel = dueDate && formatDueDate(dueDate, today)
  return (
    <Touchable
      aria-label={`Reschedule: ${text}, ${dateLabel ?? 'no date'}${group === 'overdue' ? ', overdue' : ''}`}
      onPress={onPress}
      style={styles.button}
    >
      {dateLabel ? (
        <Pill label={dateLabel} color={GROUP_COLORS[group]} />
      ) : (
        <Icon icon={CalendarPlus} color={GROUP_COLORS[group]} />
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minWidth: layout.touchTarget,
    minHeight: layout.touchTarget,
    maxWidth: '55%',
    paddingHorizontal: 14,
  },
})
