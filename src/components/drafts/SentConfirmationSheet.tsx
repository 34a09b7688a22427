import Check from 'lucide-react-native/icons/check'
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check'

import { OpenFollowUpsField } from '@/components/followUps/OpenFollowUpsField'
import { Button } from '@/components/shared/buttons/Button'
import { Notice } from '@/components/shared/feedback/Notice'
import { SaveErrorNotice } from '@/components/shared/feedback/SaveErrorNotice'
import { Sheet } from '@/components/shared/overlays/Sheet'
import type { DraftSending } from '@/hooks/drafts/useDraftSending'
import { useServices } from '@/hooks/session/useServices'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import type { Contact } from '@/types/contacts'
import { getFirstName } from '@/utils/text'

type SentConfirmationSheetProps = { contact: Contact; sending: DraftSending }

/** Opens as the composer does, so that it is waiting when the user comes back. */
export function SentConfirmationSheet({ contact, sending }: SentConfirmationSheetProps) {
  const { openWebPage } = useServices()
  const { showError } = useSnackbar()
  const { profileUrl } = contact
  const profileButton = profileUrl && (
    <Button
      label="Open profile"
      variant="text"
      onPress={() => openWebPage(profileUrl).catch(showError)}
    />
  )
  const footer = (
    <>
      <SaveErrorNotice error={sending.confirmationError} />
      <Button
        label="Yes, I sent it"
        size="large"
        icon={Check}
        isLoading={sending.isConfirming}
        onPress={sending.confirmSent}
      />
      <Button label="Not yet" variant="secondary" size="large" onPress={sending.denySent} />
    </>
  )

  return (
    <Sheet
      isVisible={sending.isConfirmationVisible}
      title="Did you send it?"
      subtitle={`We'll mark ${getFirstName(contact.name)} as contacted today.`}
      onClose={sending.denySent}
      footer={footer}
    >
      {sending.isCopied && (
        <Notice icon={ClipboardCheck} color="success" text="Copied" action={profileButton} />
      )}
      <OpenFollowUpsField
        contactIds={[contact.id]}
        checkedIds={sending.completedFollowUpIds}
        onChange={sending.setCompletedFollowUpIds}
      />
    </Sheet>
  )
}
