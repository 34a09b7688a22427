import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { StyleSheet, View } from 'react-native'

import { BottomFade } from '@/components/navigation/BottomFade'
import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { Icon } from '@/components/shared/content/Icon'
import { TABS } from '@/constants/tabs'
import { fonts, layout, radii, spacing } from '@/constants/theme'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import { useTabBarOffset } from '@/hooks/shared/useScreenPadding'
import { useTheme } from '@/hooks/shared/useTheme'
import { useUnreadSignalCount } from '@/hooks/signals/useUnreadSignalCount'
import { formatBadgeCount } from '@/utils/text'

export function FloatingTabBar({ state, navigation }: BottomTabBarProps) {
  const { colors } = useTheme()
  const { isDesktop } = useBreakpoint()
  const bottom = useTabBarOffset()
  const unreadSignalCount = useUnreadSignalCount()
  if (isDesktop) return null

  return (
    <>
      <BottomFade height={bottom + layout.tabBarHeight} />
      <View role="tablist" style={[styles.bar, { bottom, backgroundColor: colors.tabBar }]}>
        {TABS.map(({ name, icon }, index) => {
          const isSelected = index === state.index
          const color = isSelected ? 'onPrimary' : 'onTabBar'
          const badgeCount = name === 'Signals' ? unreadSignalCount : 0
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={badgeCount > 0 ? `${name}, ${badgeCount} unread` : name}
              aria-selected={isSelected}
              onPress={() => {
                // Lets the tab's list scroll to the top when its tab is pressed again.
                const target = state.routes[index]?.key
                navigation.emit({ type: 'tabPress', target, canPreventDefault: true })
                if (!isSelected) navigation.navigate(name)
              }}
              style={[styles.tab, isSelected && { backgroundColor: colors.primary }]}
            >
              <Icon icon={icon} color={color} />
              <AppText color={color} maxFontSizeMultiplier={1.2} style={styles.label}>
                {name}
              </AppText>
              {badgeCount > 0 && !isSelected && (
                <View style={[styles.badge, { backgroundColor: colors.primary }]}>
                  <AppText color="onPrimary" allowFontScaling={false} style={styles.badgeText}>
                    {formatBadgeCount(badgeCount)}
                  </AppText>
                </View>
              )}
            </Touchable>
          )
        })}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    height: layout.tabBarHeight,
    padding: 6,
    borderRadius: radii.pill,
    boxShadow: '0 8px 24px rgba(13, 22, 20, 0.25)',
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: radii.pill,
  },
  label: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14, textTransform: 'lowercase' },
  badge: {
    position: 'absolute',
    top: 1,
    left: '50%',
    minWidth: 16,
    marginLeft: 9,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  badgeText: { fontFamily: fonts.bold, fontSize: 10, lineHeight: 16, textAlign: 'center' },
})
