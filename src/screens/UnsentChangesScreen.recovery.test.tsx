import { buildContact, buildTouch, TEST_TIME } from '@test/builders'
import { createFakeAudioService } from '@test/fakes/fakeAudioService'
import { buildErrorResponse, HttpResponse } from '@test/fakes/fakeHttp'
import { pressButton } from '@test/pressButton'
import { renderScreen } from '@test/render'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { uploads } from '@/services/database/syncTables'
import { buildUnsavedRecording, storeUnsavedRecording } from '@/services/notes/unsavedRecordings'
import { saveRecordedNote, saveTypedNote } from '@/services/notes/voiceNotes'
import type { Account } from '@/services/session/openAccount'
import { createRecord, updateRecord } from '@/services/sync/changes'
import type { UnsavedInput } from '@/types/forms'
import { createWin } from '@/services/wins/wins'

import { UnsentChangesScreen } from './UnsentChangesScreen'

const maya = buildContact({ id: 'maya', name: 'Maya Chen', company: 'Northwind' })
const daniel = buildContact({ id: 'daniel', name: 'Daniel Okafor' })
const touch = buildTouch({ id: 'touch-1', contactId: 'maya', channel: 'call', note: 'Old' })
const recording = { uri: 'file:///a.m4a', durationMs: 9000, waveform: [1], recordedAt: TEST_TIME }

async function renderOffline() {
  const audio = createFakeAudioService()
  const device = await renderScreen(UnsentChangesScreen, {
    records: { contacts: [maya, daniel], touches: [touch] },
    services: { audio },
    isOffline: true,
  })
  async function reconnect() {
    device.server.isReachable = true
    await act(device.account.sync.synchronize)
  }
  return { ...device, audio, reconnect }
}

describe('a change to a contact that another device deleted', () => {
  async function renderAfterDeletion(
    write: (account: Account) => Promise<unknown>,
    code = 'parent_deleted',
  ) {
    const device = await renderOffline()
    const { server } = device
    await act(() => write(device.account))
    server.putRecords({
      contacts: [{ ...maya, deletedAt: TEST_TIME }],
      touches: [{ ...touch, deletedAt: TEST_TIME }],
    })
    server.getRejectionCode = ({ record }) => (record.contactId === 'daniel' ? undefined : code)
    server.on('POST /voice-notes', ({ body }) =>
      body.contactId === 'daniel' ? new HttpResponse(202) : buildErrorResponse(404, 'not_found'),
    )
    await device.reconnect()
    await screen.findByText('This contact was deleted or merged on another device.')
    return device
  }

  const typeNote = (account: Account) => saveTypedNote(account, 'maya', 'Wants a quote')
  const recordNote = (account: Account) => saveRecordedNote(account, maya, recording)
  const editTouchTwice = async ({ records }: Account) => {
    await records.write([updateRecord('touches', 'touch-1', { note: 'First' })])
    await records.write([updateRecord('touches', 'touch-1', { note: 'Second' })])
  }

  it('shows a typed note', async () => {
    await renderAfterDeletion(typeNote)

    expect(screen.getByText('Note: Wants a quote')).toBeOnTheScreen()
  })

  it('copies a typed note', async () => {
    const { services } = await renderAfterDeletion(typeNote)

    await pressButton('Copy text: New note, Maya Chen')

    expect(services.copyText).toHaveBeenCalledWith('Wants a quote')
  })

  it('moves a typed note to another contact', async () => {
    const { server } = await renderAfterDeletion(typeNote)

    await pressButton(/^Move to a contact/)
    await pressButton(/Daniel Okafor/)

    await screen.findByText('Everything is synced')
    expect(server.getRecords('voiceNotes')).toMatchObject([
      { contactId: 'daniel', transcript: 'Wants a quote' },
    ])
  })

  it('moves a win to another contact, with its amount', async () => {
    const win = { text: 'Rebrand', wonOn: '2027-01-08', amount: '1200.5', currency: 'EUR' }
    const { server } = await renderAfterDeletion((account) => createWin(account, 'maya', win))

    await pressButton(/^Move to a contact/)
    await pressButton(/Daniel Okafor/)

    await screen.findByText('Everything is synced')
    expect(server.getRecords('wins')).toMatchObject([{ contactId: 'daniel', ...win }])
  })

  it('offers no Restore for an edited touch', async () => {
    await renderAfterDeletion(editTouchTwice, 'record_deleted')

    expect(screen.queryByText('Restore')).toBeNull()
  })

  it('moves the latest text of an edited touch, with its channel', async () => {
    const { server } = await renderAfterDeletion(editTouchTwice, 'record_deleted')

    await pressButton(/^Move to a contact/)
    await pressButton(/Daniel Okafor/)

    await screen.findByText('Everything is synced')
    expect(server.getRecords('touches')).toMatchObject([
      { contactId: 'daniel', channel: 'call', note: 'Second' },
    ])
  })

  it('names a recording and offers no Retry', async () => {
    await renderAfterDeletion(recordNote)

    expect(screen.getByText('Maya Chen')).toBeOnTheScreen()
    expect(screen.queryByText('Retry')).toBeNull()
  })

  it('plays a recording', async () => {
    const { audio } = await renderAfterDeletion(recordNote)

    await pressButton(/^Play/)

    await waitFor(() => expect(audio.playedUris).toEqual([expect.stringMatching(/\.m4a$/)]))
  })

  it('moves a recording to another contact', async () => {
    const { server } = await renderAfterDeletion(recordNote)
    await screen.findByRole('button', { name: /^Play/ })

    await pressButton(/^Move to a contact/)
    await pressButton(/Daniel Okafor/)

    await waitFor(() =>
      expect(server.getRequests('POST /voice-notes').at(-1)?.body).toMatchObject({
        contactId: 'daniel',
        recordedAt: TEST_TIME,
      }),
    )
  })
})

