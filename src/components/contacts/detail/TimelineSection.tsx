import Handshake from 'lucide-react-native/icons/handshake'
import History from 'lucide-react-native/icons/history'
import { useState } from 'react'

import { VoiceNoteTimelineRow } from '@/components/notes/VoiceNoteTimelineRow'
import { Button } from '@/components/shared/buttons/Button'
import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import { WinRow } from '@/components/wins/WinRow'
import { useTimezone } from '@/hooks/shared/useToday'
import type { ContactBrief, TimelineEntry } from '@/services/contacts/readContactBrief'
import { listWinTimelineEntries, type WinTimelineEntry } from '@/services/wins/readContactWins'

import { SignalTimelineRow } from './SignalTimelineRow'
import { TouchTimelineRow } from './TouchTimelineRow'

const INITIAL_ENTRY_COUNT = 5
const PAGE_SIZE = 25

type TimelineSectionProps = { brief: ContactBrief; onOpenContact: (contactId: string) => void }

type TimelineRowProps = Pick<TimelineSectionProps, 'onOpenContact'> & {
  entry: TimelineEntry | WinTimelineEntry
}

function TimelineRow({ entry, onOpenContact }: TimelineRowProps) {
  switch (entry.kind) {
    case 'touch':
      return <TouchTimelineRow touch={entry.touch} />
    case 'voiceNote':
      return <VoiceNoteTimelineRow voiceNote={entry.voiceNote} />
    case 'signal':
      return <SignalTimelineRow signal={entry.signal} />
    case 'win':
      return <WinRow win={entry.win} referredName={entry.referredName} />
    case 'referrer':
    case 'referred':
      return (
        <ListRow
          title={`${entry.kind === 'referrer' ? 'Referred by' : 'Referred'} ${entry.contact.name}`}
          numberOfLines={2}
          leading={<IconTile icon={Handshake} color="success" />}
          hasChevron
          onPress={() => onOpenContact(entry.contact.id)}
        />
      )
  }
}

export function TimelineSection({ brief, onOpenContact }: TimelineSectionProps) {
  const winEntries = listWinTimelineEntries(brief.contact, brief.contactWins, useTimezone())
  const entries = [...brief.timeline, ...winEntries].sort(
    (first, second) => Date.parse(second.at) - Date.parse(first.at),
  )
  const [visibleCount, setVisibleCount] = useState(INITIAL_ENTRY_COUNT)
  return (
    <Section label="Timeline">
      <RowGroup>
        {entries.length === 0 && (
          <ListRow
            title="Nothing here yet"
            subtitle="Log a touch or record a note after you talk."
            leading={<IconTile icon={History} color="textSecondary" />}
          />
        )}
        {entries.slice(0, visibleCount).map((entry) => (
          <TimelineRow key={entry.id} entry={entry} onOpenContact={onOpenContact} />
        ))}
        {entries.length > visibleCount && (
          <Button
            label="Show earlier"
            variant="quiet"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </Section>
  )
}
