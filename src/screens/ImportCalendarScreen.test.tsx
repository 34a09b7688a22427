import { serveImport } from '@test/buildImports'
import { createFakePhoneCalendarService } from '@test/fakes/fakePhoneCalendarService'
import { pressButton } from '@test/pressButton'
import { pressByRole } from '@test/pressByRole'
import { renderScreen } from '@test/render'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { buildConnectedCalendarIdsQuery } from '@/services/sources/phoneCalendarFeed'
import type { ImportSummary } from '@/types/generated'
import type { CalendarMethod } from '@/types/sources'

import { ImportCalendarScreen } from './ImportCalendarScreen'

function buildCalendar(id: string, isOwned: boolean) {
  const event = { id, startsAt: '2027-01-11T10:00:00.000Z', endsAt: '2027-01-11T11:00:00.000Z' }
  return { id, title: id, accountName: 'jo@example.com', isOwned, events: [event] }
}

const CALENDARS = [buildCalendar('Work', true), buildCalendar('Team', false)]

type WizardOptions = {
  phone?: Parameters<typeof createFakePhoneCalendarService>[0]
  summary?: Partial<ImportSummary>
  isOffline?: boolean
}

function renderWizard(method: CalendarMethod, { phone, summary, isOffline }: WizardOptions = {}) {
  return renderScreen(ImportCalendarScreen, {
    params: { method },
    isOffline,
    services: { phoneCalendar: createFakePhoneCalendarService({ calendars: CALENDARS, ...phone }) },
    setUpServer: (server) =>
      serveImport(server, { kind: 'calendar', meetingCount: 12, ...summary }),
  })
}

describe("the phone's calendars", () => {
  it("sends only the user's own calendars by default", async () => {
    const { server } = await renderWizard('phone')
    await pressButton('Continue')

    await pressButton('Connect 1 calendar')

    await screen.findByText('12 meetings found')
    expect(server.getRequests('POST /imports/calendar')[0]?.body).toMatchObject({
      deviceId: expect.any(String),
      events: [{ id: 'Work' }],
    })
  })

  it('stores the chosen calendars for refreshes', async () => {
    const { account } = await renderWizard('phone', { phone: { permission: 'granted' } })
    fireEvent(await screen.findByLabelText('Team'), 'valueChange', true)

    await pressButton('Connect 2 calendars')

    const { read } = buildConnectedCalendarIdsQuery()
    await waitFor(async () => expect(await read(account.database)).toEqual(['Work', 'Team']))
  })

  it('stays unconnected when the request fails', async () => {
    const phone = { permission: 'granted' } as const
    const { account } = await renderWizard('phone', { phone, isOffline: true })

    await pressButton('Connect 1 calendar')

    expect(await screen.findByText(/Can't reach Warmlist/)).toBeOnTheScreen()
    expect(await buildConnectedCalendarIdsQuery().read(account.database)).toEqual([])
  })

  it('offers Settings after a refusal', async () => {
    await renderWizard('phone', { phone: { promptResult: 'denied' } })

    await pressButton('Continue')

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen()
  })

  it('offers another way on a phone without calendars', async () => {
    const phone = { permission: 'granted' as const, calendars: [] }
    const { getCurrentRoute } = await renderWizard('phone', { phone })

    await pressButton('Connect another way')

    expect(getCurrentRoute()).toMatchObject({
      name: 'ConnectAccount',
      params: { kind: 'calendar' },
    })
  })
})

describe('a secret address', () => {
  async function submitAddress(url: string) {
    fireEvent.changeText(screen.getByLabelText('Calendar address'), url)
    await pressButton('Agree and connect')
  }

  it('sends the trimmed address', async () => {
    const { server } = await renderWizard('address')

    await submitAddress(' webcal://calendar.example.com/secret.ics ')

    await screen.findByText('12 meetings found')
    expect(server.getRequests('POST /imports/calendar')[0]?.body).toEqual({
      url: 'webcal://calendar.example.com/secret.ics',
    })
  })

  it.each([
    ['', "Paste your calendar's address"],
    ['http://calendar.example.com/secret.ics', 'Use the secure https:// address'],
    ['jo@example.com', 'The address starts with https:// or webcal://'],
  ])('rejects "%s"', async (url, expectedMessage) => {
    await renderWizard('address')

    await submitAddress(url)

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
  })

  it("warns that Outlook's address has no guests", async () => {
    await renderWizard('address')

    await pressByRole('radio', 'Outlook')

    expect(screen.getByText(/leaves guests out/)).toBeOnTheScreen()
  })

  it('returns to the typed address after a failed import', async () => {
    await renderWizard('address', { summary: { status: 'failed', error: 'no_attendees_found' } })
    await submitAddress('https://calendar.example.com/secret.ics')
    await screen.findByText(/lists no guests/)

    await pressButton('Retry')

    expect(await screen.findByDisplayValue(/secret\.ics/)).toBeOnTheScreen()
  })
})
