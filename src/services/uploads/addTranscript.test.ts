import { buildContact, TEST_TIME } from '@test/builders'
import { createTestDevice, getAccount, startSession } from '@test/createTestDevice'
import { buildErrorResponse, HttpResponse } from '@test/fakes/fakeHttp'

import type { SpeechService } from '@/services/device/speech/speechService'
import { deleteNote, saveRecordedNote } from '@/services/notes/voiceNotes'
import type { Account } from '@/services/session/openAccount'

const MAYA = buildContact({ id: 'contact-1', name: 'Maya Chen', company: 'Northwind Labs' })
const RECORDING = { uri: 'file:///a.m4a', durationMs: 9000, waveform: [], recordedAt: TEST_TIME }

async function setUpDevice(transcribe: SpeechService['transcribeRecording']) {
  const device = await createTestDevice({ records: { contacts: [MAYA] } })
  const transcribeRecording = jest.fn(transcribe)
  device.platform.speech.transcribeRecording = transcribeRecording
  const forms: Record<string, unknown>[] = []
  device.server.on('POST /voice-notes', ({ body }) => {
    forms.push(body)
    return new HttpResponse(202)
  })
  return { ...device, transcribeRecording, forms }
}

async function uploadNote(account: Account) {
  const id = await saveRecordedNote(account, MAYA, RECORDING)
  await account.uploads.sendPending().catch(() => undefined)
  return id
}

/** Saves a note whose transcription lasts until it is aborted. */
async function setUpRunningTranscription() {
  const device = await setUpDevice(async () => null)
  const hasStarted = new Promise<void>((reportStart) => {
    device.transcribeRecording.mockImplementation(({ signal }) => {
      reportStart()
      return new Promise((resolve) => signal.addEventListener('abort', () => resolve(null)))
    })
  })
  const id = await saveRecordedNote(device.account, MAYA, RECORDING)
  await hasStarted
  return { ...device, id }
}

it('uploads the transcript beside the audio', async () => {
  const { account, forms } = await setUpDevice(async () => 'Call back Friday.')

  const id = await uploadNote(account)

  expect(forms).toMatchObject([{ audio: `${id}.m4a`, transcript: 'Call back Friday.' }])
})

it("transcribes the saved file, with the contact's name and company as hints", async () => {
  const { account, transcribeRecording } = await setUpDevice(async () => null)

  const id = await uploadNote(account)

  expect(transcribeRecording.mock.calls[0]?.[0]).toMatchObject({
    uri: `file:///blobs/${id}.m4a`,
    hints: ['Maya Chen', 'Maya', 'Chen', 'Northwind Labs'],
  })
})

it.each([
  ['no transcript', null],
  ['a transcript that the server would refuse', 'a'.repeat(4001)],
])('uploads only the audio after %s', async (_name, transcript) => {
  const { account, forms } = await setUpDevice(async () => transcript)

  await uploadNote(account)

  expect(forms.map((form) => form.transcript)).toEqual([undefined])
})

it('repeats the transcript, and not the transcription, in a retry', async () => {
  const { account, server, transcribeRecording } = await setUpDevice(async () => 'Call back.')
  const transcripts: unknown[] = []
  server.on('POST /voice-notes', ({ body }) => {
    transcripts.push(body.transcript)
    return transcripts.length === 1 ? buildErrorResponse(503, 'unavailable') : new HttpResponse(202)
  })

  await uploadNote(account)
  await account.uploads.sendPending()

  expect(transcripts).toEqual(['Call back.', 'Call back.'])
  expect(transcribeRecording).toHaveBeenCalledTimes(1)
})

it('uploads only the audio after the app ended during the transcription', async () => {
  const { session, platform, forms } = await setUpRunningTranscription()

  await session.close()
  await getAccount(await startSession(platform)).uploads.sendPending()

  expect(forms.map((form) => form.transcript)).toEqual([undefined])
})

it('uploads nothing of a note that is deleted during its transcription', async () => {
  const { account, forms, id } = await setUpRunningTranscription()

  await deleteNote(account, id)
  await account.uploads.sendPending()

  expect(forms).toEqual([])
})
