export type TranscriptionRequest = {
  /** A file that the audio service recorded. */
  uri: string
  /** Names that the recording is likely to hold. */
  hints: string[]
  signal: AbortSignal
}

export type SpeechService = {
  /**
   * Transcribes on the device, one recording at a time. Resolves to null if the device cannot, or
   * does not finish in time. Never rejects.
   */
  transcribeRecording: (request: TranscriptionRequest) => Promise<string | null>
}
