import { useState } from 'react'

import { useRecord } from '@/hooks/data/useRecord'
import { useAccount } from '@/hooks/session/useAccount'
import { useTimezone, useToday } from '@/hooks/shared/useToday'
import { describeUnsavedInput } from '@/services/unsentChanges/describeChange'
import { canMoveInput, moveUnsavedInput } from '@/services/unsentChanges/moveToContact'
import type { FormName, UnsavedInput } from '@/types/forms'
import type { CollectionName } from '@/types/records'

import { ChangeCard } from './ChangeCard'
import { MOVE_LABEL, MoveToContactSheet } from './MoveToContactSheet'

/** The forms that can be reopened from here, with the collection that their `recordId` is in. */
const COLLECTIONS_BY_FORM: Partial<Record<FormName, CollectionName>> = {
  contact: 'contacts',
  touch: 'touches',
  followUp: 'followUps',
  win: 'wins',
  tag: 'tags',
  note: 'voiceNotes',
  transcript: 'voiceNotes',
  item: 'extractions',
  template: 'draftTemplates',
  displayName: 'users',
  voiceSample: 'users',
}

type UnsavedInputCardProps = { input: UnsavedInput; onContinue: () => void }

export function UnsavedInputCard({ input, onContinue }: UnsavedInputCardProps) {
  const { formName, recordId, contactId, voiceNoteId } = input
  const account = useAccount()
  const dates = { today: useToday(), timezone: useTimezone() }
  const collection = COLLECTIONS_BY_FORM[formName]
  const contact = useRecord('contacts', contactId).data
  const note = useRecord('voiceNotes', voiceNoteId).data
  const record = useRecord(collection ?? 'contacts', collection && recordId).data
  const [isMoving, setIsMoving] = useState(false)

  const isContactMissing = contactId !== undefined && contact === null
  const isRecordMissing =
    (collection !== undefined && recordId !== undefined && record === null) ||
    (voiceNoteId !== undefined && note === null)
  const isOrphaned = isContactMissing || isRecordMissing

  return (
    <>
      <ChangeCard
        description={describeUnsavedInput(input, dates, { isContactMissing, isRecordMissing })}
        actions={[
          !isOrphaned && collection !== undefined && { label: 'Continue', onPress: onContinue },
          isOrphaned &&
            canMoveInput(input) && { label: MOVE_LABEL, onPress: () => setIsMoving(true) },
        ]}
        onDiscard={async () => account.unsavedInputs.remove(input)}
      />
      <MoveToContactSheet
        isVisible={isMoving}
        onMove={(targetContact) => moveUnsavedInput(account, input, targetContact)}
        onClose={() => setIsMoving(false)}
      />
    </>
  )
}
