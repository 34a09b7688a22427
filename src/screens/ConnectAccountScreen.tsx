import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { useForm } from 'react-hook-form'

import { CalendarMethodSection } from '@/components/calendar/CalendarMethodSection'
import { AccountFormStep } from '@/components/imports/AccountFormStep'
import { ImportResultStep } from '@/components/imports/ImportResultStep'
import { ProviderStep } from '@/components/imports/ProviderStep'
import { WizardStep } from '@/components/imports/WizardStep'
import { ErrorState } from '@/components/shared/feedback/ErrorState'
import { SkeletonRows } from '@/components/shared/feedback/Skeleton'
import type { AccountProvider } from '@/constants/accountProviders'
import { SOURCES } from '@/constants/sources'
import { useAccountDetails } from '@/hooks/imports/useAccountDetails'
import { useStartImport } from '@/hooks/imports/useStartImport'
import { useDiscardGuard } from '@/hooks/navigation/useDiscardGuard'
import { useStepBack } from '@/hooks/navigation/useStepBack'
import { accountFormSchema, findProvider } from '@/services/sources/accountForm'
import { isAccountKind } from '@/services/sources/sourceStatus'
import type { AccountDetails } from '@/types/generated'
import type { RootScreenProps } from '@/types/navigation'
import type { AccountKind } from '@/types/sources'

type ConnectAccountScreenProps = RootScreenProps<'ConnectAccount'>

export function ConnectAccountScreen({ navigation, route }: ConnectAccountScreenProps) {
  // A URL can hold any kind.
  const kind = isAccountKind(route.params.kind) ? route.params.kind : 'addressbook'
  const isChange = route.params.mode === 'change'
  const { data: details, error, refetch } = useAccountDetails(kind, isChange)

  if (isChange && !details) {
    return (
      <WizardStep sourceName={SOURCES[kind].label}>
        {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <SkeletonRows />}
      </WizardStep>
    )
  }
  return (
    <AccountWizard
      navigation={navigation}
      kind={kind}
      storedAccount={isChange ? details : undefined}
    />
  )
}

type AccountWizardProps = Pick<ConnectAccountScreenProps, 'navigation'> & {
  kind: AccountKind
  /** The wizard opens at the form, filled with this account. */
  storedAccount: AccountDetails | undefined
}

function AccountWizard({ navigation, kind, storedAccount }: AccountWizardProps) {
  const server = storedAccount?.server ?? ''
  const [provider, setProvider] = useState(server ? findProvider(kind, server) : undefined)
  const [isFormOpen, setIsFormOpen] = useState(provider !== undefined)
  const [hasSeenConsent, setHasSeenConsent] = useState(false)
  const startImport = useStartImport(kind)
  const form = useForm({
    resolver: zodResolver(accountFormSchema),
    defaultValues: { server, username: storedAccount?.username ?? '', password: '' },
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
    setHasSeenConsent(true)
  }

  if (startImport.isSuccess) {
    return <ImportResultStep importId={startImport.data} startImport={startImport} />
  }
  if (provider && isFormOpen) {
    return (
      <AccountFormStep
        kind={kind}
        provider={provider}
        form={form}
        startImport={startImport}
        isChange={storedAccount !== undefined}
        hasNotesConsent={hasSeenConsent || storedAccount?.hasNotesConsent === true}
      />
    )
  }
  return (
    <ProviderStep
      kind={kind}
      onSelectProvider={selectProvider}
      onSelectFile={(origin) => navigation.replace('ImportFile', { origin })}
    >
      {kind === 'calendar' && (
        <CalendarMethodSection
          onSelect={(method) => navigation.replace('ImportCalendar', { method })}
        />
      )}
    </ProviderStep>
  )
}
