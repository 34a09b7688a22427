import Archive from 'lucide-react-native/icons/archive'
import Clock from 'lucide-react-native/icons/clock'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { AppText } from '@/components/shared/content/AppText'
import { Card } from '@/components/shared/content/Card'
import { Notice } from '@/components/shared/feedback/Notice'
import { type ColorName, spacing } from '@/constants/theme'
import { useSetArchived } from '@/hooks/contacts/useSetArchived'
import { useUndoableWrite } from '@/hooks/data/useUndoableWrite'
import { useAccount } from '@/hooks/session/useAccount'
import { useTimezone, useToday } from '@/hooks/shared/useToday'
import { updateRecord } from '@/services/sync/changes'
import type { Contact } from '@/types/contacts'
import { formatCadence, TIER_LABELS } from '@/utils/contacts/cadence'
import { formatDueLabel, isContactDue } from '@/utils/contacts/dueLabels'
import { formatRelativeDate, formatWeekdayDate, toCalendarDate } from '@/utils/time/dates'

type StatisticProps = { label: string; value: string; color?: ColorName; spokenValue?: string }

function Statistic({ label, value, color, spokenValue = value }: StatisticProps) {
  return (
    <View accessible role="group" aria-label={`${label}: ${spokenValue}`} style={styles.statistic}>
      <AppText variant="caption">{label}</AppText>
      <AppText variant="subheading" color={color} style={styles.value}>
        {value}
      </AppText>
    </View>
  )
}

/** The contact's tier, last touch and due date, and whether it is archived or snoozed. */
export function ContactSchedule({ contact }: { contact: Contact }) {
  const { id, lastTouchAt, snoozedUntil, cadenceDays } = contact
  const { records } = useAccount()
  const writeWithUndo = useUndoableWrite()
  const setArchived = useSetArchived()
  const today = useToday()
  const timezone = useTimezone()
  const dueLabel = formatDueLabel(contact, today)
  const tierLabel = TIER_LABELS[contact.tier]

  function endSnooze() {
    const change = updateRecord('contacts', id, { snoozedUntil: null })
    void writeWithUndo(records.write([change]), 'Snooze ended')
  }

  return (
    <>
      <Card isPadded={false} style={styles.card}>
        <Statistic
          label="Tier"
          value={cadenceDays ? `${tierLabel} · ${cadenceDays} days` : tierLabel}
          spokenValue={`${tierLabel}, ${formatCadence(contact)}`}
        />
        <Statistic
          label="Last touch"
          value={
            lastTouchAt
              ? formatRelativeDate(toCalendarDate(lastTouchAt, timezone), today)
              : 'Not yet'
          }
        />
        <Statistic
          label="Next due"
          value={
            contact.isArchived || contact.isCadenceDeferred
              ? dueLabel
              : formatRelativeDate(contact.nextDueAt, today)
          }
          spokenValue={dueLabel}
          color={isContactDue(contact, today) ? 'accentText' : undefined}
        />
      </Card>
      {contact.isArchived && (
        <Notice
          icon={Archive}
          color="tierOther"
          text="Archived, so never suggested"
          action={
            <Button
              label="Unarchive"
              variant="text"
              onPress={() => void setArchived(contact, false)}
            />
          }
        />
      )}
      {!contact.isArchived && snoozedUntil !== null && snoozedUntil > today && (
        <Notice
          icon={Clock}
          color="tierOther"
          text={`Snoozed until ${formatWeekdayDate(snoozedUntil, today)}`}
          action={<Button label="End snooze" variant="text" onPress={endSnooze} />}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  statistic: { flexGrow: 1, gap: 2 },
  value: { fontSize: 16 },
})
