import type { ImportSummary } from '@/types/generated'
import { formatCount, formatNumber, joinPresent } from '@/utils/text'

function formatContactCount(count: number): string {
  return formatCount(count, 'person', 'people')
}

const CALENDAR_UNDO_TEXT =
  'Removes its meetings and the touches they logged, and stops reading that calendar. Your notes stay.'

export function formatCalendarOutcome({ meetingCount }: ImportSummary): string {
  return meetingCount > 0 ? `${formatCount(meetingCount, 'meeting')} found` : 'No meetings yet'
}

/** What an undo of the import will do. */
export function describeUndo(summary: ImportSummary): string {
  const { kind, isAccount, createdCount, mergedCount } = summary
  if (kind === 'calendar') return CALENDAR_UNDO_TEXT
  return joinPresent(
    [
      createdCount > 0
        ? `Removes the ${formatContactCount(createdCount)} it added, except anyone you or another import have added to since.`
        : null,
      mergedCount > 0 ? 'Details it changed go back to what they were.' : null,
      isAccount ? 'If that account is still connected, we stop reading it.' : null,
      'You can import the same contacts again.',
    ],
    ' ',
  )
}

/** What the undo of the import did. */
export function describeUndoResult(summary: ImportSummary): string {
  if (summary.kind === 'calendar') return 'Its meetings and their touches are removed.'
  const { removedContactCount, restoredContactCount, keptContactCount } = summary
  return joinPresent(
    [
      removedContactCount > 0
        ? `${formatContactCount(removedContactCount)} removed.`
        : 'Nobody was removed.',
      restoredContactCount > 0
        ? `${formatNumber(restoredContactCount)} back to how they were.`
        : null,
      keptContactCount > 0
        ? `${formatNumber(keptContactCount)} kept, because you or another import added to them.`
        : null,
    ],
    ' ',
  )
}

/** "2,500 added, 74 merged", or the state of an import that has no result to show. */
export function formatImportOutcome(summary: ImportSummary): string {
  const { status, undoStatus, createdCount, mergedCount } = summary
  if (undoStatus === 'running') return 'Undoing…'
  if (undoStatus === 'done') return 'Undone'
  if (status === 'importing') return 'Importing…'
  if (summary.kind === 'calendar' && status !== 'failed') return formatCalendarOutcome(summary)
  const counts = [
    createdCount > 0 ? `${formatNumber(createdCount)} added` : null,
    mergedCount > 0 ? `${formatNumber(mergedCount)} merged` : null,
  ]
  return joinPresent([status === 'failed' ? 'Failed' : null, ...counts], ', ') || 'Nobody new'
}
