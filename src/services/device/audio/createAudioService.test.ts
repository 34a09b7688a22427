import { audioDevice, receiveCall, resetAudioDevice } from '@test/fakes/fakeNativeAudio'
import { renderHook, waitFor } from '@testing-library/react-native'

import { createAudioService } from './createAudioService'

jest.mock('expo-audio', () => jest.requireActual('@test/fakes/fakeNativeAudio').fakeExpoAudio)
jest.mock('../../../../modules/audio-focus', () =>
  jest.requireActual('@test/fakes/fakeNativeAudio'),
)

const audio = createAudioService()

function renderMicrophone() {
  const { result, unmount } = renderHook(() => audio.useMicrophone())
  return { microphone: result.current, unmount }
}

async function startRecording() {
  const rendered = renderMicrophone()
  await rendered.microphone.start()
  return rendered
}

beforeEach(resetAudioDevice)
afterEach(() => jest.useRealTimers())

it("pauses another app's music while recording", async () => {
  await startRecording()

  expect(audioDevice).toMatchObject({ isRecording: true, isMusicPlaying: false })
})

it('lets the music resume and notes play after recording', async () => {
  const { microphone } = await startRecording()

  await microphone.stop()

  expect(audioDevice).toMatchObject({ isMusicPlaying: true, isPlaybackEnabled: true })
})

it('lets the music resume when the screen closes during a recording', async () => {
  const { unmount } = await startRecording()

  unmount()

  await waitFor(() =>
    expect(audioDevice).toMatchObject({ isRecording: false, isMusicPlaying: true }),
  )
})

it('lets the music resume when the recorder fails to start', async () => {
  audioDevice.failsToPrepare = true

  await expect(renderMicrophone().microphone.start()).rejects.toThrow('Failed to prepare')
  expect(audioDevice.isMusicPlaying).toBe(true)
})

it('reports that a call has interrupted the recording', async () => {
  const { microphone } = await startRecording()

  receiveCall()

  expect(microphone.getStatus().isRecording).toBe(false)
})

it('starts no recording during a call', async () => {
  receiveCall()

  await expect(renderMicrophone().microphone.start()).rejects.toThrow()
  expect(audioDevice.isRecording).toBe(false)
})

it('keeps a recording that starts right after a player is released', async () => {
  jest.useFakeTimers()
  audio.createPlayer('file:///cache/first.m4a', jest.fn()).release()
  const { microphone } = await startRecording()

  jest.runOnlyPendingTimers()

  expect(microphone.getStatus().isRecording).toBe(true)
})
