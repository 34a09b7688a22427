import fc from 'fast-check'

import { type ColorName, darkTheme, lightTheme } from '@/constants/theme'

import { computeContrast, resolveTone } from './colors'

const TEXT_COLORS: ColorName[] = [
  'textPrimary',
  'textSecondary',
  'accentText',
  'tierWarm',
  'tierOther',
  'signal',
  'success',
  'error',
]
const BACKGROUND_COLORS: ColorName[] = ['background', 'surface', 'surfaceMuted']
const COLOR_PAIRS: [ColorName, ColorName][] = [
  ...TEXT_COLORS.flatMap((text) =>
    BACKGROUND_COLORS.map((background): [ColorName, ColorName] => [text, background]),
  ),
  ['onPrimary', 'primary'],
  ['onTabBar', 'tabBar'],
]

it('gives black on white a contrast of 21', () => {
  expect(computeContrast('#000000', '#FFFFFF')).toBeCloseTo(21)
})

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, theme) => {
  it('has a contrast of 4.5 for every text colour on its backgrounds', () => {
    const lowContrastPairs = COLOR_PAIRS.filter(
      ([text, background]) => computeContrast(theme.colors[text], theme.colors[background]) < 4.5,
    )

    expect(lowContrastPairs).toEqual([])
  })

  it('resolves any tag colour to a tone with a contrast of 4.5', () => {
    fc.assert(
      fc.property(fc.nat(0xffffff), (value) => {
        const tone = resolveTone(theme, `#${value.toString(16).padStart(6, '0')}`)
        expect(computeContrast(tone.foreground, tone.background)).toBeGreaterThanOrEqual(4.5)
      }),
    )
  })
})
