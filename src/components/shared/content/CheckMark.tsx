import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'

import { Icon } from '@/components/shared/content/Icon'

/** The state of a checkbox. The control around it carries the role and the label. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  return (
    <Icon
      icon={isChecked ? CircleCheck : Circle}
      size={22}
      color={isChecked ? 'success' : 'textSecondary'}
    />
  )
}
