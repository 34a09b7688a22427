import { useNavigation } from '@react-navigation/native'

import { useUndoableWrite } from '@/hooks/data/useUndoableWrite'
import { useAccount } from '@/hooks/session/useAccount'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { dismissSignal, markAllSignalsRead, markSignalRead } from '@/services/signals/signals'
import type { Signal } from '@/types/signals'

type SignalActions = {
  openDraft: (signal: Signal) => void
  dismissSignal: (signal: Signal) => void
  markAllRead: () => void
}

export function useSignalActions(): SignalActions {
  const account = useAccount()
  const navigation = useNavigation()
  const writeWithUndo = useUndoableWrite()
  const { showError } = useSnackbar()

  return {
    openDraft(signal) {
      navigation.navigate('Draft', { contactId: signal.contactId, signalId: signal.id })
      if (!signal.read) markSignalRead(account, signal.id).catch(showError)
    },
    dismissSignal: (signal) =>
      void writeWithUndo(dismissSignal(account, signal.id), 'Signal dismissed'),
    markAllRead: () => void writeWithUndo(markAllSignalsRead(account), 'All marked as read'),
  }
}
