import type { ColorName, Theme } from '@/constants/theme'

/** A theme token, or a `#RRGGBB` value that the user chose. */
export type ToneColor = ColorName | `#${string}`

export type Tone = {
  foreground: string
  /** Opaque, so the contrast of `foreground` holds wherever it is drawn. */
  background: string
  /** The same tint with transparency, which shows on a card and on the page alike. */
  overlay: string
}

const MIN_TEXT_CONTRAST = 4.5
const TINT_RATIO = 0.12
const TINT_ALPHA = Math.round(TINT_RATIO * 255).toString(16)
const DARKENING_RATIOS = [0, 0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9]

function readChannel(color: string, index: number): number {
  return parseInt(color.slice(1 + index * 2, 3 + index * 2), 16)
}

/** Returns `base` moved towards `overlay` by `ratio`, from 0 to 1. */
function mixColors(base: string, overlay: string, ratio: number): string {
  const channels = [0, 1, 2].map((index) => {
    const value = readChannel(base, index) * (1 - ratio) + readChannel(overlay, index) * ratio
    return Math.round(value).toString(16).padStart(2, '0')
  })
  return `#${channels.join('')}`
}

function computeLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = readChannel(color, index) / 255
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
  }, 0)
}

/** The WCAG 2 contrast ratio, from 1 to 21. */
export function computeContrast(first: string, second: string): number {
  const luminances = [computeLuminance(first), computeLuminance(second)]
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

function isColorName(color: ToneColor): color is ColorName {
  return !color.startsWith('#')
}

function computeTone({ colors }: Theme, color: ToneColor): Tone {
  const value = isColorName(color) ? colors[color] : color
  const background = mixColors(colors.surface, value, TINT_RATIO)
  const ratio = DARKENING_RATIOS.find(
    (candidate) =>
      computeContrast(mixColors(value, colors.textPrimary, candidate), background) >=
      MIN_TEXT_CONTRAST,
  )
  return {
    foreground: mixColors(value, colors.textPrimary, ratio ?? 1),
    background,
    overlay: `${value}${TINT_ALPHA}`,
  }
}

const tonesByKey = new Map<string, Tone>()

/** Returns a tint of `color` and the nearest shade of `color` that is readable on that tint. */
export function resolveTone(theme: Theme, color: ToneColor): Tone {
  const key = `${theme.isDark}:${color}`
  const tone = tonesByKey.get(key) ?? computeTone(theme, color)
  tonesByKey.set(key, tone)
  return tone
}
