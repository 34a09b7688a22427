import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'

import { useSetArchived } from '@/hooks/contacts/useSetArchived'
import { useUndoableWrite } from '@/hooks/data/useUndoableWrite'
import { useAccount } from '@/hooks/session/useAccount'
import { useDoubleTapGuard } from '@/hooks/shared/useDoubleTapGuard'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { useToday } from '@/hooks/shared/useToday'
import { isSignalUnanswered } from '@/services/signals/signals'
import { readRecord } from '@/services/sync/recordRows'
import type { WriteResult } from '@/services/sync/recordWriter'
import type { ShortlistEntry, ShortlistItem } from '@/services/today/readShortlist'
import { reopenItem, skipItem, snoozeItem } from '@/services/today/shortlistActions'
import { getFirstName } from '@/utils/text'
import { formatWeekdayDate } from '@/utils/time/dates'

type EntryAction = (entry: ShortlistEntry) => void

export type ShortlistActions = {
  openDraft: EntryAction
  openLogSheet: EntryAction
  openSnoozeSheet: EntryAction
  skipEntry: EntryAction
  archiveEntry: EntryAction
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
  const setArchived = useSetArchived()
  const runOnce = useDoubleTapGuard()
  const [sheet, setSheet] = useState<ShortlistActions['sheet']>(null)

  /** A handled card stays on screen until the list reloads, and a tap on it must not undo that. */
  async function writeIfOpen(item: ShortlistItem, write: () => Promise<WriteResult>, text: string) {
    const storedItem = await readRecord(account.database, 'shortlistItems', item.id).catch(
      showError,
    )
    if (storedItem?.state === 'open') await writeWithUndo(write(), text)
  }

  return {
    openDraft: ({ contact, signal, followUp }) => {
      // A card lists a follow-up before its date, when it is too early to chase the contact.
      const isAwaited = followUp?.owner === 'contact' && (followUp.dueDate ?? today) >= today
      const topic = isSignalUnanswered(signal, contact)
        ? { signalId: signal.id }
        : { followUpId: isAwaited ? undefined : followUp?.id }
      navigation.navigate('Draft', { contactId: contact.id, ...topic })
    },
    openLogSheet: (entry) => setSheet({ entry, visibleKind: 'log' }),
    openSnoozeSheet: (entry) => setSheet({ entry, visibleKind: 'snooze' }),
    skipEntry: ({ item, contact }) =>
      runOnce(() =>
        writeIfOpen(
          item,
          () => skipItem(account, item),
          `Skipped ${getFirstName(contact.name)} for today`,
        ),
      ),
    archiveEntry: ({ contact }) => runOnce(() => setArchived(contact, true)),
    snoozeEntry: ({ item, contact }, snoozedUntil) =>
      writeIfOpen(
        item,
        () => snoozeItem(account, item, snoozedUntil),
        `Snoozed ${getFirstName(contact.name)} until ${formatWeekdayDate(snoozedUntil, today)}`,
      ),
    reopenEntry: ({ item, contact }) =>
      writeWithUndo(reopenItem(account, item), `${getFirstName(contact.name)} is back on the list`),
    sheet,
    closeSheet: () => setSheet((current) => current && { ...current, visibleKind: null }),
  }
}
