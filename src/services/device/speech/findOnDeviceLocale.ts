import { getLocales } from 'expo-localization'
import type { ExpoSpeechRecognitionModule } from 'expo-speech-recognition'
import { Platform } from 'react-native'

export type Recognizer = typeof ExpoSpeechRecognitionModule

// Before it, the module reports one final result, which can lack the speech before a pause.
const MIN_IOS_VERSION = 18

/** Returns an English locale that is recognized without a vendor's servers, or null. */
export async function findOnDeviceLocale(recognizer: Recognizer): Promise<string | null> {
  if (!recognizer.supportsOnDeviceRecognition()) return null
  // Empty before Android 13. On iOS it also lists the locales that need Apple's servers.
  const { installedLocales } = await recognizer.getSupportedLocales({})
  const englishLocales = installedLocales.filter((locale) => locale.startsWith('en-'))
  const { languageTag, regionCode } = getLocales()[0]
  const deviceLocale = englishLocales.find((locale) => locale === languageTag) ?? null
  if (Platform.OS !== 'ios') return deviceLocale ?? englishLocales[0] ?? null

  if (parseInt(Platform.Version, 10) < MIN_IOS_VERSION) return null
  // `supportsOnDeviceRecognition` answers for the device's own language and region only. For a
  // locale without an on-device model, the module drops `requiresOnDeviceRecognition` silently.
  return deviceLocale === `en-${regionCode}` ? deviceLocale : null
}
