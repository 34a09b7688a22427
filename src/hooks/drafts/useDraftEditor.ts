import { useMutation } from '@tanstack/react-query'
import { useEffect, useEffectEvent, useRef, useState } from 'react'

import { useAccount } from '@/hooks/session/useAccount'
import { useUser } from '@/hooks/settings/useUser'
import { hasErrorCode } from '@/services/api/ApiError'
import { createBlankDraft, generateDraft } from '@/services/drafts/drafts'
import type { DraftSources } from '@/services/drafts/readDraftSources'
import type { DraftChannel, DraftText, EditableDraft } from '@/types/drafts'
import type { DraftCreation } from '@/types/generated'

import { useDraftAutosave } from './useDraftAutosave'

export type DraftEditor = {
  draft: EditableDraft
  isGenerating: boolean
  /** False for a plan limit, which opens the paywall instead. */
  hasFailed: boolean
  editText: (text: Partial<DraftText>) => void
  selectChannel: (channel: DraftChannel) => void
  regenerateDraft: () => void
  flushSave: () => void
}

export function useDraftEditor({ unsentDraft, ...context }: DraftSources): DraftEditor {
  const { contact, signal, followUp } = context
  const account = useAccount()
  const plan = useUser()?.plan
  const { scheduleSave, flushSave } = useDraftAutosave(contact)
  const [draft, setDraft] = useState(
    () => unsentDraft ?? createBlankDraft(account.createId(), context),
  )
  // Lets the user switch back to a channel without another request.
  const draftsByChannel = useRef(new Map(unsentDraft ? [[unsentDraft.channel, unsentDraft]] : []))

  const generation = useMutation({
    mutationFn: (creation: DraftCreation) => generateDraft(account, creation),
    onSuccess(generatedDraft) {
      draftsByChannel.current.set(generatedDraft.channel, generatedDraft)
      setDraft(generatedDraft)
    },
  })

  function requestDraft(channel: DraftChannel) {
    flushSave()
    // A request that timed out may have succeeded, so its retry keeps the id and uses no quota.
    const failedRequest = generation.isError ? generation.variables : undefined
    generation.mutate({
      id: failedRequest?.channel === channel ? failedRequest.id : account.createId(),
      contactId: contact.id,
      channel,
      signalId: signal?.id,
      followUpId: followUp?.id,
      parentDraftId: draft.isGenerated ? draft.id : undefined,
    })
  }

  const isBlank = !draft.isGenerated && !draft.isEdited
  const fillBlankDraft = useEffectEvent(() => {
    if (isBlank && !generation.isPending) requestDraft(draft.channel)
  })
  // Runs on opening, and again when the user upgrades from the paywall.
  useEffect(() => {
    if (plan) fillBlankDraft()
  }, [plan])

  function editText(text: Partial<DraftText>) {
    const editedDraft = { ...draft, ...text, isEdited: true }
    setDraft(editedDraft)
    scheduleSave(editedDraft)
  }

  /** Untouched text is swapped for the channel's own form. The user's edits are never replaced. */
  function selectChannel(channel: DraftChannel) {
    if (channel === draft.channel || generation.isPending) return
    const keepsText = draft.isEdited || !draft.isGenerated || channel === 'copy'
    const knownDraft = keepsText ? undefined : draftsByChannel.current.get(channel)
    setDraft(knownDraft ?? { ...draft, channel })
    if (!keepsText && !knownDraft) requestDraft(channel)
  }

  return {
    draft,
    isGenerating: generation.isPending || (isBlank && generation.isIdle),
    hasFailed: generation.isError && !hasErrorCode(generation.error, 'plan_limit_reached'),
    editText,
    selectChannel,
    regenerateDraft: () => requestDraft(draft.channel),
    flushSave,
  }
}
