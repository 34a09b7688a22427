import { AppText } from '@/components/shared/content/AppText'
import { Card } from '@/components/shared/content/Card'
import { Section } from '@/components/shared/content/Section'
import { WinOffer } from '@/components/wins/WinOffer'
import { useTimezone, useToday } from '@/hooks/shared/useToday'
import type { ContactBrief } from '@/services/contacts/readContactBrief'
import { countDaysBetween, formatRelativeDate, toCalendarDate } from '@/utils/time/dates'

const WIN_OFFER_DAY_COUNT = 7

type LastConversationSectionProps = Pick<ContactBrief, 'lastConversation'> & { contactId: string }

export function LastConversationSection({
  contactId,
  lastConversation,
}: LastConversationSectionProps) {
  const today = useToday()
  const timezone = useTimezone()
  if (!lastConversation) return null
  const { at, text, isLogged } = lastConversation
  const date = toCalendarDate(at, timezone)
  return (
    <Section
      label={`${isLogged ? 'Last conversation' : 'Last note'} · ${formatRelativeDate(date, today)}`}
    >
      <Card>
        <AppText selectable numberOfLines={8}>
          {text}
        </AppText>
      </Card>
      {countDaysBetween(date, today) <= WIN_OFFER_DAY_COUNT && (
        <WinOffer contactId={contactId} text={text} at={at} />
      )}
    </Section>
  )
}
