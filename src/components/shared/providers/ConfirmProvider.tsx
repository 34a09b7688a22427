import { type ReactNode, useCallback, useMemo, useRef, useState } from 'react'
import { Keyboard, ScrollView, StyleSheet } from 'react-native'
import { Dialog } from 'react-native-paper'

import { Button } from '@/components/shared/buttons/Button'
import { ButtonRow } from '@/components/shared/buttons/ButtonRow'
import { AppText } from '@/components/shared/content/AppText'
import { Overlay } from '@/components/shared/overlays/Overlay'
import { radii, spacing } from '@/constants/theme'
import { ConfirmContext, type ConfirmDialog, type ConfirmOptions } from '@/hooks/shared/useConfirm'

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [request, setRequest] = useState<ConfirmOptions | null>(null)
  const resolveOpenRequest = useRef<(isConfirmed: boolean) => void>(null)

  const resolveRequest = useCallback((isConfirmed: boolean) => {
    setRequest(null)
    resolveOpenRequest.current?.(isConfirmed)
  }, [])

  const dialog = useMemo<ConfirmDialog>(
    () => ({
      confirm(options) {
        Keyboard.dismiss()
        setRequest(options)
        return new Promise((resolve) => (resolveOpenRequest.current = resolve))
      },
      cancel: () => resolveRequest(false),
    }),
    [resolveRequest],
  )

  return (
    <ConfirmContext value={dialog}>
      {children}
      {request && (
        <Overlay label={request.title} onRequestClose={() => resolveRequest(false)}>
          <Dialog visible onDismiss={() => resolveRequest(false)} style={styles.dialog}>
            <ScrollView
              alwaysBounceVertical={false}
              style={styles.scrollView}
              contentContainerStyle={styles.content}
            >
              <AppText variant="heading" role="heading" aria-level={2}>
                {request.title}
              </AppText>
              {request.message ? <AppText color="textSecondary">{request.message}</AppText> : null}
            </ScrollView>
            <ButtonRow>
              <Button
                label={request.cancelLabel ?? 'Cancel'}
                variant="secondary"
                onPress={() => resolveRequest(false)}
              />
              <Button
                label={request.confirmLabel}
                variant={request.isDestructive ? 'destructive' : 'primary'}
                onPress={() => resolveRequest(true)}
              />
            </ButtonRow>
          </Dialog>
        </Overlay>
      )}
    </ConfirmContext>
  )
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 400,
    // At large font sizes the text scrolls, and the buttons stay on screen.
    maxHeight: '90%',
    paddingHorizontal: 20,
    paddingBottom: 20,
    borderRadius: radii.sheet,
  },
  // Paper gives a dialog's first child a top margin.
  scrollView: { marginTop: 0 },
  content: { gap: spacing.sm, paddingVertical: 20 },
})
