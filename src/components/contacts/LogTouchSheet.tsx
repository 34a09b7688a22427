import { useState } from 'react'

import { useRecord } from '@/hooks/data/useRecord'
import { useAccount } from '@/hooks/session/useAccount'
import { useServices } from '@/hooks/session/useServices'
import { useOpenCount } from '@/hooks/shared/useOpenCount'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { appendCompletedCount, listCompletionChanges } from '@/services/contacts/followUps'
import { logTouch, type NewTouch } from '@/services/contacts/touches'
import { formatCount, getFirstName } from '@/utils/text'

import { TouchFormSheet, type TouchFormValues } from './TouchFormSheet'

type LogTouchSheetProps = {
  contactId: string
  isVisible: boolean
  onClose: () => void
  title?: string
  isFromCard?: NewTouch['isFromCard']
}

/** Logs a touch, with haptic feedback and a snackbar that offers Undo. */
export function LogTouchSheet(props: LogTouchSheetProps) {
  const openCount = useOpenCount(props.isVisible)
  return openCount > 0 ? <LogTouchForm key={openCount} {...props} /> : null
}

function LogTouchForm(props: LogTouchSheetProps) {
  const { contactId, isVisible, onClose, isFromCard, title = 'Log touch' } = props
  const account = useAccount()
  const { playSuccessHaptic } = useServices()
  const { showUndo } = useSnackbar()
  const name = useRecord('contacts', contactId).data?.name
  const [startedAt] = useState(() => account.clock.now().toISOString())

  async function saveTouch({ completedFollowUpIds, ...details }: TouchFormValues) {
    const contactIds = [contactId, ...details.otherContactIds]
    const completions = await listCompletionChanges(account, contactIds, completedFollowUpIds)
    const touch = { contactId, isFromCard, startedAt, ...details }
    const { undo } = await logTouch(account, touch, completions)
    playSuccessHaptic()
    const otherCount = details.otherContactIds.length
    const others = otherCount > 0 ? ` and ${formatCount(otherCount, 'other')}` : ''
    const message = name
      ? `${getFirstName(name)}${others} marked as contacted`
      : 'Marked as contacted'
    showUndo(appendCompletedCount(message, completions.length), undo)
  }

  return (
    <TouchFormSheet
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
