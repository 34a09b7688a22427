import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'

import { SOURCES } from '@/constants/sources'
import { useAccount } from '@/hooks/useAccount'
import { useConfirm } from '@/hooks/useConfirm'
import { useContactsPermission } from '@/hooks/useContactsPermission'
import { useSnackbar } from '@/hooks/useSnackbar'
import type { SourceKind } from '@/types/contacts'
import type { AccountKind } from '@/types/sources'

export type SourceActions = {
  openWizard: (kind: SourceKind) => void
  openResult: (importId: string) => void
  retryAccount: (kind: AccountKind) => void
  disconnectAccount: (kind: AccountKind) => void
}

export function useSourceActions(): SourceActions {
  const { api, sync } = useAccount()
  const navigation = useNavigation()
  const confirm = useConfirm()
  const { showError, showSnackbar } = useSnackbar()
  const { requestPermission } = useContactsPermission()

  async function openWizard(kind: SourceKind) {
    if (kind === 'network') navigation.navigate('ImportFile', { origin: 'linkedin' })
    else if (kind === 'crm_csv') navigation.navigate('ImportFile', { origin: 'crm' })
    else if (kind !== 'phone') navigation.navigate('ConnectAccount', { kind })
    else if ((await requestPermission()) !== 'denied') navigation.navigate('ImportPhone')
  }

  const retry = useMutation({
    mutationFn: (kind: AccountKind) => api.retrySource({ path: { kind } }),
    onSuccess: () => sync.requestSync(),
    onError: showError,
  })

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

  return {
    openWizard: (kind) => void openWizard(kind).catch(showError),
    openResult: (importId) => navigation.navigate('ImportResult', { importId }),
    retryAccount: retry.mutate,
    disconnectAccount: (kind) => void disconnectAccount(kind).catch(showError),
  }
}
