import type { Account } from '@/services/session/openAccount'
import { updateRecord } from '@/services/sync/changes'
import type { WriteResult } from '@/services/sync/recordWriter'
import type { RecordOf } from '@/types/records'

export const MAX_PAUSE_DAY_COUNT = 365

type PauseFields = Pick<RecordOf<'users'>, 'pausedSince' | 'pausedUntil'>

export type TimeAway =
  | { status: 'active' }
  | { status: 'paused'; since: string; until: string }
  /** The pause is over, and no device has closed its summary yet. */
  | { status: 'returned'; since: string }

export const NO_PAUSE: PauseFields = { pausedSince: null, pausedUntil: null }

/** A pause ends as `pausedUntil` begins. `today` is in the user's time zone, as on the server. */
export function getTimeAway({ pausedSince, pausedUntil }: PauseFields, today: string): TimeAway {
  if (pausedUntil !== null && today < pausedUntil) {
    return { status: 'paused', since: pausedSince ?? today, until: pausedUntil }
  }
  return pausedSince === null ? { status: 'active' } : { status: 'returned', since: pausedSince }
}

/** The day on which the current pause ends, or null outside a pause. */
export function getReturnDate(pause: PauseFields, today: string): string | null {
  const timeAway = getTimeAway(pause, today)
  return timeAway.status === 'paused' ? timeAway.until : null
}

/** A changed or renewed pause keeps its start, so that one summary covers all of it. */
export function pauseUntil(
  { records, userId }: Account,
  timeAway: TimeAway,
  pausedUntil: string,
  today: string,
): Promise<WriteResult> {
  const pausedSince = timeAway.status === 'active' ? today : timeAway.since
  return records.write([updateRecord('users', userId, { pausedSince, pausedUntil })])
}

/** A pause that ends on its first day has no summary. */
export function endPause(
  { records, userId }: Account,
  since: string,
  today: string,
): Promise<WriteResult> {
  return records.write([
    updateRecord('users', userId, since < today ? { pausedUntil: null } : NO_PAUSE),
  ])
}
