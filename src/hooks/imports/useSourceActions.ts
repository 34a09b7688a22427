import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'

import { SOURCES } from '@/constants/sources'
import { useAccount } from '@/hooks/session/useAccount'
import { useConfirm } from '@/hooks/shared/useConfirm'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { saveConnectedCalendarIds } from '@/services/sources/phoneCalendarFeed'
import {
  getAccountKind,
  isAccountKind,
  needsNewAccountDetails,
} from '@/services/sources/sourceStatus'
import type { SourceKind } from '@/types/contacts'
import type { AccountKind, SourceConnection } from '@/types/sources'

export type SourceActions = {
  openWizard: (kind: SourceKind) => void
  openResult: (importId: string) => void
  openVcardWizard: () => void
  changeAccount: (kind: AccountKind) => void
  openPhoneCalendars: () => void
  refreshAccount: (kind: AccountKind) => void
  /** Repeats a failed import with the stored account, or else asks for its input again. */
  retrySource: (connection: SourceConnection) => void
  disconnectAccount: (kind: AccountKind) => void
  disconnectCalendar: () => void
}

export function useSourceActions(): SourceActions {
  const account = useAccount()
  const { api, sync } = account
  const navigation = useNavigation()
  const confirm = useConfirm()
  const { showError, showSnackbar } = useSnackbar()

  function openWizard(kind: SourceKind) {
    if (kind === 'network') navigation.navigate('ImportFile', { origin: 'linkedin' })
    else if (kind === 'crm_csv') navigation.navigate('ImportFile', { origin: 'crm' })
    else if (isAccountKind(kind)) navigation.navigate('ConnectAccount', { kind })
    else navigation.navigate('ImportPhone')
  }

  const { mutate: refreshAccount } = useMutation({
    mutationFn: (kind: AccountKind) => api.retrySource({ path: { kind } }),
    onSuccess: () => sync.requestSync(),
    onError: showError,
  })

  function changeAccount(kind: AccountKind) {
    navigation.navigate('ConnectAccount', { kind, mode: 'change' })
  }

  function retrySource(connection: SourceConnection) {
    const accountKind = getAccountKind(connection)
    if (!accountKind) openWizard(connection.kind)
    else if (needsNewAccountDetails(connection.error)) changeAccount(accountKind)
    else refreshAccount(accountKind)
  }

  async function disconnectAccount(kind: AccountKind) {
    const isConfirmed = await confirm({
      title: `Disconnect your ${SOURCES[kind].label.toLowerCase()}?`,
      message: 'We erase the password and stop checking. Your contacts and touches stay.',
      confirmLabel: 'Disconnect and erase',
      isDestructive: true,
    })
    if (!isConfirmed) return
    await api.disconnectSource({ path: { kind } })
    sync.requestSync()
    showSnackbar('Disconnected. Your password is erased.')
  }

  async function disconnectCalendar() {
    const isConfirmed = await confirm({
      title: 'Disconnect your calendar?',
      message:
        'We stop reading it on all your devices, and erase any password or address, upcoming meetings and suggested people. Past meetings and notes stay.',
      confirmLabel: 'Disconnect and erase',
      isDestructive: true,
    })
    if (!isConfirmed) return
    await api.disconnectCalendar()
    await saveConnectedCalendarIds(account, [])
    sync.requestSync()
    showSnackbar('Calendar disconnected')
  }

  return {
    openWizard,
    openResult: (importId) => navigation.navigate('ImportResult', { importId }),
    openVcardWizard: () => navigation.navigate('ImportFile', { origin: 'vcard' }),
    changeAccount,
    openPhoneCalendars: () => navigation.navigate('ImportCalendar', { method: 'phone' }),
    refreshAccount,
    retrySource,
    disconnectAccount: (kind) => void disconnectAccount(kind).catch(showError),
    disconnectCalendar: () => void disconnectCalendar().catch(showError),
  }
}
