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
import { useLayoutEffect, useMemo } from 'react'

import { RECORDING_SAMPLE_RATE } from '@/constants/notes'

import { audioPlatform } from './audioPlatform'
import type { AudioService, Microphone, Player, PlayerStatus } from './audioService'
import {
  beginRecordingSession,
  endRecordingSession,
  isRecordingSessionInterrupted,
  PLAYBACK_MODE,
} from './recordingSession'

// The AAC encoder of iOS refuses a high bit rate at a low sample rate.
const PHONE_BIT_RATE = 32_000
const BROWSER_BIT_RATE = 64_000
const SILENCE_DECIBELS = -55
const PLAYER_UPDATE_INTERVAL_MS = 100

const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  sampleRate: RECORDING_SAMPLE_RATE,
  numberOfChannels: 1,
  bitRate: PHONE_BIT_RATE,
  isMeteringEnabled: true,
  web: { mimeType: 'audio/webm', bitsPerSecond: BROWSER_BIT_RATE },
}

const PLAYER_OPTIONS = {
  updateInterval: PLAYER_UPDATE_INTERVAL_MS,
  // Otherwise iOS deactivates the session 100 ms after a pause, which stops a new recording.
  keepAudioSessionActive: true,
}

let activePlayer: AudioPlayer | null = null

function convertDecibelsToLevel(decibels = SILENCE_DECIBELS): number {
  return Math.round(100 * Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS)))
}

function createMicrophone(recorder: AudioRecorder): Microphone & { abandon: () => void } {
  let hasSession = false

  async function endSession(): Promise<void> {
    hasSession = false
    await endRecordingSession()
  }

  return {
    async start() {
      if (!(await requestRecordingPermissionsAsync()).granted) return 'denied'
      activePlayer?.pause()
      hasSession = true
      try {
        await beginRecordingSession()
        // Without options, iOS records over the previous file.
        await recorder.prepareToRecordAsync(RECORDING_OPTIONS)
        recorder.record()
      } catch (error) {
        await endSession()
        throw error
      }
      return 'started'
    },

    getStatus() {
      const { isRecording, durationMillis, metering } = recorder.getStatus()
      return {
        isRecording: isRecording && !isRecordingSessionInterrupted(),
        durationMs: durationMillis,
        level: convertDecibelsToLevel(metering),
      }
    },

    async stop() {
      await recorder.stop().finally(endSession)
      if (!recorder.uri) throw new Error('recorder.uri is empty after stop')
      return recorder.uri
    },

    abandon() {
      if (!hasSession) return
      // On a phone, the recorder may be released before it receives the call.
      const stopping = recorder.isRecording ? recorder.stop() : Promise.resolve()
      void stopping.then(endSession, endSession)
    },
  }
}

function useMicrophone(): Microphone {
  const recorder = useAudioRecorder(RECORDING_OPTIONS)
  const microphone = useMemo(() => createMicrophone(recorder), [recorder])
  // A layout effect is cleaned up before expo-audio releases the recorder. In a browser, an
  // abandoned recorder would keep the microphone open.
  useLayoutEffect(() => microphone.abandon, [microphone])
  return microphone
}

function createPlayer(uri: string, onStatus: (status: PlayerStatus) => void): Player {
  const player = createAudioPlayer({ uri }, PLAYER_OPTIONS)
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
