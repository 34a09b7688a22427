import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { voiceNotes } from '@/services/database/tables'
import { saveRecordedNote } from '@/services/notes/voiceNotes'
import { buildContact, buildVoiceNote, TEST_TIME } from '@test/builders'
import { createFakeAudioService, RECORDED_FILE_URI } from '@test/fakes/fakeAudioService'
import { buildErrorResponse, HttpResponse } from '@test/fakes/fakeHttp'
import { type RenderOptions, renderComponent } from '@test/render'

import { VoiceNoteTimelineRow } from './VoiceNoteTimelineRow'

const RECORDING = {
  uri: RECORDED_FILE_URI,
  durationMs: 20_000,
  waveform: [],
  recordedAt: TEST_TIME,
}

function Timeline() {
  const { data: notes } = useLocalQuery({
    queryKey: ['notes'],
    tables: ['voiceNotes'],
    read: (database) => database.select().from(voiceNotes),
  })
  return notes?.map((note) => <VoiceNoteTimelineRow key={note.id} voiceNote={note} />)
}

function renderTimeline({ records, ...options }: RenderOptions = {}) {
  const contacts = [buildContact({ id: 'contact-1' })]
  return renderComponent(<Timeline />, { records: { contacts, ...records }, ...options })
}

describe('VoiceNoteTimelineRow', () => {
  it('goes from recorded to extracting to done after reconnecting', async () => {
    const { account, server } = await renderTimeline({ isOffline: true })
    const id = await act(() =>
      saveRecordedNote(account, { id: 'contact-1', name: 'Maya' }, RECORDING),
    )
    server.on('POST /voice-notes', () => {
      server.putRecords({ voiceNotes: [buildVoiceNote({ id, status: 'extracting' })] })
      return new HttpResponse(202)
    })
    expect(await screen.findByText('Saved for later')).toBeOnTheScreen()

    server.isReachable = true
    await act(() => account.sync.synchronize())
    expect(await screen.findByText('Extracting…')).toBeOnTheScreen()

    server.putRecords({ voiceNotes: [buildVoiceNote({ id, status: 'done' })] })
    expect(await screen.findByText('Ready to review')).toBeOnTheScreen()
  })

  it('shows a refused upload as failed', async () => {
    const { account, server } = await renderTimeline()
    server.on('POST /voice-notes', () => buildErrorResponse(422, 'audio_unreadable'))

    await act(() => saveRecordedNote(account, { id: 'contact-1', name: 'Maya' }, RECORDING))

    expect(await screen.findByText("That didn't work")).toBeOnTheScreen()
  })

  it('downloads the audio of a note from another device, then plays it', async () => {
    const audio = createFakeAudioService()
    const { account, server } = await renderTimeline({
      records: { voiceNotes: [buildVoiceNote({ id: 'note-1' })] },
      services: { audio },
    })
    server.on('GET /voice-notes/note-1/audio', () => new Uint8Array([1, 2, 3]).buffer)

    fireEvent.press(await screen.findByRole('button', { name: 'Play recording' }))

    await screen.findByRole('button', { name: 'Pause recording' })
    expect(audio.playedUris).toEqual([await account.blobs.getUri('note-1.m4a')])
  })

  it('opens the review of a typed note, which has no playback', async () => {
    const note = buildVoiceNote({ id: 'note-1', durationSec: null, transcript: 'Send the deck' })
    const { getCurrentRoute } = await renderTimeline({ records: { voiceNotes: [note] } })
    const text = await screen.findByText('Today · Send the deck')
    expect(screen.queryByRole('button', { name: 'Play recording' })).toBeNull()

    fireEvent.press(text)

    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({
        name: 'NoteReview',
        params: { voiceNoteId: 'note-1' },
      }),
    )
  })
})
