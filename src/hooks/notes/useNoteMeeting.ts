import { useState } from 'react'

import { useRecord } from '@/hooks/data/useRecord'
import { useNoteTouches } from '@/hooks/meetings/useNoteTouches'
import { useTimezone } from '@/hooks/shared/useToday'
import type { NewTouch } from '@/services/contacts/touches'
import type { VoiceNote } from '@/types/notes'
import { toCalendarDate } from '@/utils/time/dates'

export type NoteMeeting = {
  /** False once the note is reviewed, or if the contact has a touch for it or since its day. */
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
  const isLogged = useNoteTouches(note.id).some(({ contact }) => contact.id === note.contactId)
  const isOffered = !note.isReviewed && !isTouched && !isLogged
  const touch: NewTouch = { contactId: note.contactId, channel: 'meeting', date }

  return { isOffered, isSelected, setIsSelected, touch: isOffered && isSelected ? touch : null }
}
