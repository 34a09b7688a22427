import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet } from 'react-native'

import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { Icon } from '@/components/shared/content/Icon'
import { radii, spacing } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'

type FieldButtonProps = {
  label: string
  text: string
  icon: LucideIcon
  onPress: () => void
  isPlaceholder?: boolean
}

/** Looks like a text field, shows the current value, and opens a picker when pressed. */
export function FieldButton({ label, text, icon, onPress, isPlaceholder }: FieldButtonProps) {
  const { colors } = useTheme()
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.surface, borderColor: colors.outline }]}
    >
      <AppText
        variant="input"
        color={isPlaceholder ? 'textSecondary' : 'textPrimary'}
        style={styles.text}
      >
        {text}
      </AppText>
      <Icon icon={icon} color="textSecondary" />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: 15,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  text: { flex: 1 },
})
