import { type ReactNode, useEffect, useEffectEvent } from 'react'
import { Dimensions, StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'

import { radii, spacing } from '@/constants/theme'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import { useTheme } from '@/hooks/shared/useTheme'
import { registerOpenSheet } from '@/stores/sheetStore'

type SheetFrameProps = {
  isOpen: boolean
  isTall: boolean
  header: ReactNode
  children: ReactNode
  onRequestClose: () => void
  /** Called when the closing animation has ended. */
  onClosed: () => void
}

const TRANSITION = { duration: 220, easing: Easing.out(Easing.cubic) }
const DISMISS_DISTANCE = 96
const DISMISS_VELOCITY = 800

/** The scrim, panel, transition and drag-to-dismiss gesture of a Sheet. */
export function SheetFrame(props: SheetFrameProps) {
  const { isOpen, onRequestClose } = props
  const { colors } = useTheme()
  const { isDesktop } = useBreakpoint()
  const insets = useSafeAreaInsets()
  const openProgress = useSharedValue(0)
  const dragOffset = useSharedValue(0)
  const reportClosed = useEffectEvent(props.onClosed)

  useEffect(() => registerOpenSheet(Dimensions.get('window').width), [])

  useEffect(() => {
    const endTransition = () => {
      if (!isOpen) reportClosed()
    }
    openProgress.set(
      withTiming(isOpen ? 1 : 0, TRANSITION, (isFinished) => {
        if (isFinished) scheduleOnRN(endTransition)
      }),
    )
  }, [isOpen, openProgress])

  const dragGesture = Gesture.Pan()
    .enabled(!isDesktop)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onRequestClose)
      }
      dragOffset.set(withTiming(0))
    })

  const fadeStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }))
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: `${(1 - openProgress.get()) * 100}%` },
      { translateY: dragOffset.get() },
    ],
  }))

  return (
    <View style={[styles.fill, !isOpen && styles.inert]}>
      <Animated.View style={[styles.scrim, { backgroundColor: colors.scrim }, fadeStyle]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[
          styles.positioner,
          isDesktop && styles.centered,
          { paddingTop: insets.top + spacing.xl },
        ]}
      >
        {/* Not a Pressable, which would take the dialog's initial focus in a browser. */}
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onRequestClose}
          style={styles.scrim}
        />
        <Animated.View
          style={[
            styles.panel,
            isDesktop ? styles.dialog : { paddingBottom: insets.bottom },
            props.isTall && styles.tall,
            { backgroundColor: colors.background, borderColor: colors.outline },
            isDesktop ? fadeStyle : slideStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              {!isDesktop && <View style={[styles.handle, { backgroundColor: colors.outline }]} />}
              {props.header}
            </View>
          </GestureDetector>
          {props.children}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  scrim: { position: 'absolute', inset: 0 },
  positioner: { flex: 1, justifyContent: 'flex-end' },
  centered: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  dialog: { width: 480, marginBottom: spacing.xl, borderWidth: 1, borderRadius: radii.sheet },
  tall: { height: 640 },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: radii.pill },
})
