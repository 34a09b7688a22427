import Briefcase from 'lucide-react-native/icons/briefcase'
import { useState } from 'react'

import { EditTouchSheet } from '@/components/contacts/EditTouchSheet'
import { TouchNoteButton } from '@/components/notes/TouchNoteButton'
import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'
import { SOURCES } from '@/constants/sources'
import { TOUCH_CHANNELS } from '@/constants/touchChannels'
import { useRecord } from '@/hooks/data/useRecord'
import { useTimezone, useToday } from '@/hooks/shared/useToday'
import type { Touch } from '@/types/contacts'
import { joinPresent } from '@/utils/text'
import { formatRelativeDate, toCalendarDate } from '@/utils/time/dates'

function formatTouchTitle(touch: Touch, otherContactName = 'someone'): string {
  const { sharedFileName, introductionStep, channel } = touch
  if (sharedFileName) return `Shared ${sharedFileName}`
  if (introductionStep === 'ask') return `Offered an introduction to ${otherContactName}`
  if (introductionStep === 'connect') return `Introduced to ${otherContactName}`
  return channel === 'other' ? 'Got in touch' : TOUCH_CHANNELS[channel].label
}

function formatTouchSource({ source }: Touch): string | null {
  if (!source) return null
  if (source === 'calendar') return 'From your calendar'
  return source === 'mail' ? 'From your sent mail' : `From your ${SOURCES[source].label}`
}

/** A touch on the timeline. Pressing it opens the sheet that edits or deletes it. */
export function TouchTimelineRow({ touch }: { touch: Touch }) {
  const today = useToday()
  const date = toCalendarDate(touch.at, useTimezone())
  const [isEditing, setIsEditing] = useState(false)
  const meetingTitle = useRecord('meetings', touch.meetingId ?? undefined).data?.title
  const note = useRecord('voiceNotes', touch.note ? touch.id : undefined).data
  const otherContact = useRecord('contacts', touch.otherContactId).data
  const { icon, color } = TOUCH_CHANNELS[touch.channel]

  return (
    <>
      <ListRow
        title={meetingTitle || formatTouchTitle(touch, otherContact?.name)}
        subtitle={joinPresent(
          [formatRelativeDate(date, today), touch.note ?? formatTouchSource(touch)],
          ' · ',
        )}
        numberOfLines={2}
        leading={<IconTile icon={touch.sharedFileName ? Briefcase : icon} color={color} />}
        actions={note && <TouchNoteButton note={note} />}
        onPress={() => setIsEditing(true)}
      />
      <EditTouchSheet touch={touch} isVisible={isEditing} onClose={() => setIsEditing(false)} />
    </>
  )
}
