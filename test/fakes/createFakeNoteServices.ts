import type { NoteServices } from '@/services/device/createNoteServices'

export function createFakeNoteServices(): NoteServices {
  return {}
}
