import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { AppText } from '@/components/shared/content/AppText'
import { SORT_CHOICE_STYLES } from '@/constants/sortChoices'
import { radii, spacing } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'
import type { SortChoice } from '@/types/contacts'

type SwipeSurfaceProps = {
  /** Leaves vertical drags to the scroll view around it. */
  isHorizontalOnly: boolean
  onSwipe: (choice: SortChoice) => void
  children: ReactNode
}

const SWIPE_DISTANCE = 72
const DEGREES_PER_POINT = 0.04

function getSwipeChoice(x: number, y: number): SortChoice | null {
  'worklet'
  if (Math.max(Math.abs(x), Math.abs(y)) < SWIPE_DISTANCE) return null
  if (Math.abs(x) > Math.abs(y)) return x > 0 ? 'warm' : 'archive'
  return y < 0 ? 'top' : 'keep'
}

function ChoicePreview({ choice }: { choice: SortChoice }) {
  const { colors } = useTheme()
  const { label, color } = SORT_CHOICE_STYLES[choice]
  return (
    <View aria-hidden style={[styles.preview, { borderColor: colors[color] }]}>
      <AppText
        variant="heading"
        color="surface"
        style={[styles.previewLabel, { backgroundColor: colors[color] }]}
      >
        {label}
      </AppText>
    </View>
  )
}

/** Follows the finger, and names the choice that releasing it would make. */
export function SwipeSurface({ isHorizontalOnly, onSwipe, children }: SwipeSurfaceProps) {
  const offsetX = useSharedValue(0)
  const offsetY = useSharedValue(0)
  const [previewedChoice, setPreviewedChoice] = useState<SortChoice | null>(null)

  useAnimatedReaction(
    () => getSwipeChoice(offsetX.get(), offsetY.get()),
    (choice, previousChoice) => {
      if (choice !== previousChoice) scheduleOnRN(setPreviewedChoice, choice)
    },
  )

  const pan = Gesture.Pan()
    .withTestId('sort-swipe')
    .onUpdate(({ translationX, translationY }) => {
      offsetX.set(translationX)
      offsetY.set(isHorizontalOnly ? 0 : translationY)
    })
    .onEnd(({ translationX, translationY }, isCompleted) => {
      const choice = getSwipeChoice(translationX, isHorizontalOnly ? 0 : translationY)
      if (choice && isCompleted) scheduleOnRN(onSwipe, choice)
      offsetX.set(withTiming(0))
      offsetY.set(withTiming(0))
    })
  const gesture = isHorizontalOnly ? pan.activeOffsetX([-spacing.md, spacing.md]) : pan

  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { rotate: `${offsetX.get() * DEGREES_PER_POINT}deg` },
    ],
  }))

  return (
    <GestureDetector gesture={gesture} touchAction={isHorizontalOnly ? 'pan-y' : 'none'}>
      <Animated.View style={dragStyle}>
        {children}
        {previewedChoice && <ChoicePreview choice={previewedChoice} />}
      </Animated.View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  preview: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
  previewLabel: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
})
