import { useFocusEffect } from '@react-navigation/native'
import { type ReactNode, useCallback } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { layout, spacing } from '@/constants/theme'
import { useScreenPadding } from '@/hooks/shared/useScreenPadding'
import { useTheme } from '@/hooks/shared/useTheme'
import { useFooterStore } from '@/stores/footerStore'

type ScreenFooterProps = {
  /** The last value passed to `onHeightChange`. It excludes the safe area. */
  height: number
  onHeightChange: (height: number) => void
  children: ReactNode
}

/** Stays above the keyboard and below the snackbar. */
export function ScreenFooter({ height, onHeightChange, children }: ScreenFooterProps) {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const { paddingHorizontal } = useScreenPadding()

  useFocusEffect(
    useCallback(() => {
      useFooterStore.setState({ height })
      return () => useFooterStore.setState({ height: 0 })
    }, [height]),
  )

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[
        styles.footer,
        { backgroundColor: colors.background, borderColor: colors.outline },
        { paddingBottom: insets.bottom },
      ]}
    >
      <View
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
        style={[styles.content, { paddingHorizontal }]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  )
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1 },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.contentMaxWidth,
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
})
