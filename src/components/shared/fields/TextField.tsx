import type { Ref } from 'react'
import { TextInput as NativeTextInput, StyleSheet } from 'react-native'
import { TextInput, type TextInputProps } from 'react-native-paper'

import { Field, type FieldProps } from '@/components/shared/fields/Field'
import { radii, spacing, typography } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'label' | 'error' | 'mode' | 'ref'> & { ref?: Ref<NativeTextInput> }

export function TextField(props: TextFieldProps) {
  const { label, hint, error, placeholder, style, ...inputProps } = props
  const { colors, isDark } = useTheme()
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        mode="outlined"
        dense
        aria-label={label}
        aria-invalid={Boolean(error)}
        error={Boolean(error)}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        activeOutlineColor={colors.textPrimary}
        cursorColor={colors.accentText}
        selectionColor={colors.primary}
        outlineStyle={styles.outline}
        contentStyle={inputProps.multiline ? styles.multilineContent : styles.content}
        style={[styles.input, { backgroundColor: colors.surface }, style]}
        // Paper would show the placeholder late, after the animation of a label that is not used.
        render={(nativeProps) => (
          <NativeTextInput
            {...nativeProps}
            placeholder={placeholder}
            placeholderTextColor={colors.textSecondary}
          />
        )}
        {...inputProps}
      />
    </Field>
  )
}

const styles = StyleSheet.create({
  input: { fontSize: typography.input.fontSize },
  outline: { borderRadius: radii.control },
  content: { minHeight: 48 },
  multilineContent: { minHeight: 104, paddingTop: spacing.md, paddingBottom: spacing.md },
})
