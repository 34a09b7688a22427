import type { LucideIcon } from 'lucide-react-native'
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left'
import Building from 'lucide-react-native/icons/building-2'
import Cake from 'lucide-react-native/icons/cake'
import CalendarHeart from 'lucide-react-native/icons/calendar-heart'
import Compass from 'lucide-react-native/icons/compass'
import Sunset from 'lucide-react-native/icons/sunset'
import TrendingUp from 'lucide-react-native/icons/trending-up'

import type { Signal } from '@/types/signals'

export const SIGNAL_ICONS: Record<Signal['kind'], LucideIcon> = {
  promotion: TrendingUp,
  new_company: Building,
  new_role: ArrowRightLeft,
  role_change: ArrowRightLeft,
  between_roles: Compass,
  retirement: Sunset,
  birthday: Cake,
  anniversary: CalendarHeart,
}

export const SIGNAL_TYPE_LABELS: Record<Signal['type'], string> = {
  promotion: 'Promotion',
  job_change: 'Job change',
  milestone: 'Milestone',
}
