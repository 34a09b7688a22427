import { type RefObject, useCallback, useRef } from 'react'
import type { View } from 'react-native'
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller'
import { useReducedMotion } from 'react-native-reanimated'

/** Leaves part of the preceding content in sight. */
const TOP_MARGIN = 140

type ScrollToView = {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>
  /** Attach it to a view that wraps all of the scrolling content. */
  contentRef: RefObject<View | null>
  scrollToView: (view: View | null) => void
}

export function useScrollToView(): ScrollToView {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null)
  const contentRef = useRef<View>(null)
  const isAnimated = !useReducedMotion()

  const scrollToView = useCallback(
    (view: View | null) => {
      if (!contentRef.current) return
      view?.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, y - TOP_MARGIN), animated: isAnimated }),
      )
    },
    [isAnimated],
  )

  return { scrollRef, contentRef, scrollToView }
}
