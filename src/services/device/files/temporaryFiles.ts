import { Directory, Paths } from 'expo-file-system'

export const SHARED_DIRECTORY_NAME = 'shared'
/** expo-document-picker copies each picked file here. */
const PICKED_DIRECTORY_NAME = 'DocumentPicker'

/** Deletes the copies that sharing and picking leave in the cache. */
export function deleteTemporaryFiles(): void {
  for (const name of [SHARED_DIRECTORY_NAME, PICKED_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, name)
    if (directory.exists) directory.delete()
  }
}
