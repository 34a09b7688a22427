import { CalendarAddressWizard } from '@/components/calendar/CalendarAddressWizard'
import { CalendarFileWizard } from '@/components/calendar/CalendarFileWizard'
import { PhoneCalendarWizard } from '@/components/calendar/PhoneCalendarWizard'
import type { RootScreenProps } from '@/types/navigation'

/** Follows the consent step of `ConnectAccountScreen`, which also connects CalDAV accounts. */
export function ImportCalendarScreen({ navigation, route }: RootScreenProps<'ImportCalendar'>) {
  const { method } = route.params
  if (method === 'address') return <CalendarAddressWizard />
  if (method === 'file') return <CalendarFileWizard />
  return (
    <PhoneCalendarWizard
      onChangeMethod={() => navigation.replace('ConnectAccount', { kind: 'calendar' })}
    />
  )
}
