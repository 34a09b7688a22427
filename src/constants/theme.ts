import { Platform, type TextStyle } from 'react-native'

const lightColors = {
  background: '#F3EFE7',
  surface: '#FFFFFF',
  surfaceMuted: '#F8F5EE',
  outline: '#E0DACB',
  textPrimary: '#14211D',
  textSecondary: '#5A6963',
  primary: '#FF7A47',
  onPrimary: '#2A0E03',
  accentText: '#B23C10',
  tierTop: '#B23C10',
  tierWarm: '#85600A',
  tierOther: '#3F668C',
  signal: '#6A45B8',
  success: '#0A7355',
  error: '#B3204F',
  chartBar: '#3C9A7C',
  chartWarning: '#C2860F',
  chartNeutral: '#8A9791',
  tabBar: '#14211D',
  onTabBar: '#B9C4BF',
  scrim: '#0D161499',
}

export type ColorName = keyof typeof lightColors

const darkColors: Record<ColorName, string> = {
  background: '#0D1614',
  surface: '#172421',
  surfaceMuted: '#1E2E2A',
  outline: '#273833',
  textPrimary: '#ECF0ED',
  textSecondary: '#9AA9A2',
  primary: '#FF8A5C',
  onPrimary: '#2A0E03',
  accentText: '#FF9B73',
  tierTop: '#FF9B73',
  tierWarm: '#E5B84E',
  tierOther: '#8FB6DC',
  signal: '#B9A0F2',
  success: '#4FD8AC',
  error: '#FF8FA6',
  chartBar: '#3C9A7C',
  chartWarning: '#E5B84E',
  chartNeutral: '#6B7C75',
  tabBar: '#24352F',
  onTabBar: '#B9C4BF',
  scrim: '#000000B3',
}

export type Theme = { isDark: boolean; colors: Record<ColorName, string> }

export const lightTheme: Theme = { isDark: false, colors: lightColors }
export const darkTheme: Theme = { isDark: true, colors: darkColors }

export const tierColors = { top: 'tierTop', warm: 'tierWarm', other: 'tierOther' } as const

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const

export const radii = { control: 10, card: 14, sheet: 22, pill: 999 } as const

export const layout = {
  touchTarget: 44,
  tabBarHeight: 60,
  sidebarWidth: 210,
  contentMaxWidth: 640,
  sidebarBreakpoint: 768,
  splitViewBreakpoint: 1024,
  tableBreakpoint: 1100,
} as const

/** Browsers need an explicit fallback for scripts that the bundled fonts do not cover. */
function getFontFamily(name: string): string {
  return Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name
}

export const fonts = {
  regular: getFontFamily('Sora_400Regular'),
  medium: getFontFamily('Sora_500Medium'),
  semibold: getFontFamily('Sora_600SemiBold'),
  bold: getFontFamily('Sora_700Bold'),
  mono: getFontFamily('JetBrainsMono_500Medium'),
} as const

export const typography = {
  figure: { fontFamily: fonts.bold, fontSize: 44, lineHeight: 52, letterSpacing: -2 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -1 },
  heading: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 26, letterSpacing: -0.6 },
  subheading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.3 },
  row: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20, letterSpacing: -0.2 },
  input: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  control: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18, letterSpacing: -0.1 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  mono: { fontFamily: fonts.mono, fontSize: 11, lineHeight: 15 },
  label: {
    fontFamily: fonts.mono,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof typography
