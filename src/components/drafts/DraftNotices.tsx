import { useNavigation } from '@react-navigation/native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Info from 'lucide-react-native/icons/info'
import ListChecks from 'lucide-react-native/icons/list-checks'
import PenLine from 'lucide-react-native/icons/pen-line'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { AppText } from '@/components/shared/content/AppText'
import { Notice } from '@/components/shared/feedback/Notice'
import { DRAFT_CHANNELS } from '@/constants/drafts'
import { spacing } from '@/constants/theme'
import type { DraftEditor } from '@/hooks/drafts/useDraftEditor'
import { hasErrorCode } from '@/services/api/ApiError'
import { ADDRESS_FIELDS } from '@/services/drafts/channels'
import { getFieldValues } from '@/services/templates/fieldValues'
import { listMissingFields } from '@/services/templates/renderTemplate'
import type { Contact, FollowUp } from '@/types/contacts'
import type { DraftChannel, EditableDraft } from '@/types/drafts'
import { getErrorMessage } from '@/utils/getErrorMessage'
import { getFirstName } from '@/utils/text'

export function GenerationErrorNotice({ error, onRetry }: { error: Error; onRetry: () => void }) {
  if (hasErrorCode(error, 'rate_limited')) {
    const text = "That's all of today's rewrites for this draft. You can still edit it."
    return <Notice icon={CircleAlert} color="error" text={text} />
  }
  return (
    <Notice
      icon={CircleAlert}
      color="error"
      text={getErrorMessage('assistant_unavailable')}
      action={<Button label="Retry" variant="text" onPress={onRetry} />}
    />
  )
}

export function UnsentDraftNotice({ editor }: { editor: DraftEditor }) {
  if (!editor.unsentDraft) return null
  return (
    <Notice
      icon={PenLine}
      numberOfLines={2}
      text={`You wrote earlier: ${editor.unsentDraft.body.replace(/\s+/g, ' ')}`}
      action={
        <Button
          label="Use it"
          accessibilityLabel="Use what you wrote earlier"
          variant="text"
          isDisabled={editor.isGenerating}
          onPress={editor.restoreUnsentDraft}
        />
      }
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

const ADDRESS_LABELS = { email: 'email address', phone: 'phone number', profileUrl: 'profile link' }

type AddressNoticeProps = { recipients: Contact[]; channel: DraftChannel }

/** Says whom the channel's link will not be addressed to. */
export function AddressNotice({ recipients, channel }: AddressNoticeProps) {
  const navigation = useNavigation()
  if (channel === 'copy') return null
  if (recipients.length > 1 && (channel === 'whatsapp' || channel === 'linkedin')) {
    const text = `Put both in one chat in ${DRAFT_CHANNELS[channel].label}`
    return (
      <View style={styles.addressNotice}>
        <Notice icon={Info} text={text} />
      </View>
    )
  }

  const field = ADDRESS_FIELDS[channel]
  const contact = recipients.find((recipient) => !recipient[field])
  if (!contact) return null
  const button = (
    <Button
      label="Add"
      accessibilityLabel={`Add ${ADDRESS_LABELS[field]}`}
      variant="text"
      onPress={() => navigation.navigate('ContactEdit', { contactId: contact.id })}
    />
  )
  const text = `No ${ADDRESS_LABELS[field]} for ${getFirstName(contact.name)} yet`
  return (
    <View style={styles.addressNotice}>
      <Notice icon={Info} text={text} action={button} />
    </View>
  )
}

export function MissingFieldsNotice({
  contact,
  draft,
}: {
  contact: Contact
  draft: EditableDraft
}) {
  const { template, channel, isEdited } = draft
  if (!template || isEdited) return null
  const text = channel === 'email' ? `${template.subject ?? ''}\n${template.body}` : template.body
  const fields = listMissingFields(text, getFieldValues(contact))
  if (fields.length === 0) return null
  return (
    <Notice
      icon={Info}
      color="tierWarm"
      text={`This contact has no ${fields.join(' or ')} to fill in, so we wrote around it.`}
    />
  )
}

export function FollowUpNotice({ followUp, draft }: { followUp: FollowUp; draft: EditableDraft }) {
  const hasChip = draft.facts.some(({ id }) => id === followUp.id)
  return (
    <>
      {!hasChip && (
        <Notice
          icon={ListChecks}
          color="textSecondary"
          numberOfLines={3}
          text={`Follow-up: ${followUp.text}`}
        />
      )}
      {followUp.owner === 'user' && !draft.isPromise && (
        <AppText variant="secondary">
          If you owe a file, a link or an answer, add it before you send.
        </AppText>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  addressNotice: { padding: spacing.xs, paddingBottom: 0 },
})
