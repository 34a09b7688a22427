import { useNavigation, useScrollToTop } from '@react-navigation/native'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { ContactDetailPane } from '@/components/contacts/ContactDetailPane'
import { OutreachPrompt } from '@/components/drafts/OutreachPrompt'
import { ContactSuggestionsSection } from '@/components/meetings/ContactSuggestionsSection'
import { TodayMeetings } from '@/components/meetings/TodayMeetings'
import { NotesToReview } from '@/components/notes/NotesToReview'
import { ReminderPrompt } from '@/components/reminders/ReminderPrompt'
import { Section } from '@/components/shared/content/Section'
import { ShortcutHints } from '@/components/shared/content/ShortcutHints'
import { ErrorState } from '@/components/shared/feedback/ErrorState'
import { Screen } from '@/components/shared/layout/Screen'
import { SplitView } from '@/components/shared/layout/SplitView'
import { TabHeader } from '@/components/shared/layout/TabHeader'
import { PauseButton } from '@/components/timeAway/PauseButton'
import { PausedToday } from '@/components/timeAway/PausedToday'
import { ReturnedToday } from '@/components/timeAway/ReturnedToday'
import { CaughtUpNotice } from '@/components/today/CaughtUpNotice'
import { DoneEntries } from '@/components/today/DoneEntries'
import { FinishedCard } from '@/components/today/FinishedCard'
import { FollowUpStrip } from '@/components/today/FollowUpStrip'
import { KeyPeoplePrompt } from '@/components/today/KeyPeoplePrompt'
import { NoShortlist } from '@/components/today/NoShortlist'
import { OldListNotice } from '@/components/today/OldListNotice'
import { PostponedEntries } from '@/components/today/PostponedEntries'
import { RebuildButton } from '@/components/today/RebuildButton'
import { ShortlistCard } from '@/components/today/ShortlistCard'
import { ShortlistSheets } from '@/components/today/ShortlistSheets'
import { TodayHeading } from '@/components/today/TodayHeading'
import { TodaySkeleton } from '@/components/today/TodaySkeleton'
import { WeekLink } from '@/components/week/WeekLink'
import { spacing } from '@/constants/theme'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import { useScrollToView } from '@/hooks/shared/useScrollToView'
import { useToday } from '@/hooks/shared/useToday'
import { useTimeAway } from '@/hooks/timeAway/useTimeAway'
import { useShortlist, useShortlistRefresh } from '@/hooks/today/useShortlist'
import { useShortlistActions } from '@/hooks/today/useShortlistActions'
import {
  SHORTLIST_SHORTCUT_HINTS,
  useShortlistShortcuts,
} from '@/hooks/today/useShortlistShortcuts'
import { isListedEarly } from '@/services/today/describeEntry'
import type { ShortlistEntry, ShortlistItem } from '@/services/today/readShortlist'

function ActiveToday() {
  const navigation = useNavigation()
  const { isDesktop } = useBreakpoint()
  const today = useToday()
  const shortlist = useShortlist()
  const refresh = useShortlistRefresh()
  const actions = useShortlistActions()
  const { scrollRef, contentRef, scrollToView } = useScrollToView()
  useScrollToTop(scrollRef)
  const [selectedItem, setSelectedItem] = useState<ShortlistItem | null>(null)

  const { date = today, entries = [] } = shortlist.data ?? {}
  const filterEntries = (...states: ShortlistItem['state'][]) =>
    entries.filter(({ item }) => states.includes(item.state))
  const openEntries = filterEntries('open')
  const doneEntries = filterEntries('done')
  const isFinished = entries.length > 0 && openEntries.length === 0
  const isCaughtUp =
    date === today &&
    openEntries.length > 0 &&
    openEntries.every((entry) => isListedEarly(entry, today))
  // Once the selected card is handled, the next open one takes its place.
  const firstRank = selectedItem?.date === date ? selectedItem.rank : 0
  const expandedEntry = openEntries.find(({ item }) => item.rank >= firstRank) ?? openEntries[0]

  const expandEntry = ({ item }: ShortlistEntry) => setSelectedItem(item)
  const openContact = (contactId: string) => navigation.navigate('ContactDetail', { contactId })
  useShortlistShortcuts({ openEntries, expandedEntry, onExpand: expandEntry, actions })

  function renderCards(cardEntries: ShortlistEntry[]) {
    return cardEntries.map((entry) => (
      <ShortlistCard
        key={entry.item.id}
        entry={entry}
        isExpanded={entry === expandedEntry}
        actions={actions}
        expandedRef={selectedItem ? scrollToView : undefined}
        onExpand={() => expandEntry(entry)}
        onOpenContact={() => openContact(entry.contact.id)}
      />
    ))
  }

  function renderLead() {
    if (shortlist.isPending) return <TodaySkeleton />
    if (shortlist.isError) return <ErrorState error={shortlist.error} onRetry={shortlist.refetch} />
    if (entries.length === 0) return <NoShortlist refresh={refresh} />
    if (!expandedEntry) return <FinishedCard date={date} doneCount={doneEntries.length} />
    return renderCards(openEntries.slice(0, 1))
  }

  return (
    <SplitView
      list={
        <Screen header={!isDesktop && <TabHeader />} scrollRef={scrollRef}>
          <View ref={contentRef} collapsable={false} style={styles.content}>
            <TodayHeading
              date={entries.length > 0 ? date : today}
              openCount={openEntries.length}
              doneCount={doneEntries.length}
            />
            <TodayMeetings />
            {entries.length > 0 && date < today && <OldListNotice date={date} refresh={refresh} />}
            {entries.some(({ contact }) => contact.isCadenceDeferred) && <KeyPeoplePrompt />}
            {isCaughtUp && <CaughtUpNotice />}
            {renderLead()}
            <FollowUpStrip onOpenContact={openContact} />
            {!isFinished && <WeekLink />}
            {openEntries.length > 1 && (
              <Section label="Up next">{renderCards(openEntries.slice(1))}</Section>
            )}
            <NotesToReview />
            <DoneEntries entries={doneEntries} onOpenContact={openContact} />
            <PostponedEntries
              entries={filterEntries('skipped', 'snoozed')}
              onOpenContact={openContact}
              onReopen={actions.reopenEntry}
            />
            {expandedEntry && <RebuildButton entries={entries} />}
            <ContactSuggestionsSection />
            {entries.length > 0 && <ReminderPrompt />}
            {shortlist.data && <PauseButton />}
            {expandedEntry && <ShortcutHints hints={SHORTLIST_SHORTCUT_HINTS} />}
          </View>
          <ShortlistSheets actions={actions} />
        </Screen>
      }
      detail={
        expandedEntry && (
          <ContactDetailPane key={expandedEntry.contact.id} contactId={expandedEntry.contact.id} />
        )
      }
    />
  )
}

export function TodayScreen() {
  const timeAway = useTimeAway()
  return (
    <>
      {timeAway.status === 'active' && <ActiveToday />}
      {timeAway.status === 'paused' && (
        <PausedToday since={timeAway.since} until={timeAway.until} />
      )}
      {timeAway.status === 'returned' && <ReturnedToday since={timeAway.since} />}
      <OutreachPrompt />
    </>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
})
