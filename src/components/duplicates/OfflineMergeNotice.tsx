import CloudOff from 'lucide-react-native/icons/cloud-off'

import { Notice } from '@/components/shared/feedback/Notice'

export function OfflineMergeNotice() {
  return (
    <Notice icon={CloudOff} color="tierWarm" text="You're offline. Merging needs a connection." />
  )
}
