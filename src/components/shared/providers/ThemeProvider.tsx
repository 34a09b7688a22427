import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { type ReactNode, useEffect, useMemo } from 'react'
import { Appearance, Platform, useColorScheme } from 'react-native'
import { PaperProvider } from 'react-native-paper'

import { buildPaperTheme } from '@/constants/paperTheme'
import { darkTheme, lightTheme } from '@/constants/theme'
import { useAppearance } from '@/hooks/settings/useAppearance'
import { ThemeContext } from '@/hooks/shared/useTheme'

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { appearance } = useAppearance()
  const systemScheme = useColorScheme()
  const theme =
    (appearance === 'system' ? systemScheme : appearance) === 'dark' ? darkTheme : lightTheme
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme])

  // Pickers, scroll bars and the keyboard are drawn by the platform, which must be told as well.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background)
    if (Platform.OS === 'web') {
      document.documentElement.style.colorScheme = theme.isDark ? 'dark' : 'light'
    } else {
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance)
    }
  }, [appearance, theme])

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  )
}
