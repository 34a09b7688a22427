export type MicrophoneStatus = {
  /** Turns false when the system pauses the recording, such as for a phone call. */
  isRecording: boolean
  durationMs: number
  /** The input level, from 0 to 100. */
  level: number
}

export type Microphone = {
  /** Asks for the permission if it is undecided. */
  start: () => Promise<'started' | 'denied'>
  getStatus: () => MicrophoneStatus
  /** Resolves to the URI of a temporary file: AAC on a phone, WebM/Opus in most browsers. */
  stop: () => Promise<string>
}

export type PlayerStatus = { isPlaying: boolean; positionSec: number }

export type Player = {
  /** Pauses any other player. After the end, playback starts from the beginning. */
  play: () => Promise<void>
  pause: () => void
  release: () => void
}

export type AudioService = AudioPlatform & {
  /** A hook, because expo-audio ties the native recorder's lifetime to a component. */
  useMicrophone: () => Microphone
  createPlayer: (uri: string, onStatus: (status: PlayerStatus) => void) => Player
}

export type AudioPlatform = {
  deleteRecordedFile: (uri: string) => void
  /** Null where an app cannot open them, as in a browser. */
  openMicrophoneSettings: (() => Promise<void>) | null
  /** A phone pauses the recorder in the background; a browser tab keeps recording. */
  canRecordInBackground: boolean
}
