import Mic from 'lucide-react-native/icons/mic'
import PenLine from 'lucide-react-native/icons/pen-line'
import Radio from 'lucide-react-native/icons/radio'
import Users from 'lucide-react-native/icons/users'

import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import { FREE_LIMITS } from '@/constants/plans'
import type { PlanLimit } from '@/types/billing'

const BENEFITS = [
  {
    limit: 'contacts',
    title: 'Everyone you know',
    subtitle: `Instead of ${FREE_LIMITS.contacts} contacts`,
    icon: Users,
    color: 'tierOther',
  },
  {
    limit: 'signals',
    title: 'Signals',
    subtitle: 'New jobs, promotions, milestones',
    icon: Radio,
    color: 'signal',
  },
  {
    limit: 'drafts',
    title: 'Unlimited drafts',
    subtitle: `Instead of ${FREE_LIMITS.draftsPerDay} a day`,
    icon: PenLine,
    color: 'accentText',
  },
  {
    limit: 'voice_extractions',
    title: 'Unlimited voice notes',
    subtitle: `Instead of ${FREE_LIMITS.voiceExtractionsPerMonth} a month`,
    icon: Mic,
    color: 'success',
  },
] as const

/** What Pro gives, starting with the benefit that lifts `firstLimit`. */
export function ProBenefits({ firstLimit }: { firstLimit?: PlanLimit }) {
  const benefits = [
    ...BENEFITS.filter(({ limit }) => limit === firstLimit),
    ...BENEFITS.filter(({ limit }) => limit !== firstLimit),
  ]
  return (
    <Section label="What you get">
      <RowGroup>
        {benefits.map(({ limit, title, subtitle, icon, color }) => (
          <ListRow
            key={limit}
            title={title}
            subtitle={subtitle}
            leading={<IconTile icon={icon} color={color} />}
          />
        ))}
      </RowGroup>
    </Section>
  )
}
