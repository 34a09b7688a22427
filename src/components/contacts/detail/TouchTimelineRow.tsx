import Briefcase from 'lucide-react-native/icons/briefcase'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'

import { TouchFormSheet } from '@/components/contacts/TouchFormSheet'
import { Button } from '@/components/shared/buttons/Button'
import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'
import { SOURCES } from '@/constants/sources'
import { TOUCH_CHANNELS } from '@/constants/touchChannels'
import { useUndoableWrite } from '@/hooks/data/useUndoableWrite'
import { useAccount } from '@/hooks/session/useAccount'
import { useOpenCount } from '@/hooks/shared/useOpenCount'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { useTimezone, useToday } from '@/hooks/shared/useToday'
import { deleteTouch, type TouchDetails, updateTouch } from '@/services/contacts/touches'
import type { Touch } from '@/types/contacts'
import { joinPresent } from '@/utils/text'
import { formatRelativeDate, toCalendarDate } from '@/utils/time/dates'

function formatTouchTitle({ sharedFileName, channel }: Touch): string {
  if (sharedFileName) return `Shared ${sharedFileName}`
  return channel === 'other' ? 'Got in touch' : TOUCH_CHANNELS[channel].label
}

function formatTouchSource({ source }: Touch): string | null {
  if (!source) return null
  return source === 'mail' ? 'From your sent mail' : `From your ${SOURCES[source].label}`
}

/** A touch on the timeline. Pressing it opens the sheet that edits or deletes it. */
export function TouchTimelineRow({ touch }: { touch: Touch }) {
  const account = useAccount()
  const today = useToday()
  const date = toCalendarDate(touch.at, useTimezone())
  const { showUndo } = useSnackbar()
  const writeWithUndo = useUndoableWrite()
  const [isEditing, setIsEditing] = useState(false)
  const openCount = useOpenCount(isEditing)
  const { icon, color } = TOUCH_CHANNELS[touch.channel]

  async function saveTouch(details: TouchDetails) {
    const { undo } = await updateTouch(account, touch, details)
    showUndo('Touch updated', undo)
  }

  function removeTouch() {
    setIsEditing(false)
    void writeWithUndo(deleteTouch(account, touch), 'Touch deleted')
  }

  return (
    <>
      <ListRow
        title={formatTouchTitle(touch)}
        subtitle={joinPresent(
          [formatRelativeDate(date, today), touch.note ?? formatTouchSource(touch)],
          ' · ',
        )}
        numberOfLines={2}
        leading={<IconTile icon={touch.sharedFileName ? Briefcase : icon} color={color} />}
        onPress={() => setIsEditing(true)}
      />
      <TouchFormSheet
        key={openCount}
        isVisible={isEditing}
        title="Edit touch"
        initialDetails={{ channel: touch.channel, date, note: touch.note }}
        submitLabel="Save changes"
        onSubmit={saveTouch}
        onClose={() => setIsEditing(false)}
      >
        <Button label="Delete touch" variant="quiet" icon={Trash} onPress={removeTouch} />
      </TouchFormSheet>
    </>
  )
}
