import { useAccount } from '@/hooks/useAccount'
import { useOpenCount } from '@/hooks/useOpenCount'
import { useRecord } from '@/hooks/useRecord'
import { useServices } from '@/hooks/useServices'
import { useSnackbar } from '@/hooks/useSnackbar'
import { logTouch, type TouchDetails } from '@/services/contacts/touches'
import type { TouchChannel } from '@/types/contacts'
import { getFirstName } from '@/utils/text'

import { TouchFormSheet } from './TouchFormSheet'

type LogTouchSheetProps = {
  contactId: string
  isVisible: boolean
  onClose: () => void
  title?: string
  initialChannel?: TouchChannel
  onLogged?: () => void
}

/** Logs a touch, with haptic feedback and a snackbar that offers Undo. */
export function LogTouchSheet(props: LogTouchSheetProps) {
  const { contactId, isVisible, onClose, title = 'Log touch', initialChannel = 'email' } = props
  const account = useAccount()
  const { playSuccessHaptic } = useServices()
  const { showUndo } = useSnackbar()
  const name = useRecord('contacts', contactId).data?.name
  const openCount = useOpenCount(isVisible)

  async function saveTouch(details: TouchDetails) {
    const { undo } = await logTouch(account, { contactId, ...details })
    playSuccessHaptic()
    showUndo(name ? `Touch with ${getFirstName(name)} logged` : 'Touch logged', undo)
    props.onLogged?.()
  }

  return (
    <TouchFormSheet
      key={openCount}
      isVisible={isVisible}
      title={title}
      subtitle={name}
      initialDetails={{ channel: initialChannel }}
      submitLabel="Save touch"
      onSubmit={saveTouch}
      onClose={onClose}
    />
  )
}
