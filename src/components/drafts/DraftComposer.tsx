import Copy from 'lucide-react-native/icons/copy'
import Mail from 'lucide-react-native/icons/mail'
import ListChecks from 'lucide-react-native/icons/list-checks'
import MessageSquare from 'lucide-react-native/icons/message-square'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { StyleSheet, View } from 'react-native'

import { AllowanceNotice } from '@/components/billing/AllowanceNotice'
import { Button } from '@/components/shared/buttons/Button'
import { AppText } from '@/components/shared/content/AppText'
import { Notice } from '@/components/shared/feedback/Notice'
import { SegmentedControl } from '@/components/shared/fields/SegmentedControl'
import { Screen } from '@/components/shared/layout/Screen'
import { StackHeader } from '@/components/shared/layout/StackHeader'
import { spacing } from '@/constants/theme'
import { useRecord } from '@/hooks/data/useRecord'
import { useDraftEditor } from '@/hooks/drafts/useDraftEditor'
import { useDraftSending } from '@/hooks/drafts/useDraftSending'
import { useConfirm } from '@/hooks/shared/useConfirm'
import type { DraftSources } from '@/services/drafts/readDraftSources'
import { getFirstName } from '@/utils/text'

import { DraftEditorCard, DraftEditorSkeleton } from './DraftEditorCard'
import { BasedOnSection, DraftLinks } from './DraftExtras'
import { GenerationErrorNotice, MissingAddressNotice, SendErrorNotice } from './DraftNotices'
import { SentConfirmationSheet } from './SentConfirmationSheet'

const CHANNEL_OPTIONS = [
  { value: 'email', label: 'Email', icon: Mail },
  { value: 'sms', label: 'SMS', icon: MessageSquare },
  { value: 'copy', label: 'Copy', icon: Copy },
] as const

const REPLACE_CONFIRMATION = {
  title: 'Replace your edits?',
  message: "A new draft takes the place of what you've written.",
  confirmLabel: 'Replace',
  cancelLabel: 'Keep mine',
}

export function DraftComposer(props: DraftSources) {
  const { contact } = props
  const confirm = useConfirm()
  const editor = useDraftEditor(props)
  const { draft, isGenerating } = editor
  const followUp = useRecord('followUps', draft.followUpId).data ?? props.followUp
  const sending = useDraftSending({ ...props, followUp }, draft)
  const hasText = draft.body.trim() !== ''

  async function confirmRegeneration() {
    if (!draft.isEdited || !hasText || (await confirm(REPLACE_CONFIRMATION)))
      editor.regenerateDraft()
  }

  function sendDraft() {
    void sending.startSending(draft.channel)
    editor.flushSave()
  }

  const footer = (
    <>
      {sending.failedChannel === draft.channel && (
        <SendErrorNotice channel={draft.channel} onCopy={() => sending.startSending('copy')} />
      )}
      <View style={styles.actions}>
        <Button
          label="Regenerate"
          variant="secondary"
          size="large"
          icon={RefreshCw}
          isLoading={isGenerating}
          onPress={confirmRegeneration}
        />
        <Button
          label={draft.channel === 'copy' ? 'Copy to send' : 'Send'}
          hasArrow
          isDisabled={isGenerating || !hasText}
          onPress={sendDraft}
          style={styles.sendButton}
        />
      </View>
    </>
  )

  return (
    <Screen
      header={<StackHeader title={`Draft to ${getFirstName(contact.name)}`} />}
      footer={footer}
    >
      <SegmentedControl
        label="Send by"
        options={CHANNEL_OPTIONS}
        value={draft.channel}
        onChange={editor.selectChannel}
      />
      {followUp && (
        <Notice
          icon={ListChecks}
          color="textSecondary"
          numberOfLines={3}
          text={`Follow-up: ${followUp.text}`}
        />
      )}
      {editor.hasFailed && <GenerationErrorNotice onRetry={confirmRegeneration} />}
      <MissingAddressNotice contact={contact} channel={draft.channel} />
      {isGenerating ? (
        <DraftEditorSkeleton />
      ) : (
        <DraftEditorCard key={draft.id} draft={draft} onChange={editor.editText} />
      )}
      {followUp?.owner === 'user' && !draft.isPromise && (
        <AppText variant="secondary">
          If you owe a file, a link or an answer, add it before you send.
        </AppText>
      )}
      <BasedOnSection labels={draft.basedOn} />
      <AllowanceNotice limit="drafts" />
      <DraftLinks contact={contact} draft={draft} />
      <SentConfirmationSheet contact={contact} sending={sending} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  sendButton: { flexGrow: 1 },
})
