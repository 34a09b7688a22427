import { useNavigation } from '@react-navigation/native'
import History from 'lucide-react-native/icons/history'

import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'

export function ImportHistoryLink() {
  const navigation = useNavigation()
  return (
    <ListRow
      title="Import history"
      subtitle="See what came in, or undo it"
      leading={<IconTile icon={History} color="tierOther" />}
      hasChevron
      onPress={() => navigation.navigate('ImportHistory', undefined, { pop: true })}
    />
  )
}
