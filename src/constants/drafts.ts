import type { LucideIcon } from 'lucide-react-native'
import Coffee from 'lucide-react-native/icons/coffee'
import Copy from 'lucide-react-native/icons/copy'
import Gift from 'lucide-react-native/icons/gift'
import Handshake from 'lucide-react-native/icons/handshake'
import Heart from 'lucide-react-native/icons/heart'
import ListChecks from 'lucide-react-native/icons/list-checks'
import MapPin from 'lucide-react-native/icons/map-pin'
import Users from 'lucide-react-native/icons/users'

import type { DraftChannel, DraftPurpose, TemplateField } from '@/types/drafts'

import { TOUCH_CHANNELS } from './touchChannels'

type Option = { label: string; icon: LucideIcon }

export const DRAFT_CHANNELS: Record<DraftChannel, Option> = {
  email: TOUCH_CHANNELS.email,
  sms: TOUCH_CHANNELS.sms,
  whatsapp: TOUCH_CHANNELS.whatsapp,
  linkedin: TOUCH_CHANNELS.linkedin,
  copy: { label: 'Copy', icon: Copy },
}

export const DRAFT_PURPOSES: Record<DraftPurpose, Option> = {
  catch_up: { label: 'Catch up', icon: Coffee },
  follow_up: { label: 'Follow up', icon: ListChecks },
  thanks: { label: 'Thanks', icon: Gift },
  referral: { label: 'Ask for a referral', icon: Handshake },
  introduction: { label: 'Introduce', icon: Users },
  visit: { label: "I'm in town", icon: MapPin },
  sympathy: { label: 'Thinking of you', icon: Heart },
}

export const TEMPLATE_FIELD_LABELS: Record<TemplateField, string> = {
  'first name': 'First name',
  'full name': 'Full name',
  company: 'Company',
  title: 'Title',
  city: 'City',
}
