// Hermes has neither Intl.supportedValuesOf nor Intl.DisplayNames, so the names are bundled.
import { rawTimeZones } from '@vvo/tzdb'
import { getCountryCallingCode, isSupportedCountry } from 'libphonenumber-js'

import { filterByText } from '@/services/search/searchText'
import { foldSearchText } from '@/utils/foldSearchText'

export type Choice = {
  value: string
  label: string
  description: string
  /** Other names that find this choice. */
  keywords: string[]
}

function sortChoices(choices: Choice[]): Choice[] {
  return choices
    .map((choice) => ({ choice, sortKey: foldSearchText(choice.label) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ choice }) => choice)
}

/** "Los Angeles" for America/Los_Angeles. */
export function formatTimezone(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ')
}

export const TIMEZONE_CHOICES = sortChoices([
  { value: 'UTC', label: 'UTC', description: 'Coordinated Universal Time', keywords: [] },
  ...rawTimeZones.map((zone) => ({
    value: zone.name,
    label: formatTimezone(zone.name),
    description: `${zone.countryName} · ${zone.alternativeName}`,
    keywords: [...zone.mainCities, ...zone.group.map(formatTimezone), zone.name, zone.abbreviation],
  })),
])

const COUNTRY_NAMES = new Map([
  ...rawTimeZones.map((zone) => [zone.countryCode, zone.countryName] as const),
  // It has a calling code, but no entry in the time zone database.
  ['XK', 'Kosovo'],
])

export function formatPhoneRegion(region: string): string {
  return COUNTRY_NAMES.get(region) ?? region
}

export const PHONE_REGION_CHOICES = sortChoices(
  [...COUNTRY_NAMES.keys()]
    .filter((region) => isSupportedCountry(region))
    .map((region) => ({
      value: region,
      label: formatPhoneRegion(region),
      description: `+${getCountryCallingCode(region)}`,
      keywords: [region],
    })),
)

export function searchChoices(choices: Choice[], searchText: string): Choice[] {
  return filterByText(choices, searchText, ({ label, description, keywords }) =>
    [label, description, ...keywords].join('\n'),
  )
}
