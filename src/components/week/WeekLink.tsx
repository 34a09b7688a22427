import { useNavigation } from '@react-navigation/native'
import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column'

import { Icon } from '@/components/shared/content/Icon'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'

export function WeekLink() {
  const navigation = useNavigation()
  return (
    <RowGroup>
      <ListRow
        title="Your week"
        leading={<Icon icon={ChartColumn} size={22} color="accentText" />}
        hasChevron
        onPress={() => navigation.navigate('Week')}
      />
    </RowGroup>
  )
}
