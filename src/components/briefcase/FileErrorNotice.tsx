import CircleAlert from 'lucide-react-native/icons/circle-alert'
import X from 'lucide-react-native/icons/x'

import { IconButton } from '@/components/shared/buttons/IconButton'
import { Notice } from '@/components/shared/feedback/Notice'

type FileErrorNoticeProps = { message: string | null; onDismiss: () => void }

export function FileErrorNotice({ message, onDismiss }: FileErrorNoticeProps) {
  if (message === null) return null
  return (
    <Notice
      icon={CircleAlert}
      color="error"
      text={message}
      action={<IconButton icon={X} label="Dismiss" variant="plain" onPress={onDismiss} />}
    />
  )
}
