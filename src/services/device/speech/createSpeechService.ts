import { requireOptionalNativeModule } from 'expo'
import type { ExpoSpeechRecognitionOptions } from 'expo-speech-recognition'
import { AppState } from 'react-native'

import { RECORDING_SAMPLE_RATE } from '@/constants/notes'

import { findOnDeviceLocale, type Recognizer } from './findOnDeviceLocale'
import type { SpeechService, TranscriptionRequest } from './speechService'

// The module takes up to 7 s to feed a minute of audio to the recognizer.
const TRANSCRIPTION_TIMEOUT_MS = 20_000
const END_EVENT_TIMEOUT_MS = 1000

function loadRecognizer(): Recognizer | null {
  if (!requireOptionalNativeModule('ExpoSpeechRecognition')) return null
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The import throws without the native module.
  return require('expo-speech-recognition').ExpoSpeechRecognitionModule
}

function buildOptions(
  { uri, hints }: TranscriptionRequest,
  locale: string,
): ExpoSpeechRecognitionOptions {
  return {
    lang: locale,
    // This needs no permission but the microphone's.
    requiresOnDeviceRecognition: true,
    continuous: true,
    addsPunctuation: true,
    contextualStrings: hints,
    // Android decodes the file without resampling, and reads it in the format stated here.
    audioSource: { uri, sampleRate: RECORDING_SAMPLE_RATE, audioChannels: 1 },
  }
}

/** Resolves to null after any error, because the segments before it are only part of the note. */
async function runRecognition(
  recognizer: Recognizer,
  options: ExpoSpeechRecognitionOptions,
  cancellation: Promise<null>,
): Promise<string | null> {
  const segments: string[] = []
  const subscriptions = [
    recognizer.addListener('result', ({ isFinal, results: [bestResult] }) => {
      if (isFinal && bestResult) segments.push(bestResult.transcript.trim())
    }),
  ]
  const waitForEvent = <Name extends 'end' | 'error'>(name: Name): Promise<Name> =>
    new Promise((resolve) => {
      subscriptions.push(recognizer.addListener<'end' | 'error'>(name, () => resolve(name)))
    })
  const errorEvent = waitForEvent('error')
  const endEvent = waitForEvent('end')
  let endTimer: ReturnType<typeof setTimeout> | undefined
  try {
    recognizer.start(options)
    const outcome = await Promise.race([errorEvent, endEvent, cancellation])
    if (outcome === 'end') return segments.join(' ').trim() || null
    if (outcome === null) recognizer.abort()
    // Events name no session, so a late one would reach the next note's listeners. On iOS, a
    // recognizer that cannot be created sends no `end`.
    await Promise.race([
      endEvent,
      new Promise((resolve) => (endTimer = setTimeout(resolve, END_EVENT_TIMEOUT_MS))),
    ])
    return null
  } finally {
    clearTimeout(endTimer)
    subscriptions.forEach((subscription) => subscription.remove())
  }
}

async function transcribeRecording(
  recognizer: Recognizer,
  request: TranscriptionRequest,
): Promise<string | null> {
  let cancel = (): void => undefined
  const cancellation = new Promise<null>((resolve) => (cancel = () => resolve(null)))
  const timer = setTimeout(cancel, TRANSCRIPTION_TIMEOUT_MS)
  request.signal.addEventListener('abort', cancel)
  // The timer does not run in a suspended app, and the upload should start before that.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') cancel()
  })
  try {
    const locale = await Promise.race([findOnDeviceLocale(recognizer), cancellation])
    if (locale === null) return null
    return await runRecognition(recognizer, buildOptions(request, locale), cancellation)
  } catch {
    return null
  } finally {
    clearTimeout(timer)
    request.signal.removeEventListener('abort', cancel)
    appStateSubscription.remove()
  }
}

export function createSpeechService(): SpeechService {
  const recognizer = loadRecognizer()
  return {
    async transcribeRecording(request) {
      if (!recognizer || request.signal.aborted || AppState.currentState === 'background') {
        return null
      }
      return transcribeRecording(recognizer, request)
    },
  }
}
