import { useWindowDimensions } from 'react-native'

import { layout } from '@/constants/theme'
import { useSheetStore } from '@/stores/sheetStore'

type Breakpoint = {
  /** The sidebar replaces the tab bar, and dialogs replace sheets. */
  isDesktop: boolean
  /** A list and its detail fit side by side. */
  isSplit: boolean
  /** Long lists are tables. */
  isWide: boolean
  /** A narrow phone or a large font: rows of controls should wrap or stack. */
  isCompact: boolean
}

const COMPACT_WIDTH = 360

export function useBreakpoint(): Breakpoint {
  const { width, fontScale } = useWindowDimensions()
  // An open sheet keeps the panes, because replacing the one that rendered it would close it.
  const isSplit = useSheetStore(
    ({ initialWindowWidth }) => (initialWindowWidth ?? width) >= layout.splitViewBreakpoint,
  )
  const isWide = useSheetStore(
    ({ initialWindowWidth }) => (initialWindowWidth ?? width) >= layout.tableBreakpoint,
  )
  return {
    isDesktop: width >= layout.sidebarBreakpoint,
    isSplit,
    isWide,
    isCompact: width / fontScale < COMPACT_WIDTH,
  }
}
