import { useUser } from '@/hooks/settings/useUser'

import { usePlanUsage } from './usePlanUsage'

/** The number of waiting contacts, which are not on the device. It is 0 until the server answers. */
export function useOverPlanLimitCount(): number {
  const isFree = useUser()?.plan === 'free'
  const usage = usePlanUsage({ enabled: isFree }).data
  return isFree && usage ? usage.contacts.heldCount : 0
}
