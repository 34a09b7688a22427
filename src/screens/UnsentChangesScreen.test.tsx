import { buildContact, TEST_TIME } from '@test/builders'
import { buildErrorResponse, HttpResponse } from '@test/fakes/fakeHttp'
import { renderScreen } from '@test/render'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { createRecord, updateRecord, type Change } from '@/services/sync/changes'

import { UnsentChangesScreen } from './UnsentChangesScreen'

const contact = buildContact({ id: 'contact-1', name: 'Maya Chen' })
const records = { contacts: [contact] }
const logTouch = createRecord('touches', 'touch-1', {
  contactId: 'contact-1',
  at: TEST_TIME,
  channel: 'call',
  note: 'Wants a quote',
})

const pressButton = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', { name }))

async function renderWithPending(changes: Change[]) {
  const device = await renderScreen(UnsentChangesScreen, { records, isOffline: true })
  await act(() => device.account.records.write(changes))
  return device
}

async function renderWithRejected(changes: Change[], errorCode: string) {
  const device = await renderWithPending(changes)
  device.server.getRejectionCode = () => errorCode
  device.server.isReachable = true
  await act(device.account.sync.synchronize)
  device.server.getRejectionCode = () => undefined
  return device
}

it('says so when nothing is unsent', async () => {
  await renderScreen(UnsentChangesScreen)

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen()
})

it('lists a pending edit with its contact', async () => {
  await renderWithPending([logTouch])

  expect(await screen.findByText('New touch')).toBeOnTheScreen()
  expect(screen.getByText('Maya Chen')).toBeOnTheScreen()
})

it('counts the pending edits that it does not list', async () => {
  await renderWithPending(
    Array.from({ length: 60 }, (_, index) => createRecord('tags', `tag-${index}`, { name: 'Tag' })),
  )

  expect(await screen.findByText('And 10 more changes')).toBeOnTheScreen()
})

it('explains a retry that fails', async () => {
  await renderWithPending([logTouch])

  await pressButton('Retry now')

  expect(await screen.findByText(/Can't reach Warmlist/)).toBeOnTheScreen()
})

it('shows the text of a rejected edit and the reason', async () => {
  await renderWithRejected([logTouch], 'parent_deleted')

  expect(await screen.findByText('Note: Wants a quote')).toBeOnTheScreen()
  expect(screen.getByText('It belongs to something that was deleted.')).toBeOnTheScreen()
})

it('still names the contact after another device deleted it', async () => {
  const { account, server } = await renderWithRejected([logTouch], 'parent_deleted')

  server.putRecords({ contacts: [{ ...contact, deletedAt: TEST_TIME }] })
  await act(account.sync.synchronize)

  expect(await screen.findByText('Maya Chen')).toBeOnTheScreen()
})

it('offers no Restore for an edit that cannot succeed', async () => {
  await renderWithRejected([logTouch], 'parent_deleted')

  await screen.findByText('Discard')

  expect(screen.queryByText('Restore')).toBeNull()
})

it('restores a superseded edit', async () => {
  const { account, server } = await renderWithPending([
    updateRecord('contacts', 'contact-1', { company: 'Acme' }),
  ])
  server.putRecords({ contacts: [{ ...contact, updatedAt: '2027-01-12T16:00:00.000Z' }] })
  server.isReachable = true
  await act(account.sync.synchronize)
  await screen.findByText('A later change from another device won.')

  await pressButton('Restore: Changed contact, Maya Chen')

  await screen.findByText('Everything is synced')
  expect(server.getRecords('contacts')).toMatchObject([{ company: 'Acme' }])
})

it('restores all failed edits at once', async () => {
  const changes = ['Ada', 'Grace'].map((name) => createRecord('contacts', name, { name }))
  const { server } = await renderWithRejected(changes, 'plan_limit_reached')

  await pressButton('Restore all')

  await screen.findByText('Everything is synced')
  expect(server.getRecords('contacts').map(({ name }) => name)).toEqual([
    'Maya Chen',
    'Ada',
    'Grace',
  ])
})

it('discards an edit after confirmation', async () => {
  const { server } = await renderWithRejected([logTouch], 'validation_failed')

  await pressButton('Discard: New touch, Maya Chen')
  fireEvent.press(await screen.findByLabelText('Discard'))

  await screen.findByText('Everything is synced')
  expect(server.getRecords('touches')).toEqual([])
})

it('retries a rejected upload', async () => {
  const { account, server } = await renderScreen(UnsentChangesScreen)
  server.on('POST /briefcase', () => buildErrorResponse(413, 'payload_too_large'))
  await act(async () => {
    await account.blobs.importFile('file-1', 'file:///deck.pdf')
    await account.uploads.enqueue({
      collection: 'briefcaseFiles',
      record: { id: 'file-1', name: 'Deck.pdf' },
      path: '/briefcase',
      formFields: { id: 'file-1' },
      file: { fieldName: 'file', blobKey: 'file-1', name: 'Deck.pdf', mimeType: 'application/pdf' },
    })
  })
  await screen.findByText('Retry')
  server.on('POST /briefcase', () => new HttpResponse(201))

  await pressButton('Retry: New file, Deck.pdf')

  await waitFor(() => expect(screen.getByText('Everything is synced')).toBeOnTheScreen())
})
