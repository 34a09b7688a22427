import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native'

import { IconButton } from '@/components/shared/buttons/IconButton'
import { Icon } from '@/components/shared/content/Icon'
import { fonts, radii, spacing } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'

type SearchFieldProps = Omit<TextInputProps, 'value' | 'onChangeText'> & {
  /** Shown as the placeholder and read by screen readers. */
  label: string
  value: string
  onChangeText: (text: string) => void
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const { colors, isDark } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  const borderColor = isFocused ? colors.textPrimary : colors.outline
  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor }]}>
      <Icon icon={Search} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={2}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colors.textPrimary }]}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          variant="plain"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    fontFamily: fonts.regular,
    fontSize: 14,
    // The border of the field shows focus instead of the browser's ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
})
