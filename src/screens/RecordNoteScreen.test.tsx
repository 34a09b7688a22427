import { pressButton } from '@test/pressButton'
import { act, screen, waitFor } from '@testing-library/react-native'
import { AppState } from 'react-native'

import { voiceNotes } from '@/services/database/tables'
import { buildContact } from '@test/builders'
import { getAccount, startSession } from '@test/createTestDevice'
import { createFakeAudioService, RECORDED_FILE_URI } from '@test/fakes/fakeAudioService'
import { buildErrorResponse } from '@test/fakes/fakeHttp'
import { type RenderOptions, renderScreen } from '@test/render'

import { RecordNoteScreen } from './RecordNoteScreen'

async function renderRecordNote(options: RenderOptions = {}) {
  const audio = createFakeAudioService()
  const view = await renderScreen(RecordNoteScreen, {
    name: 'RecordNote',
    params: { contactId: 'contact-1' },
    records: { contacts: [buildContact({ id: 'contact-1', name: 'Maya Okafor' })] },
    services: { audio },
    isOffline: true,
    ...options,
  })

  async function recordFor(durationMs: number) {
    await pressButton('Start recording')
    await screen.findByText('Listening…')
    audio.status.durationMs = durationMs
  }

  return {
    ...view,
    audio,
    recordFor,
    listNotes: () => view.account.database.select().from(voiceNotes),
  }
}

