import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import { downloadToFile } from '@/services/blobs/downloadToFile'
import { presentNativeModal } from '@/stores/nativeModalStore'
import { toSafeFileName } from '@/utils/files/fileNames'

import { pickFile, pickFiles } from './documentPicker'
import type { FileService, OutgoingFile, PickedFile, ShareOutcome } from './fileService'
import { SHARED_DIRECTORY_NAME } from './temporaryFiles'

/** expo-file-system leaves these unescaped in a file URI, which Android then fails to parse. */
function replaceUriDelimiters(name: string): string {
  return name.replaceAll('[', '(').replaceAll(']', ')').replaceAll('^', '-')
}

/**
 * The share sheet takes the name from the path, so the content is copied to a file of that name.
 * The copy stays until the next share, because the receiving app may read it after the sheet closes.
 */
async function createNamedCopy({ name, content }: OutgoingFile): Promise<File> {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME)
  if (directory.exists) directory.delete()
  directory.create()

  const copy = new File(directory, replaceUriDelimiters(toSafeFileName(name)))
  if ('uri' in content) await new File(content.uri).copy(copy)
  else await downloadToFile(content.http, content.apiPath, copy)
  return copy
}

async function shareFile(file: OutgoingFile): Promise<ShareOutcome> {
  const copy = await createNamedCopy(file)
  await presentNativeModal(() =>
    shareAsync(copy.uri, { mimeType: file.mimeType, dialogTitle: file.name }),
  )
  return 'shared'
}

async function appendToForm(form: FormData, fieldName: string, file: PickedFile): Promise<void> {
  // React Native streams a part with a `uri` from disk; the DOM typings do not know this form.
  form.append(fieldName, { uri: file.uri, name: file.name, type: file.mimeType } as unknown as Blob)
}

export function createFileService(): FileService {
  return {
    pickFile,
    pickFiles,
    readFileBytes: (file) => new File(file.uri).bytes(),
    appendToForm,
    shareFile,
  }
}
