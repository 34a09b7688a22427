/** Handlers by lowercase `KeyboardEvent.key`, prefixed with `mod+` for Ctrl or Cmd. */
export type KeyboardShortcuts = Partial<Record<string, () => void>>

/** Shortcuts exist only on the desktop; see useKeyboardShortcuts.web.ts. */
export function useKeyboardShortcuts(_shortcuts: KeyboardShortcuts): void {}
