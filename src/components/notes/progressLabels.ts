import type { NoteProgress } from '@/hooks/notes/useNoteProgress'

const STAGE_LABELS: Record<NoteProgress['stage'], string> = {
  offline: 'Saved for later',
  uploading: 'Uploading…',
  extracting: 'Extracting…',
  failed: "That didn't work",
  done: 'Ready to review',
}

export function getProgressLabel(progress: NoteProgress): string {
  const isOverQuota = progress.stage === 'failed' && progress.errorCode === 'plan_limit_reached'
  return isOverQuota ? 'Recording kept' : STAGE_LABELS[progress.stage]
}
