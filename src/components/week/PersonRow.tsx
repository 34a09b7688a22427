import { useNavigation } from '@react-navigation/native'

import { Avatar } from '@/components/shared/content/Avatar'
import { ListRow, type ListRowProps } from '@/components/shared/content/ListRow'
import type { Person } from '@/types/week'

export const ROW_ICON_SIZE = 38

type PersonRowProps = Partial<ListRowProps> & { person: Person }

/** Shows the person's avatar and name, and opens the contact, unless `rowProps` say otherwise. */
export function PersonRow({ person, ...rowProps }: PersonRowProps) {
  const navigation = useNavigation()
  return (
    <ListRow
      title={person.name}
      numberOfLines={2}
      leading={<Avatar name={person.name} tier={person.tier} size={ROW_ICON_SIZE} />}
      onPress={() => navigation.navigate('ContactDetail', { contactId: person.id })}
      {...rowProps}
    />
  )
}
