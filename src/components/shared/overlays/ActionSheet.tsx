import type { LucideIcon } from 'lucide-react-native'
import { useState } from 'react'
import { Platform } from 'react-native'

import { Icon } from '@/components/shared/content/Icon'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Sheet, type SheetProps } from '@/components/shared/overlays/Sheet'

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
  // A new key removes the sheet without its closing animation, as the action may open another.
  const [selectionCount, setSelectionCount] = useState(0)

  function selectAction(onPress: () => void) {
    sheetProps.onClose()
    setSelectionCount(selectionCount + 1)
    // A browser dialog restores focus as it unmounts, which would take it from the next dialog.
    if (Platform.OS === 'web') setTimeout(onPress)
    else onPress()
  }

  return (
    <Sheet key={selectionCount} {...sheetProps}>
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
              onPress={() => selectAction(onPress)}
            />
          )
        })}
      </RowGroup>
    </Sheet>
  )
}
