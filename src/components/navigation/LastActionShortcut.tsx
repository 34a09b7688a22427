import { useEffect } from 'react'

import { useAccount } from '@/hooks/session/useAccount'
import { useKeyboardShortcuts } from '@/hooks/shared/useKeyboardShortcuts'
import { clearLastAction, useUndoStore } from '@/stores/undoStore'

/** An undo restores the earlier values, even over another device's later edit. */
const UNDO_TIMEOUT_MS = 5 * 60 * 1000

/**
 * Keeps Ctrl/Cmd+Z working after the Undo message has gone, until the next write. Z alone ends
 * with the message, because a stray letter must not revert an action that is out of sight.
 */
export function LastActionShortcut() {
  const { records } = useAccount()
  const undoLastAction = useUndoStore((state) => state.undoLastAction)

  useKeyboardShortcuts(undoLastAction ? { 'mod+z': undoLastAction } : {})

  useEffect(() => {
    // The stored action may belong to the account that was open before.
    clearLastAction()
    return records.subscribe(clearLastAction)
  }, [records])

  useEffect(() => {
    if (!undoLastAction) return
    const timer = setTimeout(clearLastAction, UNDO_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [undoLastAction])

  return null
}
