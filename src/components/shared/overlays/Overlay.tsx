import { type ReactNode, useLayoutEffect, useState } from 'react'
import { Keyboard, Modal, Platform, StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { FullWindowOverlay } from 'react-native-screens'

import { useFocusReturn } from '@/hooks/shared/useFocusReturn'
import { useNativeModalStore } from '@/stores/nativeModalStore'

type OverlayProps = {
  label: string
  /** Called for Android's back button, the Escape key and VoiceOver's escape gesture. */
  onRequestClose: () => void
  children: ReactNode
}

/**
 * On iOS a Modal is a presented view controller, and UIKit refuses to present a second one while
 * the first is being dismissed. A FullWindowOverlay has no such limit.
 */
function WindowOverlay({ onRequestClose, children }: OverlayProps) {
  // react-native-screens keeps the overlay in front of every presented view controller, so it
  // would cover the share sheet and take its touches.
  const isHidden = useNativeModalStore((state) => state.openCount > 0)

  // Unlike a Modal, the overlay leaves the focus in the field behind it.
  useLayoutEffect(() => Keyboard.dismiss(), [])

  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!isHidden}>
      <GestureHandlerRootView
        aria-hidden={isHidden}
        style={[styles.content, isHidden && styles.hidden]}
        onAccessibilityEscape={onRequestClose}
      >
        {children}
      </GestureHandlerRootView>
    </FullWindowOverlay>
  )
}

function ModalOverlay({ label, onRequestClose, children }: OverlayProps) {
  // Android attaches a Modal's content while its window is not yet focusable, so a field with
  // `autoFocus` would open no keyboard.
  const [canMountContent, setCanMountContent] = useState(Platform.OS !== 'android')
  useFocusReturn()

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
      onShow={() => setCanMountContent(true)}
    >
      <GestureHandlerRootView style={styles.content}>
        {canMountContent && children}
      </GestureHandlerRootView>
    </Modal>
  )
}

/** Draws its children over the whole window, and keeps focus inside them. */
export const Overlay = Platform.OS === 'ios' ? WindowOverlay : ModalOverlay

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
})
