import { pressButton } from '@test/pressButton'
import { pressByRole } from '@test/pressByRole'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { followUps } from '@/services/database/tables'
import type { VoiceNote } from '@/types/notes'
import { buildContact, buildExtraction, buildFollowUp, buildVoiceNote } from '@test/builders'
import { buildErrorResponse, HttpResponse } from '@test/fakes/fakeHttp'
import { type RenderOptions, renderScreen } from '@test/render'

import { NoteReviewScreen } from './NoteReviewScreen'

const ITEMS = [
  buildExtraction({ id: 'item-1', text: 'Call back about pricing', dueDate: '2027-01-15' }),
  buildExtraction({ id: 'item-2', kind: 'interest', text: 'Loves sailing', rank: 1 }),
]

function buildNote(fields: Partial<VoiceNote> = {}) {
  return buildVoiceNote({ id: 'voice-note-1', transcript: 'call back friday', ...fields })
}

function renderReview(note = buildNote(), extractions = ITEMS, options: RenderOptions = {}) {
  return renderScreen(NoteReviewScreen, {
    name: 'NoteReview',
    params: { voiceNoteId: 'voice-note-1' },
    records: { contacts: [buildContact({ id: 'contact-1' })], voiceNotes: [note], extractions },
    ...options,
  })
}

function renderFailedNote(errorCode: string, options?: RenderOptions) {
  return renderReview(buildNote({ status: 'failed', errorCode, transcript: null }), [], options)
}

