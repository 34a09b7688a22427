import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { useForm } from 'react-hook-form'

import { AccountFormStep } from '@/components/imports/AccountFormStep'
import { ImportResultStep } from '@/components/imports/ImportResultStep'
import { ProviderStep } from '@/components/imports/ProviderStep'
import type { AccountProvider } from '@/constants/accountProviders'
import { useStartImport } from '@/hooks/imports/useStartImport'
import { useDiscardGuard } from '@/hooks/navigation/useDiscardGuard'
import { useStepBack } from '@/hooks/navigation/useStepBack'
import { accountFormSchema } from '@/services/sources/accountForm'
import type { RootScreenProps } from '@/types/navigation'

export function ConnectAccountScreen({ navigation, route }: RootScreenProps<'ConnectAccount'>) {
  // A URL can hold any kind.
  const kind = route.params.kind === 'mail' ? 'mail' : 'addressbook'
  const [provider, setProvider] = useState<AccountProvider>()
  const [isFormOpen, setIsFormOpen] = useState(false)
  const startImport = useStartImport(kind)
  const form = useForm({
    resolver: zodResolver(accountFormSchema),
    defaultValues: { server: '', username: '', password: '' },
  })

  useDiscardGuard(form.formState.isDirty && !isFormOpen)
  useStepBack(isFormOpen && !startImport.isSuccess, () => {
    setIsFormOpen(false)
    startImport.reset()
  })

  function selectProvider(nextProvider: AccountProvider) {
    // One provider's password must never be sent to another provider's server.
    if (nextProvider !== provider) {
      form.reset({ server: nextProvider.server ?? '', username: '', password: '' })
    }
    setProvider(nextProvider)
    setIsFormOpen(true)
  }

  if (startImport.isSuccess) {
    return <ImportResultStep importId={startImport.data} startImport={startImport} />
  }
  if (provider && isFormOpen) {
    return <AccountFormStep kind={kind} provider={provider} form={form} startImport={startImport} />
  }
  return (
    <ProviderStep
      kind={kind}
      onSelectProvider={selectProvider}
      onSelectFile={(origin) => navigation.replace('ImportFile', { origin })}
    />
  )
}
