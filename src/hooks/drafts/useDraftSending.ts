import { useState } from 'react'
import { Keyboard, Platform } from 'react-native'

import { useExclusiveMutation } from '@/hooks/data/useExclusiveMutation'
import { useGoBack } from '@/hooks/navigation/useGoBack'
import { useAccount } from '@/hooks/session/useAccount'
import { useServices } from '@/hooks/session/useServices'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { appendCompletedCount, listCompletionChanges } from '@/services/contacts/followUps'
import { buildMailUrl, buildSmsUrl } from '@/services/drafts/composerUrls'
import { markDraftSent } from '@/services/drafts/drafts'
import { isSignalUnanswered } from '@/services/signals/signals'
import type { DraftChannel, DraftContext, EditableDraft } from '@/types/drafts'
import { getFirstName } from '@/utils/text'

export type DraftSending = {
  /** The channel whose composer or clipboard refused the draft. */
  failedChannel: DraftChannel | null
  /** True from `startSending` until the user answers "Did you send it?". */
  isConfirmationVisible: boolean
  isCopied: boolean
  isConfirming: boolean
  confirmationError: Error | null
  /** The follow-ups that `confirmSent` completes. */
  completedFollowUpIds: string[]
  setCompletedFollowUpIds: (followUpIds: string[]) => void
  startSending: (channel: DraftChannel) => Promise<void>
  confirmSent: () => void
  denySent: () => void
}

export function useDraftSending(
  { contact, signal, followUp }: DraftContext,
  draft: EditableDraft,
): DraftSending {
  const account = useAccount()
  const { openUrl, copyText, playSuccessHaptic } = useServices()
  const { showUndo } = useSnackbar()
  const goBack = useGoBack()
  const [attempt, setAttempt] = useState<{ channel: DraftChannel; hasFailed: boolean }>()
  const [isConfirmationVisible, setIsConfirmationVisible] = useState(false)
  const [chosenIds, setChosenIds] = useState<string[]>()
  // Neither asking for what the contact owes nor repeating a promise completes a follow-up.
  const isFulfilled = followUp?.owner === 'user' && !draft.isPromise
  const completedFollowUpIds = chosenIds ?? (isFulfilled ? [followUp.id] : [])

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
    async mutationFn() {
      const completions = await listCompletionChanges(account, [contact.id], completedFollowUpIds)
      const signalId = isSignalUnanswered(signal, contact) ? signal.id : undefined
      const { undo } = await markDraftSent(account, draft, completions, signalId)
      return { undo, completedCount: completions.length }
    },
    onSuccess({ undo, completedCount }) {
      setIsConfirmationVisible(false)
      playSuccessHaptic()
      const message = `${getFirstName(contact.name)} marked as contacted`
      showUndo(appendCompletedCount(message, completedCount), undo)
      goBack()
    },
  })

  return {
    failedChannel: attempt?.hasFailed ? attempt.channel : null,
    isConfirmationVisible,
    isCopied: attempt?.channel === 'copy',
    isConfirming: confirmation.isPending || confirmation.isSuccess,
    confirmationError: confirmation.error,
    completedFollowUpIds,
    setCompletedFollowUpIds: setChosenIds,
    startSending,
    confirmSent: () => confirmation.mutate(),
    denySent: () => setIsConfirmationVisible(false),
  }
}
