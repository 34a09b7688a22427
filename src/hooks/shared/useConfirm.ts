import { createContext, use } from 'react'

export type ConfirmOptions = {
  title: string
  message?: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
}

/** Resolves to true if the user confirms, and to false if they cancel or dismiss the dialog. */
export type Confirm = (options: ConfirmOptions) => Promise<boolean>

export type ConfirmDialog = {
  confirm: Confirm
  /** Closes an open dialog as if the user had cancelled it. */
  cancel: () => void
}

export const ConfirmContext = createContext<ConfirmDialog | null>(null)

export function useConfirmDialog(): ConfirmDialog {
  const dialog = use(ConfirmContext)
  if (!dialog) throw new Error('useConfirmDialog must be called inside ConfirmProvider')
  return dialog
}

export function useConfirm(): Confirm {
  return useConfirmDialog().confirm
}
