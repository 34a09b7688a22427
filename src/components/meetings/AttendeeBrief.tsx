import { useNavigation } from '@react-navigation/native'
import NotebookPen from 'lucide-react-native/icons/notebook-pen'

import { AboutSection } from '@/components/contacts/detail/AboutSection'
import { FactsSection } from '@/components/contacts/detail/FactsSection'
import { FollowUpsSection } from '@/components/contacts/detail/FollowUpsSection'
import { LastConversationSection } from '@/components/contacts/detail/LastConversationSection'
import { SignalTimelineRow } from '@/components/contacts/detail/SignalTimelineRow'
import { MissingContactState } from '@/components/contacts/MissingContactState'
import { AppText } from '@/components/shared/content/AppText'
import { Avatar } from '@/components/shared/content/Avatar'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import { Notice } from '@/components/shared/feedback/Notice'
import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { buildContactBriefQuery } from '@/services/contacts/readContactBrief'
import { describePreviousTouch, listNews } from '@/services/meetings/attendeeBrief'
import type { Meeting, TimeContext } from '@/types/meetings'
import { formatPosition } from '@/utils/contacts/contactLabels'
import { getFirstName } from '@/utils/text'

type AttendeeBriefProps = { contactId: string; meeting: Meeting; time: TimeContext }

/** What to know about one person before the meeting. */
export function AttendeeBrief({ contactId, meeting, time }: AttendeeBriefProps) {
  const navigation = useNavigation()
  const query = useLocalQuery(buildContactBriefQuery(contactId))
  if (!query.data) return <MissingContactState query={query} />

  const { contact, lastConversation, followUps, facts, timeline } = query.data
  const news = listNews(timeline, time.now)
  return (
    <>
      <RowGroup>
        <ListRow
          title={contact.name}
          subtitle={formatPosition(contact)}
          leading={<Avatar name={contact.name} tier={contact.tier} />}
          hasChevron
          onPress={() => navigation.navigate('ContactDetail', { contactId })}
        >
          <AppText variant="secondary">{describePreviousTouch(timeline, meeting, time)}</AppText>
        </ListRow>
      </RowGroup>
      {lastConversation ? (
        <LastConversationSection contactId={contact.id} lastConversation={lastConversation} />
      ) : (
        <Notice
          icon={NotebookPen}
          color="tierOther"
          text={`No notes about ${getFirstName(contact.name)} yet. Record one afterwards, and it will be here next time.`}
        />
      )}
      <FollowUpsSection contact={contact} followUps={followUps} />
      <FactsSection facts={facts} />
      {news.length > 0 && (
        <Section label="News">
          <RowGroup>
            {news.map((signal) => (
              <SignalTimelineRow key={signal.id} signal={signal} />
            ))}
          </RowGroup>
        </Section>
      )}
      <AboutSection about={contact.about} />
    </>
  )
}
