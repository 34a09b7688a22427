import { getCalendars, getLocales } from 'expo-localization'

export type DeviceLocale = { timezone: string; phoneRegion: string }

export function getDeviceLocale(): DeviceLocale {
  const { regionCode } = getLocales()[0]
  return {
    timezone: getCalendars()[0].timeZone ?? 'UTC',
    // A locale such as es-419 names a group of countries, not a phone region.
    phoneRegion: regionCode && /^[A-Z]{2}$/.test(regionCode) ? regionCode : 'US',
  }
}
