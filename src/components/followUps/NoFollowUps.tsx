import Hourglass from 'lucide-react-native/icons/hourglass'
import ListChecks from 'lucide-react-native/icons/list-checks'

import { Button } from '@/components/shared/buttons/Button'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import type { FollowUp } from '@/types/contacts'

const CONTENT_BY_OWNER = {
  user: {
    icon: ListChecks,
    color: 'success',
    title: "You don't owe anyone",
    message: 'What you promise in a note shows up here.',
  },
  contact: {
    icon: Hourglass,
    title: 'Not waiting on anyone',
    message: "When someone promises you something, keep it here so you'll know when to ask.",
  },
} as const

export function NoFollowUps({ owner, onAdd }: { owner: FollowUp['owner']; onAdd: () => void }) {
  return (
    <EmptyState {...CONTENT_BY_OWNER[owner]}>
      <Button label="Add a follow-up" onPress={onAdd} />
    </EmptyState>
  )
}
