import { useKeyboardShortcuts } from '@/hooks/shared/useKeyboardShortcuts'

/** Binds the undo keys while it is mounted. */
export function UndoShortcut({ onUndo }: { onUndo: () => void }) {
  useKeyboardShortcuts({ z: onUndo, 'mod+z': onUndo })
  return null
}
