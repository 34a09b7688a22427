import { useRecord } from '@/hooks/data/useRecord'
import { useAccount } from '@/hooks/session/useAccount'
import { useServices } from '@/hooks/session/useServices'
import { useOpenCount } from '@/hooks/shared/useOpenCount'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { logTouch, type NewTouch, type TouchDetails } from '@/services/contacts/touches'
import { formatCount, getFirstName } from '@/utils/text'

import { TouchFormSheet } from './TouchFormSheet'

type LogTouchSheetProps = {
  contactId: string
  isVisible: boolean
  onClose: () => void
  title?: string
  isFromCard?: NewTouch['isFromCard']
}

/** Logs a touch, with haptic feedback and a snackbar that offers Undo. */
export function LogTouchSheet(props: LogTouchSheetProps) {
  const { contactId, isVisible, onClose, isFromCard, title = 'Log touch' } = props
  const account = useAccount()
  const { playSuccessHaptic } = useServices()
  const { showUndo } = useSnackbar()
  const name = useRecord('contacts', contactId).data?.name
  const openCount = useOpenCount(isVisible)

  async function saveTouch(details: TouchDetails) {
    const { undo } = await logTouch(account, { contactId, isFromCard, ...details })
    playSuccessHaptic()
    const otherCount = details.otherContactIds?.length ?? 0
    const others = otherCount > 0 ? ` and ${formatCount(otherCount, 'other')}` : ''
    showUndo(
      name ? `${getFirstName(name)}${others} marked as contacted` : 'Marked as contacted',
      undo,
    )
  }

  return (
    <TouchFormSheet
      key={openCount}
      contactId={contactId}
      isVisible={isVisible}
      title={title}
      subtitle={name}
      initialDetails={{ channel: 'email' }}
      submitLabel="Save touch"
      onSubmit={saveTouch}
      onClose={onClose}
    />
  )
}
