import History from 'lucide-react-native/icons/history'

import { Notice } from '@/components/shared/feedback/Notice'
import { useTimezone, useToday } from '@/hooks/shared/useToday'
import type { Contact } from '@/types/contacts'
import { formatShortDate, toCalendarDate } from '@/utils/time/dates'

/** The last touch, or else the connection date, for a card that has no signal or note to show. */
export function ContactHistory({ contact }: { contact: Contact }) {
  const today = useToday()
  const timezone = useTimezone()
  if (contact.lastTouchAt) {
    const lastTouchDate = toCalendarDate(contact.lastTouchAt, timezone)
    return (
      <Notice icon={History} text={`Last in touch on ${formatShortDate(lastTouchDate, today)}`} />
    )
  }
  if (!contact.connectedOn) return null
  return (
    <Notice icon={History} text={`Connected on ${formatShortDate(contact.connectedOn, today)}`} />
  )
}
