import type { SpeechService } from './speechService'

/** A browser's recognizer sends the audio to the browser's vendor. */
export function createSpeechService(): SpeechService {
  return { transcribeRecording: async () => null }
}
