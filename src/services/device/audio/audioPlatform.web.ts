import type { AudioPlatform } from './audioService'

export const audioPlatform: AudioPlatform = {
  deleteRecordedFile: (uri) => URL.revokeObjectURL(uri),
  openMicrophoneSettings: null,
  canRecordInBackground: true,
}
