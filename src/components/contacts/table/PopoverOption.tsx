import Check from 'lucide-react-native/icons/check'
import { type ReactNode, useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'

import { Touchable } from '@/components/shared/buttons/Touchable'
import { Icon } from '@/components/shared/content/Icon'
import { radii, spacing } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'
import { resolveTone } from '@/utils/colors'

import { getRowHeight } from './columns'

type PopoverOptionProps = {
  role: 'radio' | 'checkbox' | 'button'
  label: string
  isChecked?: boolean
  hasInitialFocus?: boolean
  /** Enter in the popover's search field presses this option. */
  isHighlighted?: boolean
  onPress: () => void
  children: ReactNode
}

export function PopoverOption(props: PopoverOptionProps) {
  const { role, label, isChecked, hasInitialFocus, onPress, children } = props
  const ref = useRef<View>(null)
  const backgroundColor = resolveTone(useTheme(), 'primary').background

  useEffect(() => {
    if (hasInitialFocus) ref.current?.focus()
  }, [hasInitialFocus])

  return (
    <Touchable
      ref={ref}
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={[styles.option, props.isHighlighted && { backgroundColor }]}
    >
      <View style={styles.content}>{children}</View>
      {isChecked && <Icon icon={Check} size={16} color="success" />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: getRowHeight(1) + spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
})
