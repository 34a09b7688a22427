import type { Contact } from '@/types/contacts'
import { formatCount } from '@/utils/text'
import { countDaysBetween, formatMonth, toCalendarDate } from '@/utils/time/dates'

export type EvidenceSource = Pick<
  Contact,
  'evidence' | 'sentMailCount' | 'messageCount' | 'meetingCount' | 'lastTouchAt'
>

const MAX_RECENT_DAY_COUNT = 60

/** The evidence of a relationship in the user's words, strongest first. */
export function listEvidenceLabels(source: EvidenceSource): string[] {
  const { evidence, sentMailCount, messageCount, meetingCount } = source
  const labels: Record<Contact['evidence'][number], string> = {
    crm_customer: 'Customer in your CRM',
    meetings: `${formatCount(meetingCount, 'meeting')} together`,
    messages: `You exchanged ${formatCount(messageCount, 'LinkedIn message')}`,
    mail: `You sent ${formatCount(sentMailCount, 'email')}`,
    multiple_sources: 'In several sources',
    senior_title: 'Senior role',
  }
  // A newer server can send a code that has no label here.
  return evidence.filter((code) => code in labels).map((code) => labels[code])
}

/** "Last in touch 8 days ago", or "Last in touch Feb 2025" after 60 days. */
export function formatLastTouch(lastTouchAt: string, today: string, timezone: string): string {
  const date = toCalendarDate(lastTouchAt, timezone)
  const dayCount = countDaysBetween(date, today)
  if (dayCount > MAX_RECENT_DAY_COUNT) return `Last in touch ${formatMonth(date)}`
  return dayCount > 0 ? `Last in touch ${formatCount(dayCount, 'day')} ago` : 'In touch today'
}
