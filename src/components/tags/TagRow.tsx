import TagIcon from 'lucide-react-native/icons/tag'

import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow, type ListRowProps } from '@/components/shared/content/ListRow'
import type { TagWithCount } from '@/services/contacts/tags'
import type { ToneColor } from '@/utils/colors'
import { formatCount } from '@/utils/text'

type TagRowProps = Pick<ListRowProps, 'onPress' | 'actions'> & { tag: TagWithCount }

export function TagRow({ tag, ...rowProps }: TagRowProps) {
  return (
    <ListRow
      title={tag.name}
      subtitle={formatCount(tag.contactCount, 'person', 'people')}
      leading={<IconTile icon={TagIcon} color={tag.color as ToneColor} />}
      {...rowProps}
    />
  )
}
