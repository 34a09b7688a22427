import { serveImport } from '@test/buildImports'
import { pressButton } from '@test/pressButton'
import { renderScreen } from '@test/render'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import type { ImportSummary } from '@/types/generated'
import type { AccountKind } from '@/types/sources'

import { ConnectAccountScreen } from './ConnectAccountScreen'

function renderWizard(kind: AccountKind, summary: Partial<ImportSummary> = {}) {
  return renderScreen(ConnectAccountScreen, {
    params: { kind },
    setUpServer: (server) => serveImport(server, { kind, ...summary }),
  })
}

function renderChangeWizard(storedServer: string) {
  const details = { server: storedServer, username: 'jo', hasNotesConsent: false }
  return renderScreen(ConnectAccountScreen, {
    params: { kind: 'addressbook', mode: 'change' },
    setUpServer(server) {
      serveImport(server, { kind: 'addressbook' })
      server.on('GET /sources/addressbook/account', () => details)
    },
  })
}

async function fillGmailForm() {
  await pressButton('Gmail')
  fireEvent.changeText(screen.getByLabelText('Email'), ' jo@example.com ')
  fireEvent.changeText(screen.getByLabelText('App password'), 'abcd efgh')
}

it('states what is read before it asks for a password', async () => {
  await renderWizard('mail')

  expect(screen.getByText(/last two years of sent mail/)).toBeOnTheScreen()
  expect(screen.queryByLabelText('App password')).toBeNull()
})

it('connects a CalDAV account without a tier', async () => {
  const { server } = await renderWizard('calendar', { meetingCount: 3 })
  await pressButton('iCloud')
  fireEvent.changeText(screen.getByLabelText('Apple Account email'), 'jo@example.com')
  fireEvent.changeText(screen.getByLabelText('App password'), 'abcd')

  await pressButton('Agree and connect')

  await screen.findByText('3 meetings found')
  expect(server.getRequests('POST /imports/calendar')[0]?.body).toEqual({
    account: { server: 'caldav.icloud.com', username: 'jo@example.com', password: 'abcd' },
  })
})

it("sends the credentials with the preset's server", async () => {
  const { server } = await renderWizard('mail')
  await fillGmailForm()

  await pressButton('Agree and connect')

  await screen.findByText('2 people added')
  expect(server.getRequests('POST /imports/mail')[0]?.body).toEqual({
    tier: 'other',
    account: { server: 'imap.gmail.com', username: 'jo@example.com', password: 'abcd efgh' },
  })
})

it.each([
  ['', "Enter the server's address"],
  ['http://cloud.example.com', 'Use the secure https:// address'],
  ['jo@example.com', 'Enter an address like example.com'],
])('rejects the server "%s"', async (server, expectedMessage) => {
  await renderWizard('addressbook')
  await pressButton('Nextcloud')
  fireEvent.changeText(screen.getByLabelText('Server'), server)

  await pressButton('Agree and connect')

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
})

it('returns to the filled form on Retry after a wrong password', async () => {
  await renderWizard('mail', { status: 'failed', error: 'authentication_failed' })
  await fillGmailForm()
  await pressButton('Agree and connect')
  await screen.findByText(/password wasn't accepted/)

  await pressButton('Retry')

  expect(await screen.findByLabelText('App password')).toHaveDisplayValue('abcd efgh')
})

it('repeats the request on Retry after a timeout', async () => {
  const { server } = await renderWizard('mail', { status: 'failed', error: 'connection_timeout' })
  await fillGmailForm()
  await pressButton('Agree and connect')

  await pressButton('Retry')

  await waitFor(() => expect(server.getRequests('POST /imports/mail')).toHaveLength(2))
})

it('opens a stored account with its server and username', async () => {
  await renderChangeWizard('dav.example.com')

  expect(await screen.findByLabelText('Server')).toHaveDisplayValue('dav.example.com')
  expect(screen.getByLabelText('Username')).toHaveDisplayValue('jo')
})

it('does not take a new password as consent to notes', async () => {
  const { server } = await renderChangeWizard('contacts.icloud.com')
  fireEvent.changeText(await screen.findByLabelText('App password'), 'abcd')

  await pressButton('Agree and connect')

  await screen.findByText('2 people added')
  expect(server.getRequests('POST /imports/addressbook')[0]?.body).toEqual({
    tier: 'other',
    account: { server: 'contacts.icloud.com', username: 'jo', password: 'abcd' },
    hasNotesConsent: false,
  })
})

it('sends the consent to notes after it has been shown', async () => {
  const { server } = await renderWizard('addressbook')
  await pressButton('Fastmail')
  fireEvent.changeText(screen.getByLabelText('Email'), 'jo@example.com')
  fireEvent.changeText(screen.getByLabelText('App password'), 'abcd')

  await pressButton('Agree and connect')

  await screen.findByText('2 people added')
  expect(server.getRequests('POST /imports/addressbook')[0]?.body.hasNotesConsent).toBe(true)
})

it('clears the password when another provider is chosen', async () => {
  await renderWizard('mail')
  await fillGmailForm()
  await pressButton('Back')

  await pressButton('Fastmail')

  expect(screen.getByLabelText('App password')).toHaveDisplayValue('')
})

it('asks before typed credentials are discarded', async () => {
  await renderWizard('mail')
  await fillGmailForm()
  await pressButton('Back')
  await screen.findByText('Choose your provider')

  await pressButton('Back')

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen()
})

it('opens the file route for Google Contacts', async () => {
  const { getCurrentRoute } = await renderWizard('addressbook')

  await pressButton(/Google Contacts/)

  expect(getCurrentRoute()).toMatchObject({ name: 'ImportFile', params: { origin: 'google' } })
})
