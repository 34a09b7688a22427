import { useMutation, type UseQueryResult } from '@tanstack/react-query'
import { useState } from 'react'

import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { useAccount } from '@/hooks/session/useAccount'
import { useServices } from '@/hooks/session/useServices'
import {
  addBriefcaseFiles,
  type BriefcaseItem,
  buildBriefcaseItemsQuery,
  MAX_FILE_SIZE_BYTES,
} from '@/services/briefcase/briefcaseFiles'
import type { PickedFile } from '@/services/device/files/fileService'
import { formatFileSize } from '@/utils/files/formatFileSize'
import { getErrorMessage } from '@/utils/getErrorMessage'

export function useBriefcaseItems(): UseQueryResult<BriefcaseItem[]> {
  const account = useAccount()
  return useLocalQuery(buildBriefcaseItemsQuery(account))
}

function describeOversizedFiles([file, ...otherFiles]: PickedFile[]): string | null {
  if (!file) return null
  const limit = `Files can be up to ${formatFileSize(MAX_FILE_SIZE_BYTES)}.`
  if (otherFiles.length > 0) return `${otherFiles.length + 1} files are too large to add. ${limit}`
  return `${file.name} is ${formatFileSize(file.sizeBytes)}. ${limit}`
}

type AddFileControls = {
  pickAndAddFiles: () => void
  addFiles: (files: PickedFile[]) => void
  /** Why some of the last files were not added. */
  errorMessage: string | null
  dismissError: () => void
}

export function useAddBriefcaseFiles(): AddFileControls {
  const account = useAccount()
  const { files } = useServices()
  const [errorMessage, setErrorMessage] = useState<string | null>(null)

  const { mutate } = useMutation({
    mutationFn: async (source: PickedFile[] | Promise<PickedFile[]>) =>
      addBriefcaseFiles(account, await source),
    onSuccess: ({ oversizedFiles }) => setErrorMessage(describeOversizedFiles(oversizedFiles)),
    onError: (error) =>
      setErrorMessage(
        getErrorMessage(error, "Couldn't add the file. Check that this device has free space."),
      ),
  })

  return {
    pickAndAddFiles: () => mutate(files.pickFiles()),
    addFiles: (droppedFiles) => mutate(droppedFiles),
    errorMessage,
    dismissError: () => setErrorMessage(null),
  }
}
