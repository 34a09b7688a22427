import type { UseMutationResult } from '@tanstack/react-query'

import { useExclusiveMutation } from '@/hooks/data/useExclusiveMutation'
import { useDefaultTier } from '@/hooks/imports/useDefaultTier'
import { useAccount } from '@/hooks/session/useAccount'
import { useServices } from '@/hooks/session/useServices'
import { runTransfer } from '@/services/api/transfers'
import type { ImportContent } from '@/services/sources/importContent'
import { postImportFile } from '@/services/sources/postImportFile'
import type { SourceKind } from '@/types/contacts'
import { zImportAccepted } from '@/types/generated/zod.gen'

/** The mutation's data is the id of the started import. */
export type StartImportMutation = UseMutationResult<string, Error, ImportContent>

export function useStartImport(kind: SourceKind): StartImportMutation {
  const { api, http, sync } = useAccount()
  const { files } = useServices()
  const [tier] = useDefaultTier()
  return useExclusiveMutation({
    async mutationFn(content: ImportContent) {
      if ('file' in content) {
        // A calendar adds no contacts, so it takes no tier.
        const fields = kind === 'calendar' ? content : { ...content, tier }
        const body = await postImportFile({ http, files }, `/imports/${kind}/file`, fields)
        return zImportAccepted.parse(body).id
      }
      const { data } = await runTransfer('upload', (config) =>
        kind === 'calendar'
          ? api.startCalendarImport({ ...config, body: content })
          : api.startImport({ ...config, path: { kind }, body: { ...content, tier } }),
      )
      return data.id
    },
    onSuccess: () => sync.requestSync(),
  })
}
