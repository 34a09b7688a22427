import { Linking, Platform } from 'react-native'

import { WizardStep } from '@/components/imports/WizardStep'
import { Button } from '@/components/shared/buttons/Button'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { SkeletonRows } from '@/components/shared/feedback/Skeleton'
import { SOURCES } from '@/constants/sources'

// Both stores require this text before the system's prompt.
const DISCLOSURE = `Warmlist reads the names, emails, phone numbers, jobs, addresses, links, birthdays and ${Platform.OS === 'ios' ? 'lists' : 'notes'} in your contacts. When you tap Import, it uploads them to your Warmlist account to build your follow-up list. Nobody is messaged, and nothing on your phone changes.`

type PhonePermissionStepProps = {
  permission: 'undetermined' | 'denied' | 'unavailable' | undefined
  onRequest: () => void
}

export function PhonePermissionStep({ permission, onRequest }: PhonePermissionStepProps) {
  const { label, icon } = SOURCES.phone
  return (
    <WizardStep sourceName={label}>
      {permission === undefined && <SkeletonRows />}
      {permission === 'unavailable' && (
        <EmptyState
          icon={icon}
          title="This one is done on your phone"
          message="Open Warmlist there and connect Phone contacts. They'll show up here too."
        />
      )}
      {permission === 'undetermined' && (
        <EmptyState icon={icon} title="Bring in your phone contacts" message={DISCLOSURE}>
          <Button label="Continue" onPress={onRequest} />
        </EmptyState>
      )}
      {permission === 'denied' && (
        <EmptyState
          icon={icon}
          title="Permission needed"
          message="Allow Warmlist to read your contacts in Settings, then come back."
        >
          <Button label="Open Settings" onPress={() => void Linking.openSettings()} />
        </EmptyState>
      )}
    </WizardStep>
  )
}
