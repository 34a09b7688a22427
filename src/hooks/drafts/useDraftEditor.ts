import { useEffect, useEffectEvent, useRef, useState } from 'react'

import { useAccount } from '@/hooks/session/useAccount'
import { useUser } from '@/hooks/settings/useUser'
import { useConfirm } from '@/hooks/shared/useConfirm'
import { useToday } from '@/hooks/shared/useToday'
import { hasErrorCode } from '@/services/api/ApiError'
import { createBlankDraft, toEditableDraft } from '@/services/drafts/drafts'
import type { DraftSources } from '@/services/drafts/readDraftSources'
import { fillTemplate } from '@/services/templates/templates'
import type {
  Draft,
  DraftChannel,
  DraftChoices,
  DraftTemplate,
  DraftText,
  EditableDraft,
} from '@/types/drafts'

import { useDraftAutosave } from './useDraftAutosave'
import { type DraftRequest, useDraftGeneration } from './useDraftGeneration'

const REPLACE_CONFIRMATION = {
  title: 'Replace your edits?',
  message: "A new draft takes the place of what you've written.",
  confirmLabel: 'Replace',
  cancelLabel: 'Keep mine',
}

export type DraftEditor = {
  draft: EditableDraft
  isGenerating: boolean
  /** What the pending request asks for, so that a chip shows its new state at once. */
  pendingChoices: DraftChoices | null
  /** Null for a plan limit, which opens the paywall instead. */
  error: Error | null
  editText: (text: Partial<DraftText>) => void
  selectChannel: (channel: DraftChannel) => void
  /** Without `choices`, it regenerates. Like the next two, it asks before it replaces edits. */
  rewriteDraft: (choices?: DraftChoices) => Promise<void>
  retryRequest: () => Promise<void>
  applyTemplate: (template: DraftTemplate) => Promise<void>
  /** The user's earlier, unsent text. Null once the editor holds text of theirs. */
  unsentDraft: Draft | null
  restoreUnsentDraft: () => void
  /** Saves the draft and keeps its text, overnight too, until `cancelSending`. */
  holdForSending: () => void
  cancelSending: () => void
}

export function useDraftEditor(sources: DraftSources): DraftEditor {
  const { contact, signal, followUp } = sources
  const account = useAccount()
  const user = useUser()
  const currentDate = useToday()
  const [sendingDate, setSendingDate] = useState<string | null>(null)
  const today = sendingDate ?? currentDate
  const confirm = useConfirm()
  const { scheduleSave, flushSave } = useDraftAutosave(contact)
  const [start] = useState(sources.start)
  const [unsentDraft] = useState(
    sources.unsentDraft?.id === start.draft?.id ? null : sources.unsentDraft,
  )
  const [draft, setDraft] = useState(
    () => start.draft ?? createBlankDraft(account.createId(), sources, start.channel),
  )
  // It outlasts a template, so that going back to the assistant uses no quota.
  const [lastGeneratedId, setLastGeneratedId] = useState<string>()
  // Lets the user switch back to a channel without another request.
  const draftsByChannel = useRef(new Map<DraftChannel, EditableDraft>())
  const generation = useDraftGeneration((generatedDraft) => {
    setLastGeneratedId(generatedDraft.id)
    setDraft(generatedDraft)
  })
  const { pendingRequest, failure } = generation
  const isOwnText = draft.isEdited || draft.template !== undefined

  // The screen may stay open overnight, and yesterday's text must go even if the device is offline.
  const [shownDate, setShownDate] = useState(today)
  if (shownDate !== today) {
    setShownDate(today)
    if (!isOwnText) setDraft(createBlankDraft(account.createId(), sources, draft.channel))
  }

  function requestDraft(changes: Partial<DraftRequest>) {
    flushSave()
    if (!changes.channel) draftsByChannel.current.clear()
    generation.requestDraft({
      contactId: contact.id,
      channel: draft.channel,
      signalId: signal?.id,
      followUpId: followUp?.id,
      parentDraftId: lastGeneratedId ?? start.parentDraftId,
      ...(lastGeneratedId || changes.purpose ? undefined : start.choices),
      ...changes,
    })
  }

  const updateUntouchedDraft = useEffectEvent(() => {
    if (user && !isOwnText) requestDraft({ isRefresh: draft.isGenerated || start.isRefresh })
  })
  // Runs on opening, and when something changes that the assistant's text depends on.
  useEffect(() => {
    updateUntouchedDraft()
  }, [today, user?.plan, user?.displayName, user?.voiceSample, user?.allowedAssistantHost])

  async function canReplaceText(): Promise<boolean> {
    if (pendingRequest) return false
    return !draft.isEdited || draft.body.trim() === '' || confirm(REPLACE_CONFIRMATION)
  }

  function changeDraft(changedDraft: EditableDraft) {
    setDraft(changedDraft)
    scheduleSave(changedDraft)
  }

  /** Untouched text is swapped for the channel's own form. The user's text is never replaced. */
  function selectChannel(channel: DraftChannel) {
    if (channel === draft.channel || pendingRequest) return
    if (isOwnText || !draft.isGenerated) return setDraft({ ...draft, channel })
    draftsByChannel.current.set(draft.channel, draft)
    const knownDraft = draftsByChannel.current.get(channel)
    setDraft(knownDraft ?? { ...draft, channel })
    if (!knownDraft && channel !== 'copy') requestDraft({ channel })
  }

  // A failed refresh of a draft that is shown leaves the user with nothing to retry.
  const isFailureShown =
    failure !== null &&
    !hasErrorCode(failure.error, 'plan_limit_reached') &&
    !(failure.request.isRefresh && draft.isGenerated) &&
    !draft.template

  return {
    draft,
    isGenerating: pendingRequest !== null || (generation.isIdle && !isOwnText),
    pendingChoices: pendingRequest,
    error: isFailureShown ? failure.error : null,
    editText: (text) => changeDraft({ ...draft, ...text, isEdited: true }),
    selectChannel,
    async rewriteDraft(choices) {
      if (await canReplaceText()) requestDraft(choices ?? { isRegeneration: true })
    },
    async retryRequest() {
      if (failure && (await canReplaceText())) {
        generation.requestDraft({ ...failure.request, channel: draft.channel })
      }
    },
    async applyTemplate(template) {
      if (!(await canReplaceText())) return
      flushSave()
      const blankDraft = createBlankDraft(account.createId(), sources, draft.channel)
      changeDraft({ ...blankDraft, ...fillTemplate(template, contact), template })
    },
    unsentDraft: isOwnText ? null : unsentDraft,
    restoreUnsentDraft() {
      if (unsentDraft && !pendingRequest) setDraft(toEditableDraft(unsentDraft))
    },
    holdForSending() {
      setSendingDate(today)
      scheduleSave(draft)
      flushSave()
    },
    cancelSending: () => setSendingDate(null),
  }
}
