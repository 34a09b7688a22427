import { type ReactNode, type Ref, useState } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { FormScope, type FormScopeProps } from '@/components/shared/forms/FormScope'
import { ScreenFooter } from '@/components/shared/layout/ScreenFooter'
import { layout, spacing } from '@/constants/theme'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import { useScreenPadding } from '@/hooks/shared/useScreenPadding'
import { useTheme } from '@/hooks/shared/useTheme'

type ScreenProps = Pick<FormScopeProps, 'onSubmit'> & {
  children: ReactNode
  /** Stays above the scrolling content. */
  header?: ReactNode
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode
  /**
   * Pass false when the content is a list that scrolls by itself. The content then has no
   * padding: give the list `useScreenPadding()` as its content container style.
   */
  isScrollable?: boolean
  contentStyle?: StyleProp<ViewStyle>
  scrollRef?: Ref<KeyboardAwareScrollViewRef>
}

/** The scaffold of every screen: safe areas, gutters, scrolling and a readable width. */
export function Screen({
  children,
  header,
  footer,
  isScrollable = true,
  scrollRef,
  ...props
}: ScreenProps) {
  const { colors } = useTheme()
  const { isDesktop } = useBreakpoint()
  const insets = useSafeAreaInsets()
  const { paddingHorizontal, paddingBottom } = useScreenPadding()
  const [footerHeight, setFooterHeight] = useState(0)
  const footerOffset = footer ? footerHeight : 0
  const topPadding = { paddingTop: isDesktop ? spacing.xl : spacing.sm }

  return (
    <View style={[styles.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      <FormScope onSubmit={props.onSubmit}>
        {header ? (
          <View style={[styles.column, styles.header, topPadding, { paddingHorizontal }]}>
            {header}
          </View>
        ) : null}
        {isScrollable ? (
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={footerOffset + spacing.xxl}
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
            contentContainerStyle={[
              styles.column,
              styles.content,
              !header && topPadding,
              { paddingHorizontal, paddingBottom: footer ? spacing.lg : paddingBottom },
              props.contentStyle,
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={footerOffset}
            style={styles.fill}
          >
            <View style={[styles.fill, styles.column, !header && topPadding, props.contentStyle]}>
              {children}
            </View>
          </KeyboardAvoidingView>
        )}
        {footer ? (
          <ScreenFooter height={footerHeight} onHeightChange={setFooterHeight}>
            {footer}
          </ScreenFooter>
        ) : null}
      </FormScope>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: layout.contentMaxWidth, alignSelf: 'center' },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  content: { flexGrow: 1, gap: spacing.md },
})
