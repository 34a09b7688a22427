import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useAccount } from '@/hooks/session/useAccount'
import type { AccountDetails } from '@/types/generated'
import type { AccountKind } from '@/types/sources'

/** The server, username and consent of the connected account of `kind`. */
export function useAccountDetails(
  kind: AccountKind,
  enabled = true,
): UseQueryResult<AccountDetails> {
  const { api } = useAccount()
  return useQuery({
    queryKey: ['accountDetails', kind],
    queryFn: async () => (await api.getSourceAccount({ path: { kind } })).data,
    meta: { tables: ['sourceConnections'] },
    // A form takes its initial values once, so it must not get those of a replaced account.
    gcTime: 0,
    enabled,
  })
}
