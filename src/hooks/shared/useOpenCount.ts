import { useState } from 'react'

/**
 * Counts the openings of a sheet. As a `key`, it gives each opening a fresh form. While it is 0,
 * the form need not be mounted.
 */
export function useOpenCount(isVisible: boolean): number {
  const [state, setState] = useState({ isVisible, openCount: Number(isVisible) })
  if (state.isVisible !== isVisible) {
    setState({ isVisible, openCount: state.openCount + Number(isVisible) })
  }
  return state.openCount
}
