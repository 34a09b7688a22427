import { AppText } from '@/components/shared/content/AppText'
import { Card } from '@/components/shared/content/Card'
import { Section } from '@/components/shared/content/Section'
import { useTimezone, useToday } from '@/hooks/shared/useToday'
import type { ContactBrief } from '@/services/contacts/readContactBrief'
import { formatRelativeDate, toCalendarDate } from '@/utils/time/dates'

export function LastConversationSection({
  lastConversation,
}: Pick<ContactBrief, 'lastConversation'>) {
  const today = useToday()
  const timezone = useTimezone()
  if (!lastConversation) return null
  const date = formatRelativeDate(toCalendarDate(lastConversation.at, timezone), today)
  return (
    <Section label={`${lastConversation.isLogged ? 'Last conversation' : 'Last note'} · ${date}`}>
      <Card>
        <AppText selectable numberOfLines={8}>
          {lastConversation.text}
        </AppText>
      </Card>
    </Section>
  )
}
