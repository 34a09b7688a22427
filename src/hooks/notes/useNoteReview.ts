import { useState } from 'react'

import { useExclusiveMutation } from '@/hooks/data/useExclusiveMutation'
import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { useGoBack } from '@/hooks/navigation/useGoBack'
import { useAccount } from '@/hooks/session/useAccount'
import { useServices } from '@/hooks/session/useServices'
import { useConfirm } from '@/hooks/shared/useConfirm'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { appendCompletedCount } from '@/services/contacts/followUps'
import { buildNoteItemsQuery, confirmReview, isFollowUpKind } from '@/services/notes/extractions'
import { deleteNote } from '@/services/notes/voiceNotes'
import type { VoiceNote } from '@/types/notes'
import { formatCount } from '@/utils/text'
import { toggleValue } from '@/utils/toggleValue'

import { useNoteCompletions } from './useNoteCompletions'
import { useNoteMeeting } from './useNoteMeeting'

/** A note's items, which of them are checked, and the actions that end the review. */
export function useNoteReview(note: VoiceNote) {
  const account = useAccount()
  const goBack = useGoBack()
  const confirm = useConfirm()
  const { playSuccessHaptic } = useServices()
  const { showSnackbar, showUndo, showError } = useSnackbar()
  const meeting = useNoteMeeting(note)
  const completions = useNoteCompletions(note, meeting.touch)
  const [uncheckedIds, setUncheckedIds] = useState<string[]>([])
  const itemsQuery = useLocalQuery(buildNoteItemsQuery(note.id))
  const pendingItems = itemsQuery.data?.filter((item) => !item.accepted) ?? []
  const checkedItems = pendingItems.filter((item) => !uncheckedIds.includes(item.id))
  const uncheckedItems = pendingItems.filter((item) => uncheckedIds.includes(item.id))

  const confirmation = useExclusiveMutation({
    async mutationFn() {
      // A write of its own, so that its Undo keeps the accepted items.
      const touchWrite = await completions.saveWithTouch()
      await confirmReview(account, note.id, checkedItems, uncheckedItems)
      const followUpCount = checkedItems.filter((item) => isFollowUpKind(item.kind)).length
      return { ...touchWrite, followUpCount }
    },
    onSuccess({ undo, completedCount, followUpCount }) {
      playSuccessHaptic()
      const suffix = followUpCount > 0 ? ` with ${formatCount(followUpCount, 'follow-up')}` : ''
      if (completedCount > 0) showUndo(appendCompletedCount('Note saved', completedCount), undo)
      else showSnackbar(`Note saved${suffix}`)
      goBack()
    },
    onError: (error) => showError(error),
  })

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this note?',
      message: 'Its interests and context go with it. Follow-ups you saved stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    })
    if (isConfirmed) await deleteNote(account, note.id).then(goBack, showError)
  }

  return {
    itemsQuery,
    meeting,
    completions,
    uncheckedIds,
    checkedCount: checkedItems.length,
    canConfirm: itemsQuery.isSuccess && (!note.isReviewed || pendingItems.length > 0),
    isConfirming: confirmation.isPending || confirmation.isSuccess,
    toggleItem: (itemId: string) => setUncheckedIds(toggleValue(uncheckedIds, itemId)),
    saveReview: () => confirmation.mutate(),
    requestDeletion,
  }
}
