import { AppState, type AppStateStatus, Platform } from 'react-native'

import { createFakeRecognizer, type FakePhone } from '@test/fakes/fakeRecognizer'

import { createSpeechService } from './createSpeechService'

let mockRecognizer: ReturnType<typeof createFakeRecognizer> | null

jest.mock('expo', () => ({ requireOptionalNativeModule: () => mockRecognizer }))
jest.mock('expo-localization', () => ({ getLocales: () => [mockRecognizer?.phone] }))
jest.mock('expo-speech-recognition', () => ({
  get ExpoSpeechRecognitionModule() {
    return mockRecognizer
  },
}))

const IPHONE = { os: 'ios', version: 18 } as const
const ANDROID_PHONE = { os: 'android', version: 33 } as const
const TRANSCRIPT = 'Call back Friday. Send the deck.'

function setUpPhone(phone: Pick<FakePhone, 'os' | 'version'> & Partial<FakePhone>) {
  jest.replaceProperty(Platform, 'OS', phone.os)
  const version = phone.os === 'ios' ? `${phone.version}.1` : phone.version
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version)
  mockRecognizer = createFakeRecognizer(phone)
  return mockRecognizer
}

function startTranscription(signal = new AbortController().signal) {
  const request = { uri: 'file:///note.m4a', hints: ['Maya Chen'], signal }
  return createSpeechService().transcribeRecording(request)
}

async function transcribeWithin(timeoutMs = 100) {
  const transcription = startTranscription()
  await jest.advanceTimersByTimeAsync(timeoutMs)
  return transcription
}

let changeAppState: (state: AppStateStatus) => void

beforeEach(() => {
  jest.useFakeTimers()
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    changeAppState = listener
    return { remove: jest.fn() }
  })
})

afterEach(() => {
  jest.useRealTimers()
  jest.restoreAllMocks()
})

it('returns null without the native module', async () => {
  mockRecognizer = null

  expect(await transcribeWithin()).toBeNull()
})

describe.each([IPHONE, ANDROID_PHONE])('on $os', (phone) => {
  it('joins the segments of a recording with pauses', async () => {
    setUpPhone(phone)

    expect(await transcribeWithin()).toBe(TRANSCRIPT)
  })

  it("recognizes the file on the device, in the device's English, with the hints", async () => {
    const recognizer = setUpPhone({ ...phone, languageTag: 'en-GB', regionCode: 'GB' })

    await transcribeWithin()

    expect(recognizer.sessions).toMatchObject([
      {
        isOnDevice: true,
        lang: 'en-GB',
        contextualStrings: ['Maya Chen'],
        audioSource: { uri: 'file:///note.m4a', sampleRate: 16_000, audioChannels: 1 },
      },
    ])
  })

  it('returns null for a recording without speech', async () => {
    setUpPhone({ ...phone, segments: [] })

    expect(await transcribeWithin()).toBeNull()
  })

  it('discards the segments before an error', async () => {
    setUpPhone({ ...phone, fault: 'errorAfterFirstSegment' })

    expect(await transcribeWithin()).toBeNull()
  })

  it('aborts the recognizer after 20 s', async () => {
    const recognizer = setUpPhone({ ...phone, fault: 'hangAfterFirstSegment' })

    expect(await transcribeWithin(20_100)).toBeNull()
    expect(recognizer.isRunning).toBe(false)
  })

  it('aborts the recognizer when the app goes to the background', async () => {
    const recognizer = setUpPhone({ ...phone, fault: 'hangAfterFirstSegment' })
    const transcription = startTranscription()
    await jest.advanceTimersByTimeAsync(100)

    changeAppState('background')
    await jest.advanceTimersByTimeAsync(100)

    expect(await transcription).toBeNull()
    expect(recognizer.isRunning).toBe(false)
  })

  it('transcribes a recording directly after an aborted one', async () => {
    const recognizer = setUpPhone({ ...phone, fault: 'hangAfterFirstSegment' })
    const controller = new AbortController()
    const secondTranscription = startTranscription(controller.signal).then(() =>
      startTranscription(),
    )
    await jest.advanceTimersByTimeAsync(100)

    recognizer.phone.fault = undefined
    controller.abort()
    await jest.advanceTimersByTimeAsync(100)

    expect(await secondTranscription).toBe(TRANSCRIPT)
  })
})

it.each([
  ['an iPhone without an on-device model', { ...IPHONE, onDeviceLocales: [] }],
  [
    'an iPhone whose on-device model is German',
    { ...IPHONE, languageTag: 'de-DE', regionCode: 'DE', onDeviceLocales: ['de-DE'] },
  ],
  [
    "an iPhone whose on-device model is its region's, not its language's",
    { ...IPHONE, languageTag: 'en-GB', regionCode: 'US', onDeviceLocales: ['en-US'] },
  ],
  ['iOS 17', { ...IPHONE, version: 17 }],
  ['Android 12', { ...ANDROID_PHONE, version: 31 }],
  ['Android without an English model', { ...ANDROID_PHONE, onDeviceLocales: ['de-DE'] }],
])('does not start the recognizer on %s', async (_name, phone) => {
  const recognizer = setUpPhone(phone)

  expect(await transcribeWithin()).toBeNull()
  expect(recognizer.sessions).toEqual([])
})

it('uses any installed English model on Android', async () => {
  setUpPhone({ ...ANDROID_PHONE, languageTag: 'de-DE', onDeviceLocales: ['de-DE', 'en-GB'] })

  expect(await transcribeWithin()).toBe(TRANSCRIPT)
})

it('returns null after an error that no end event follows', async () => {
  setUpPhone({ ...IPHONE, fault: 'errorWithoutEnd' })

  expect(await transcribeWithin(1100)).toBeNull()
})

it('returns null when listing the locales fails', async () => {
  const recognizer = setUpPhone(ANDROID_PHONE)
  recognizer.getSupportedLocales = () => Promise.reject(new Error('error_14'))

  expect(await transcribeWithin()).toBeNull()
})

it('returns null when listing the locales takes 20 s', async () => {
  const recognizer = setUpPhone(ANDROID_PHONE)
  recognizer.getSupportedLocales = () => new Promise(() => undefined)

  expect(await transcribeWithin(20_000)).toBeNull()
})
