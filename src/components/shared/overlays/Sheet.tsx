import { useIsFocused } from '@react-navigation/native'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/shared/buttons/IconButton'
import { AppText } from '@/components/shared/content/AppText'
import { FormScope, type FormScopeProps } from '@/components/shared/forms/FormScope'
import { Overlay } from '@/components/shared/overlays/Overlay'
import { SheetFrame } from '@/components/shared/overlays/SheetFrame'
import { spacing } from '@/constants/theme'
import { useBrowserBackGuard } from '@/hooks/navigation/useBrowserBackGuard'
import { DISCARD_CONFIRMATION } from '@/hooks/navigation/useDiscardGuard'
import { useUnloadGuard } from '@/hooks/navigation/useUnloadGuard'
import { useConfirm } from '@/hooks/shared/useConfirm'

export type SheetProps = Pick<FormScopeProps, 'onSubmit'> & {
  isVisible: boolean
  title: string
  subtitle?: string
  onClose: () => void
  children?: ReactNode
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode
  /** Asks before the user dismisses the sheet. */
  hasChanges?: boolean
  /** Pass false when the content is a list that scrolls by itself; the sheet is then tall. */
  isScrollable?: boolean
}

/**
 * A bottom sheet on the phone and a dialog on the desktop. Its content mounts only while it is
 * open and no other screen, such as the paywall, is in front of its own.
 */
export function Sheet(props: SheetProps) {
  const { isVisible, title, subtitle, onClose, children, footer, isScrollable = true } = props
  const confirm = useConfirm()
  const isScreenFocused = useIsFocused()
  const isGuarded = isVisible && props.hasChanges === true
  useUnloadGuard(() => isGuarded)
  useBrowserBackGuard(isGuarded && isScreenFocused, requestClose)
  // Stays true until the closing animation ends.
  const [isMounted, setIsMounted] = useState(isVisible)
  const isShown = isVisible && isScreenFocused
  if (isShown && !isMounted) setIsMounted(true)
  if (!isScreenFocused && isMounted) setIsMounted(false)
  if (!isMounted) return null

  async function requestClose() {
    if (!props.hasChanges || (await confirm(DISCARD_CONFIRMATION))) onClose()
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="heading" role="heading" aria-level={2} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      </View>
      <IconButton icon={X} label="Close" variant="plain" onPress={requestClose} />
    </View>
  )

  return (
    <Overlay label={title} onRequestClose={requestClose}>
      <FormScope onSubmit={isVisible ? props.onSubmit : undefined}>
        <SheetFrame
          isOpen={isVisible}
          isTall={!isScrollable}
          header={header}
          onRequestClose={requestClose}
          onClosed={() => setIsMounted(false)}
        >
          {isScrollable ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.list]}>{children}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </SheetFrame>
      </FormScope>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingLeft: 20, paddingRight: spacing.sm },
  titles: { flex: 1, gap: 2, paddingTop: 9, paddingBottom: spacing.xs },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
  list: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
})
