import { useWindowDimensions } from 'react-native'

import { layout } from '@/constants/theme'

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
  return {
    isDesktop: width >= layout.sidebarBreakpoint,
    isSplit: width >= layout.splitViewBreakpoint,
    isWide: width >= layout.tableBreakpoint,
    isCompact: width / fontScale < COMPACT_WIDTH,
  }
}
