import Briefcase from 'lucide-react-native/icons/briefcase'
import Plus from 'lucide-react-native/icons/plus'

import { Button } from '@/components/shared/buttons/Button'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { SkeletonRows } from '@/components/shared/feedback/Skeleton'
import { useSyncStatus } from '@/hooks/sync/useSyncStatus'

export function EmptyBriefcase({ onAdd }: { onAdd: () => void }) {
  const isAwaitingFirstSync = useSyncStatus(
    (status) => !status.hasCompletedFirstSync && status.error === null,
  )
  if (isAwaitingFirstSync) return <SkeletonRows rowCount={3} />
  return (
    <EmptyState
      icon={Briefcase}
      title="No files yet"
      message="Keep your deck, case studies and templates here, and share one in a tap."
    >
      <Button label="Add a file" size="large" icon={Plus} onPress={onAdd} />
    </EmptyState>
  )
}
