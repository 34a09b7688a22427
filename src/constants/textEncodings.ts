import type { TextEncoding } from '@/types/generated'

/** Each encoding's name for the user, and the regions whose Windows saves files in it. */
export const TEXT_ENCODINGS: Record<TextEncoding, { label: string; regions?: string }> = {
  'utf-8': { label: 'Unicode (UTF-8)' },
  'windows-1252': { label: 'Western European' },
  macintosh: { label: 'Western European (Mac)' },
  'windows-1250': { label: 'Central European', regions: 'AL BA CZ HR HU MD ME PL RO RS SI SK' },
  'windows-1251': { label: 'Cyrillic', regions: 'BG BY KG KZ MK MN RU TJ UA' },
  'windows-1253': { label: 'Greek', regions: 'CY GR' },
  'windows-1254': { label: 'Turkish', regions: 'AZ TR UZ' },
  'windows-1255': { label: 'Hebrew', regions: 'IL' },
  'windows-1256': {
    label: 'Arabic',
    regions: 'AE BH DZ EG IQ IR JO KW LB LY MA OM PS QA SA SD SY TN YE',
  },
  'windows-1257': { label: 'Baltic', regions: 'EE LT LV' },
  'windows-1258': { label: 'Vietnamese', regions: 'VN' },
  'windows-874': { label: 'Thai', regions: 'TH' },
  shift_jis: { label: 'Japanese', regions: 'JP' },
  'euc-kr': { label: 'Korean', regions: 'KR' },
  gb18030: { label: 'Chinese (simplified)', regions: 'CN' },
  big5: { label: 'Chinese (traditional)', regions: 'HK MO TW' },
}

export const TEXT_ENCODING_NAMES = Object.keys(TEXT_ENCODINGS) as TextEncoding[]

export function getRegionalEncoding(region: string): TextEncoding {
  const isRegional = (name: TextEncoding) =>
    TEXT_ENCODINGS[name].regions?.split(' ').includes(region)
  return TEXT_ENCODING_NAMES.find(isRegional) ?? 'windows-1252'
}
