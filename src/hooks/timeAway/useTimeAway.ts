import { useUser } from '@/hooks/settings/useUser'
import { useToday } from '@/hooks/shared/useToday'
import { getTimeAway, NO_PAUSE, type TimeAway } from '@/services/timeAway/timeAway'

export function useTimeAway(): TimeAway {
  return getTimeAway(useUser() ?? NO_PAUSE, useToday())
}

/** The day on which the current pause ends, or null outside a pause. */
export function useReturnDate(): string | null {
  const timeAway = useTimeAway()
  return timeAway.status === 'paused' ? timeAway.until : null
}
