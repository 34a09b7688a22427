import type { LucideIcon } from 'lucide-react-native'
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business'
import Check from 'lucide-react-native/icons/check'
import Coffee from 'lucide-react-native/icons/coffee'
import Mail from 'lucide-react-native/icons/mail'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import MessageSquare from 'lucide-react-native/icons/message-square'
import Phone from 'lucide-react-native/icons/phone'

import type { TouchChannel } from '@/types/contacts'

import type { ColorName } from './theme'

type ChannelStyle = { label: string; icon: LucideIcon; color: ColorName }

export const TOUCH_CHANNELS: Record<TouchChannel, ChannelStyle> = {
  email: { label: 'Email', icon: Mail, color: 'tierOther' },
  sms: { label: 'SMS', icon: MessageSquare, color: 'tierOther' },
  call: { label: 'Call', icon: Phone, color: 'tierWarm' },
  meeting: { label: 'Meeting', icon: Coffee, color: 'success' },
  linkedin: { label: 'LinkedIn', icon: BriefcaseBusiness, color: 'tierOther' },
  whatsapp: { label: 'WhatsApp', icon: MessageCircle, color: 'tierOther' },
  other: { label: 'Other', icon: Check, color: 'textSecondary' },
}
