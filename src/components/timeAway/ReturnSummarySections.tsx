import { useNavigation } from '@react-navigation/native'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Hourglass from 'lucide-react-native/icons/hourglass'
import Radio from 'lucide-react-native/icons/radio'
import Users from 'lucide-react-native/icons/users'
import { type ReactElement, useState } from 'react'

import { FollowUpRow } from '@/components/contacts/FollowUpRow'
import { Button } from '@/components/shared/buttons/Button'
import { Avatar } from '@/components/shared/content/Avatar'
import { Card } from '@/components/shared/content/Card'
import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { useOpenTab } from '@/hooks/navigation/useOpenTab'
import { useDoubleTapGuard } from '@/hooks/shared/useDoubleTapGuard'
import { useToday } from '@/hooks/shared/useToday'
import type { OpenFollowUp } from '@/services/followUps/readOpenFollowUps'
import type { ReturnSummary } from '@/services/timeAway/readReturnSummary'
import { formatDueLabel } from '@/utils/contacts/dueLabels'
import { formatCount, formatNumber } from '@/utils/text'

const INITIAL_ROW_COUNT = 3
const PAGE_SIZE = 25

/** Shows nothing without rows. */
function PagedSection({ label, rows }: { label: string; rows: ReactElement[] }) {
  const [limit, setLimit] = useState(INITIAL_ROW_COUNT)
  if (rows.length === 0) return null
  // "Show more" would take the room of the one row that it hides.
  const visibleCount = rows.length === limit + 1 ? rows.length : limit
  return (
    <Section label={label}>
      <RowGroup>
        {rows.slice(0, visibleCount)}
        {rows.length > visibleCount && (
          <ListRow
            title="Show more"
            titleColor="accentText"
            accessibilityLabel={`Show more: ${label}`}
            trailing={formatNumber(rows.length - visibleCount)}
            onPress={() => setLimit(limit + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </Section>
  )
}

type ReturnSummarySectionsProps = { summary: ReturnSummary; dueFollowUps: OpenFollowUp[] }

export function ReturnSummarySections({ summary, dueFollowUps }: ReturnSummarySectionsProps) {
  const { topContacts, otherDueCount, otherSignalCount } = summary
  const navigation = useNavigation()
  const openTab = useOpenTab()
  const today = useToday()
  const runOnce = useDoubleTapGuard()
  const openContact = (contactId: string) => navigation.navigate('ContactDetail', { contactId })
  const userFollowUps = dueFollowUps.filter(({ followUp }) => followUp.owner === 'user')
  const awaitedCount = dueFollowUps.length - userFollowUps.length

  if (topContacts.length + dueFollowUps.length + otherDueCount + otherSignalCount === 0) {
    return (
      <Card>
        <EmptyState
          icon={CircleCheck}
          color="success"
          title="Nothing slipped"
          message="No promise or top client is waiting for you."
        />
      </Card>
    )
  }

  const topRows = topContacts.map(({ contact, signal }) => (
    <ListRow
      key={contact.id}
      title={contact.name}
      subtitle={signal?.summary ?? formatDueLabel(contact, today)}
      subtitleColor={signal ? 'signal' : undefined}
      numberOfLines={2}
      leading={<Avatar name={contact.name} tier={contact.tier} size={38} />}
      actions={
        <Button
          label="Draft"
          accessibilityLabel={`Draft to ${contact.name}`}
          variant="secondary"
          onPress={() =>
            navigation.navigate('Draft', { contactId: contact.id, signalId: signal?.id })
          }
        />
      }
      onPress={() => openContact(contact.id)}
    />
  ))
  const followUpRows = userFollowUps.map(({ followUp, contactName }) => (
    <FollowUpRow
      key={followUp.id}
      followUp={followUp}
      contactName={contactName}
      guardToggle={runOnce}
      onPress={() => openContact(followUp.contactId)}
    />
  ))
  const otherRows = [
    awaitedCount > 0 && (
      <ListRow
        key="awaited"
        title={`${formatCount(awaitedCount, 'follow-up')} owed to you`}
        leading={<IconTile icon={Hourglass} />}
        hasChevron
        onPress={() => navigation.navigate('FollowUps')}
      />
    ),
    otherSignalCount > 0 && (
      <ListRow
        key="signals"
        title={formatCount(otherSignalCount, 'new signal')}
        leading={<IconTile icon={Radio} color="signal" />}
        hasChevron
        onPress={() => openTab('Signals')}
      />
    ),
    otherDueCount > 0 && (
      <ListRow
        key="due"
        title={`${formatCount(otherDueCount, 'other person', 'other people')} came due`}
        subtitle="Your daily lists will get to them."
        leading={<IconTile icon={Users} />}
      />
    ),
  ].filter((row) => row !== false)

  return (
    <>
      <PagedSection label="Top clients" rows={topRows} />
      <PagedSection label="Your promises" rows={followUpRows} />
      <PagedSection label="The rest can wait" rows={otherRows} />
    </>
  )
}
