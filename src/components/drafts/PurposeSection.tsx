import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { ContactPickerSheet, type PickedContact } from '@/components/contacts/ContactPickerSheet'
import { Button } from '@/components/shared/buttons/Button'
import { AppText } from '@/components/shared/content/AppText'
import { SegmentedControl } from '@/components/shared/fields/SegmentedControl'
import { spacing } from '@/constants/theme'
import type { DraftEditor } from '@/hooks/drafts/useDraftEditor'
import type { Contact } from '@/types/contacts'
import type { DraftChoices, DraftPurpose } from '@/types/drafts'
import { getFirstName } from '@/utils/text'

import { PurposeChips } from './PurposeChips'

type PurposeSectionProps = {
  contact: Contact
  /** The second contact, while the draft is an introduction. */
  otherContact: Contact | null
  /** The choices that the screen was opened with. Returning to their purpose restores them. */
  initialChoices: DraftChoices
  editor: DraftEditor
}

export function PurposeSection(props: PurposeSectionProps) {
  const { contact, otherContact, initialChoices, editor } = props
  const { draft, pendingChoices, rewriteDraft } = editor
  const [isPicking, setIsPicking] = useState(false)
  const purpose = pendingChoices?.purpose ?? draft.purpose
  const firstName = getFirstName(contact.name)

  function selectPurpose(newPurpose: DraftPurpose) {
    if (newPurpose === 'introduction') return setIsPicking(true)
    const details = newPurpose === initialChoices.purpose ? initialChoices : undefined
    void rewriteDraft({ ...details, purpose: newPurpose })
  }

  function introduceTo({ id }: PickedContact) {
    setIsPicking(false)
    void rewriteDraft({ purpose: 'introduction', otherContactId: id, introductionStep: 'ask' })
  }

  return (
    <>
      <PurposeChips value={purpose} onChange={selectPurpose} />
      {purpose === 'introduction' && otherContact && (
        <View>
          <View style={styles.pair}>
            <AppText variant="secondary" numberOfLines={2} style={styles.names}>
              {`${firstName} meets `}
              <AppText variant="control">{otherContact.name}</AppText>
            </AppText>
            <Button
              label="Change"
              accessibilityLabel="Change who to introduce"
              variant="text"
              onPress={() => setIsPicking(true)}
            />
          </View>
          <SegmentedControl
            label="Step of the introduction"
            options={[
              { value: 'ask', label: '1. Ask first' },
              { value: 'connect', label: '2. Write to both' },
            ]}
            value={pendingChoices?.introductionStep ?? draft.introductionStep ?? 'ask'}
            onChange={(introductionStep) => {
              if (introductionStep !== draft.introductionStep)
                void rewriteDraft({ introductionStep })
            }}
          />
        </View>
      )}
      {isPicking && (
        <ContactPickerSheet
          title={`Introduce ${firstName} to`}
          excludedId={contact.id}
          onPick={introduceTo}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', alignItems: 'center', marginTop: -spacing.sm },
  names: { flex: 1, paddingLeft: spacing.xs },
})
