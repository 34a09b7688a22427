import { useMutation, type UseMutationResult } from '@tanstack/react-query'

import { useAccount } from '@/hooks/session/useAccount'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { updateRecord } from '@/services/sync/changes'
import type { WriteResult } from '@/services/sync/recordWriter'
import type { WritableFieldsOf } from '@/types/records'

type UserChanges = Partial<WritableFieldsOf<'users'>>

/** Saves settings of the account. It works offline, and shows a failure in a snackbar. */
export function useUpdateUser(): UseMutationResult<WriteResult, Error, UserChanges> {
  const { records, userId } = useAccount()
  const { showError } = useSnackbar()
  return useMutation({
    mutationFn: (changes: UserChanges) => records.write([updateRecord('users', userId, changes)]),
    onError: (error: Error) => showError(error),
  })
}
