import type { KeyboardEvent } from 'react'

import type { FormScopeProps } from '@/components/shared/forms/FormScope'

/** Safari ends a composition before it dispatches the keydown, which keeps only this code. */
const IME_KEY_CODE = 229

function isSubmitKey(event: KeyboardEvent, target: Element): boolean {
  if (event.key !== 'Enter' || event.shiftKey || event.altKey) return false
  if (event.nativeEvent.isComposing || event.keyCode === IME_KEY_CODE) return false
  return event.ctrlKey || event.metaKey || target.matches('input:not([role="searchbox"])')
}

/** DateInput does not report such a date, so the form would save the previous one. */
function hasInvalidDate(target: Element): target is HTMLInputElement {
  if (!(target instanceof HTMLInputElement) || target.type !== 'date') return false
  return target.validity.badInput || target.matches('[aria-invalid="true"]')
}

/** Calls `onSubmit` for Enter in a single-line field, and for Ctrl or Cmd+Enter anywhere inside. */
export function FormScope({ onSubmit, children }: FormScopeProps) {
  function handleKeyDown(event: KeyboardEvent) {
    const target = event.target as Element
    // React also delivers the events of a nested sheet, which is elsewhere in the DOM.
    if (!onSubmit || !event.currentTarget.contains(target) || !isSubmitKey(event, target)) return
    event.preventDefault()
    event.stopPropagation()
    if (hasInvalidDate(target)) target.reportValidity()
    else if (!event.repeat) onSubmit()
  }

  // In the capture phase, because react-native-web's TextInput stops keydown from bubbling.
  return (
    <div style={{ display: 'contents' }} onKeyDownCapture={handleKeyDown}>
      {children}
    </div>
  )
}
