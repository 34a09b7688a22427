import { useEffect } from 'react'

/** The element outside every dialog that had the focus last. */
let returnTarget: HTMLElement | null = null

function trackFocus({ type, target }: Event): void {
  if (!(target instanceof HTMLElement) || target.closest('[aria-modal="true"]')) return
  // A click on the background removes the focus, and one on a control is followed by `focusin`.
  if (type === 'focusin') returnTarget = target
  else if (!returnTarget?.contains(target)) returnTarget = null
}

document.addEventListener('focusin', trackFocus, true)
document.addEventListener('pointerdown', trackFocus, true)

/**
 * Returns the focus to the page when a dialog unmounts. react-native-web does not if the dialog
 * has a field with `autoFocus`, or was opened from another dialog.
 */
export function useFocusReturn(): void {
  useEffect(
    () => () => {
      if (document.activeElement === document.body) returnTarget?.focus({ preventScroll: true })
    },
    [],
  )
}
