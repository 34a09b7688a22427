import { useCallback, useEffect, useRef } from 'react'
import { AppState } from 'react-native'

import { useUnloadGuard } from '@/hooks/navigation/useUnloadGuard'
import { useAccount } from '@/hooks/session/useAccount'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { saveDraft } from '@/services/drafts/drafts'
import { getFormKey } from '@/services/forms/unsavedInputs'
import type { Contact } from '@/types/contacts'
import type { EditableDraft } from '@/types/drafts'

const SAVE_DELAY_MS = 400

type DraftAutosave = { scheduleSave: (draft: EditableDraft) => void; flushSave: () => void }

/**
 * Saves after a pause in typing, on leaving the screen, and when the app leaves the foreground.
 * Until then the text is an unsaved input, which survives an expired session.
 */
export function useDraftAutosave({ id: contactId, name }: Contact): DraftAutosave {
  const account = useAccount()
  const { showError } = useSnackbar()
  const pendingSave = useRef<{ draft: EditableDraft; timer: ReturnType<typeof setTimeout> }>(null)
  const runningSaveCount = useRef(0)
  useUnloadGuard(() => pendingSave.current !== null || runningSaveCount.current > 0)

  const flushSave = useCallback(() => {
    if (!pendingSave.current) return
    const { draft, timer } = pendingSave.current
    pendingSave.current = null
    clearTimeout(timer)
    runningSaveCount.current += 1
    saveDraft(account, draft)
      .then(() => {
        if (!pendingSave.current) account.unsavedInputs.remove({ formName: 'draft', contactId })
      })
      .catch(showError)
      .finally(() => {
        runningSaveCount.current -= 1
      })
  }, [account, contactId, showError])

  useEffect(
    () => account.unsavedInputs.registerOpenForm(getFormKey({ formName: 'draft', contactId })),
    [account, contactId],
  )

  useEffect(() => {
    const subscription = AppState.addEventListener('change', flushSave)
    return () => {
      subscription.remove()
      flushSave()
    }
  }, [flushSave])

  function scheduleSave(draft: EditableDraft) {
    const values = { subject: draft.subject, body: draft.body }
    account.unsavedInputs.set({ formName: 'draft', contactId, contactName: name, values })
    clearTimeout(pendingSave.current?.timer)
    pendingSave.current = { draft, timer: setTimeout(flushSave, SAVE_DELAY_MS) }
  }

  return { scheduleSave, flushSave }
}
