import { Directory, Paths } from 'expo-file-system'

export const SHARED_DIRECTORY_NAME = 'shared'
/** expo-document-picker copies each picked file here. */
const PICKED_DIRECTORY_NAME = 'DocumentPicker'
/** expo-audio records here on iOS and Android. A file stays if the app ends while recording. */
const RECORDING_DIRECTORY_NAMES = ['ExpoAudio', 'Audio']

/** Deletes the files that sharing, picking and recording leave in the cache. */
export function deleteTemporaryFiles(): void {
  for (const name of [SHARED_DIRECTORY_NAME, PICKED_DIRECTORY_NAME, ...RECORDING_DIRECTORY_NAMES]) {
    const directory = new Directory(Paths.cache, name)
    if (directory.exists) directory.delete()
  }
}
