import { useState } from 'react'

import { useLinkedContacts } from '@/hooks/meetings/useNoteContacts'
import { useAccount } from '@/hooks/session/useAccount'
import { listCompletionChanges } from '@/services/contacts/followUps'
import { logTouch, type NewTouch } from '@/services/contacts/touches'
import type { WriteResult } from '@/services/sync/recordWriter'
import type { VoiceNote } from '@/types/notes'

type NoteCompletions = {
  /** The contacts whose open follow-ups the review offers: those with a touch for the note. */
  contactIds: string[]
  checkedIds: string[]
  setCheckedIds: (followUpIds: string[]) => void
  /** Logs `touch`, unless it is null, and completes the checked follow-ups in the same write. */
  saveWithTouch: () => Promise<WriteResult & { completedCount: number }>
}

/** The earlier follow-ups that the note's conversation has completed. */
export function useNoteCompletions(note: VoiceNote, touch: NewTouch | null): NoteCompletions {
  const account = useAccount()
  const [checkedIds, setCheckedIds] = useState<string[]>([])
  const touchedIds = useLinkedContacts(note.id).map(({ id }) => id)
  // The sheet in which a touch's note was typed has already offered them.
  const isOffered = !note.isReviewed && !note.isTouchNote
  const contactIds = isOffered ? [...touchedIds, ...(touch ? [touch.contactId] : [])] : []

  async function saveWithTouch() {
    const changes = await listCompletionChanges(account, contactIds, checkedIds)
    const { undo } = await (touch
      ? logTouch(account, touch, changes)
      : account.records.write(changes))
    return { undo, completedCount: changes.length }
  }

  return { contactIds, checkedIds, setCheckedIds, saveWithTouch }
}
