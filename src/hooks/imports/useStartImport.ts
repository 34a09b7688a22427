import { useMutation, type UseMutationResult } from '@tanstack/react-query'

import { useDefaultTier } from '@/hooks/imports/useDefaultTier'
import { useAccount } from '@/hooks/session/useAccount'
import { runTransfer } from '@/services/api/transfers'
import type { SourceKind } from '@/types/contacts'
import type { ImportContent } from '@/types/sources'

/** The mutation's data is the id of the started import. */
export type StartImportMutation = UseMutationResult<string, Error, ImportContent>

export function useStartImport(kind: SourceKind): StartImportMutation {
  const { api, sync } = useAccount()
  const [tier] = useDefaultTier()
  return useMutation({
    async mutationFn(content: ImportContent) {
      const { data } = await runTransfer('upload', (config) =>
        api.startImport({ ...config, path: { kind }, body: { ...content, tier } }),
      )
      return data.id
    },
    onSuccess: () => sync.requestSync(),
  })
}
