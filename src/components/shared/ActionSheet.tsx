import type { LucideIcon } from 'lucide-react-native'

import { Icon } from '@/components/shared/Icon'
import { ListRow } from '@/components/shared/ListRow'
import { RowGroup } from '@/components/shared/RowGroup'
import { Sheet, type SheetProps } from '@/components/shared/Sheet'

export type MenuAction = {
  label: string
  icon: LucideIcon
  onPress: () => void
  description?: string
  isDestructive?: boolean
}

type ActionSheetProps = Pick<SheetProps, 'isVisible' | 'title' | 'subtitle' | 'onClose'> & {
  actions: MenuAction[]
}

/** A short list of actions. Choosing one closes the sheet. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {actions.map(({ label, icon, description, isDestructive, onPress }) => {
          const color = isDestructive ? 'error' : 'textPrimary'
          return (
            <ListRow
              key={label}
              title={label}
              titleColor={color}
              subtitle={description}
              leading={<Icon icon={icon} size={20} color={color} />}
              onPress={() => {
                sheetProps.onClose()
                onPress()
              }}
            />
          )
        })}
      </RowGroup>
    </Sheet>
  )
}
