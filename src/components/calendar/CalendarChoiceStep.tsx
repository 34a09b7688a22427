import CalendarX from 'lucide-react-native/icons/calendar-x'
import { useState } from 'react'

import { WizardStep } from '@/components/imports/WizardStep'
import { Button } from '@/components/shared/buttons/Button'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { ErrorState } from '@/components/shared/feedback/ErrorState'
import { SkeletonRows } from '@/components/shared/feedback/Skeleton'
import { SwitchRow } from '@/components/shared/fields/SwitchRow'
import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { SOURCES } from '@/constants/sources'
import { useExclusiveMutation } from '@/hooks/data/useExclusiveMutation'
import { useConnectedCalendarIds, usePhoneCalendars } from '@/hooks/imports/usePhoneCalendar'
import type { StartImportMutation } from '@/hooks/imports/useStartImport'
import { useAccount } from '@/hooks/session/useAccount'
import { useServices } from '@/hooks/session/useServices'
import type { PhoneCalendar } from '@/services/device/phoneCalendar/phoneCalendarService'
import {
  readPhoneCalendarFeed,
  saveConnectedCalendarIds,
} from '@/services/sources/phoneCalendarFeed'
import { groupBy } from '@/utils/groupBy'
import { formatCount } from '@/utils/text'
import { toggleValue } from '@/utils/toggleValue'

function listDefaultIds(calendars: PhoneCalendar[], connectedIds: string[]): string[] {
  const connectedCalendars = calendars.filter(({ id }) => connectedIds.includes(id))
  const ownedCalendars = calendars.filter(({ isOwned }) => isOwned)
  return (connectedCalendars.length > 0 ? connectedCalendars : ownedCalendars).map(({ id }) => id)
}

type CalendarChoiceStepProps = { startImport: StartImportMutation; onChangeMethod: () => void }

export function CalendarChoiceStep({ startImport, onChangeMethod }: CalendarChoiceStepProps) {
  const account = useAccount()
  const services = useServices()
  const { data: calendars, error, refetch } = usePhoneCalendars()
  const connectedIds = useConnectedCalendarIds()
  const [chosenIds, setChosenIds] = useState<string[]>()
  const connection = useExclusiveMutation({
    async mutationFn(calendarIds: string[]) {
      await startImport.mutateAsync(await readPhoneCalendarFeed(account, services, calendarIds))
      await saveConnectedCalendarIds(account, calendarIds)
    },
  })
  const stepProps = { sourceName: SOURCES.calendar.label, stepNumber: 2 } as const

  if (!calendars || !connectedIds) {
    return (
      <WizardStep {...stepProps}>
        {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <SkeletonRows />}
      </WizardStep>
    )
  }
  if (calendars.length === 0) {
    return (
      <WizardStep {...stepProps}>
        <EmptyState
          icon={CalendarX}
          title="No calendars on this phone"
          message="Add your account in the phone's settings, then come back."
        >
          <Button label="Connect another way" onPress={onChangeMethod} />
        </EmptyState>
      </WizardStep>
    )
  }

  const selectedIds = chosenIds ?? listDefaultIds(calendars, connectedIds)
  const calendarsByAccount = groupBy(calendars, ({ accountName }) => accountName)
  return (
    <WizardStep
      {...stepProps}
      error={connection.error}
      footer={
        <Button
          label={
            selectedIds.length > 0
              ? `Connect ${formatCount(selectedIds.length, 'calendar')}`
              : 'Choose a calendar'
          }
          hasArrow
          isDisabled={selectedIds.length === 0}
          isLoading={connection.isPending}
          onPress={() => connection.mutate(selectedIds)}
        />
      }
    >
      <ScreenTitle
        title="Which calendars?"
        description="Choose the ones with your own meetings. Only events with guests leave this phone, each time you open Warmlist."
      />
      {[...calendarsByAccount].map(([accountName, accountCalendars]) => (
        <Section key={accountName} label={accountName}>
          <RowGroup>
            {accountCalendars.map(({ id, title, isOwned }) => (
              <SwitchRow
                key={id}
                title={title}
                subtitle={isOwned ? null : 'Shared or subscribed'}
                value={selectedIds.includes(id)}
                onChange={() => setChosenIds(toggleValue(selectedIds, id))}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </WizardStep>
  )
}
