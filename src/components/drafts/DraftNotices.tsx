import { useNavigation } from '@react-navigation/native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Info from 'lucide-react-native/icons/info'

import { Button } from '@/components/shared/buttons/Button'
import { Notice } from '@/components/shared/feedback/Notice'
import type { Contact } from '@/types/contacts'
import type { DraftChannel } from '@/types/drafts'
import { getErrorMessage } from '@/utils/getErrorMessage'
import { getFirstName } from '@/utils/text'

export function GenerationErrorNotice({ onRetry }: { onRetry: () => void }) {
  return (
    <Notice
      icon={CircleAlert}
      color="error"
      text={getErrorMessage('assistant_unavailable')}
      action={<Button label="Retry" variant="text" onPress={onRetry} />}
    />
  )
}

const SEND_ERRORS: Record<DraftChannel, string> = {
  email: "Couldn't open a mail app",
  sms: "Couldn't open a messaging app",
  whatsapp: "Couldn't open WhatsApp",
  linkedin: "Couldn't open LinkedIn",
  copy: "Couldn't copy. Select the text and copy it yourself.",
}

type SendErrorNoticeProps = { channel: DraftChannel; onCopy: () => void }

export function SendErrorNotice({ channel, onCopy }: SendErrorNoticeProps) {
  return (
    <Notice
      icon={CircleAlert}
      color="error"
      text={SEND_ERRORS[channel]}
      action={channel !== 'copy' && <Button label="Copy instead" variant="text" onPress={onCopy} />}
    />
  )
}

type MissingAddressNoticeProps = { contact: Contact; channel: DraftChannel }

export function MissingAddressNotice({ contact, channel }: MissingAddressNoticeProps) {
  const navigation = useNavigation()
  if (channel === 'copy' || (channel === 'email' ? contact.email : contact.phone)) return null
  const address = channel === 'email' ? 'email address' : 'phone number'
  return (
    <Notice
      icon={Info}
      text={`No ${address} for ${getFirstName(contact.name)} yet`}
      action={
        <Button
          label="Add"
          accessibilityLabel={`Add ${address}`}
          variant="text"
          onPress={() => navigation.navigate('ContactEdit', { contactId: contact.id })}
        />
      }
    />
  )
}
