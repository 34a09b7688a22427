import Lock from 'lucide-react-native/icons/lock'
import type { UseFormReturn } from 'react-hook-form'

import { LinkButton } from '@/components/imports/LinkButton'
import { WizardStep } from '@/components/imports/WizardStep'
import { Button } from '@/components/shared/buttons/Button'
import { Notice } from '@/components/shared/feedback/Notice'
import { FormTextField } from '@/components/shared/fields/FormTextField'
import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { DefaultTierSection } from '@/components/sources/DefaultTierSection'
import type { AccountProvider } from '@/constants/accountProviders'
import { SOURCES } from '@/constants/sources'
import type { StartImportMutation } from '@/hooks/imports/useStartImport'
import type { AccountFormValues } from '@/services/sources/accountForm'
import type { AccountKind } from '@/types/sources'

const LITERAL_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const

const SERVER_HINTS: Record<AccountKind, string> = {
  mail: 'The IMAP server. Add a port like :1993 if it is not 993.',
  addressbook: "The CardDAV address from your provider's settings.",
  calendar: "The CalDAV address from your provider's settings.",
}

type AccountFormStepProps = {
  kind: AccountKind
  provider: AccountProvider
  form: UseFormReturn<AccountFormValues>
  startImport: StartImportMutation
  isChange: boolean
  hasNotesConsent: boolean
}

export function AccountFormStep({
  kind,
  provider,
  form,
  startImport,
  isChange,
  hasNotesConsent,
}: AccountFormStepProps) {
  const { control, handleSubmit, setFocus } = form
  const connect = handleSubmit((account) =>
    startImport.mutate(kind === 'addressbook' ? { account, hasNotesConsent } : { account }),
  )

  return (
    <WizardStep
      sourceName={SOURCES[kind].label}
      stepNumber={2}
      error={startImport.error}
      onSubmit={startImport.isPending ? undefined : connect}
      footer={
        <Button
          label={startImport.isError ? 'Retry' : 'Agree and connect'}
          hasArrow
          isLoading={startImport.isPending}
          onPress={connect}
        />
      }
    >
      <ScreenTitle
        title={provider.name}
        description={isChange ? 'Your connection stays until the new details work.' : undefined}
      />
      {!provider.server && (
        <FormTextField
          {...LITERAL_INPUT_PROPS}
          control={control}
          name="server"
          label="Server"
          placeholder={provider.serverPlaceholder}
          hint={SERVER_HINTS[kind]}
          inputMode="url"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('username')}
        />
      )}
      <FormTextField
        {...LITERAL_INPUT_PROPS}
        control={control}
        name="username"
        label={provider.usernameLabel}
        inputMode="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        {...LITERAL_INPUT_PROPS}
        control={control}
        name="password"
        label="App password"
        hint={provider.passwordHelp}
        secureTextEntry
        // Autofill would offer the account's main password, which providers refuse here.
        autoComplete="off"
        returnKeyType="go"
        onSubmitEditing={() => void connect()}
      />
      {provider.passwordUrl && (
        <LinkButton label="Get an app password" url={provider.passwordUrl} />
      )}
      <Notice
        icon={Lock}
        text="Your password is stored encrypted, and erased when you disconnect."
      />
      {kind !== 'calendar' && <DefaultTierSection />}
    </WizardStep>
  )
}
