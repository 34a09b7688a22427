import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { use } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { layout, spacing } from '@/constants/theme'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'

/** The distance from the bottom of the window to the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md)
}

/** Padding for scrolling content: the gutters, and clearance for the tab bar or home indicator. */
export function useScreenPadding(): { paddingHorizontal: number; paddingBottom: number } {
  const { isDesktop } = useBreakpoint()
  const tabBarOffset = useTabBarOffset()
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined && !isDesktop
  return {
    paddingHorizontal: isDesktop ? spacing.xl : spacing.lg,
    paddingBottom: tabBarOffset + spacing.lg + (hasTabBar ? layout.tabBarHeight : 0),
  }
}
