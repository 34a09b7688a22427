import { countDaysBetween, formatHour, formatWeekdayDate } from '@/utils/time/dates'

type ListSchedule = {
  listDate: string
  today: string
  shortlistHour: number
  isPastShortlistHour: boolean
  isOffline: boolean
}

/** Says when the list that follows the one of `listDate` arrives. */
export function describeNextList(schedule: ListSchedule): string {
  const hour = formatHour(schedule.shortlistHour)
  if (schedule.listDate === schedule.today) return `Your next list comes tomorrow at ${hour}.`
  if (!schedule.isPastShortlistHour) return `Today's list comes at ${hour}.`
  return schedule.isOffline
    ? "Today's list arrives when you're back online."
    : "Today's list is on its way."
}

/** "This is yesterday's list.", or the date of an older one. */
export function describeListAge(listDate: string, today: string): string {
  return countDaysBetween(listDate, today) === 1
    ? "This is yesterday's list."
    : `This list is from ${formatWeekdayDate(listDate, today)}.`
}
