import UserX from 'lucide-react-native/icons/user-x'

import { Button } from '@/components/shared/buttons/Button'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import {
  MissingRecordState,
  type RecordQuery,
} from '@/components/shared/feedback/MissingRecordState'
import { useOpenTab } from '@/hooks/navigation/useOpenTab'

export function MissingContactState({ query }: { query: RecordQuery }) {
  const openTab = useOpenTab()
  return (
    <MissingRecordState query={query}>
      <EmptyState
        icon={UserX}
        title="This contact is gone"
        message="They were deleted or merged with someone else, or are waiting for a free slot."
      >
        <Button label="See all contacts" variant="secondary" onPress={() => openTab('Contacts')} />
      </EmptyState>
    </MissingRecordState>
  )
}
