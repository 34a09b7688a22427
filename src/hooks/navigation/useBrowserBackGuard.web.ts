import { useEffect, useEffectEvent } from 'react'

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
    function restoreHistoryEntry(event: PopStateEvent) {
      event.stopImmediatePropagation()
      window.history.pushState(state, '', href)
      reportBack()
    }
    // A capturing listener runs before React Navigation's.
    window.addEventListener('popstate', restoreHistoryEntry, true)
    return () => window.removeEventListener('popstate', restoreHistoryEntry, true)
  }, [isActive])
}
