/** The native module of expo-speech-recognition 57.1, as its Swift and Kotlin sources behave. */
import type { ExpoSpeechRecognitionOptions } from 'expo-speech-recognition'
import mitt from 'mitt'

const ANDROID_12 = 31
const ANDROID_13 = 33
const IOS_LOCALES = ['de-DE', 'en-GB', 'en-US']

export type FakePhone = {
  os: 'ios' | 'android'
  /** The major version on iOS, and the API level on Android. */
  version: number
  languageTag: string
  regionCode: string
  onDeviceLocales: string[]
  /** What the recording says between its pauses. */
  segments: string[]
  fault?: 'errorWithoutEnd' | 'errorAfterFirstSegment' | 'hangAfterFirstSegment'
}

export function createFakeRecognizer(fields: Partial<FakePhone>) {
  const phone: FakePhone = {
    os: 'ios',
    version: 18,
    languageTag: 'en-US',
    regionCode: 'US',
    onDeviceLocales: ['en-US', 'en-GB'],
    segments: ['Call back Friday.', 'Send the deck.'],
    ...fields,
  }
  const isIos = phone.os === 'ios'
  const emitter = mitt<Record<string, unknown>>()
  const sendEvent = (name: string, body?: object) => setTimeout(() => emitter.emit(name, body), 1)

  function sendSegment(segment: string, index: number) {
    const transcript = isIos && index > 0 ? ` ${segment}` : segment
    sendEvent('result', { isFinal: true, results: [{ transcript }, { transcript: 'alternative' }] })
  }

  function endSession(error?: string) {
    if (error) sendEvent('error', { error })
    recognizer.isRunning = false
    setTimeout(() => sendEvent('end'), 1)
  }

  const recognizer = {
    phone,
    isRunning: false,
    sessions: [] as (ExpoSpeechRecognitionOptions & { isOnDevice: boolean })[],

    addListener(name: string, listener: (event: unknown) => void) {
      emitter.on(name, listener)
      return { remove: () => emitter.off(name, listener) }
    },

    supportsOnDeviceRecognition() {
      const defaultLocale = `${phone.languageTag.slice(0, 2)}-${phone.regionCode}`
      return isIos ? phone.onDeviceLocales.includes(defaultLocale) : phone.version >= ANDROID_12
    },

    async getSupportedLocales() {
      if (isIos) return { installedLocales: IOS_LOCALES }
      return { installedLocales: phone.version >= ANDROID_13 ? phone.onDeviceLocales : [] }
    },

    start(options: ExpoSpeechRecognitionOptions) {
      const canRunOnDevice = isIos
        ? phone.onDeviceLocales.includes(options.lang ?? 'en-US')
        : phone.version >= ANDROID_13
      const isOnDevice = canRunOnDevice && options.requiresOnDeviceRecognition === true
      recognizer.sessions.push({ ...options, isOnDevice })
      if (phone.fault === 'errorWithoutEnd')
        return void sendEvent('error', { error: 'not-allowed' })

      recognizer.isRunning = true
      if (phone.segments.length === 0) return endSession('no-speech')
      phone.segments.slice(0, phone.fault ? 1 : undefined).forEach(sendSegment)
      if (phone.fault === 'hangAfterFirstSegment') return
      if (phone.fault === 'errorAfterFirstSegment') return endSession('network')
      // After a pause at the end, iOS sends a last result without text.
      if (isIos) sendEvent('result', { isFinal: true, results: [] })
      endSession()
    },

    abort: () => endSession('aborted'),
  }
  return recognizer
}
