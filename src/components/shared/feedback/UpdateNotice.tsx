import RefreshCw from 'lucide-react-native/icons/refresh-cw'

import { Button } from '@/components/shared/buttons/Button'
import { Notice } from '@/components/shared/feedback/Notice'
import { useReleaseStore } from '@/stores/releaseStore'

/** Offers the release that the desktop client has downloaded. */
export function UpdateNotice() {
  const loadUpdate = useReleaseStore((state) => state.loadUpdate)
  if (!loadUpdate) return null
  return (
    <Notice
      icon={RefreshCw}
      text="A new version is ready."
      action={<Button label="Reload" variant="text" onPress={loadUpdate} />}
    />
  )
}
