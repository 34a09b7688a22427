import { StyleSheet, View } from 'react-native'

import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { Icon } from '@/components/shared/content/Icon'
import { SORT_CHOICE_STYLES, SORT_CHOICES } from '@/constants/sortChoices'
import { radii, spacing } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'
import type { SortChoice } from '@/types/contacts'

export function SortButtons({ onPress }: { onPress: (choice: SortChoice) => void }) {
  const { colors } = useTheme()
  return (
    <View style={styles.grid}>
      {SORT_CHOICES.map((choice) => {
        const { label, description, icon, color } = SORT_CHOICE_STYLES[choice]
        return (
          <Touchable
            key={choice}
            aria-label={label}
            accessibilityHint={description}
            onPress={() => onPress(choice)}
            style={[
              styles.button,
              { backgroundColor: colors.surface, borderColor: colors.outline },
            ]}
          >
            <Icon icon={icon} size={20} color={color} />
            <View style={styles.text}>
              <AppText
                variant="row"
                color={choice === 'archive' ? undefined : color}
                maxFontSizeMultiplier={1.4}
              >
                {label}
              </AppText>
              <AppText variant="caption" maxFontSizeMultiplier={1.4}>
                {description}
              </AppText>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  text: { flex: 1 },
})
