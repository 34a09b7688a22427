import { DateSheet } from '@/components/shared/fields/DateSheet'
import { useUndoableWrite } from '@/hooks/data/useUndoableWrite'
import { useAccount } from '@/hooks/session/useAccount'
import { useToday } from '@/hooks/shared/useToday'
import { updateFollowUp } from '@/services/contacts/followUps'
import type { FollowUp } from '@/types/contacts'
import { formatWeekdayDate } from '@/utils/time/dates'

type RescheduleSheetProps = { followUp: FollowUp; isVisible: boolean; onClose: () => void }

export function RescheduleSheet({ followUp, ...sheetProps }: RescheduleSheetProps) {
  const account = useAccount()
  const today = useToday()
  const writeWithUndo = useUndoableWrite()

  function rescheduleFollowUp(dueDate: string) {
    const message = `Moved to ${formatWeekdayDate(dueDate, today)}`
    void writeWithUndo(updateFollowUp(account, followUp, { dueDate }), message)
  }

  return (
    <DateSheet
      {...sheetProps}
      title="Reschedule"
      subtitle={followUp.text}
      onSelect={rescheduleFollowUp}
    />
  )
}
