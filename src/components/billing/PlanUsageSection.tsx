import { useNavigation } from '@react-navigation/native'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import ExternalLink from 'lucide-react-native/icons/external-link'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { Linking, StyleSheet, View } from 'react-native'

import { UsageMeter } from '@/components/billing/UsageMeter'
import { Button } from '@/components/shared/buttons/Button'
import { Icon } from '@/components/shared/content/Icon'
import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import { Skeleton } from '@/components/shared/feedback/Skeleton'
import { STORE_NAMES, SUBSCRIPTION_MANAGEMENT_URLS } from '@/constants/plans'
import { spacing } from '@/constants/theme'
import { usePlan } from '@/hooks/billing/usePlan'
import { usePlanUsage } from '@/hooks/billing/usePlanUsage'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { useTimezone, useToday } from '@/hooks/shared/useToday'
import type { PlanUsage } from '@/types/generated'
import { formatCount } from '@/utils/text'
import { formatShortDate, toCalendarDate } from '@/utils/time/dates'

export function PlanUsageSection() {
  const plan = usePlan()
  if (!plan) return null
  return <Section label="Plan">{plan === 'pro' ? <ProPlanCard /> : <FreePlanCard />}</Section>
}

function ProPlanCard() {
  const subscription = usePlanUsage().data?.subscription
  const timezone = useTimezone()
  const today = useToday()
  const { showError } = useSnackbar()
  const expiryDate = subscription && toCalendarDate(subscription.expiresAt, timezone)
  // Pro outlasts the expiry while the server waits to hear of the renewal.
  const subtitle =
    expiryDate && expiryDate >= today
      ? `Paid until ${formatShortDate(expiryDate, today)}`
      : 'No limits, and Signals are on'

  return (
    <RowGroup>
      <ListRow
        title="Warmlist Pro"
        subtitle={subtitle}
        leading={<IconTile icon={Sparkles} color="accentText" />}
      />
      {subscription && (
        <ListRow
          title="Manage subscription"
          subtitle={`Change or cancel in ${STORE_NAMES[subscription.store]}`}
          trailing={<Icon icon={ExternalLink} color="textSecondary" />}
          onPress={() =>
            Linking.openURL(SUBSCRIPTION_MANAGEMENT_URLS[subscription.store]).catch(showError)
          }
        />
      )}
    </RowGroup>
  )
}

function FreePlanCard() {
  const navigation = useNavigation()
  const { data: usage, isError, refetch } = usePlanUsage()
  const overPlanLimitCount = usage?.contacts.heldCount ?? 0

  return (
    <RowGroup>
      <ListRow
        title="Free plan"
        subtitle="Signals are locked"
        actions={<Button label="Upgrade" onPress={() => navigation.navigate('Paywall', {})} />}
      />
      {!usage && isError ? (
        <ListRow
          title="Couldn't load your usage"
          titleColor="textSecondary"
          actions={<Button label="Retry" variant="secondary" onPress={refetch} />}
        />
      ) : (
        <View style={styles.meters}>
          {usage ? <UsageMeters usage={usage} /> : <Skeleton height={120} />}
        </View>
      )}
      {overPlanLimitCount > 0 && (
        <ListRow
          title="Choose who's active"
          subtitle={`${formatCount(overPlanLimitCount, 'person is', 'people are')} waiting`}
          leading={<IconTile icon={ArrowLeftRight} color="tierWarm" />}
          hasChevron
          onPress={() => navigation.navigate('ActiveContacts')}
        />
      )}
    </RowGroup>
  )
}

function UsageMeters({ usage }: { usage: PlanUsage }) {
  const allowances = [
    ['Contacts', usage.contacts],
    ['Drafts today', usage.drafts],
    ['Voice notes this month', usage.voiceExtractions],
  ] as const
  return allowances.map(
    ([label, { used, limit }]) =>
      limit !== null && <UsageMeter key={label} label={label} usedCount={used} limit={limit} />,
  )
}

const styles = StyleSheet.create({
  meters: { gap: spacing.md, padding: 14 },
})
