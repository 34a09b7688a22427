import { useMutation } from '@tanstack/react-query'
import { useCallback, useState } from 'react'

import { useAccount } from '@/hooks/session/useAccount'
import { useServices } from '@/hooks/session/useServices'
import { usePhoneRegion } from '@/hooks/settings/usePhoneRegion'
import { type FilePreview, type FileReading, previewFile } from '@/services/sources/previewFile'
import type { FileKind } from '@/types/sources'

export type FilePreviewState = {
  /** The last successful reading. It stays while another encoding or sheet is read, or fails. */
  preview: FilePreview | undefined
  /** From 0 to 1 while a file is being read, otherwise null. */
  progress: number | null
  error: Error | null
  readFile: (reading: FileReading) => void
  retry: () => void
  reset: () => void
}

export function useFilePreview(kind: FileKind): FilePreviewState {
  const account = useAccount()
  const { files } = useServices()
  const phoneRegion = usePhoneRegion()
  const [preview, setPreview] = useState<FilePreview>()
  const [progress, setProgress] = useState(0)
  const mutation = useMutation({
    mutationFn: (reading: FileReading) =>
      previewFile({ account, files, kind, phoneRegion, onProgress: setProgress }, reading),
    onMutate: () => setProgress(0),
    gcTime: 0,
  })
  const { mutate, variables } = mutation
  // A callback of `mutate` runs only for the latest call, so a slower, earlier one is dropped.
  const readFile = useCallback(
    (reading: FileReading) => mutate(reading, { onSuccess: (data) => setPreview(data) }),
    [mutate],
  )

  return {
    preview,
    progress: mutation.isPending ? progress : null,
    error: mutation.error,
    readFile,
    retry: () => variables && readFile(variables),
    reset() {
      setPreview(undefined)
      mutation.reset()
    },
  }
}
