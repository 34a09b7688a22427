import Briefcase from 'lucide-react-native/icons/briefcase'
import Radio from 'lucide-react-native/icons/radio'
import Sun from 'lucide-react-native/icons/sun'
import Users from 'lucide-react-native/icons/users'

export const TABS = [
  { name: 'Today', icon: Sun },
  { name: 'Signals', icon: Radio },
  { name: 'Contacts', icon: Users },
  { name: 'Briefcase', icon: Briefcase },
] as const

export type TabName = (typeof TABS)[number]['name']
