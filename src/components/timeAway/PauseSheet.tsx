import ListChecks from 'lucide-react-native/icons/list-checks'
import { useState } from 'react'

import { Button } from '@/components/shared/buttons/Button'
import { Chip, ChipRow } from '@/components/shared/buttons/Chip'
import { Notice } from '@/components/shared/feedback/Notice'
import { DateField } from '@/components/shared/fields/DateField'
import { Sheet, type SheetProps } from '@/components/shared/overlays/Sheet'
import { useUndoableWrite } from '@/hooks/data/useUndoableWrite'
import { useOpenFollowUps } from '@/hooks/followUps/useOpenFollowUps'
import { useAccount } from '@/hooks/session/useAccount'
import { useOpenCount } from '@/hooks/shared/useOpenCount'
import { useToday } from '@/hooks/shared/useToday'
import { useTimeAway } from '@/hooks/timeAway/useTimeAway'
import { endPause, MAX_PAUSE_DAY_COUNT, pauseUntil } from '@/services/timeAway/timeAway'
import { formatCount } from '@/utils/text'
import { addCalendarDays, formatWeekdayDate } from '@/utils/time/dates'

import { PhoneReminderNotice } from './PhoneReminderNotice'

const PRESETS = [
  { label: '3 days', dayCount: 3 },
  { label: '1 week', dayCount: 7 },
  { label: '2 weeks', dayCount: 14 },
  { label: '1 month', dayCount: 30 },
]
const INITIAL_DAY_COUNT = 7

type PauseSheetProps = Pick<SheetProps, 'isVisible' | 'onClose'>

function DueBeforeReturnNotice({ returnDate }: { returnDate: string }) {
  const dueCount = useOpenFollowUps().data?.filter(
    ({ followUp: { owner, dueDate } }) =>
      owner === 'user' && dueDate !== null && dueDate < returnDate,
  ).length
  if (!dueCount) return null
  const text = `${formatCount(dueCount, 'follow-up')} of yours ${dueCount === 1 ? 'is' : 'are'} due before then. We'll bring ${dueCount === 1 ? 'it' : 'them'} up when you're back.`
  return <Notice icon={ListChecks} text={text} />
}

function PauseForm({ isVisible, onClose }: PauseSheetProps) {
  const account = useAccount()
  const today = useToday()
  const timeAway = useTimeAway()
  const writeWithUndo = useUndoableWrite()
  const [returnDate, setReturnDate] = useState(
    timeAway.status === 'paused' ? timeAway.until : addCalendarDays(today, INITIAL_DAY_COUNT),
  )
  const minimumDate = addCalendarDays(today, 1)
  const maximumDate = addCalendarDays(today, MAX_PAUSE_DAY_COUNT)
  const isValid = returnDate >= minimumDate && returnDate <= maximumDate
  const untilText = `until ${formatWeekdayDate(returnDate, today)}`

  function savePause() {
    onClose()
    void writeWithUndo(pauseUntil(account, timeAway, returnDate, today), `Paused ${untilText}`)
  }

  function resume(since: string) {
    onClose()
    void writeWithUndo(endPause(account, since, today), 'Pause ended')
  }

  return (
    <Sheet
      isVisible={isVisible}
      title="Time away"
      subtitle="No lists, reminders or emails until you're back. Then, one summary."
      onClose={onClose}
      onSubmit={isValid ? savePause : undefined}
      footer={
        <Button
          label={isValid ? `Pause ${untilText}` : 'Pause'}
          hasArrow
          isDisabled={!isValid}
          onPress={savePause}
        />
      }
    >
      <ChipRow>
        {PRESETS.map(({ label, dayCount }) => {
          const date = addCalendarDays(today, dayCount)
          return (
            <Chip
              key={label}
              role="radio"
              size="large"
              label={label}
              isSelected={date === returnDate}
              onPress={() => setReturnDate(date)}
            />
          )
        })}
      </ChipRow>
      <DateField
        label="Back on"
        error={isValid ? undefined : 'Choose a date from tomorrow, up to a year ahead'}
        value={returnDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onChange={setReturnDate}
      />
      {isValid && <DueBeforeReturnNotice returnDate={returnDate} />}
      <PhoneReminderNotice />
      {timeAway.status === 'paused' && (
        <Button label="End the pause now" variant="quiet" onPress={() => resume(timeAway.since)} />
      )}
    </Sheet>
  )
}

/** Starts a pause, or changes the end of the current one. */
export function PauseSheet(props: PauseSheetProps) {
  return <PauseForm key={useOpenCount(props.isVisible)} {...props} />
}
