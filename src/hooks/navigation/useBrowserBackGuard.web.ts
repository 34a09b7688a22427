import { useEffect, useEffectEvent } from 'react'

/** The last guard handles Back. */
let activeGuards: (() => void)[] = []

// Added on import, so that it runs before React Navigation's listener. Chromium calls the
// window's own listeners in the order of registration, also those that capture.
window.addEventListener('popstate', (event) => {
  const guard = activeGuards.at(-1)
  if (!guard) return
  event.stopImmediatePropagation()
  guard()
})

/**
 * While `isActive`, the browser's Back calls `onBack` and keeps the current page.
 * `usePreventRemove` does not cover a Back that only changes a tab or a route's params.
 */
export function useBrowserBackGuard(isActive: boolean, onBack: () => void): void {
  const reportBack = useEffectEvent(onBack)

  useEffect(() => {
    if (!isActive) return
    const { state } = window.history
    const { href } = window.location
    function restoreHistoryEntry() {
      window.history.pushState(state, '', href)
      reportBack()
    }
    activeGuards.push(restoreHistoryEntry)
    return () => {
      activeGuards = activeGuards.filter((guard) => guard !== restoreHistoryEntry)
    }
  }, [isActive])
}
