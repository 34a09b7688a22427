import { StyleSheet } from 'react-native'

import { darkTheme, lightTheme, type Theme } from '@/constants/theme'

/**
 * Builds a style sheet once for each theme, for components that a list renders many times. An
 * inline colour is parsed again on every render.
 */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): (theme: Theme) => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme))
  const darkStyles = StyleSheet.create(buildStyles(darkTheme))
  return ({ isDark }) => (isDark ? darkStyles : lightStyles)
}
