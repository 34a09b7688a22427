import History from 'lucide-react-native/icons/history'
import { useState } from 'react'

import { VoiceNoteTimelineRow } from '@/components/notes/VoiceNoteTimelineRow'
import { Button } from '@/components/shared/buttons/Button'
import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import type { TimelineEntry } from '@/services/contacts/readContactBrief'

import { SignalTimelineRow } from './SignalTimelineRow'
import { TouchTimelineRow } from './TouchTimelineRow'

const INITIAL_ENTRY_COUNT = 5
const PAGE_SIZE = 25

function TimelineRow({ entry }: { entry: TimelineEntry }) {
  switch (entry.kind) {
    case 'touch':
      return <TouchTimelineRow touch={entry.touch} />
    case 'voiceNote':
      return <VoiceNoteTimelineRow voiceNote={entry.voiceNote} />
    case 'signal':
      return <SignalTimelineRow signal={entry.signal} />
  }
}

export function TimelineSection({ entries }: { entries: TimelineEntry[] }) {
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
          <TimelineRow key={entry.id} entry={entry} />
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
