import Trophy from 'lucide-react-native/icons/trophy'
import { useState } from 'react'

import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'
import { useToday } from '@/hooks/shared/useToday'
import type { Win } from '@/types/wins'
import { formatTotals } from '@/utils/money'
import { joinPresent } from '@/utils/text'
import { formatRelativeDate } from '@/utils/time/dates'

import { WinFormSheet } from './WinFormSheet'

type WinRowProps = {
  win: Win
  /** The win's contact, where the row is on their referrer's timeline. */
  referredName?: string
}

/** Pressing it opens the sheet that edits or deletes the win. */
export function WinRow({ win, referredName }: WinRowProps) {
  const today = useToday()
  const [isEditing, setIsEditing] = useState(false)
  const outcome = joinPresent(
    ['Won', formatTotals([win]), referredName && `with ${referredName}`],
    ' ',
  )
  return (
    <>
      <ListRow
        title={win.text}
        subtitle={`${formatRelativeDate(win.wonOn, today)} · ${outcome}`}
        numberOfLines={2}
        leading={<IconTile icon={Trophy} color="success" />}
        onPress={() => setIsEditing(true)}
      />
      <WinFormSheet
        contactId={win.contactId}
        win={win}
        isVisible={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </>
  )
}
