import { useQuery, useQueryClient } from '@tanstack/react-query'

import { useServices } from '@/hooks/session/useServices'

/** A setting of this device. Its value is undefined while it loads and null if it was never set. */
export function usePreference(key: string): [string | null | undefined, (value: string) => void] {
  const { preferences } = useServices()
  const queryClient = useQueryClient()
  const queryKey = ['preferences', key]
  const { data, isError } = useQuery({
    queryKey,
    queryFn: () => preferences.getItem(key),
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
  })

  function setValue(value: string) {
    queryClient.setQueryData(queryKey, value)
    void preferences.setItem(key, value)
  }

  return [isError ? null : data, setValue]
}
