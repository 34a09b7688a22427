import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { useSyncStatus } from '@/hooks/sync/useSyncStatus'
import { buildNoteUploadQuery } from '@/services/notes/voiceNotes'
import type { VoiceNote } from '@/types/notes'

export type NoteProgress =
  | { stage: 'offline' | 'uploading' | 'extracting' | 'done' }
  | { stage: 'failed'; errorCode: string | null }

/** Combines a note's status with its queued upload and the connection. */
export function useNoteProgress(note: VoiceNote): NoteProgress {
  const isOffline = useSyncStatus((status) => status.isOffline)
  const { data: upload } = useLocalQuery(buildNoteUploadQuery(note.id), {
    enabled: note.status !== 'done',
  })

  if (note.status === 'done') return { stage: 'done' }
  const isUploadUnread = note.status === 'recorded' && upload === undefined
  if (isUploadUnread || upload?.status === 'pending')
    return { stage: isOffline ? 'offline' : 'uploading' }
  if (note.status === 'failed') return { stage: 'failed', errorCode: note.errorCode }
  if (upload?.status === 'rejected') {
    return { stage: 'failed', errorCode: upload.error?.code ?? null }
  }
  return { stage: isOffline ? 'offline' : 'extracting' }
}
