import { File } from 'expo-file-system'
import { Linking } from 'react-native'

import type { AudioPlatform } from './audioService'

export const audioPlatform: AudioPlatform = {
  deleteRecordedFile(uri) {
    const file = new File(uri)
    if (file.exists) file.delete()
  },
  openMicrophoneSettings: () => Linking.openSettings(),
  canRecordInBackground: false,
}
