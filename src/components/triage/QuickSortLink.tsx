import { useNavigation } from '@react-navigation/native'
import GalleryVerticalEnd from 'lucide-react-native/icons/gallery-vertical-end'

import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'

export function QuickSortLink() {
  const navigation = useNavigation()
  return (
    <ListRow
      title="Quick sort"
      subtitle="One person at a time, closest first"
      leading={<IconTile icon={GalleryVerticalEnd} color="tierWarm" />}
      hasChevron
      onPress={() => navigation.navigate('QuickSort')}
    />
  )
}
