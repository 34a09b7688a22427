import { useEffect, useEffectEvent } from 'react'

import type { KeyboardShortcuts } from '@/hooks/shared/useKeyboardShortcuts'

/** In a field, these edit its text. */
const EDITING_SHORTCUTS = ['mod+a', 'mod+z']

function isHandledByField(target: EventTarget | null, shortcutName: string): boolean {
  if (!(target instanceof Element)) return false
  if (!shortcutName.startsWith('mod+')) return target.matches('input, textarea, select')
  return EDITING_SHORTCUTS.includes(shortcutName) && target.matches('input, textarea')
}

/** Runs `shortcuts` unless a dialog is open. A focused field keeps the keys that edit text. */
export function useKeyboardShortcuts(shortcuts: KeyboardShortcuts): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const hasModifier = event.ctrlKey || event.metaKey
    if (event.altKey || event.repeat || document.querySelector('[aria-modal="true"]')) return
    // An earlier listener has handled the key, or it is another shortcut, such as Redo.
    if (event.defaultPrevented || (hasModifier && event.shiftKey)) return
    // Autofill dispatches keydown events that have no key.
    const name = `${hasModifier ? 'mod+' : ''}${event.key?.toLowerCase()}`
    if (isHandledByField(event.target, name)) return
    const shortcut = shortcuts[name]
    if (!shortcut) return
    event.preventDefault()
    shortcut()
  })

  useEffect(() => {
    const listener = (event: KeyboardEvent) => handleKeyDown(event)
    // In the capture phase, because react-native-web's TextInput stops keydown from bubbling.
    window.addEventListener('keydown', listener, true)
    return () => window.removeEventListener('keydown', listener, true)
  }, [])
}
