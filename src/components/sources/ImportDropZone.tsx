import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import { FileDropZone } from '@/components/shared/fields/FileDropZone'
import type { PickedFile } from '@/services/device/files/fileService'
import { detectFileOrigin } from '@/services/sources/previewFile'
import { useDroppedFileStore } from '@/stores/droppedFileStore'

/** On the desktop, opens the import wizard for a file that is dropped on `children`. */
export function ImportDropZone({ children }: { children: ReactNode }) {
  const navigation = useNavigation()

  function openWizard([file]: PickedFile[]) {
    if (!file) return
    // A calendar is read only after its consent step.
    if (/\.ics$/i.test(file.name))
      return navigation.navigate('ConnectAccount', { kind: 'calendar' })
    useDroppedFileStore.setState({ file })
    navigation.navigate('ImportFile', { origin: detectFileOrigin(file.name) })
  }

  return (
    <FileDropZone label="Drop to import contacts" onDrop={openWizard}>
      {children}
    </FileDropZone>
  )
}
