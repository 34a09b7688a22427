import type { LucideIcon } from 'lucide-react-native'

import { Icon } from '@/components/shared/content/Icon'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Sheet, type SheetProps } from '@/components/shared/overlays/Sheet'
import { useSheetTransition } from '@/hooks/shared/useSheetTransition'

export type MenuAction = {
  /** Needed where two labels can be equal. */
  key?: string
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
  const { sheetKey, closeAndRun } = useSheetTransition(sheetProps.onClose)

  return (
    <Sheet key={sheetKey} {...sheetProps}>
      <RowGroup>
        {actions.map(({ key, label, icon, description, isDestructive, onPress }) => {
          const color = isDestructive ? 'error' : 'textPrimary'
          return (
            <ListRow
              key={key ?? label}
              title={label}
              titleColor={color}
              subtitle={description}
              numberOfLines={3}
              leading={<Icon icon={icon} size={20} color={color} />}
              onPress={() => closeAndRun(onPress)}
            />
          )
        })}
      </RowGroup>
    </Sheet>
  )
}
