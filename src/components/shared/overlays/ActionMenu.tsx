import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { useState } from 'react'

import { IconButton, type IconButtonProps } from '@/components/shared/buttons/IconButton'
import { ActionSheet, type MenuAction } from '@/components/shared/overlays/ActionSheet'

type ActionMenuProps = Partial<Pick<IconButtonProps, 'icon' | 'label' | 'variant'>> & {
  /** What the actions apply to, such as a contact's name. */
  title: string
  actions: MenuAction[]
}

/** An icon button that opens a list of actions. */
export function ActionMenu(props: ActionMenuProps) {
  const { title, actions, icon = Ellipsis, label = 'More actions', variant } = props
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <IconButton icon={icon} label={label} variant={variant} onPress={() => setIsOpen(true)} />
      <ActionSheet
        isVisible={isOpen}
        title={title}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}
