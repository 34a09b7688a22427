import { zodResolver } from '@hookform/resolvers/zod'
import Lock from 'lucide-react-native/icons/lock'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useState } from 'react'
import { useForm } from 'react-hook-form'

import { GuideSteps } from '@/components/imports/GuideSteps'
import { ImportResultStep } from '@/components/imports/ImportResultStep'
import { WizardStep } from '@/components/imports/WizardStep'
import { Button } from '@/components/shared/buttons/Button'
import { Notice } from '@/components/shared/feedback/Notice'
import { FormTextField } from '@/components/shared/fields/FormTextField'
import { SegmentedControl } from '@/components/shared/fields/SegmentedControl'
import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { ADDRESS_GUIDES, type AddressProviderName } from '@/constants/calendarGuides'
import { SOURCES } from '@/constants/sources'
import { useStartImport } from '@/hooks/imports/useStartImport'
import { calendarAddressFormSchema } from '@/services/sources/calendarAddressForm'

const PROVIDER_OPTIONS = (Object.keys(ADDRESS_GUIDES) as AddressProviderName[]).map((name) => ({
  value: name,
  label: name,
}))

export function CalendarAddressWizard() {
  const startImport = useStartImport('calendar')
  const [providerName, setProviderName] = useState<AddressProviderName>('Google')
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(calendarAddressFormSchema),
    defaultValues: { url: '' },
  })
  const connect = handleSubmit(({ url }) => startImport.mutate({ url }))

  if (startImport.isSuccess) {
    return <ImportResultStep importId={startImport.data} startImport={startImport} />
  }
  const { steps, link, warning } = ADDRESS_GUIDES[providerName]
  return (
    <WizardStep
      sourceName={SOURCES.calendar.label}
      stepNumber={2}
      error={startImport.error}
      footer={
        <Button
          label="Agree and connect"
          hasArrow
          isLoading={startImport.isPending}
          onPress={connect}
        />
      }
    >
      <ScreenTitle title="Paste its secret address" />
      <SegmentedControl
        label="Directions for"
        options={PROVIDER_OPTIONS}
        value={providerName}
        onChange={setProviderName}
      />
      {warning && <Notice icon={TriangleAlert} color="tierWarm" text={warning} />}
      <GuideSteps steps={steps} link={link} />
      <FormTextField
        control={control}
        name="url"
        label="Calendar address"
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => void connect()}
      />
      <Notice
        icon={Lock}
        text="The address works like a password. It is stored encrypted, and erased when you disconnect."
      />
    </WizardStep>
  )
}
