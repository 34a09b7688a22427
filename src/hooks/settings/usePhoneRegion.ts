import { useServices } from '@/hooks/session/useServices'

import { useUser } from './useUser'

/** The user's phone region, or the device's until the user record has synced. */
export function usePhoneRegion(): string {
  const { getDeviceLocale } = useServices()
  return useUser()?.phoneRegion ?? getDeviceLocale().phoneRegion
}
