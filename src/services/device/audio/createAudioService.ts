import {
  type AudioPlayer,
  type AudioRecorder,
  createAudioPlayer,
  type RecordingOptions,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { useLayoutEffect, useMemo } from 'react'

import { RECORDING_SAMPLE_RATE } from '@/constants/notes'

import { audioPlatform } from './audioPlatform'
import type { AudioService, Microphone, Player, PlayerStatus } from './audioService'

// The AAC encoder of iOS refuses a high bit rate at a low sample rate.
const PHONE_BIT_RATE = 32_000
const BROWSER_BIT_RATE = 64_000
const SILENCE_DECIBELS = -55
const PLAYER_UPDATE_INTERVAL_MS = 100
const KEEP_AWAKE_TAG = 'recording'

const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  sampleRate: RECORDING_SAMPLE_RATE,
  numberOfChannels: 1,
  bitRate: PHONE_BIT_RATE,
  isMeteringEnabled: true,
  web: { mimeType: 'audio/webm', bitsPerSecond: BROWSER_BIT_RATE },
}

// While recording is allowed, iOS plays through the earpiece or a headset's call profile.
const PLAYBACK_MODE = { allowsRecording: false, playsInSilentMode: true }

let activePlayer: AudioPlayer | null = null

/** A browser may refuse the wake lock, and recording works without it. */
function ignoreWakeLockError(): void {}

function convertDecibelsToLevel(decibels = SILENCE_DECIBELS): number {
  return Math.round(100 * Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS)))
}

function createMicrophone(recorder: AudioRecorder): Microphone {
  return {
    async start() {
      if (!(await requestRecordingPermissionsAsync()).granted) return 'denied'
      activePlayer?.pause()
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true })
      // Without options, iOS records over the previous file.
      await recorder.prepareToRecordAsync(RECORDING_OPTIONS)
      recorder.record()
      // The screen would otherwise lock after 30 s, which pauses the recorder.
      activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(ignoreWakeLockError)
      return 'started'
    },

    getStatus() {
      const { isRecording, durationMillis, metering } = recorder.getStatus()
      return { isRecording, durationMs: durationMillis, level: convertDecibelsToLevel(metering) }
    },

    async stop() {
      deactivateKeepAwake(KEEP_AWAKE_TAG).catch(ignoreWakeLockError)
      await recorder.stop()
      // The recording is complete even if the mode cannot change.
      await setAudioModeAsync(PLAYBACK_MODE).catch(() => undefined)
      if (!recorder.uri) throw new Error('recorder.uri is empty after stop')
      return recorder.uri
    },
  }
}

function useMicrophone(): Microphone {
  const recorder = useAudioRecorder(RECORDING_OPTIONS)
  // A layout effect is cleaned up before expo-audio releases the recorder. In a browser, an
  // abandoned recorder would keep the microphone open.
  useLayoutEffect(
    () => () => {
      deactivateKeepAwake(KEEP_AWAKE_TAG).catch(ignoreWakeLockError)
      if (recorder.isRecording) void recorder.stop()
    },
    [recorder],
  )
  return useMemo(() => createMicrophone(recorder), [recorder])
}

function createPlayer(uri: string, onStatus: (status: PlayerStatus) => void): Player {
  const player = createAudioPlayer({ uri }, { updateInterval: PLAYER_UPDATE_INTERVAL_MS })
  let hasFinished = false
  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    hasFinished ||= status.didJustFinish
    onStatus({
      isPlaying: status.playing && !hasFinished,
      positionSec: hasFinished ? 0 : status.currentTime,
    })
  })

  return {
    async play() {
      if (activePlayer !== player) activePlayer?.pause()
      activePlayer = player
      await setAudioModeAsync(PLAYBACK_MODE)
      if (hasFinished) await player.seekTo(0)
      hasFinished = false
      player.play()
    },

    pause: () => player.pause(),

    release() {
      if (activePlayer === player) activePlayer = null
      subscription.remove()
      player.pause()
      player.release()
    },
  }
}

export function createAudioService(): AudioService {
  return { ...audioPlatform, useMicrophone, createPlayer }
}
