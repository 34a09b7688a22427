import CloudOff from 'lucide-react-native/icons/cloud-off'
import Users from 'lucide-react-native/icons/users'

import { FirstContactButtons } from '@/components/contacts/FirstContactButtons'
import { Button } from '@/components/shared/buttons/Button'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { SkeletonRows } from '@/components/shared/feedback/Skeleton'
import { useAccount } from '@/hooks/session/useAccount'
import { useSyncStatus } from '@/hooks/sync/useSyncStatus'

/** The device holds no contacts: either the account has none, or they have not arrived yet. */
export function NoContactsState() {
  const { sync } = useAccount()
  const { hasCompletedFirstSync, error } = useSyncStatus()

  if (hasCompletedFirstSync) {
    return (
      <EmptyState
        icon={Users}
        title="No contacts yet"
        message="Bring in the people you already know. Nobody is messaged."
      >
        <FirstContactButtons />
      </EmptyState>
    )
  }
  if (!error) return <SkeletonRows />
  return (
    <EmptyState
      icon={CloudOff}
      color="tierWarm"
      title="Can't load your contacts"
      message="They'll appear as soon as Warmlist can be reached."
    >
      <Button label="Retry" variant="secondary" onPress={sync.requestSync} />
    </EmptyState>
  )
}