describe('NoteReviewScreen', () => {
  it('offers to log a win that the note tells of, before its items arrive', async () => {
    await renderReview(buildNote({ status: 'extracting', transcript: 'Signed! 60k' }), [])

    expect(await screen.findByText('Sounds like a win: $60,000.')).toBeOnTheScreen()
  })

  it('shows "Extracting…" until the items arrive', async () => {
    const { server } = await renderReview(buildNote({ status: 'extracting' }), [])
    await screen.findByText('Extracting…')

    server.putRecords({ voiceNotes: [buildNote()], extractions: ITEMS })

    expect(await screen.findByText('Call back about pricing')).toBeOnTheScreen()
    expect(screen.getByText('Fri 15 Jan')).toBeOnTheScreen()
  })

  it('gives the contact a dated follow-up, also offline', async () => {
    const { account, getCurrentRoute } = await renderReview(buildNote(), ITEMS, { isOffline: true })

    await pressButton('Save 2 items')

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Tabs'))
    expect(await account.database.select().from(followUps)).toMatchObject([
      {
        id: 'item-1',
        contactId: 'contact-1',
        text: 'Call back about pricing',
        dueDate: '2027-01-15',
      },
    ])
  })

  it('accepts the checked items and deletes the others', async () => {
    const { server } = await renderReview()
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Interest: Loves sailing' }))

    await pressButton('Save 1 item')

    await waitFor(() =>
      expect(server.getRecords('extractions')).toMatchObject([{ id: 'item-1', accepted: true }]),
    )
    expect(server.getRecords('voiceNotes')).toMatchObject([{ isReviewed: true }])
  })

  it('logs a recording as a meeting', async () => {
    const { server } = await renderReview()

    await pressButton('Save 2 items')

    await waitFor(() =>
      expect(server.getRecords('touches')).toMatchObject([
        { contactId: 'contact-1', channel: 'meeting' },
      ]),
    )
  })

  it('reopens a follow-up that the meeting completed on Undo', async () => {
    const contacts = [buildContact({ id: 'contact-1' })]
    const { server } = await renderReview(buildNote(), [], {
      records: { contacts, voiceNotes: [buildNote()], followUps: [buildFollowUp()] },
    })
    await pressByRole('checkbox', 'Send the proposal')
    await pressButton('Keep just the note')
    await waitFor(() => expect(server.getRecords('followUps')).toMatchObject([{ done: true }]))

    await pressButton('Undo')

    await waitFor(() => expect(server.getRecords('followUps')).toMatchObject([{ done: false }]))
  })

  it('logs no meeting when the switch is off', async () => {
    const { server } = await renderReview()
    fireEvent(await screen.findByLabelText('Log it as a meeting'), 'valueChange', false)

    await pressButton('Save 2 items')

    await waitFor(() =>
      expect(server.getRecords('voiceNotes')).toMatchObject([{ isReviewed: true }]),
    )
    expect(server.getRecords('touches')).toEqual([])
  })

  it("offers no meeting for a contact touched on the note's day", async () => {
    const contacts = [buildContact({ id: 'contact-1', lastTouchAt: '2027-01-12T09:00:00.000Z' })]
    await renderReview(buildNote(), ITEMS, {
      records: { contacts, voiceNotes: [buildNote()], extractions: ITEMS },
    })

    await screen.findByText('Loves sailing')
    expect(screen.queryByText('Log it as a meeting')).toBeNull()
  })

  it('edits an item', async () => {
    await renderReview()
    await pressButton('Edit: Loves sailing')
    fireEvent.changeText(await screen.findByLabelText('What to remember'), 'Loves skiing')

    await pressButton('Update item')

    expect(await screen.findByText('Loves skiing')).toBeOnTheScreen()
  })

  it('deletes an item and restores it on Undo', async () => {
    await renderReview()
    await pressButton('Delete: Loves sailing')
    await screen.findByText('Save 1 item')

    await pressButton('Undo')

    expect(await screen.findByText('Loves sailing')).toBeOnTheScreen()
  })

  it('adds an item to a note that has none', async () => {
    await renderReview(buildNote(), [])
    await screen.findByText('No items in this note')
    await pressButton('Add an item')
    fireEvent.changeText(await screen.findByLabelText('What to do'), 'Send the deck')

    await pressButton('Add item')

    expect(await screen.findByRole('checkbox', { name: 'Follow-up: Send the deck' })).toBeChecked()
  })

  it('requires a date for a date item', async () => {
    await renderReview()
    await pressButton('Edit: Loves sailing')
    fireEvent.press(await screen.findByRole('radio', { name: 'Date' }))

    await pressButton('Update item')

    expect(await screen.findByRole('alert')).toHaveTextContent('Choose a date')
  })

  it('sends a corrected transcript', async () => {
    const { server } = await renderReview()
    await pressButton('Fix the transcript')
    fireEvent.changeText(await screen.findByDisplayValue('Call back Friday'), 'Call back Monday')

    await pressButton('Extract again')

    await waitFor(() =>
      expect(server.getRecords('voiceNotes')).toMatchObject([{ transcript: 'Call back Monday' }]),
    )
  })

  it('offers nothing to save on a reviewed note', async () => {
    const items = ITEMS.map((item) => ({ ...item, accepted: true }))

    await renderReview(buildNote({ isReviewed: true }), items)

    expect(await screen.findByText('Saved to the contact')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /^Save|^Keep/ })).toBeNull()
  })

  it('shows the transcript of a failed note and retries it', async () => {
    const { server } = await renderReview(
      buildNote({ status: 'failed', errorCode: 'extraction_failed' }),
      [],
    )
    server.on('POST /voice-notes/voice-note-1/retry', () => {
      server.putRecords({ voiceNotes: [buildNote({ status: 'extracting' })] })
      return new HttpResponse(202, buildNote({ status: 'extracting' }))
    })
    await screen.findByText('Call back Friday')

    await pressButton('Retry')

    expect(await screen.findByText('Extracting…')).toBeOnTheScreen()
  })

  it('offers to record a silent note again', async () => {
    const { getCurrentRoute } = await renderFailedNote('no_speech')
    await screen.findByText(/^We couldn't hear anything/)

    await pressButton('Record again')
    await pressButton('Replace')

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('RecordNote'))
  })

  it('keeps a note over the quota playable and lets the user type it', async () => {
    await renderFailedNote('plan_limit_reached', { user: { plan: 'free' } })

    expect(await screen.findByText('Recording kept')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Play recording' })).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Type what you said' })).toBeOnTheScreen()
  })

  it('shows the error when the audio cannot be downloaded', async () => {
    const { server } = await renderReview()
    server.on('GET /voice-notes/voice-note-1/audio', () => buildErrorResponse(404, 'not_found'))

    await pressButton('Play recording')

    expect(await screen.findByText("This isn't in your account any more.")).toBeOnTheScreen()
  })

  it('deletes the note after a confirmation', async () => {
    const { server } = await renderReview()
    await pressButton('Delete note')

    await pressButton('Delete')

    await waitFor(() => expect(server.getRecords('voiceNotes')).toEqual([]))
  })

  it('says so when the note does not exist', async () => {
    await renderReview(buildNote({ id: 'voice-note-2' }), [])

    expect(await screen.findByText('Note not found')).toBeOnTheScreen()
  })
})
