import { useNavigation } from '@react-navigation/native'
import Gauge from 'lucide-react-native/icons/gauge'

import { Button } from '@/components/shared/buttons/Button'
import { Notice } from '@/components/shared/feedback/Notice'
import { usePlanUsage } from '@/hooks/billing/usePlanUsage'
import { useUser } from '@/hooks/settings/useUser'
import type { PlanLimit } from '@/types/billing'
import type { PlanUsage } from '@/types/generated'
import { formatCount } from '@/utils/text'

type CountedLimit = Exclude<PlanLimit, 'signals'>

/** The notice shows from `warningCount` remaining units downwards. */
const ALLOWANCES = {
  contacts: { key: 'contacts', noun: 'free contact', period: '', warningCount: 10 },
  drafts: { key: 'drafts', noun: 'free draft', period: ' today', warningCount: 2 },
  voice_extractions: {
    key: 'voiceExtractions',
    noun: 'free voice note',
    period: ' this month',
    warningCount: 3,
  },
} as const

function describeAllowance(limit: CountedLimit, usage: PlanUsage): string | null {
  const { key, noun, period, warningCount } = ALLOWANCES[limit]
  const allowance = usage[key]
  if (allowance.limit === null) return null
  if (limit === 'contacts' && usage.contacts.heldCount > 0) {
    return `${formatCount(usage.contacts.heldCount, 'more person is', 'more people are')} waiting`
  }
  const remainingCount = allowance.limit - allowance.used
  if (remainingCount > warningCount) return null
  return `${remainingCount > 0 ? formatCount(remainingCount, noun) : `No ${noun}s`} left${period}`
}

/** Says how much of a free allowance is left, once it is nearly used up. */
export function AllowanceNotice({ limit }: { limit: CountedLimit }) {
  const navigation = useNavigation()
  const isFree = useUser()?.plan === 'free'
  const { data: usage } = usePlanUsage({ enabled: isFree })
  const text = isFree && usage ? describeAllowance(limit, usage) : null
  if (!usage || text === null) return null

  const hasContactsOverPlanLimit = limit === 'contacts' && usage.contacts.heldCount > 0
  const action = hasContactsOverPlanLimit ? (
    <Button
      label="Choose"
      accessibilityLabel="Choose who's active"
      variant="text"
      onPress={() => navigation.navigate('ActiveContacts')}
    />
  ) : (
    <Button
      label="Get Pro"
      variant="text"
      onPress={() => navigation.navigate('Paywall', { limit })}
    />
  )
  return <Notice icon={Gauge} color="tierWarm" text={text} action={action} />
}
