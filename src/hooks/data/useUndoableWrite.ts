import { useSnackbar } from '@/hooks/shared/useSnackbar'
import type { WriteResult } from '@/services/sync/recordWriter'

/** Awaits a write, then shows `text` with Undo, or the error. */
export function useUndoableWrite(): (write: Promise<WriteResult>, text: string) => Promise<void> {
  const { showUndo, showError } = useSnackbar()
  return (write, text) => write.then(({ undo }) => showUndo(text, undo), showError)
}
