import { useEffect, useEffectEvent } from 'react'

/** Has the browser ask before the tab is reloaded or closed while `hasUnsavedInput` is true. */
export function useUnloadGuard(hasUnsavedInput: () => boolean): void {
  const handleUnload = useEffectEvent((event: BeforeUnloadEvent) => {
    if (hasUnsavedInput()) event.preventDefault()
  })

  useEffect(() => {
    const listener = (event: BeforeUnloadEvent) => handleUnload(event)
    window.addEventListener('beforeunload', listener)
    return () => window.removeEventListener('beforeunload', listener)
  }, [])
}
