import { useState } from 'react'
import { Keyboard, Platform } from 'react-native'

import { useExclusiveMutation } from '@/hooks/data/useExclusiveMutation'
import { useGoBack } from '@/hooks/navigation/useGoBack'
import { useAccount } from '@/hooks/session/useAccount'
import { useServices } from '@/hooks/session/useServices'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { buildMailUrl, buildSmsUrl } from '@/services/drafts/composerUrls'
import { markDraftSent } from '@/services/drafts/drafts'
import { isSignalUnanswered } from '@/services/signals/signals'
import type { Contact } from '@/types/contacts'
import type { DraftChannel, EditableDraft } from '@/types/drafts'
import type { Signal } from '@/types/signals'
import { getFirstName } from '@/utils/text'

export type DraftSending = {
  /** The channel whose composer or clipboard refused the draft. */
  failedChannel: DraftChannel | null
  /** True from `startSending` until the user answers "Did you send it?". */
  isConfirmationVisible: boolean
  isCopied: boolean
  isConfirming: boolean
  confirmationError: Error | null
  startSending: (channel: DraftChannel) => Promise<void>
  confirmSent: () => void
  denySent: () => void
}

export function useDraftSending(
  contact: Contact,
  draft: EditableDraft,
  signal: Signal | null,
): DraftSending {
  const account = useAccount()
  const { openUrl, copyText, playSuccessHaptic } = useServices()
  const { showUndo } = useSnackbar()
  const goBack = useGoBack()
  const [attempt, setAttempt] = useState<{ channel: DraftChannel; hasFailed: boolean }>()
  const [isConfirmationVisible, setIsConfirmationVisible] = useState(false)

  function openChannel(channel: DraftChannel): Promise<void> {
    if (channel === 'email') return openUrl(buildMailUrl(contact.email, draft))
    if (channel === 'sms') return openUrl(buildSmsUrl(contact.phone, draft.body, Platform.OS))
    return copyText(draft.body)
  }

  // Not a mutation: browsers allow the clipboard and new windows only directly inside the click.
  async function startSending(channel: DraftChannel) {
    Keyboard.dismiss()
    try {
      await openChannel(channel)
      setAttempt({ channel, hasFailed: false })
      setIsConfirmationVisible(true)
    } catch {
      setAttempt({ channel, hasFailed: true })
    }
  }

  const confirmation = useExclusiveMutation({
    mutationFn: () =>
      markDraftSent(account, draft, isSignalUnanswered(signal, contact) ? signal.id : undefined),
    onSuccess({ undo }) {
      setIsConfirmationVisible(false)
      playSuccessHaptic()
      showUndo(`${getFirstName(contact.name)} marked as contacted`, undo)
      goBack()
    },
  })

  return {
    failedChannel: attempt?.hasFailed ? attempt.channel : null,
    isConfirmationVisible,
    isCopied: attempt?.channel === 'copy',
    isConfirming: confirmation.isPending || confirmation.isSuccess,
    confirmationError: confirmation.error,
    startSending,
    confirmSent: () => confirmation.mutate(),
    denySent: () => setIsConfirmationVisible(false),
  }
}
