import { useNavigation } from '@react-navigation/native'
import Store from 'lucide-react-native/icons/store'

import { Button } from '@/components/shared/buttons/Button'
import { Notice } from '@/components/shared/feedback/Notice'
import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { buildArchiveGroupsQuery } from '@/services/triage/archiveGroups'
import { formatCount } from '@/utils/text'

/** Links to the groups to archive while there are any. */
export function ArchiveGroupsNotice() {
  const navigation = useNavigation()
  const groups = useLocalQuery(buildArchiveGroupsQuery()).data ?? []
  const contactCount = groups.flatMap((group) => group.contacts).length
  if (contactCount === 0) return null
  return (
    <Notice
      icon={Store}
      color="tierOther"
      text={`${formatCount(contactCount, 'contact')} may not be ${contactCount === 1 ? 'a person' : 'people'}`}
      action={
        <Button
          label="Review"
          accessibilityLabel="Review contacts to archive"
          variant="text"
          onPress={() => navigation.navigate('ArchiveGroups')}
        />
      }
    />
  )
}
