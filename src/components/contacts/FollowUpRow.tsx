import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { CheckMark } from '@/components/shared/content/CheckMark'
import { Icon } from '@/components/shared/content/Icon'
import { Pill } from '@/components/shared/content/Pill'
import { DateSheet } from '@/components/shared/fields/DateSheet'
import { type ColorName, layout, spacing } from '@/constants/theme'
import { useUndoableWrite } from '@/hooks/data/useUndoableWrite'
import { useAccount } from '@/hooks/session/useAccount'
import { useToday } from '@/hooks/shared/useToday'
import { updateFollowUp } from '@/services/contacts/followUps'
import type { FollowUp } from '@/types/contacts'
import { countDaysBetween, formatWeekdayDate } from '@/utils/time/dates'

type FollowUpRowProps = {
  followUp: FollowUp
  /** Shown below the text where the contact is not obvious. */
  contactName?: string
  /** Called when the text is pressed. */
  onPress: () => void
  /** From `useDoubleTapGuard`, in a list that a completed follow-up leaves. */
  guardToggle?: (toggle: () => void) => void
}

const HIGHLIGHTED_DAY_COUNT = 7

function getDueDateColor(dueDate: string, today: string): ColorName {
  if (dueDate < today) return 'error'
  return countDaysBetween(today, dueDate) <= HIGHLIGHTED_DAY_COUNT ? 'accentText' : 'textSecondary'
}

/** A follow-up whose checkbox completes it and whose date reschedules it, both with Undo. */
export function FollowUpRow({ followUp, contactName, onPress, guardToggle }: FollowUpRowProps) {
  const { text, dueDate, done } = followUp
  const account = useAccount()
  const today = useToday()
  const writeWithUndo = useUndoableWrite()
  const [isRescheduling, setIsRescheduling] = useState(false)
  const dateLabel = dueDate && (dueDate === today ? 'Today' : formatWeekdayDate(dueDate, today))
  const isOverdue = dueDate !== null && dueDate < today

  function toggleDone() {
    const message = done ? 'Follow-up reopened' : 'Follow-up done'
    void writeWithUndo(updateFollowUp(account, followUp, { done: !done }), message)
  }

  function rescheduleFollowUp(date: string) {
    const message = `Moved to ${formatWeekdayDate(date, today)}`
    void writeWithUndo(updateFollowUp(account, followUp, { dueDate: date }), message)
  }

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={`Done: ${text}`}
        aria-checked={done}
        onPress={guardToggle ? () => guardToggle(toggleDone) : toggleDone}
        style={styles.checkbox}
      >
        <CheckMark isChecked={done} />
      </Touchable>
      <Touchable onPress={onPress} style={styles.text}>
        <AppText color={done ? 'textSecondary' : 'textPrimary'} style={done && styles.doneText}>
          {text}
        </AppText>
        {contactName ? <AppText variant="secondary">{contactName}</AppText> : null}
      </Touchable>
      {!done && (
        <Touchable
          aria-label={`Reschedule: ${text}, ${dateLabel ?? 'no date'}${isOverdue ? ', overdue' : ''}`}
          onPress={() => setIsRescheduling(true)}
          style={styles.date}
        >
          {dueDate && dateLabel ? (
            <Pill label={dateLabel} color={getDueDateColor(dueDate, today)} />
          ) : (
            <Icon icon={CalendarPlus} color="textSecondary" />
          )}
        </Touchable>
      )}
      <DateSheet
        isVisible={isRescheduling}
        title="Reschedule"
        subtitle={text}
        onSelect={rescheduleFollowUp}
        onClose={() => setIsRescheduling(false)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: 48 },
  checkbox: { width: 48, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1, justifyContent: 'center', paddingVertical: spacing.md },
  doneText: { textDecorationLine: 'line-through' },
  date: {
    justifyContent: 'center',
    minWidth: layout.touchTarget,
    maxWidth: '45%',
    paddingHorizontal: 14,
  },
})
