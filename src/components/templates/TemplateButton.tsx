import { useNavigation } from '@react-navigation/native'
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus'
import FileText from 'lucide-react-native/icons/file-text'
import Pencil from 'lucide-react-native/icons/pencil'
import { useState } from 'react'

import { Button } from '@/components/shared/buttons/Button'
import { IconButton } from '@/components/shared/buttons/IconButton'
import { ActionSheet, type MenuAction } from '@/components/shared/overlays/ActionSheet'
import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { useRecord } from '@/hooks/data/useRecord'
import type { DraftEditor } from '@/hooks/drafts/useDraftEditor'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import { insertFields } from '@/services/templates/insertFields'
import { omitPersonalSentences } from '@/services/templates/omitPersonalSentences'
import { fillTemplate, TEMPLATES_QUERY } from '@/services/templates/templates'
import type { Contact } from '@/types/contacts'

import { TemplateFormSheet, type TemplateFormSheetProps } from './TemplateFormSheet'

const OMISSION_HINT = 'We left out what was personal to this message.'

const countWords = (...texts: string[]): number => texts.join(' ').match(/\S+/g)?.length ?? 0

/** Offers the user's templates as they read for `contact`, and saves the draft as a new one. */
export function TemplateButton({ contact, editor }: { contact: Contact; editor: DraftEditor }) {
  const { draft, isGenerating } = editor
  const navigation = useNavigation()
  const { isCompact } = useBreakpoint()
  const templates = useLocalQuery(TEMPLATES_QUERY).data ?? []
  const otherContact = useRecord('contacts', draft.otherContactId).data
  const [isListVisible, setIsListVisible] = useState(false)
  const [form, setForm] = useState<Omit<TemplateFormSheetProps, 'onClose'>>({ isVisible: false })

  function openForm() {
    const details = { contact, otherContact, facts: draft.facts }
    const subject =
      draft.channel === 'email' ? insertFields(draft.subject, contact, otherContact) : ''
    const body = insertFields(draft.body, contact, otherContact)
    const initialText = {
      subject: omitPersonalSentences(subject, details),
      body: omitPersonalSentences(body, details),
    }
    const isShortened =
      countWords(initialText.subject, initialText.body) < countWords(subject, body)
    setForm({ isVisible: true, initialText, textHint: isShortened ? OMISSION_HINT : undefined })
  }

  function listActions(): MenuAction[] {
    const templateActions = templates.map((template) => ({
      key: template.id,
      label: template.name,
      description: fillTemplate(template, contact).body.replace(/\s+/g, ' '),
      icon: FileText,
      onPress: () => editor.applyTemplate(template),
    }))
    const creation = {
      label: draft.body.trim() ? 'Save this draft as a template' : 'Write a template',
      icon: BookmarkPlus,
      onPress: openForm,
    }
    const management = {
      label: 'Edit templates',
      icon: Pencil,
      onPress: () => navigation.navigate('Templates'),
    }
    return templates.length > 0 ? [...templateActions, creation, management] : [creation]
  }

  const buttonProps = {
    label: 'Templates',
    icon: FileText,
    isDisabled: isGenerating,
    onPress: () => setIsListVisible(true),
  }

  return (
    <>
      {isCompact ? (
        <IconButton {...buttonProps} />
      ) : (
        <Button {...buttonProps} variant="secondary" />
      )}
      <ActionSheet
        isVisible={isListVisible}
        title="Templates"
        subtitle="Your own words, with their name filled in. Free, and they work offline."
        actions={listActions()}
        onClose={() => setIsListVisible(false)}
      />
      <TemplateFormSheet {...form} onClose={() => setForm({ ...form, isVisible: false })} />
    </>
  )
}
