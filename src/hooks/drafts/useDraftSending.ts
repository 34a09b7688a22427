import { useState } from 'react'
import { Keyboard, Platform } from 'react-native'

import { useAccount } from '@/hooks/session/useAccount'
import { useServices } from '@/hooks/session/useServices'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { toTouchChannel } from '@/services/drafts/channels'
import {
  buildLinkedInUrl,
  buildMailUrl,
  buildSmsUrl,
  buildWhatsAppUrl,
} from '@/services/drafts/composerUrls'
import { startOutreach } from '@/services/drafts/pendingOutreach'
import { isSignalUnanswered } from '@/services/signals/signals'
import type { Contact } from '@/types/contacts'
import type { DraftChannel, DraftContext, EditableDraft } from '@/types/drafts'

export type DraftSending = {
  /** The channel whose app or clipboard refused the draft. */
  failedChannel: DraftChannel | null
  /** Resolves to whether the draft was handed over. If so, `OutreachPrompt` asks if it was sent. */
  startSending: (channel: DraftChannel) => Promise<boolean>
}

type SendingContext = Pick<DraftContext, 'contact' | 'signal' | 'followUp'> & {
  recipients: Contact[]
}

export function useDraftSending(context: SendingContext, draft: EditableDraft): DraftSending {
  const { contact, signal, followUp, recipients } = context
  const account = useAccount()
  const { openUrl, copyText } = useServices()
  const { showError } = useSnackbar()
  const [failedChannel, setFailedChannel] = useState<DraftChannel | null>(null)

  function openChannel(channel: DraftChannel): Promise<void> {
    const emails = recipients.flatMap(({ email }) => email ?? [])
    const phones = recipients.flatMap(({ phone }) => phone ?? [])
    switch (channel) {
      case 'email':
        return openUrl(buildMailUrl(emails, draft))
      case 'sms':
        return openUrl(buildSmsUrl(phones, draft.body, Platform.OS))
      case 'whatsapp':
        // A link cannot address a group.
        return openUrl(buildWhatsAppUrl(recipients.length > 1 ? null : contact.phone, draft.body))
      case 'linkedin':
        return copyText(draft.body).then(() => openUrl(buildLinkedInUrl(contact)))
      case 'copy':
        return copyText(draft.body)
    }
  }

  // Not a mutation: browsers allow the clipboard and new windows only directly inside the click.
  async function startSending(channel: DraftChannel) {
    Keyboard.dismiss()
    try {
      await openChannel(channel)
    } catch {
      setFailedChannel(channel)
      return false
    }
    setFailedChannel(null)
    // Neither asking for what the contact owes nor repeating a promise completes a follow-up.
    const isFulfilled = followUp?.owner === 'user' && !draft.isPromise
    const isIntroduction = draft.purpose === 'introduction'
    await startOutreach(account, {
      contactId: contact.id,
      channel: toTouchChannel(draft.channel),
      draftId: draft.id,
      isCopied: channel === 'copy' || channel === 'linkedin',
      signalId: isSignalUnanswered(signal, contact) ? signal.id : undefined,
      followUpId: isFulfilled ? followUp.id : undefined,
      otherContactId: (isIntroduction && draft.otherContactId) || undefined,
      introductionStep: (isIntroduction && draft.introductionStep) || undefined,
    }).catch(showError)
    return true
  }

  return { failedChannel, startSending }
}
