import { useNavigation } from '@react-navigation/native'
import Star from 'lucide-react-native/icons/star'

import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'

export function TierPickerLink() {
  const navigation = useNavigation()
  return (
    <ListRow
      title="Pick your key people"
      subtitle="Who you reach weekly or monthly"
      leading={<IconTile icon={Star} color="accentText" />}
      hasChevron
      onPress={() => navigation.navigate('TierPicker')}
    />
  )
}
