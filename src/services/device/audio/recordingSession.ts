/** Gives a recording the device's audio to itself, and hands it back to other apps afterwards. */
import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { Platform } from 'react-native'

import { audioFocusModule } from '../../../../modules/audio-focus'

const KEEP_AWAKE_TAG = 'recording'

// By default, iOS lets other apps' music play into the microphone.
const RECORDING_MODE = {
  allowsRecording: true,
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
} as const

// While recording is allowed, iOS plays through a headset's call profile.
export const PLAYBACK_MODE = { allowsRecording: false, playsInSilentMode: true }

export async function beginRecordingSession(): Promise<void> {
  if (audioFocusModule?.requestFocus() === false) {
    throw new Error('the audio focus request was refused')
  }
  await setAudioModeAsync(RECORDING_MODE)
  // The screen would otherwise lock after 30 s, which pauses the recorder. A browser may refuse.
  activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => undefined)
}

/** On iOS a call pauses the recorder itself. */
export function isRecordingSessionInterrupted(): boolean {
  return audioFocusModule?.hasFocus() === false
}

/** Never rejects: the recording is complete even if a step fails. */
export async function endRecordingSession(): Promise<void> {
  audioFocusModule?.abandonFocus()
  deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined)
  // This lets the music resume. On Android and in a browser it would disable playback.
  if (Platform.OS === 'ios') await setIsAudioActiveAsync(false).catch(() => undefined)
  await setAudioModeAsync(PLAYBACK_MODE).catch(() => undefined)
}
