import type { RecordOf } from '@/types/records'

import { useAccount } from './useAccount'
import { useRecord } from './useRecord'

/** The signed-in user's record; undefined while it loads and before the first pull delivers it. */
export function useUser(): RecordOf<'users'> | undefined {
  return useRecord('users', useAccount().userId).data ?? undefined
}
