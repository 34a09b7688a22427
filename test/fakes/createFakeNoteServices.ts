import { createFakeAudioService, type FakeAudioService } from './fakeAudioService'

export function createFakeNoteServices(): { audio: FakeAudioService } {
  return { audio: createFakeAudioService() }
}
