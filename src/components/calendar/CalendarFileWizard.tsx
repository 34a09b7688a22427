import { FilePickStep } from '@/components/imports/FilePickStep'
import { ImportResultStep } from '@/components/imports/ImportResultStep'
import { CALENDAR_FILE_GUIDE } from '@/constants/calendarGuides'
import { useStartImport } from '@/hooks/imports/useStartImport'
import type { PickedFile } from '@/services/device/files/fileService'

export function CalendarFileWizard() {
  const startImport = useStartImport('calendar')
  const importFile = (file: PickedFile) => startImport.mutate({ file, fileName: file.name })

  if (startImport.isSuccess) {
    return <ImportResultStep importId={startImport.data} startImport={startImport} />
  }
  return (
    <FilePickStep
      guide={CALENDAR_FILE_GUIDE}
      stepNumber={2}
      progress={startImport.isPending ? 0 : null}
      error={startImport.error}
      onFile={importFile}
      onRetry={() => startImport.variables && startImport.mutate(startImport.variables)}
    />
  )
}
