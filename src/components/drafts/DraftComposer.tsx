import { AllowanceNotice } from '@/components/billing/AllowanceNotice'
import { Screen } from '@/components/shared/layout/Screen'
import { StackHeader } from '@/components/shared/layout/StackHeader'
import { TemplateButton } from '@/components/templates/TemplateButton'
import { TemplateSuggestions } from '@/components/templates/TemplateSuggestions'
import { useRecord } from '@/hooks/data/useRecord'
import { useDraftEditor } from '@/hooks/drafts/useDraftEditor'
import { useDraftSending } from '@/hooks/drafts/useDraftSending'
import { useGoBack } from '@/hooks/navigation/useGoBack'
import type { DraftSources } from '@/services/drafts/readDraftSources'
import { getFirstName } from '@/utils/text'

import { DraftEditorCard } from './DraftEditorCard'
import { DraftFooter } from './DraftFooter'
import { DraftLinks } from './DraftLinks'
import {
  AddressNotice,
  FollowUpNotice,
  GenerationErrorNotice,
  MissingFieldsNotice,
  UnsentDraftNotice,
} from './DraftNotices'
import { FactChips } from './FactChips'
import { OutreachPrompt } from './OutreachPrompt'
import { PurposeSection } from './PurposeSection'

export function DraftComposer(sources: DraftSources) {
  const { contact, signal } = sources
  const goBack = useGoBack()
  const editor = useDraftEditor(sources)
  const { draft } = editor
  const followUp = useRecord('followUps', draft.followUpId).data ?? null
  const otherContactId = draft.purpose === 'introduction' ? draft.otherContactId : null
  const otherContact = useRecord('contacts', otherContactId).data ?? null
  const recipients =
    otherContact && draft.introductionStep === 'connect' ? [contact, otherContact] : [contact]
  const sending = useDraftSending({ contact, signal, followUp, recipients }, draft)
  const names = recipients.map(({ name }) => getFirstName(name)).join(' and ')

  return (
    <Screen
      header={
        <StackHeader
          title={recipients.length > 1 ? `To ${names}` : `Draft to ${names}`}
          actions={<TemplateButton contact={contact} editor={editor} />}
        />
      }
      footer={<DraftFooter editor={editor} sending={sending} />}
    >
      <PurposeSection
        contact={contact}
        otherContact={otherContact}
        initialChoices={sources.choices}
        editor={editor}
      />
      {editor.error && <GenerationErrorNotice error={editor.error} onRetry={editor.retryRequest} />}
      <UnsentDraftNotice editor={editor} />
      {!editor.isGenerating && !draft.isGenerated && !draft.template && (
        <TemplateSuggestions onSelect={editor.applyTemplate} />
      )}
      <DraftEditorCard
        editor={editor}
        notice={<AddressNotice recipients={recipients} channel={draft.channel} />}
      />
      <MissingFieldsNotice contact={contact} draft={draft} />
      {followUp && <FollowUpNotice followUp={followUp} draft={draft} />}
      <FactChips editor={editor} />
      <AllowanceNotice limit="drafts" />
      <DraftLinks contact={contact} draft={draft} />
      <OutreachPrompt contactId={contact.id} onConfirmed={goBack} onDenied={editor.cancelSending} />
    </Screen>
  )
}