describe('a refused field', () => {
  async function renderWithRefusal(field: string) {
    const device = await renderOffline()
    const { server, account } = device
    const fields = { name: 'Sean', email: 'sean@firm.test', cadenceDays: 3 }
    await act(() => account.records.write([createRecord('contacts', 'sean', fields)]))
    server.refusedFields = [field]
    server.getRejectionCode = () => 'validation_failed'
    await device.reconnect()
    server.getRejectionCode = () => undefined
    return device
  }

  it('is named, and cannot be restored unchanged', async () => {
    await renderWithRefusal('email')

    expect(await screen.findByText("Email wasn't accepted.")).toBeOnTheScreen()
    expect(screen.queryByText('Restore')).toBeNull()
  })

  it('is sent again after an edit', async () => {
    const { server } = await renderWithRefusal('email')

    await pressButton('Edit: New contact, Sean')
    await act(async () => fireEvent.changeText(screen.getByLabelText('Email'), 'sean@firm.ie'))
    await pressButton('Save and send')

    await screen.findByText('Everything is synced')
    expect(server.getRecords('contacts').at(-1)).toMatchObject({
      name: 'Sean',
      email: 'sean@firm.ie',
    })
  })

  it('is checked by the rules of the contact form before it is sent', async () => {
    await renderWithRefusal('email')

    await pressButton('Edit: New contact, Sean')
    await act(async () => fireEvent.changeText(screen.getByLabelText('Email'), 'sean'))
    await pressButton('Save and send')

    expect(await screen.findByText('Enter an email like maya@example.com')).toBeOnTheScreen()
  })

  it('is left out if it is not typed text', async () => {
    const { server } = await renderWithRefusal('cadenceDays')

    await pressButton('Edit: New contact, Sean')
    await pressButton('Save and send')

    await screen.findByText('Everything is synced')
    expect(server.getRecords('contacts').at(-1)).toMatchObject({ name: 'Sean', cadenceDays: null })
  })
})

it('shows the value that Restore would replace', async () => {
  const { account, server, reconnect } = await renderOffline()
  await act(() => account.records.write([updateRecord('contacts', 'maya', { company: 'Acme' })]))
  server.putRecords({
    contacts: [{ ...maya, company: 'Globex', updatedAt: '2027-01-12T16:00:00.000Z' }],
  })

  await reconnect()

  expect(await screen.findByText('Restore replaces: Globex')).toBeOnTheScreen()
})

describe('an unsaved input', () => {
  const input: UnsavedInput = {
    formName: 'touch',
    contactId: 'maya',
    contactName: 'Maya Chen',
    values: { note: 'Wants a' },
  }

  async function renderWithInput(storedInput: UnsavedInput) {
    const device = await renderOffline()
    await device.reconnect()
    act(() => device.account.unsavedInputs.set(storedInput))
    return device
  }

  it('continues in its sheet', async () => {
    await renderWithInput(input)

    await pressButton('Continue: Touch, Maya Chen')

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Wants a')
  })

  it('continues on its screen', async () => {
    const { getCurrentRoute } = await renderWithInput({
      ...input,
      formName: 'note',
      values: { text: 'Wants a' },
    })

    await pressButton('Continue: Note, Maya Chen')

    expect(getCurrentRoute()).toMatchObject({ name: 'TypeNote', params: { contactId: 'maya' } })
  })

  it('moves to another contact when its own is gone', async () => {
    const { server } = await renderWithInput({ ...input, contactId: 'deleted' })

    await pressButton(/^Move to a contact/)
    await pressButton(/Daniel Okafor/)

    await screen.findByText('Everything is synced')
    expect(server.getRecords('touches').at(-1)).toMatchObject({
      contactId: 'daniel',
      note: 'Wants a',
    })
  })
})

it('saves an unsaved recording as a note and opens it', async () => {
  const { account, getCurrentRoute } = await renderOffline()
  const input = buildUnsavedRecording('recording-1', maya, recording)
  await act(() => storeUnsavedRecording(account, input, recording.uri))

  await pressButton('Save note: Voice note, Maya Chen')

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('NoteReview'))
  expect(await account.database.select().from(uploads)).toMatchObject([{ contactId: 'maya' }])
})
