import {
  type KeyboardEvent,
  type ReactNode,
  type RefObject,
  useLayoutEffect,
  useState,
} from 'react'
import {
  type LayoutRectangle,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native'

import { Overlay } from '@/components/shared/overlays/Overlay'
import { radii, spacing } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'
import type { ContactSummary } from '@/services/contacts/listContacts'
import { pickWebProps } from '@/utils/webProps'

export type CellEditorProps = {
  contact: ContactSummary
  anchorRef: RefObject<View | null>
  onClose: () => void
}

type CellPopoverProps = Omit<CellEditorProps, 'contact'> & { label: string; children: ReactNode }

const WIDTH = 260
const MAX_HEIGHT = 320
const FOCUS_STEPS: Partial<Record<string, number>> = { ArrowUp: -1, ArrowDown: 1 }

/** The up and down keys move the focus through the popover's controls. */
function moveFocus(event: KeyboardEvent<HTMLElement>) {
  const step = FOCUS_STEPS[event.key]
  if (step === undefined) return
  event.preventDefault()
  const controls = [...event.currentTarget.querySelectorAll<HTMLElement>('input, [tabindex="0"]')]
  const index = controls.indexOf(event.target as HTMLElement)
  controls.at((index + step) % controls.length)?.focus()
}

/** A small dialog below a table cell, or above it near the bottom of the window. */
export function CellPopover({ label, anchorRef, onClose, children }: CellPopoverProps) {
  const { colors, isDark } = useTheme()
  // A shadow alone does not show on the dark table.
  const backgroundColor = isDark ? colors.surfaceMuted : colors.surface
  const window = useWindowDimensions()
  const [anchor, setAnchor] = useState<LayoutRectangle | null>(null)

  useLayoutEffect(() => {
    anchorRef.current?.measureInWindow((x, y, width, height) => setAnchor({ x, y, width, height }))
  }, [anchorRef, window])

  function getPosition() {
    if (!anchor) return styles.unmeasured
    const left = Math.min(anchor.x, window.width - WIDTH - spacing.sm)
    const top = anchor.y + anchor.height + spacing.xs
    const isBelow = top + MAX_HEIGHT <= window.height || anchor.y < MAX_HEIGHT
    return isBelow ? { left, top } : { left, bottom: window.height - anchor.y + spacing.xs }
  }

  return (
    <Overlay label={label} onRequestClose={onClose}>
      <View
        // In the capture phase, because react-native-web's TextInput stops keydown from bubbling.
        {...pickWebProps({ onKeyDownCapture: moveFocus })}
        style={[styles.popover, { backgroundColor, borderColor: colors.outline }, getPosition()]}
      >
        {children}
      </View>
      <Pressable role="button" aria-label="Close" onPress={onClose} style={styles.backdrop} />
    </Overlay>
  )
}

const styles = StyleSheet.create({
  popover: {
    position: 'absolute',
    zIndex: 1,
    width: WIDTH,
    maxHeight: MAX_HEIGHT,
    gap: spacing.xs,
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: '0 8px 24px #00000029',
  },
  unmeasured: { opacity: 0 },
  backdrop: { flex: 1, cursor: 'auto' },
})
