import type { ReactNode } from 'react'
import { Modal, Platform, StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { FullWindowOverlay } from 'react-native-screens'

type OverlayProps = {
  label: string
  /** Called for Android's back button, the Escape key and VoiceOver's escape gesture. */
  onRequestClose: () => void
  children: ReactNode
}

/** Draws its children over the whole window, and keeps focus inside them. */
export function Overlay({ label, onRequestClose, children }: OverlayProps) {
  const content = (
    <GestureHandlerRootView style={styles.content} onAccessibilityEscape={onRequestClose}>
      {children}
    </GestureHandlerRootView>
  )

  // On iOS a Modal is a presented view controller, and UIKit refuses to present a second one
  // (a dialog, the share sheet, the document picker) while the first is being dismissed.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1 },
})
