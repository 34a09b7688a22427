import type { LucideIcon } from 'lucide-react-native'
import BookUser from 'lucide-react-native/icons/book-user'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import Mail from 'lucide-react-native/icons/mail'
import Network from 'lucide-react-native/icons/network'
import Smartphone from 'lucide-react-native/icons/smartphone'
import Table from 'lucide-react-native/icons/table'

import type { ColorName } from '@/constants/theme'
import type { SourceKind } from '@/types/contacts'

export const SOURCE_KINDS = [
  'network',
  'calendar',
  'mail',
  'phone',
  'addressbook',
  'crm_csv',
] as const satisfies SourceKind[]

export const SOURCES: Record<SourceKind, { label: string; icon: LucideIcon; color: ColorName }> = {
  network: { label: 'LinkedIn export', icon: Network, color: 'tierOther' },
  mail: { label: 'Mail account', icon: Mail, color: 'signal' },
  phone: { label: 'Phone contacts', icon: Smartphone, color: 'accentText' },
  addressbook: { label: 'Address book', icon: BookUser, color: 'success' },
  crm_csv: { label: 'CRM spreadsheet', icon: Table, color: 'tierWarm' },
  calendar: { label: 'Calendar', icon: CalendarDays, color: 'tierTop' },
}
