import { downloadBytes } from '@/services/api/transfers'
import { toSafeFileName } from '@/utils/files/fileNames'

import { pickFile, pickFiles } from './documentPicker'
import type { FileService, OutgoingFile, PickedFile, ShareOutcome } from './fileService'

const DOWNLOAD_URL_LIFETIME_MS = 60_000

async function readFileBytes(file: PickedFile): Promise<Uint8Array> {
  const response = await fetch(file.uri)
  return new Uint8Array(await response.arrayBuffer())
}

async function appendToForm(form: FormData, fieldName: string, file: PickedFile): Promise<void> {
  form.append(fieldName, await (await fetch(file.uri)).blob(), file.name)
}

async function toBrowserFile({ name, mimeType, content }: OutgoingFile): Promise<File> {
  const part =
    'uri' in content
      ? await (await fetch(content.uri)).blob()
      : await downloadBytes(content.http, content.apiPath)
  return new File([part], toSafeFileName(name), { type: mimeType })
}

function downloadFile(file: File): ShareOutcome {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(file)
  link.download = file.name
  link.click()
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS)
  return 'downloaded'
}

async function shareFile(outgoingFile: OutgoingFile): Promise<ShareOutcome> {
  const file = await toBrowserFile(outgoingFile)
  if (!navigator.canShare?.({ files: [file] })) return downloadFile(file)
  try {
    await navigator.share({ files: [file] })
    return 'shared'
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'cancelled'
    // Browsers refuse some file types, and any share that starts too long after the click.
    return downloadFile(file)
  }
}

export function createFileService(): FileService {
  return { pickFile, pickFiles, readFileBytes, appendToForm, shareFile }
}
