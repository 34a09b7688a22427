import { Platform } from 'react-native'

import { GuideSteps } from '@/components/imports/GuideSteps'
import { WizardStep } from '@/components/imports/WizardStep'
import { Button } from '@/components/shared/buttons/Button'
import { AppText } from '@/components/shared/content/AppText'
import { ProgressBar } from '@/components/shared/feedback/ProgressBar'
import { FileDropZone } from '@/components/shared/fields/FileDropZone'
import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import type { FileGuide } from '@/constants/fileGuides'
import { useServices } from '@/hooks/session/useServices'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { ApiError } from '@/services/api/ApiError'
import type { PickedFile } from '@/services/device/files/fileService'

type FilePickStepProps = {
  guide: Omit<FileGuide, 'kind'>
  stepNumber?: 1 | 2
  /** From 0 to 1 while a file is being read. */
  progress: number | null
  error: unknown
  onFile: (file: PickedFile) => void
  onRetry: () => void
}

export function FilePickStep(props: FilePickStepProps) {
  const { guide, stepNumber = 1, progress, error, onFile, onRetry } = props
  const { files } = useServices()
  const { showError } = useSnackbar()
  const isReading = progress !== null
  const isRetryable = error instanceof ApiError && !error.isRefusal

  // No MIME filter: Android labels CSV and vCard files inconsistently and would disable them.
  async function pickFile() {
    const file = await files.pickFile()
    if (file) onFile(file)
  }

  const pickLabel = error ? 'Choose another file' : 'Choose file'
  const footer = isRetryable ? (
    <Button label="Retry" hasArrow onPress={onRetry} />
  ) : (
    <>
      {isReading && <ProgressBar label="Reading your file" progress={progress} />}
      <Button
        label={isReading ? 'Reading your file' : pickLabel}
        hasArrow
        isLoading={isReading}
        onPress={() => void pickFile().catch(showError)}
      />
    </>
  )

  return (
    <FileDropZone label="Drop to import" onDrop={([file]) => file && onFile(file)}>
      <WizardStep sourceName={guide.name} stepNumber={stepNumber} error={error} footer={footer}>
        <ScreenTitle title={guide.title} description={guide.description} />
        <GuideSteps steps={guide.steps} link={guide.link} />
        {Platform.OS === 'web' && (
          <AppText variant="secondary">You can also drop the file on this page.</AppText>
        )}
      </WizardStep>
    </FileDropZone>
  )
}
