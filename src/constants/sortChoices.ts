import type { LucideIcon } from 'lucide-react-native'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import ArrowRight from 'lucide-react-native/icons/arrow-right'
import ArrowUp from 'lucide-react-native/icons/arrow-up'

import type { SortChoice } from '@/types/contacts'

import type { ColorName } from './theme'

type SortChoiceStyle = {
  label: string
  description: string
  /** Follows a name, after the choice is made. */
  outcome: string
  /** The direction of its swipe and arrow key. */
  icon: LucideIcon
  color: ColorName
}

export const SORT_CHOICES = ['top', 'warm', 'keep', 'archive'] as const satisfies SortChoice[]

export const SORT_CHOICE_STYLES: Record<SortChoice, SortChoiceStyle> = {
  top: { label: 'Top', description: 'Weekly', outcome: 'is top', icon: ArrowUp, color: 'tierTop' },
  warm: {
    label: 'Warm',
    description: 'Monthly',
    outcome: 'is warm',
    icon: ArrowRight,
    color: 'tierWarm',
  },
  keep: {
    label: 'Keep',
    description: 'Now and then',
    outcome: 'kept',
    icon: ArrowDown,
    color: 'tierOther',
  },
  archive: {
    label: 'Archive',
    description: 'Not relevant',
    outcome: 'archived',
    icon: ArrowLeft,
    color: 'textSecondary',
  },
}
