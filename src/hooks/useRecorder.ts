import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { AppState } from 'react-native'

import { MAX_RECORDING_MS, MIN_RECORDING_MS } from '@/constants/notes'
import type { Recording } from '@/types/notes'
import { resampleLevels, WAVEFORM_BAR_COUNT } from '@/utils/waveform'

import { useAccount } from './useAccount'
import { useServices } from './useServices'

const POLL_INTERVAL_MS = 100

export type RecorderProblem = 'tooShort' | 'denied' | 'unavailable'

export type RecorderState =
  | { phase: 'idle'; problem?: RecorderProblem }
  | { phase: 'recording'; durationMs: number; levels: number[]; recordedAt: string }
  | { phase: 'finished'; recording: Recording }

type Recorder = { state: RecorderState; start: () => Promise<void>; stop: () => Promise<void> }

/** `onInterrupted` receives what was recorded before a call or a switch to another app. */
export function useRecorder(onInterrupted: (recording: Recording) => void): Recorder {
  const { audio } = useServices()
  const { clock } = useAccount()
  const microphone = audio.useMicrophone()
  const [state, setState] = useState<RecorderState>({ phase: 'idle' })
  // True while the microphone starts or stops, when a second request must be ignored.
  const isBusy = useRef(false)
  const isRecording = state.phase === 'recording'
  const finishedUri = state.phase === 'finished' ? state.recording.uri : null

  async function runTransition(getNextState: () => Promise<RecorderState>): Promise<void> {
    if (isBusy.current) return
    isBusy.current = true
    setState(await getNextState().catch(() => ({ phase: 'idle', problem: 'unavailable' }) as const))
    isBusy.current = false
  }

  function start(): Promise<void> {
    return runTransition(async () => {
      if ((await microphone.start()) === 'denied') return { phase: 'idle', problem: 'denied' }
      const recordedAt = clock.now().toISOString()
      return { phase: 'recording', durationMs: 0, levels: [], recordedAt }
    })
  }

  async function stop(isInterrupted = false): Promise<void> {
    if (state.phase !== 'recording') return
    await runTransition(async () => {
      // A recorder that the system has stopped reports 0.
      const durationMs = Math.max(state.durationMs, microphone.getStatus().durationMs)
      const uri = await microphone.stop()
      if (durationMs < MIN_RECORDING_MS) {
        audio.deleteRecordedFile(uri)
        return { phase: 'idle', problem: 'tooShort' }
      }
      const recording = {
        uri,
        durationMs: Math.min(durationMs, MAX_RECORDING_MS),
        waveform: resampleLevels(state.levels, WAVEFORM_BAR_COUNT),
        recordedAt: state.recordedAt,
      }
      if (isInterrupted) onInterrupted(recording)
      return { phase: 'finished', recording }
    })
  }

  const pollMicrophone = useEffectEvent(() => {
    if (isBusy.current || state.phase !== 'recording') return
    const { durationMs, level, ...status } = microphone.getStatus()
    if (durationMs >= MAX_RECORDING_MS) void stop()
    else if (!status.isRecording) void stop(true)
    else setState({ ...state, durationMs, levels: [...state.levels, level] })
  })

  const handleAppStateChange = useEffectEvent((appState: string) => {
    if (appState === 'background' && !audio.canRecordInBackground) void stop(true)
  })

  useEffect(() => {
    if (!isRecording) return
    const timer = setInterval(() => pollMicrophone(), POLL_INTERVAL_MS)
    const subscription = AppState.addEventListener('change', (next) => handleAppStateChange(next))
    return () => {
      clearInterval(timer)
      subscription.remove()
    }
  }, [isRecording])

  // Saving copies the temporary file, so it goes once it is replaced or the screen closes.
  useEffect(() => {
    if (finishedUri) return () => audio.deleteRecordedFile(finishedUri)
  }, [audio, finishedUri])

  return { state, start, stop: () => stop() }
}
