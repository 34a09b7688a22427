import { create } from 'zustand'

/** `undoLastAction` outlasts the message that offered it. */
export const useUndoStore = create<{ undoLastAction: (() => void) | null }>(() => ({
  undoLastAction: null,
}))

export function clearLastAction(): void {
  useUndoStore.setState({ undoLastAction: null })
}
