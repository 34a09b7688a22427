import { useUndoableWrite } from '@/hooks/data/useUndoableWrite'
import { useAccount } from '@/hooks/session/useAccount'
import { useOpenCount } from '@/hooks/shared/useOpenCount'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { useTimezone } from '@/hooks/shared/useToday'
import { deleteTouch, type TouchDetails, updateTouch } from '@/services/contacts/touches'
import type { Touch } from '@/types/contacts'
import { toCalendarDate } from '@/utils/time/dates'

import { TouchFormSheet } from './TouchFormSheet'

type EditTouchSheetProps = { touch: Touch; isVisible: boolean; onClose: () => void }

export function EditTouchSheet({ touch, isVisible, onClose }: EditTouchSheetProps) {
  const account = useAccount()
  const date = toCalendarDate(touch.at, useTimezone())
  const { showUndo } = useSnackbar()
  const writeWithUndo = useUndoableWrite()
  const openCount = useOpenCount(isVisible)
  if (openCount === 0) return null

  async function saveTouch(changedDetails: Partial<TouchDetails>) {
    const { undo } = await updateTouch(account, touch, changedDetails)
    showUndo('Touch updated', undo)
  }

  return (
    <TouchFormSheet
      key={openCount}
      contactId={touch.contactId}
      touchId={touch.id}
      isVisible={isVisible}
      title="Edit touch"
      initialDetails={{ channel: touch.channel, date, note: touch.note }}
      submitLabel="Save changes"
      onSubmit={(_details, changedDetails) => saveTouch(changedDetails)}
      onDelete={() => writeWithUndo(deleteTouch(account, touch), 'Touch deleted')}
      onClose={onClose}
    />
  )
}
