import { useNavigation } from '@react-navigation/native'
import ListChecks from 'lucide-react-native/icons/list-checks'

import { FollowUpRow } from '@/components/contacts/FollowUpRow'
import { Icon } from '@/components/shared/content/Icon'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { useOpenFollowUps } from '@/hooks/followUps/useOpenFollowUps'
import { useDoubleTapGuard } from '@/hooks/shared/useDoubleTapGuard'
import { useDueFollowUps } from '@/hooks/today/useShortlist'
import { formatNumber } from '@/utils/text'

const MAX_ROW_COUNT = 3

/** The link to all follow-ups, above the first few that are due. */
export function FollowUpStrip({ onOpenContact }: { onOpenContact: (contactId: string) => void }) {
  const navigation = useNavigation()
  const dueFollowUps = useDueFollowUps()
  const openCount = useOpenFollowUps().data?.length ?? 0
  const runOnce = useDoubleTapGuard()

  return (
    <RowGroup>
      <ListRow
        title="Follow-ups"
        leading={<Icon icon={ListChecks} size={22} color="accentText" />}
        trailing={openCount > 0 ? `${formatNumber(openCount)} open` : undefined}
        hasChevron
        onPress={() => navigation.navigate('FollowUps')}
      />
      {dueFollowUps.slice(0, MAX_ROW_COUNT).map(({ followUp, contactName }) => (
        <FollowUpRow
          key={followUp.id}
          followUp={followUp}
          contactName={followUp.owner === 'contact' ? `Waiting on ${contactName}` : contactName}
          guardToggle={runOnce}
          onPress={() => onOpenContact(followUp.contactId)}
        />
      ))}
    </RowGroup>
  )
}
