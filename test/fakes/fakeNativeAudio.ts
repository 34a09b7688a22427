/** expo-audio and modules/audio-focus, after AudioModule.swift and AudioModule.kt. */
import type { AudioMode, AudioPlayerOptions } from 'expo-audio'
import { Platform } from 'react-native'

import type { AudioFocusModule } from '../../modules/audio-focus'

const IS_IOS = Platform.OS === 'ios'
const DEACTIVATION_DELAY_MS = 100

const INITIAL_STATE = {
  isMusicPlaying: true,
  isInCall: false,
  isRecording: false,
  isPlaybackEnabled: true,
  hasFocus: false,
  mixesWithOthers: true,
  failsToPrepare: false,
}

export const audioDevice = { ...INITIAL_STATE }

export function resetAudioDevice(): void {
  Object.assign(audioDevice, INITIAL_STATE)
}

/** iOS pauses the recorder. Android only moves the focus. */
export function receiveCall(): void {
  Object.assign(audioDevice, { isInCall: true, hasFocus: false })
  if (IS_IOS) audioDevice.isRecording = false
}

function deactivateIosSession(): void {
  Object.assign(audioDevice, { isRecording: false, isMusicPlaying: true })
}

const recorder = {
  uri: 'file:///cache/recording.m4a',
  get isRecording() {
    return audioDevice.isRecording
  },
  async prepareToRecordAsync() {
    if (IS_IOS && audioDevice.isInCall) throw new Error('Failed to configure audio session')
    if (IS_IOS && !audioDevice.mixesWithOthers) audioDevice.isMusicPlaying = false
    if (audioDevice.failsToPrepare) throw new Error('Failed to prepare recorder')
  },
  record: () => void (audioDevice.isRecording = true),
  stop: async () => void (audioDevice.isRecording = false),
  getStatus: () => ({ isRecording: audioDevice.isRecording, durationMillis: 0 }),
}

export const fakeExpoAudio = {
  RecordingPresets: { HIGH_QUALITY: {} },
  requestRecordingPermissionsAsync: async () => ({ granted: true }),
  useAudioRecorder: () => recorder,
  async setAudioModeAsync({ interruptionMode }: Partial<AudioMode>) {
    audioDevice.mixesWithOthers = interruptionMode !== 'doNotMix'
  },
  async setIsAudioActiveAsync(isActive: boolean) {
    if (!IS_IOS) audioDevice.isPlaybackEnabled = isActive
    else if (!isActive) deactivateIosSession()
  },
  createAudioPlayer: (_source: unknown, { keepAudioSessionActive }: AudioPlayerOptions) => ({
    addListener: () => ({ remove: () => undefined }),
    release: () => undefined,
    pause() {
      if (IS_IOS && !keepAudioSessionActive) setTimeout(deactivateIosSession, DEACTIVATION_DELAY_MS)
    },
  }),
}

const androidAudioFocus: AudioFocusModule = {
  requestFocus() {
    if (!audioDevice.isInCall) Object.assign(audioDevice, { hasFocus: true, isMusicPlaying: false })
    return audioDevice.hasFocus
  },
  hasFocus: () => audioDevice.hasFocus,
  abandonFocus: () => void Object.assign(audioDevice, { hasFocus: false, isMusicPlaying: true }),
}

export const audioFocusModule = IS_IOS ? null : androidAudioFocus
