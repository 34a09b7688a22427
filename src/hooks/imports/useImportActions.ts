import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query'

import { useAccount } from '@/hooks/session/useAccount'
import { useConfirm } from '@/hooks/shared/useConfirm'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { describeUndo } from '@/services/sources/importLabels'
import type { ImportSummary, WarmlistApi } from '@/types/generated'

import { getSummaryQueryKey, IMPORTS_QUERY_KEY } from './useImportSummary'

type ImportMutation<Input = void> = UseMutationResult<ImportSummary, Error, Input>

/** Unsent edits go first, so that an undo keeps a contact that the user has just added to. */
function useImportMutation<Input = void>(
  request: (api: WarmlistApi, input: Input) => Promise<{ data: ImportSummary }>,
  successText?: string,
): ImportMutation<Input> {
  const { api, sync } = useAccount()
  const queryClient = useQueryClient()
  const { showSnackbar, showError } = useSnackbar()
  return useMutation({
    async mutationFn(input: Input) {
      await sync.synchronize()
      return (await request(api, input)).data
    },
    onSuccess(summary) {
      queryClient.setQueryData(getSummaryQueryKey(summary.id), summary)
      if (successText) showSnackbar(successText)
      sync.requestSync()
    },
    onError: (error: Error) => showError(error),
    onSettled: () => queryClient.invalidateQueries({ queryKey: IMPORTS_QUERY_KEY }),
  })
}

export function useSetDeferredCadence(importId: string): ImportMutation<boolean> {
  return useImportMutation((api, isCadenceDeferred: boolean) =>
    api.updateDeferredCadence({ path: { import_id: importId }, body: { isCadenceDeferred } }),
  )
}

export function useApplyOlderExport(importId: string): ImportMutation {
  return useImportMutation(
    (api) => api.useOlderExport({ path: { import_id: importId } }),
    'Jobs now follow this export',
  )
}

export function useRestoreDeletedContacts(importId: string): ImportMutation {
  return useImportMutation((api) => api.restoreDeletedContacts({ path: { import_id: importId } }))
}

export function useUndoImport(summary: ImportSummary): {
  confirmUndo: () => Promise<void>
  isPending: boolean
} {
  const confirm = useConfirm()
  const undo = useImportMutation((api) => api.undoImport({ path: { import_id: summary.id } }))
  return {
    async confirmUndo() {
      const isConfirmed = await confirm({
        title: 'Undo this import?',
        message: describeUndo(summary),
        confirmLabel: 'Undo import',
        isDestructive: true,
      })
      if (isConfirmed) undo.mutate()
    },
    isPending: undo.isPending,
  }
}
