import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'

import { useUndoableWrite } from '@/hooks/data/useUndoableWrite'
import { useAccount } from '@/hooks/session/useAccount'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { useToday } from '@/hooks/shared/useToday'
import { readRecord } from '@/services/sync/recordRows'
import type { WriteResult } from '@/services/sync/recordWriter'
import type { ShortlistEntry, ShortlistItem } from '@/services/today/readShortlist'
import { setItemSnooze, skipItem } from '@/services/today/shortlistActions'
import { getFirstName } from '@/utils/text'
import { formatWeekdayDate } from '@/utils/time/dates'

type EntryAction = (entry: ShortlistEntry) => void

export type ShortlistActions = {
  openDraft: EntryAction
  openLogSheet: EntryAction
  openSnoozeSheet: EntryAction
  skipEntry: EntryAction
  snoozeEntry: (entry: ShortlistEntry, snoozedUntil: string) => void
  reopenEntry: EntryAction
  /** Keeps its entry after it closes, so that the text stays during the closing animation. */
  sheet: { entry: ShortlistEntry; visibleKind: 'log' | 'snooze' | null } | null
  closeSheet: () => void
}

export function useShortlistActions(): ShortlistActions {
  const account = useAccount()
  const navigation = useNavigation()
  const today = useToday()
  const { showError } = useSnackbar()
  const writeWithUndo = useUndoableWrite()
  const [sheet, setSheet] = useState<ShortlistActions['sheet']>(null)

  /** A handled card stays on screen until the list reloads, and a tap on it must not undo that. */
  async function writeIfOpen(item: ShortlistItem, write: () => Promise<WriteResult>, text: string) {
    const storedItem = await readRecord(account.database, 'shortlistItems', item.id).catch(
      showError,
    )
    if (storedItem?.state === 'open') await writeWithUndo(write(), text)
  }

  return {
    openDraft: ({ contact, signal }) => {
      // A signal that the last touch already answered is no longer a reason to write.
      const isUnanswered = signal !== null && signal.detectedAt > (contact.lastTouchAt ?? '')
      navigation.navigate('Draft', {
        contactId: contact.id,
        signalId: isUnanswered ? signal.id : undefined,
      })
    },
    openLogSheet: (entry) => setSheet({ entry, visibleKind: 'log' }),
    openSnoozeSheet: (entry) => setSheet({ entry, visibleKind: 'snooze' }),
    skipEntry: ({ item, contact }) =>
      writeIfOpen(
        item,
        () => skipItem(account, item),
        `Skipped ${getFirstName(contact.name)} for today`,
      ),
    snoozeEntry: ({ item, contact }, snoozedUntil) =>
      writeIfOpen(
        item,
        () => setItemSnooze(account, item, snoozedUntil),
        `Snoozed ${getFirstName(contact.name)} until ${formatWeekdayDate(snoozedUntil, today)}`,
      ),
    reopenEntry: ({ item }) => void setItemSnooze(account, item, null).catch(showError),
    sheet,
    closeSheet: () => setSheet((current) => current && { ...current, visibleKind: null }),
  }
}
