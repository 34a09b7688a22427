import { buildContact, buildDuplicatePair, buildSourceConnection } from '@test/builders'
import { HttpResponse } from '@test/fakes/fakeHttp'
import { pressButton } from '@test/pressButton'
import { renderScreen } from '@test/render'
import { act, screen, waitFor } from '@testing-library/react-native'

import {
  buildConnectedCalendarIdsQuery,
  saveConnectedCalendarIds,
} from '@/services/sources/phoneCalendarFeed'
import type { SourceConnection } from '@/types/sources'

import { SourcesScreen } from './SourcesScreen'

function renderMailSource(overrides: Partial<SourceConnection> = {}) {
  const connection = { kind: 'mail', accountLabel: 'jo@example.com', ...overrides } as const
  return renderScreen(SourcesScreen, {
    records: { sourceConnections: [buildSourceConnection(connection)] },
    setUpServer(server) {
      server.on('POST /sources/mail/retry', () => new HttpResponse(202, { id: 'import-1' }))
      server.on('DELETE /sources/mail', () => new HttpResponse(204))
    },
  })
}

it.each([
  ['authentication_failed', /password wasn't accepted/],
  ['throttled', /limiting connections/],
  ['host_unreachable', /couldn't reach that server/],
  ['connection_timeout', /took too long/],
])('names the cause of %s', async (error, expectedText) => {
  await renderMailSource({ status: 'failed', error })

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

it('retries a timeout with the stored credentials', async () => {
  const { server } = await renderMailSource({ status: 'failed', error: 'connection_timeout' })

  await pressButton('Retry: Mail account')

  await waitFor(() => expect(server.getRequests('POST /sources/mail/retry')).toHaveLength(1))
})

it('asks for new credentials when a wrong password is retried', async () => {
  const { getCurrentRoute } = await renderMailSource({
    status: 'failed',
    error: 'authentication_failed',
  })

  await pressButton('Retry: Mail account')

  expect(getCurrentRoute()).toMatchObject({ name: 'ConnectAccount', params: { mode: 'change' } })
})

it('lets an address book without consent agree to notes and cities', async () => {
  const details = { server: 'dav.example.com', username: 'jo', hasNotesConsent: false }
  await renderScreen(SourcesScreen, {
    records: {
      sourceConnections: [buildSourceConnection({ kind: 'addressbook', accountLabel: 'jo' })],
    },
    setUpServer(server) {
      server.on('GET /sources/addressbook/account', () => ({ ...details }))
      server.on('PUT /sources/addressbook/notes-consent', () => {
        details.hasNotesConsent = true
        return new HttpResponse(204)
      })
    },
  })
  await pressButton('Include notes and cities')

  await pressButton('Agree and keep them')

  await screen.findByText(/will come in with the next refresh/)
  await waitFor(() => expect(screen.queryByText(/are left out/)).toBeNull())
})

it('disconnects an account after confirmation', async () => {
  const { server } = await renderMailSource()
  await pressButton(/Mail account/)
  await pressButton('Disconnect')
  await screen.findByText('Disconnect your mail account?')
  expect(server.getRequests('DELETE /sources/mail')).toHaveLength(0)

  await pressButton('Disconnect and erase')

  await waitFor(() => expect(server.getRequests('DELETE /sources/mail')).toHaveLength(1))
})

it('shows the error when a refresh cannot be sent', async () => {
  const { server } = await renderMailSource()
  await pressButton(/Mail account/)
  server.isReachable = false

  await pressButton('Refresh now')

  expect(await screen.findByText(/Can't reach Warmlist/)).toBeOnTheScreen()
})

it('opens the last import of a source', async () => {
  const { getCurrentRoute } = await renderMailSource({ lastImportId: 'import-7' })
  await pressButton(/Mail account/)

  await pressButton('See last import')

  expect(getCurrentRoute()).toMatchObject({
    name: 'ImportResult',
    params: { importId: 'import-7' },
  })
})

it('links to the duplicate review', async () => {
  const { getCurrentRoute } = await renderScreen(SourcesScreen, {
    records: {
      contacts: [buildContact({ id: 'contact-1' }), buildContact({ id: 'contact-2' })],
      duplicatePairs: [buildDuplicatePair()],
    },
  })

  await pressButton(/1 possible duplicate/)

  expect(getCurrentRoute()?.name).toBe('DuplicateReview')
})

describe('the calendar', () => {
  async function renderPhoneCalendar() {
    const view = await renderScreen(SourcesScreen, {
      records: {
        sourceConnections: [buildSourceConnection({ kind: 'calendar', status: 'connected' })],
      },
      setUpServer: (server) => server.on('DELETE /sources/calendar', () => new HttpResponse(204)),
    })
    await act(() => saveConnectedCalendarIds(view.account, ['work']))
    return view
  }

  it('asks for the permission when a connected phone lacks it', async () => {
    const { getCurrentRoute } = await renderPhoneCalendar()

    await pressButton('Allow: Calendar')

    expect(getCurrentRoute()).toMatchObject({ name: 'ImportCalendar', params: { method: 'phone' } })
  })

  it('disconnects the server and this phone', async () => {
    const { account, server } = await renderPhoneCalendar()
    await screen.findByText('Permission needed')
    await pressButton(/^Calendar/)
    await pressButton('Disconnect')

    await pressButton('Disconnect and erase')

    await screen.findByText('Calendar disconnected')
    expect(server.getRequests('DELETE /sources/calendar')).toHaveLength(1)
    expect(await buildConnectedCalendarIdsQuery().read(account.database)).toEqual([])
  })
})
