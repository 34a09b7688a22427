import { create } from 'zustand'

type SheetState = {
  openCount: number
  /** The window's width when the first of the open sheets opened. Null while none is open. */
  initialWindowWidth: number | null
}

export const useSheetStore = create<SheetState>(() => ({ openCount: 0, initialWindowWidth: null }))

/** Returns the function to call when the sheet has closed. */
export function registerOpenSheet(windowWidth: number): () => void {
  useSheetStore.setState(({ openCount, initialWindowWidth }) => ({
    openCount: openCount + 1,
    initialWindowWidth: initialWindowWidth ?? windowWidth,
  }))
  return () =>
    useSheetStore.setState(({ openCount, initialWindowWidth }) => ({
      openCount: openCount - 1,
      initialWindowWidth: openCount > 1 ? initialWindowWidth : null,
    }))
}
