import { useNavigation } from '@react-navigation/native'
import Merge from 'lucide-react-native/icons/merge'

import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'
import { formatCount } from '@/utils/text'

export function DuplicateReviewLink({ pairCount }: { pairCount: number }) {
  const navigation = useNavigation()
  return (
    <ListRow
      title={pairCount > 0 ? formatCount(pairCount, 'possible duplicate') : 'Merge duplicates'}
      subtitle={pairCount > 0 ? 'Merge them or keep both' : 'None found. You can merge by hand.'}
      leading={<IconTile icon={Merge} color="signal" />}
      hasChevron
      onPress={() => navigation.navigate('DuplicateReview')}
    />
  )
}
