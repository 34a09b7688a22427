import type {
  AudioService,
  Microphone,
  MicrophoneStatus,
} from '@/services/device/audio/audioService'

export const RECORDED_FILE_URI = 'file:///cache/recording.m4a'

export type FakeAudioService = AudioService & {
  /** What the next `start` resolves to, or rejects with. */
  startResult: 'started' | 'denied' | Error
  /** What the microphone reports. A test sets `durationMs` to let time pass. */
  status: MicrophoneStatus
  playedUris: string[]
  deletedUris: string[]
  settingsOpenCount: number
}

export function createFakeAudioService(): FakeAudioService {
  const microphone: Microphone = {
    async start() {
      if (service.startResult instanceof Error) throw service.startResult
      service.status = { isRecording: service.startResult === 'started', durationMs: 0, level: 50 }
      return service.startResult
    },
    getStatus: () => service.status,
    async stop() {
      service.status = { isRecording: false, durationMs: 0, level: 0 }
      return RECORDED_FILE_URI
    },
  }

  const service: FakeAudioService = {
    startResult: 'started',
    status: { isRecording: false, durationMs: 0, level: 0 },
    playedUris: [],
    deletedUris: [],
    settingsOpenCount: 0,
    canRecordInBackground: false,
    useMicrophone: () => microphone,
    createPlayer: (uri, onStatus) => ({
      async play() {
        service.playedUris.push(uri)
        onStatus({ isPlaying: true, positionSec: 0 })
      },
      pause: () => onStatus({ isPlaying: false, positionSec: 1 }),
      release() {},
    }),
    deleteRecordedFile: (uri) => service.deletedUris.push(uri),
    async openMicrophoneSettings() {
      service.settingsOpenCount += 1
    },
  }
  return service
}
