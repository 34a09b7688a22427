import { useEffect, useEffectEvent } from 'react'

import type { KeyboardShortcuts } from '@/hooks/shared/useKeyboardShortcuts'

function isTextEntry(target: EventTarget | null): boolean {
  return target instanceof Element && target.matches('input, textarea, select')
}

/** Runs `shortcuts` unless a dialog is open. Plain keys are left to a focused field. */
export function useKeyboardShortcuts(shortcuts: KeyboardShortcuts): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const hasModifier = event.ctrlKey || event.metaKey
    if (event.altKey || event.repeat || document.querySelector('[aria-modal="true"]')) return
    if (!hasModifier && isTextEntry(event.target)) return
    // Autofill dispatches keydown events that have no key.
    const shortcut = shortcuts[`${hasModifier ? 'mod+' : ''}${event.key?.toLowerCase()}`]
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
