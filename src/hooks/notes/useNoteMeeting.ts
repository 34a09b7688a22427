import { useState } from 'react'

import { useRecord } from '@/hooks/data/useRecord'
import { useLinkedContacts } from '@/hooks/meetings/useNoteContacts'
import { useTimezone } from '@/hooks/shared/useToday'
import type { NewTouch } from '@/services/contacts/touches'
import type { TouchChannel } from '@/types/contacts'
import type { VoiceNote } from '@/types/notes'
import { detectConversation } from '@/utils/notes/detectConversation'
import { toCalendarDate } from '@/utils/time/dates'

export type NoteMeeting = {
  /** False once the note is reviewed, or if the contact has a touch for it or since its day. */
  isOffered: boolean
  channel: TouchChannel
  isSelected: boolean
  setIsSelected: (isSelected: boolean) => void
  /** The touch to log when the review ends. */
  touch: NewTouch | null
}

/** The choice to log a note as a touch: on for a recording, and for text that reports one. */
export function useNoteMeeting(note: VoiceNote): NoteMeeting {
  const timezone = useTimezone()
  const lastTouchAt = useRecord('contacts', note.contactId).data?.lastTouchAt
  const [selection, setIsSelected] = useState<boolean>()
  const reportedChannel = detectConversation(note.transcript ?? '')
  const channel = reportedChannel ?? 'meeting'
  const isSelected = selection ?? (note.durationSec !== null || reportedChannel !== null)
  const date = toCalendarDate(note.recordedAt, timezone)
  const isTouched = lastTouchAt ? toCalendarDate(lastTouchAt, timezone) >= date : false
  const isLogged = useLinkedContacts(note.id).some(({ id }) => id === note.contactId)
  const isOffered = !note.isReviewed && !note.isTouchNote && !isTouched && !isLogged
  const touch: NewTouch = { contactId: note.contactId, channel, date, startedAt: note.recordedAt }

  return {
    isOffered,
    channel,
    isSelected,
    setIsSelected,
    touch: isOffered && isSelected ? touch : null,
  }
}
