import { useIsFocused } from '@react-navigation/native'

import { useKeyboardShortcuts } from '@/hooks/shared/useKeyboardShortcuts'
import type { ShortlistActions } from '@/hooks/today/useShortlistActions'
import type { ShortlistEntry } from '@/services/today/readShortlist'

type ShortlistShortcutOptions = {
  openEntries: ShortlistEntry[]
  expandedEntry: ShortlistEntry | undefined
  onExpand: (entry: ShortlistEntry) => void
  actions: ShortlistActions
}

export const SHORTLIST_SHORTCUT_HINTS = [
  { keys: 'J K', label: 'Move' },
  { keys: 'D', label: 'Draft' },
  { keys: 'C', label: 'Contacted' },
  { keys: 'S', label: 'Snooze' },
  { keys: 'X', label: 'Skip' },
  { keys: 'A', label: 'Archive' },
  { keys: 'Z', label: 'Undo' },
]

export function useShortlistShortcuts(options: ShortlistShortcutOptions): void {
  const { openEntries, expandedEntry: entry, onExpand, actions } = options
  const isFocused = useIsFocused()

  function moveSelection(offset: number): void {
    const nextEntry = entry && openEntries[openEntries.indexOf(entry) + offset]
    if (nextEntry) onExpand(nextEntry)
  }

  useKeyboardShortcuts(
    isFocused && entry
      ? {
          j: () => moveSelection(1),
          k: () => moveSelection(-1),
          d: () => actions.openDraft(entry),
          c: () => actions.openLogSheet(entry),
          s: () => actions.openSnoozeSheet(entry),
          x: () => actions.skipEntry(entry),
          a: () => actions.archiveEntry(entry),
        }
      : {},
  )
}
