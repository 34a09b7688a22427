import type { ReactNode } from 'react'

import type { PickedFile } from '@/services/device/files/fileService'

export type FileDropZoneProps = {
  /** Shown while a file is dragged over the zone, such as "Drop to add to your briefcase". */
  label: string
  onDrop: (files: PickedFile[]) => void
  children: ReactNode
}

/** Files are dropped only on the desktop; see FileDropZone.web.tsx. */
export function FileDropZone({ children }: FileDropZoneProps) {
  return children
}
