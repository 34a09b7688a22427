import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper'

import { fonts, type Theme } from '@/constants/theme'

const paperFonts = configureFonts({
  config: { fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0 },
})

export function buildPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme
  return {
    ...baseTheme,
    fonts: { ...paperFonts, labelLarge: { ...paperFonts.labelLarge, fontFamily: fonts.semibold } },
    colors: {
      ...baseTheme.colors,
      primary: colors.accentText,
      onPrimary: colors.surface,
      primaryContainer: colors.primary,
      onPrimaryContainer: colors.onPrimary,
      secondary: colors.textSecondary,
      secondaryContainer: colors.surfaceMuted,
      onSecondaryContainer: colors.textPrimary,
      background: colors.background,
      onBackground: colors.textPrimary,
      surface: colors.surface,
      onSurface: colors.textPrimary,
      surfaceVariant: colors.surfaceMuted,
      onSurfaceVariant: colors.textSecondary,
      onSurfaceDisabled: colors.textSecondary,
      outline: colors.outline,
      outlineVariant: colors.outline,
      error: colors.error,
      backdrop: colors.scrim,
      inverseSurface: colors.textPrimary,
      inverseOnSurface: colors.background,
      inversePrimary: isDark ? '#B23C10' : '#FF9B73',
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  }
}
