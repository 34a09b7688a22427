import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { AppState } from 'react-native'

import { MAX_RECORDING_MS, MIN_RECORDING_MS } from '@/constants/notes'
import { useAccount } from '@/hooks/session/useAccount'
import { useServices } from '@/hooks/session/useServices'
import type { Recording } from '@/types/notes'
import { resampleLevels, WAVEFORM_BAR_COUNT } from '@/utils/waveform'

const POLL_INTERVAL_MS = 100

export type RecorderFailure = 'tooShort' | 'denied' | 'unavailable'

type RecordingProgress = { durationMs: number; levels: number[]; recordedAt: string }

export type RecorderState =
  | { phase: 'idle'; failure?: RecorderFailure }
  | ({ phase: 'recording' } & RecordingProgress)
  | { phase: 'finished'; recording: Recording }

type Recorder = {
  state: RecorderState
  startRecording: () => Promise<void>
  stopRecording: () => Promise<void>
}

/**
 * `onInterrupted` stores what was recorded before a call, a switch to another app or the expiry
 * of the session. It must not reject.
 */
export function useRecorder(onInterrupted: (recording: Recording) => Promise<void>): Recorder {
  const { audio } = useServices()
  const { clock, unsavedInputs } = useAccount()
  const microphone = audio.useMicrophone()
  const [state, setState] = useState<RecorderState>({ phase: 'idle' })
  // Refs, because a timer tick or a second press can arrive before the next render.
  const progress = useRef<RecordingProgress | null>(null)
  const isStarting = useRef(false)
  const isRecording = state.phase === 'recording'
  const finishedUri = state.phase === 'finished' ? state.recording.uri : null

  function setProgress(nextProgress: RecordingProgress): void {
    progress.current = nextProgress
    setState({ phase: 'recording', ...nextProgress })
  }

  async function startRecording(): Promise<void> {
    if (isStarting.current || progress.current) return
    isStarting.current = true
    const result = await microphone.start().catch(() => 'unavailable' as const)
    isStarting.current = false
    if (result !== 'started') return setState({ phase: 'idle', failure: result })
    setProgress({ durationMs: 0, levels: [], recordedAt: clock.now().toISOString() })
  }

  async function stopRecording(isInterrupted = false): Promise<void> {
    if (!progress.current) return
    const { levels, recordedAt, durationMs: polledDurationMs } = progress.current
    progress.current = null
    // A recorder that the system has stopped reports 0.
    const durationMs = Math.max(polledDurationMs, microphone.getStatus().durationMs)
    const uri = await microphone.stop().catch(() => null)
    if (durationMs < MIN_RECORDING_MS) {
      if (uri) audio.deleteRecordedFile(uri)
      return setState({ phase: 'idle', failure: 'tooShort' })
    }
    if (!uri) return setState({ phase: 'idle', failure: 'unavailable' })

    const waveform = resampleLevels(levels, WAVEFORM_BAR_COUNT)
    const recording = {
      uri,
      durationMs: Math.min(durationMs, MAX_RECORDING_MS),
      waveform,
      recordedAt,
    }
    setState({ phase: 'finished', recording })
    if (isInterrupted) await onInterrupted(recording)
  }

  const pollMicrophone = useEffectEvent(() => {
    if (!progress.current) return
    const { durationMs, level, ...status } = microphone.getStatus()
    if (durationMs >= MAX_RECORDING_MS) void stopRecording()
    else if (!status.isRecording) void stopRecording(true)
    else
      setProgress({ ...progress.current, durationMs, levels: [...progress.current.levels, level] })
  })

  const handleAppStateChange = useEffectEvent((appState: string) => {
    if (appState === 'background' && !audio.canRecordInBackground) void stopRecording(true)
  })

  const interruptRecording = useEffectEvent(() => stopRecording(true))

  useEffect(() => unsavedInputs.registerCapture(() => interruptRecording()), [unsavedInputs])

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

  return { state, startRecording, stopRecording: () => stopRecording() }
}
