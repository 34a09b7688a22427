import { type ReactNode, useCallback, useState } from 'react'
import { Keyboard, ScrollView, StyleSheet } from 'react-native'
import { Dialog } from 'react-native-paper'

import { Button } from '@/components/shared/buttons/Button'
import { ButtonRow } from '@/components/shared/buttons/ButtonRow'
import { AppText } from '@/components/shared/content/AppText'
import { Overlay } from '@/components/shared/overlays/Overlay'
import { radii, spacing } from '@/constants/theme'
import { type Confirm, ConfirmContext, type ConfirmOptions } from '@/hooks/shared/useConfirm'

type ConfirmRequest = ConfirmOptions & { resolve: (isConfirmed: boolean) => void }

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [request, setRequest] = useState<ConfirmRequest | null>(null)

  const confirm = useCallback<Confirm>((options) => {
    Keyboard.dismiss()
    return new Promise((resolve) => setRequest({ ...options, resolve }))
  }, [])

  function resolveRequest(isConfirmed: boolean) {
    setRequest(null)
    request?.resolve(isConfirmed)
  }

  return (
    <ConfirmContext value={confirm}>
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
