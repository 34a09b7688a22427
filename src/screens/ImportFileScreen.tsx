import { useEffect, useState } from 'react'

import { FilePickStep } from '@/components/imports/FilePickStep'
import { FileReviewStep, type ReviewChoices } from '@/components/imports/FileReviewStep'
import { ImportResultStep } from '@/components/imports/ImportResultStep'
import { FILE_GUIDES } from '@/constants/fileGuides'
import { useFilePreview } from '@/hooks/imports/useFilePreview'
import { useStartImport } from '@/hooks/imports/useStartImport'
import { useStepBack } from '@/hooks/navigation/useStepBack'
import type { FileReading } from '@/services/sources/previewFile'
import { takeDroppedFile } from '@/stores/droppedFileStore'
import type { RootScreenProps } from '@/types/navigation'

export function ImportFileScreen({ route }: RootScreenProps<'ImportFile'>) {
  // A URL can hold any origin.
  const guide = FILE_GUIDES[route.params.origin] ?? FILE_GUIDES.crm
  const startImport = useStartImport(guide.kind)
  const { preview, progress, error, readFile, retry, reset } = useFilePreview(guide.kind)
  const [choices, setChoices] = useState<ReviewChoices>({})

  useEffect(() => {
    const droppedFile = takeDroppedFile()
    if (droppedFile) readFile({ file: droppedFile })
  }, [readFile])

  useStepBack(preview !== undefined && !startImport.isSuccess, () => {
    setChoices({})
    reset()
    startImport.reset()
  })

  function readAgain(reading: FileReading) {
    // Another sheet has other columns.
    if (reading.sheetName !== preview?.reading.sheetName) setChoices({})
    startImport.reset()
    readFile(reading)
  }

  if (startImport.isSuccess) {
    return <ImportResultStep importId={startImport.data} startImport={startImport} />
  }
  if (preview) {
    return (
      <FileReviewStep
        guide={guide}
        preview={preview}
        progress={progress}
        readError={error}
        onRead={readAgain}
        choices={choices}
        onChange={setChoices}
        startImport={startImport}
      />
    )
  }
  return (
    <FilePickStep
      guide={guide}
      progress={progress}
      error={error}
      onFile={(file) => readFile({ file })}
      onRetry={retry}
    />
  )
}
