import { useNavigation } from '@react-navigation/native'

import { useUndoableWrite } from '@/hooks/data/useUndoableWrite'
import { useAccount } from '@/hooks/session/useAccount'
import { useDoubleTapGuard } from '@/hooks/shared/useDoubleTapGuard'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import {
  dismissSignals,
  markSignalRead,
  markSignalsRead,
  type SignalFilters,
} from '@/services/signals/signals'
import type { Signal } from '@/types/signals'

type SignalActions = {
  openDraft: (signal: Signal) => void
  dismissSignal: (signal: Signal) => void
  markAllRead: (filters: SignalFilters) => void
}

export function useSignalActions(): SignalActions {
  const account = useAccount()
  const navigation = useNavigation()
  const writeWithUndo = useUndoableWrite()
  const { showError } = useSnackbar()
  const runOnce = useDoubleTapGuard()

  return {
    openDraft(signal) {
      navigation.navigate('Draft', { contactId: signal.contactId, signalId: signal.id })
      if (!signal.read) markSignalRead(account, signal.id).catch(showError)
    },
    dismissSignal: (signal) =>
      runOnce(() => writeWithUndo(dismissSignals(account, [signal.id]), 'Signal dismissed')),
    markAllRead: (filters) =>
      void writeWithUndo(markSignalsRead(account, filters), 'All marked as read'),
  }
}
