import { Linking } from 'react-native'

import { ImportResultStep } from '@/components/imports/ImportResultStep'
import { WizardStep } from '@/components/imports/WizardStep'
import { Button } from '@/components/shared/buttons/Button'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { SkeletonRows } from '@/components/shared/feedback/Skeleton'
import { SOURCES } from '@/constants/sources'
import { useCalendarPermission } from '@/hooks/imports/usePhoneCalendar'
import { useStartImport } from '@/hooks/imports/useStartImport'

import { CalendarChoiceStep } from './CalendarChoiceStep'

export function PhoneCalendarWizard({ onChangeMethod }: { onChangeMethod: () => void }) {
  const { permission, requestPermission } = useCalendarPermission()
  const startImport = useStartImport('calendar')

  if (startImport.isSuccess) {
    return <ImportResultStep importId={startImport.data} startImport={startImport} />
  }
  if (permission === 'granted') {
    return <CalendarChoiceStep startImport={startImport} onChangeMethod={onChangeMethod} />
  }

  const { label, icon } = SOURCES.calendar
  const otherMethodButton = (
    <Button label="Connect another way" variant="quiet" onPress={onChangeMethod} />
  )
  return (
    <WizardStep sourceName={label} stepNumber={2}>
      {permission === undefined && <SkeletonRows />}
      {permission === 'unavailable' && (
        <EmptyState
          icon={icon}
          title="This one is done on your phone"
          message="Connect Calendar in the Warmlist app there. Your meetings will show up here too."
        >
          {otherMethodButton}
        </EmptyState>
      )}
      {permission === 'undetermined' && (
        <EmptyState
          icon={icon}
          title="Let Warmlist read your calendar"
          message="Warmlist uploads the times, titles and guests of meetings in the calendars you choose to your Warmlist account. Your phone will ask for full access, but Warmlist only reads."
        >
          <Button label="Continue" onPress={requestPermission} />
        </EmptyState>
      )}
      {permission === 'denied' && (
        <EmptyState
          icon={icon}
          title="Permission needed"
          message="Give Warmlist full access to your calendar in Settings, then come back."
        >
          <Button label="Open Settings" onPress={() => void Linking.openSettings()} />
          {otherMethodButton}
        </EmptyState>
      )}
    </WizardStep>
  )
}
