import { StackActions, useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import { UpcomingMeetingsSection } from '@/components/meetings/UpcomingMeetingsSection'
import { InterruptedSyncNotice } from '@/components/shared/feedback/InterruptedSyncNotice'
import { Screen } from '@/components/shared/layout/Screen'
import { StackHeader } from '@/components/shared/layout/StackHeader'
import { WinsSection } from '@/components/wins/WinsSection'
import { spacing } from '@/constants/theme'
import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { buildContactBriefQuery } from '@/services/contacts/readContactBrief'

import { AboutSection } from './detail/AboutSection'
import { ColleaguesSection } from './detail/ColleaguesSection'
import { ContactActions } from './detail/ContactActions'
import { ContactIdentity } from './detail/ContactIdentity'
import { ContactSchedule } from './detail/ContactSchedule'
import { ContactToolbar } from './detail/ContactToolbar'
import { DetailsSection } from './detail/DetailsSection'
import { FactsSection } from './detail/FactsSection'
import { FollowUpsSection } from './detail/FollowUpsSection'
import { LastConversationSection } from './detail/LastConversationSection'
import { TimelineSection } from './detail/TimelineSection'
import { MissingContactState } from './MissingContactState'

type ContactDetailPaneProps = {
  contactId: string
  /** Adds the header with Back. Without it the pane is meant to sit beside a list. */
  isFullScreen?: boolean
  onDeleted?: () => void
  /** Shows the contact that this one was merged into. By default, `onOpenContact`. */
  onReplaced?: (contactId: string) => void
  /** Shows another contact. By default, on a screen of its own. */
  onOpenContact?: (contactId: string) => void
}

/** The pre-meeting brief of one contact. */
export function ContactDetailPane(props: ContactDetailPaneProps) {
  const navigation = useNavigation()
  const pushContact = (id: string) =>
    navigation.dispatch(StackActions.push('ContactDetail', { contactId: id }))
  const { contactId, isFullScreen = false, onDeleted, onOpenContact = pushContact } = props
  const query = useLocalQuery(buildContactBriefQuery(contactId))

  if (!query.data) {
    return (
      <Screen header={isFullScreen && <StackHeader />}>
        <MissingContactState query={query} />
      </Screen>
    )
  }

  const { contact, tags, lastConversation, followUps, facts, contactWins } = query.data
  const toolbar = (
    <ContactToolbar
      contact={contact}
      hasShortcuts={isFullScreen}
      onDeleted={onDeleted}
      onReplaced={props.onReplaced ?? onOpenContact}
    />
  )

  return (
    <Screen key={contactId} header={isFullScreen && <StackHeader actions={toolbar} />}>
      <InterruptedSyncNotice />
      <View style={styles.heading}>
        <View style={styles.identity}>
          <ContactIdentity contact={contact} tags={tags} />
        </View>
        {!isFullScreen && toolbar}
      </View>
      <ContactSchedule contact={contact} />
      <ContactActions contact={contact} />
      <UpcomingMeetingsSection contactId={contactId} />
      <LastConversationSection contactId={contactId} lastConversation={lastConversation} />
      <FollowUpsSection contact={contact} followUps={followUps} />
      <FactsSection facts={facts} />
      <AboutSection about={contact.about} />
      <WinsSection contact={contact} contactWins={contactWins} onOpenContact={onOpenContact} />
      <TimelineSection brief={query.data} onOpenContact={onOpenContact} />
      <DetailsSection contact={contact} />
      <ColleaguesSection contact={contact} onOpenContact={onOpenContact} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  identity: { flex: 1 },
})
