import { AppText } from '@/components/shared/AppText'
import { Card } from '@/components/shared/Card'
import { Section } from '@/components/shared/Section'
import { useTimezone, useToday } from '@/hooks/useToday'
import type { ContactBrief } from '@/services/contacts/readContactBrief'
import { formatRelativeDate, toCalendarDate } from '@/utils/dates'

export function LastConversationSection({
  lastConversation,
}: Pick<ContactBrief, 'lastConversation'>) {
  const today = useToday()
  const timezone = useTimezone()
  if (!lastConversation) return null
  const date = formatRelativeDate(toCalendarDate(lastConversation.at, timezone), today)
  return (
    <Section label={`Last conversation · ${date}`}>
      <Card>
        <AppText selectable numberOfLines={8}>
          {lastConversation.text}
        </AppText>
      </Card>
    </Section>
  )
}
