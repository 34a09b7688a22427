import { create } from 'zustand'

import type { PickedFile } from '@/services/device/files/fileService'

/** Hands a dropped file to the import wizard, because route params end up in the URL. */
export const useDroppedFileStore = create<{ file: PickedFile | null }>(() => ({ file: null }))

export function takeDroppedFile(): PickedFile | null {
  const { file } = useDroppedFileStore.getState()
  useDroppedFileStore.setState({ file: null })
  return file
}
