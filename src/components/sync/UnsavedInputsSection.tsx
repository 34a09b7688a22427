import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'

import { Section } from '@/components/shared/content/Section'
import { useUnsavedInputs } from '@/hooks/forms/useUnsavedInputs'
import { getFormKey } from '@/services/forms/unsavedInputs'
import { isUnsavedRecording } from '@/services/notes/unsavedRecordings'
import type { FormTarget } from '@/types/forms'

import { ReopenedFormSheet } from './ReopenedFormSheet'
import { UnsavedInputCard } from './UnsavedInputCard'
import { UnsavedRecordingCard } from './UnsavedRecordingCard'

export function UnsavedInputsSection() {
  const navigation = useNavigation()
  const inputs = useUnsavedInputs()
  const [sheetTarget, setSheetTarget] = useState<FormTarget | null>(null)

  function reopenForm(target: FormTarget) {
    const { formName, contactId } = target
    if (formName === 'contact') navigation.navigate('ContactEdit', contactId ? { contactId } : {})
    else if (formName === 'note' && contactId) navigation.navigate('TypeNote', { contactId })
    else setSheetTarget(target)
  }

  return (
    <>
      {inputs.length > 0 && (
        <Section
          label="Not saved yet"
          footnote="Kept on this device until you finish or discard it."
        >
          {inputs.map((input) =>
            isUnsavedRecording(input) ? (
              <UnsavedRecordingCard key={getFormKey(input)} input={input} />
            ) : (
              <UnsavedInputCard
                key={getFormKey(input)}
                input={input}
                onContinue={() => reopenForm(input)}
              />
            ),
          )}
        </Section>
      )}
      {sheetTarget && (
        <ReopenedFormSheet target={sheetTarget} onClose={() => setSheetTarget(null)} />
      )}
    </>
  )
}
