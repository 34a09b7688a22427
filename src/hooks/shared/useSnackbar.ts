import { createContext, use } from 'react'

export type SnackbarMessage = {
  text: string
  action?: { label: string; onPress: () => void }
  /** Called for the undo key while the message is shown. */
  onUndoKey?: () => void
}

export type SnackbarControls = {
  showSnackbar: (text: string, action?: SnackbarMessage['action']) => void
  /** Shows `text` with an Undo button and key. A rejection of `undo` is shown as an error. */
  showUndo: (text: string, undo: () => unknown) => void
  /** Shows the user's words for `error`. */
  showError: (error: unknown) => void
}

export const SnackbarContext = createContext<SnackbarControls | null>(null)

export function useSnackbar(): SnackbarControls {
  const controls = use(SnackbarContext)
  if (!controls) throw new Error('useSnackbar must be called inside SnackbarProvider')
  return controls
}
