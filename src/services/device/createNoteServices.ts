import type { AudioService } from './audio/audioService'
import { createAudioService } from './audio/createAudioService'

export type NoteServices = { audio: AudioService }

export function createNoteServices(): NoteServices {
  return { audio: createAudioService() }
}
