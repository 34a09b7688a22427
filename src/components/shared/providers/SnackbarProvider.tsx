import { type ReactNode, useMemo, useState } from 'react'
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { Snackbar } from 'react-native-paper'

import { UndoShortcut } from '@/components/shared/feedback/UndoShortcut'
import { layout, radii, spacing } from '@/constants/theme'
import { useTabBarOffset } from '@/hooks/shared/useScreenPadding'
import {
  SnackbarContext,
  type SnackbarControls,
  type SnackbarMessage,
} from '@/hooks/shared/useSnackbar'
import { useFooterStore } from '@/stores/footerStore'
import { clearLastAction, useUndoStore } from '@/stores/undoStore'
import { getErrorMessage } from '@/utils/getErrorMessage'

const DURATION_MS = 4000
const DURATION_WITH_ACTION_MS = 7000

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const [message, setMessage] = useState<(SnackbarMessage & { id: number }) | null>(null)
  const footerHeight = useFooterStore((state) => state.height)
  const bottom = useTabBarOffset() + Math.max(layout.tabBarHeight, footerHeight)

  const controls = useMemo<SnackbarControls>(() => {
    function showMessage(nextMessage: SnackbarMessage) {
      setMessage((previous) => ({ ...nextMessage, id: (previous?.id ?? 0) + 1 }))
      // VoiceOver has no live regions.
      if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(nextMessage.text)
    }
    function showSnackbar(text: string, action?: SnackbarMessage['action']) {
      showMessage({ text, action })
    }
    function showError(error: unknown) {
      showSnackbar(getErrorMessage(error))
    }
    function showUndo(text: string, undo: () => unknown) {
      async function runUndo() {
        clearLastAction()
        await undo()
      }
      function onUndoKey() {
        setMessage(null)
        runUndo().then(() => showSnackbar(`Undone: ${text}`), showError)
      }
      useUndoStore.setState({ undoLastAction: onUndoKey })
      showMessage({
        text,
        action: { label: 'Undo', onPress: () => runUndo().catch(showError) },
        onUndoKey,
      })
    }
    return { showSnackbar, showUndo, showError }
  }, [])

  return (
    <SnackbarContext value={controls}>
      {children}
      {message?.onUndoKey && <UndoShortcut onUndo={message.onUndoKey} />}
      {message && (
        <KeyboardStickyView style={[styles.host, { bottom }]}>
          <Snackbar
            key={message.id}
            visible
            action={message.action}
            duration={message.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
            onDismiss={() => setMessage((current) => (current === message ? null : current))}
            wrapperStyle={styles.wrapper}
            style={styles.snackbar}
          >
            {message.text}
          </Snackbar>
        </KeyboardStickyView>
      )}
    </SnackbarContext>
  )
}

const styles = StyleSheet.create({
  host: { position: 'absolute', alignSelf: 'center', width: '100%', maxWidth: 480 },
  wrapper: { position: 'relative', paddingBottom: 0, paddingHorizontal: spacing.sm },
  snackbar: { borderRadius: radii.card },
})
