import { useEffect, useRef } from 'react'

import { useAccount } from '@/hooks/session/useAccount'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { getFormKey } from '@/services/forms/unsavedInputs'
import {
  buildUnsavedRecording,
  discardUnsavedRecording,
  storeUnsavedRecording,
  type UnsavedRecording,
} from '@/services/notes/unsavedRecordings'
import type { Contact } from '@/types/contacts'
import type { Recording } from '@/types/notes'

/**
 * Stores a copy of a finished `recording`, which survives an expired session and the end of the
 * app. Returns the function that deletes the copy after a save or a discard.
 */
export function useUnsavedRecording(contact: Contact, recording: Recording | null): () => void {
  const account = useAccount()
  const { showError } = useSnackbar()
  const storedInput = useRef<UnsavedRecording>(null)

  useEffect(() => {
    if (!recording) return
    const input = buildUnsavedRecording(account.createId(), contact, recording)
    storedInput.current = input
    const unregisterForm = account.unsavedInputs.registerOpenForm(getFormKey(input))
    storeUnsavedRecording(account, input, recording.uri).catch(showError)
    return unregisterForm
  }, [account, contact, recording, showError])

  return () => {
    if (storedInput.current) discardUnsavedRecording(account, storedInput.current).catch(showError)
  }
}
