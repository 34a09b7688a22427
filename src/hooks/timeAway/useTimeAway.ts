import { useUser } from '@/hooks/settings/useUser'
import { useToday } from '@/hooks/shared/useToday'
import { getReturnDate, getTimeAway, NO_PAUSE, type TimeAway } from '@/services/timeAway/timeAway'

export function useTimeAway(): TimeAway {
  return getTimeAway(useUser() ?? NO_PAUSE, useToday())
}

export function useReturnDate(): string | null {
  return getReturnDate(useUser() ?? NO_PAUSE, useToday())
}
