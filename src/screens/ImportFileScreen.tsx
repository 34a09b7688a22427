import { useMutation } from '@tanstack/react-query'
import { useEffect, useState } from 'react'

import { FilePickStep } from '@/components/imports/FilePickStep'
import { FileReviewStep, type ReviewChoices } from '@/components/imports/FileReviewStep'
import { ImportResultStep } from '@/components/imports/ImportResultStep'
import { FILE_GUIDES } from '@/constants/fileGuides'
import { useStartImport } from '@/hooks/imports/useStartImport'
import { useStepBack } from '@/hooks/navigation/useStepBack'
import { useAccount } from '@/hooks/session/useAccount'
import { useServices } from '@/hooks/session/useServices'
import type { PickedFile } from '@/services/device/files/fileService'
import { previewFile } from '@/services/sources/previewFile'
import { takeDroppedFile } from '@/stores/droppedFileStore'
import type { RootScreenProps } from '@/types/navigation'

export function ImportFileScreen({ route }: RootScreenProps<'ImportFile'>) {
  // A URL can hold any origin.
  const guide = FILE_GUIDES[route.params.origin] ?? FILE_GUIDES.crm
  const account = useAccount()
  const { files } = useServices()
  const startImport = useStartImport(guide.kind)
  const preview = useMutation({
    mutationFn: (file: PickedFile) => previewFile(account, files, guide.kind, file),
  })
  const [choices, setChoices] = useState<ReviewChoices>({})
  const readFile = preview.mutate

  useEffect(() => {
    const droppedFile = takeDroppedFile()
    if (droppedFile) readFile(droppedFile)
  }, [readFile])

  useStepBack(preview.isSuccess && !startImport.isSuccess, () => {
    setChoices({})
    preview.reset()
    startImport.reset()
  })

  if (startImport.isSuccess) {
    return <ImportResultStep importId={startImport.data} startImport={startImport} />
  }
  if (preview.isSuccess) {
    return (
      <FileReviewStep
        guide={guide}
        preview={preview.data}
        choices={choices}
        onChange={setChoices}
        startImport={startImport}
      />
    )
  }
  return (
    <FilePickStep
      guide={guide}
      isReading={preview.isPending}
      error={preview.error}
      onFile={readFile}
      onRetry={() => preview.variables && readFile(preview.variables)}
    />
  )
}