describe('RecordNoteScreen', () => {
  it('shows the elapsed time and marks the 30 second target', async () => {
    const { recordFor } = await renderRecordNote()

    await recordFor(31_000)

    expect(await screen.findByText('0:31')).toBeOnTheScreen()
    expect(screen.getByText("That's plenty. Tap to finish")).toBeOnTheScreen()
  })

  it('keeps the recording when the user declines to record again', async () => {
    const { recordFor, audio } = await renderRecordNote()
    await recordFor(5_000)
    await pressButton('Stop recording')

    await pressButton('Record again')
    await pressButton('Keep it')

    expect(screen.getByText('Sound good?')).toBeOnTheScreen()
    expect(audio.deletedUris).toEqual([])
  })

  it('keeps a finished recording when the app is terminated', async () => {
    const { recordFor, platform } = await renderRecordNote()
    await recordFor(5_000)
    await pressButton('Stop recording')

    const { unsavedInputs, blobs } = getAccount(await startSession(platform))

    expect(unsavedInputs.store.getState().inputs).toMatchObject([{ values: { durationMs: 5_000 } }])
    expect(await blobs.listKeys()).toHaveLength(1)
  })

  it('deletes the unsaved copy of a saved recording', async () => {
    const { recordFor, account, getCurrentRoute } = await renderRecordNote()
    await recordFor(5_000)
    await pressButton('Stop recording')

    await pressButton('Save note')

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('NoteReview'))
    expect(account.unsavedInputs.store.getState().inputs).toEqual([])
  })

  it('keeps recording when another device deletes the contact', async () => {
    const { recordFor, server, account } = await renderRecordNote({ isOffline: false })
    await recordFor(5_000)

    server.putRecords({ contacts: [buildContact({ id: 'contact-1', deletedAt: server.now })] })
    await act(account.sync.synchronize)

    await screen.findByText('Note')
    expect(screen.getByText('Listening…')).toBeOnTheScreen()
  })

  it('says "Too short" after 1 second and saves nothing', async () => {
    const { recordFor, listNotes, audio } = await renderRecordNote()
    await recordFor(1_000)

    await pressButton('Stop recording')

    expect(await screen.findByText(/^Too short/)).toBeOnTheScreen()
    expect(await listNotes()).toEqual([])
    expect(audio.deletedUris).toEqual([RECORDED_FILE_URI])
  })

  it('stops by itself at 60 seconds', async () => {
    const { recordFor, audio } = await renderRecordNote()

    await recordFor(60_050)

    expect(await screen.findByText("That's a minute")).toBeOnTheScreen()
    expect(audio.status.isRecording).toBe(false)
  })

  it('plays the recording before it is saved', async () => {
    const { recordFor, audio } = await renderRecordNote()
    await recordFor(5_000)
    await pressButton('Stop recording')

    await pressButton('Play recording')

    expect(await screen.findByRole('button', { name: 'Pause recording' })).toBeOnTheScreen()
    expect(audio.playedUris).toEqual([RECORDED_FILE_URI])
  })

  it('deletes the first recording when recording again', async () => {
    const { recordFor, audio } = await renderRecordNote()
    await recordFor(5_000)
    await pressButton('Stop recording')

    await pressButton('Record again')
    await pressButton('Discard')

    expect(await screen.findByText('Listening…')).toBeOnTheScreen()
    await waitFor(() => expect(audio.deletedUris).toEqual([RECORDED_FILE_URI]))
  })

  it('stores the note on the device and opens its review', async () => {
    const { recordFor, listNotes, getCurrentRoute } = await renderRecordNote()
    await recordFor(28_000)
    await pressButton('Stop recording')

    await pressButton('Save note')

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('NoteReview'))
    expect(await listNotes()).toMatchObject([
      { contactId: 'contact-1', status: 'recorded', durationSec: 28 },
    ])
  })

  it('keeps the recording when saving fails', async () => {
    const { recordFor, account } = await renderRecordNote()
    jest.spyOn(account.blobs, 'importFile').mockRejectedValue(new Error('disk is full'))
    await recordFor(5_000)
    await pressButton('Stop recording')

    await pressButton('Save note')

    expect(await screen.findByText("Couldn't save. Please try again.")).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Play recording' })).toBeOnTheScreen()
  })

  it('saves what was recorded when a call pauses the microphone', async () => {
    const { recordFor, listNotes, audio, getCurrentRoute } = await renderRecordNote()
    await recordFor(12_000)

    audio.status.isRecording = false

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('NoteReview'))
    expect(await listNotes()).toMatchObject([{ durationSec: 12 }])
  })

  it('saves what was recorded when the app goes to the background', async () => {
    const { recordFor, listNotes, getCurrentRoute } = await renderRecordNote()
    await recordFor(12_000)
    await screen.findByText('0:12')
    const [, handleChange] = jest.mocked(AppState.addEventListener).mock.lastCall ?? []

    await act(async () => handleChange?.('background'))

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('NoteReview'))
    expect(await listNotes()).toMatchObject([{ durationSec: 12 }])
  })

  it('saves what was recorded when the session expires', async () => {
    const { recordFor, server, session, account } = await renderRecordNote()
    await recordFor(12_000)
    server.isReachable = true
    server.on('GET /sync', () => buildErrorResponse(401, 'unauthorized'))

    await act(() => account.sync.synchronize().catch(() => undefined))
    await waitFor(() => expect(session.store.getState().endReason).toBe('expired'))

    server.on('GET /sync', () => new Promise(() => {}))
    await act(() => session.signInWithToken('test-token'))
    expect(await getAccount(session).database.select().from(voiceNotes)).toMatchObject([
      { contactId: 'contact-1', durationSec: 12 },
    ])
  })

  it('asks before leaving an unsaved recording', async () => {
    const { recordFor } = await renderRecordNote()
    await recordFor(5_000)
    await pressButton('Stop recording')
    await screen.findByText('Sound good?')

    await pressButton('Back')

    expect(await screen.findByText('Discard this recording?')).toBeOnTheScreen()
  })

  it('links to the settings when the microphone is denied', async () => {
    const { audio } = await renderRecordNote()
    audio.startResult = 'denied'
    await pressButton('Start recording')

    await pressButton('Open Settings')

    expect(screen.getByText('Microphone needed')).toBeOnTheScreen()
    expect(audio.settingsOpenCount).toBe(1)
  })

  it('says so when the microphone cannot start', async () => {
    const { audio } = await renderRecordNote()
    audio.startResult = new Error('the audio session is busy')

    await pressButton('Start recording')

    expect(await screen.findByText(/^Couldn't use the microphone/)).toBeOnTheScreen()
  })

  it('says so when the contact does not exist', async () => {
    await renderRecordNote({ records: {} })

    expect(await screen.findByText('Contact not found')).toBeOnTheScreen()
  })
})
