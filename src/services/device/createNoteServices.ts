export type NoteServices = Record<never, never>

export function createNoteServices(): NoteServices {
  return {}
}
