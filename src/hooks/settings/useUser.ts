import { useRecord } from '@/hooks/data/useRecord'
import { useAccount } from '@/hooks/session/useAccount'
import type { RecordOf } from '@/types/records'

/** The signed-in user's record; undefined while it loads and before the first pull delivers it. */
export function useUser(): RecordOf<'users'> | undefined {
  return useRecord('users', useAccount().userId).data ?? undefined
}
