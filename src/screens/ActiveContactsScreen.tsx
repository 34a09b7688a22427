import Users from 'lucide-react-native/icons/users'

import { ContactSwapEditor } from '@/components/billing/ContactSwapEditor'
import { Button } from '@/components/shared/buttons/Button'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { ErrorState } from '@/components/shared/feedback/ErrorState'
import { SkeletonRows } from '@/components/shared/feedback/Skeleton'
import { Screen } from '@/components/shared/layout/Screen'
import { StackHeader } from '@/components/shared/layout/StackHeader'
import { usePlanUsage } from '@/hooks/billing/usePlanUsage'
import { useGoBack } from '@/hooks/navigation/useGoBack'
import type { RootScreenProps } from '@/types/navigation'

export function ActiveContactsScreen({ route }: RootScreenProps<'ActiveContacts'>) {
  const goBack = useGoBack()
  const { data: usage, error, refetch } = usePlanUsage()

  if (usage && usage.contacts.limit !== null && usage.contacts.heldCount > 0) {
    const { used, heldCount: overPlanLimitCount, limit } = usage.contacts
    return (
      <ContactSwapEditor
        activeCount={used}
        overPlanLimitCount={overPlanLimitCount}
        planLimit={limit}
        initialQuery={route.params?.query}
      />
    )
  }

  function renderContent() {
    if (!usage) return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows />
    return (
      <EmptyState
        icon={Users}
        color="success"
        title="Everyone is active"
        message="All your contacts can appear on your daily list."
      >
        <Button label="Done" variant="secondary" onPress={goBack} />
      </EmptyState>
    )
  }

  return <Screen header={<StackHeader title="Active contacts" />}>{renderContent()}</Screen>
}
