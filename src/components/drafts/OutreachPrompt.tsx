import { useQueryClient } from '@tanstack/react-query'
import Check from 'lucide-react-native/icons/check'
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check'
import Users from 'lucide-react-native/icons/users'
import { useState } from 'react'

import { OpenFollowUpsField } from '@/components/followUps/OpenFollowUpsField'
import { Button } from '@/components/shared/buttons/Button'
import { Notice } from '@/components/shared/feedback/Notice'
import { SaveErrorNotice } from '@/components/shared/feedback/SaveErrorNotice'
import { Sheet } from '@/components/shared/overlays/Sheet'
import { useExclusiveMutation } from '@/hooks/data/useExclusiveMutation'
import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { useAccount } from '@/hooks/session/useAccount'
import { useServices } from '@/hooks/session/useServices'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { useTimezone, useToday } from '@/hooks/shared/useToday'
import { appendCompletedCount } from '@/services/contacts/followUps'
import { buildLinkedInUrl } from '@/services/drafts/composerUrls'
import {
  clearOutreach,
  confirmOutreach,
  listReachedContacts,
  PENDING_OUTREACH_QUERY,
  type PendingOutreach,
} from '@/services/drafts/pendingOutreach'
import { getFirstName } from '@/utils/text'
import { formatWeekdayDate, toCalendarDate } from '@/utils/time/dates'

const MESSAGE_LABELS = { title: 'Did you send it?', yes: 'Yes, I sent it', no: 'Not yet' }
const CALL_LABELS = { title: 'Did you speak?', yes: 'Yes, we spoke', no: 'Not this time' }

type OutreachSheetProps = {
  outreach: PendingOutreach
  isVisible: boolean
  onConfirmed?: () => void
  onDenied?: () => void
}

function OutreachSheet({ outreach, isVisible, onConfirmed, onDenied }: OutreachSheetProps) {
  const { contact, channel, followUpId } = outreach
  const account = useAccount()
  const queryClient = useQueryClient()
  const { openUrl, playSuccessHaptic } = useServices()
  const { showUndo, showError } = useSnackbar()
  const today = useToday()
  const date = toCalendarDate(outreach.startedAt, useTimezone())
  const [completedIds, setCompletedIds] = useState(followUpId ? [followUpId] : [])
  const contacts = listReachedContacts(outreach)
  const names = contacts.map(({ name }) => getFirstName(name)).join(' and ')
  const labels = channel === 'call' ? CALL_LABELS : MESSAGE_LABELS

  const confirmation = useExclusiveMutation({
    mutationFn: () => confirmOutreach(account, outreach, completedIds),
    onSuccess({ undo, completedCount }) {
      // The screen behind this one would show its own prompt until the query has reloaded.
      queryClient.setQueryData(PENDING_OUTREACH_QUERY.queryKey, null)
      playSuccessHaptic()
      showUndo(appendCompletedCount(`${names} marked as contacted`, completedCount), undo)
      onConfirmed?.()
    },
  })
  const denyOutreach = () => clearOutreach(account).then(onDenied, showError)

  const profileButton = (channel === 'linkedin' || contact.profileUrl) && (
    <Button
      label="Open profile"
      variant="text"
      onPress={() => openUrl(buildLinkedInUrl(contact)).catch(showError)}
    />
  )
  const footer = (
    <>
      <SaveErrorNotice error={confirmation.error} />
      <Button
        label={labels.yes}
        size="large"
        icon={Check}
        isLoading={confirmation.isPending || confirmation.isSuccess}
        onPress={() => confirmation.mutate()}
      />
      <Button label={labels.no} variant="secondary" size="large" onPress={denyOutreach} />
    </>
  )
  const day = date === today ? 'today' : `on ${formatWeekdayDate(date, today)}`

  return (
    <Sheet
      isVisible={isVisible}
      title={labels.title}
      subtitle={`We'll mark ${names} as contacted ${day}.`}
      onClose={denyOutreach}
      footer={footer}
    >
      {outreach.isCopied && date === today && (
        <Notice icon={ClipboardCheck} color="success" text="Copied" action={profileButton} />
      )}
      {outreach.introductionStep === 'ask' && (
        <Notice
          icon={Users}
          text={`Once ${names} says yes, open Draft again for the message to both.`}
        />
      )}
      <OpenFollowUpsField
        contactIds={contacts.map(({ id }) => id)}
        checkedIds={completedIds}
        onChange={setCompletedIds}
      />
    </Sheet>
  )
}

type OutreachPromptProps = Pick<OutreachSheetProps, 'onConfirmed' | 'onDenied'> & {
  /** Limits the prompt to outreach to this contact. */
  contactId?: string
}

/** Opens as the other app does, so that it is waiting when the user comes back or restarts. */
export function OutreachPrompt({ contactId, onConfirmed, onDenied }: OutreachPromptProps) {
  const { data } = useLocalQuery(PENDING_OUTREACH_QUERY)
  const outreach = data && (!contactId || data.contactId === contactId) ? data : null
  // Keeps the text during the closing animation.
  const [shownOutreach, setShownOutreach] = useState(outreach)
  if (outreach && outreach !== shownOutreach) setShownOutreach(outreach)
  if (!shownOutreach) return null

  return (
    <OutreachSheet
      key={shownOutreach.touchId}
      outreach={shownOutreach}
      isVisible={outreach !== null}
      onConfirmed={onConfirmed}
      onDenied={onDenied}
    />
  )
}
