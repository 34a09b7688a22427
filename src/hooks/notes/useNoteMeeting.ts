import { useState } from 'react'

import { useRecord } from '@/hooks/data/useRecord'
import { useTimezone } from '@/hooks/shared/useToday'
import type { NewTouch } from '@/services/contacts/touches'
import type { VoiceNote } from '@/types/notes'
import { toCalendarDate } from '@/utils/time/dates'

export type NoteMeeting = {
  /** False once the note is reviewed, or if the contact has a touch on or after its day. */
  isOffered: boolean
  isSelected: boolean
  setIsSelected: (isSelected: boolean) => void
  /** The touch to log when the review ends. */
  touch: NewTouch | null
}

/** The choice to log a note as a meeting: on for a recording, off for a typed note. */
export function useNoteMeeting(note: VoiceNote): NoteMeeting {
  const timezone = useTimezone()
  const lastTouchAt = useRecord('contacts', note.contactId).data?.lastTouchAt
  const [isSelected, setIsSelected] = useState(note.durationSec !== null)
  const date = toCalendarDate(note.recordedAt, timezone)
  const isTouched = lastTouchAt ? toCalendarDate(lastTouchAt, timezone) >= date : false
  const isOffered = !note.isReviewed && !isTouched
  const touch: NewTouch = { contactId: note.contactId, channel: 'meeting', date }

  return { isOffered, isSelected, setIsSelected, touch: isOffered && isSelected ? touch : null }
}
