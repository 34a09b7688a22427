import {
  buildContact,
  buildFollowUp,
  buildSignal,
  buildSourceConnection,
  buildTouch,
  TEST_DATE,
} from '@test/builders'
import { buildErrorResponse } from '@test/fakes/fakeHttp'
import { freezeDeviceTime } from '@test/freezeDeviceTime'
import { pressButton } from '@test/pressButton'
import { pressByRole } from '@test/pressByRole'
import {
  buildShortlistRecords,
  getCardTexts,
  renderToday,
  serveShortlist,
} from '@test/today/renderToday'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { readDueFollowUps } from '@/services/today/readDueFollowUps'
import type { Contact } from '@/types/contacts'

const MAYA_AND_BEN = [{ name: 'Maya Okafor' }, { name: 'Ben Carter' }]
const NOT_DUE_CONTACT = { lastTouchAt: '2026-12-17T10:00:00.000Z', nextDueAt: '2027-01-16' }

describe('a shortlist', () => {
  it('shows a top contact last touched 8 days ago as 1 day overdue', async () => {
    const contact = {
      tier: 'top',
      lastTouchAt: '2027-01-04T10:00:00.000Z',
      nextDueAt: '2027-01-11',
    } as const
    await renderToday({ records: buildShortlistRecords([contact]) })

    expect(await screen.findByText('1 day overdue')).toBeOnTheScreen()
    expect(screen.getByText('Top · weekly')).toBeOnTheScreen()
  })

  it('says why the contact is listed on the expanded and the collapsed cards', async () => {
    const customer: Partial<Contact> = { evidence: ['crm_customer'] }
    await renderToday({ records: buildShortlistRecords([customer, customer]) })

    expect(
      await screen.findAllByText('One of your key people · Customer in your CRM'),
    ).toHaveLength(2)
  })

  it('offers the picker while nobody is top or warm', async () => {
    const records = buildShortlistRecords([{ tier: 'other', isCadenceDeferred: true }])
    const { getCurrentRoute } = await renderToday({ records })

    await pressButton(/Pick your key people/)

    expect(getCurrentRoute()?.name).toBe('TierPicker')
  })

  it('says that the user is caught up when no open card is due', async () => {
    await renderToday({ records: buildShortlistRecords([NOT_DUE_CONTACT]) })

    expect(await screen.findByText(/^You're caught up/)).toBeOnTheScreen()
  })

  it('does not say that the user is caught up while a card is due', async () => {
    const dueContact = { ...NOT_DUE_CONTACT, nextDueAt: TEST_DATE }
    await renderToday({ records: buildShortlistRecords([dueContact, NOT_DUE_CONTACT]) })

    await screen.findByText('Due today')
    expect(screen.queryByText(/^You're caught up/)).toBeNull()
  })

  it('asks for the list again on each return to Today', async () => {
    const { server, navigation } = await renderToday({ records: buildShortlistRecords([{}]) })
    await screen.findByText('1 person to go')
    await waitFor(() => expect(server.getRequests('GET /shortlists/today')).toHaveLength(1))

    await act(async () => navigation.navigate('ContactEdit'))
    await act(async () => navigation.goBack())

    await waitFor(() => expect(server.getRequests('GET /shortlists/today')).toHaveLength(2))
  })

  it('shows the 6 ranked cards of 12 due contacts, in order', async () => {
    const names = Array.from({ length: 12 }, (_, index) => ({ name: `Person ${12 - index}` }))
    const { contacts, shortlists, shortlistItems } = buildShortlistRecords(names)
    const builtList = { shortlists, shortlistItems: shortlistItems.slice(0, 6).reverse() }
    await renderToday({
      user: { shortlistSize: 6 },
      records: { contacts },
      setUpServer: (server) => serveShortlist(server, builtList),
    })

    await screen.findByText('6 people to go')
    expect(getCardTexts(/^Person/)).toEqual([
      'Person 12',
      'Person 11',
      'Person 10',
      'Person 9',
      'Person 8',
      'Person 7',
    ])
  })

  it('shows company, tier, due label, signal and last note on a collapsed card', async () => {
    await renderToday({
      records: {
        ...buildShortlistRecords([
          {},
          { name: 'Ben Carter', company: 'Tide', nextDueAt: '2027-01-16' },
        ]),
        signals: [buildSignal({ contactId: 'contact-2', summary: 'Joined Tide' })],
        touches: [buildTouch({ contactId: 'contact-2', note: 'Hiring two designers' })],
      },
    })

    expect(await screen.findByRole('button', { name: /Ben Carter/ })).toHaveTextContent(
      /Not contacted yet.*Warm · Tide.*Joined Tide.*Hiring two designers/,
    )
  })

  it('drafts to the card that was tapped to expand', async () => {
    const { getCurrentRoute } = await renderToday({ records: buildShortlistRecords(MAYA_AND_BEN) })

    fireEvent.press(await screen.findByText('Ben Carter'))
    fireEvent.press(screen.getByRole('button', { name: 'Draft a message' }))

    expect(getCurrentRoute()).toMatchObject({ name: 'Draft', params: { contactId: 'contact-2' } })
  })

  it("passes the card's signal to the draft", async () => {
    const records = { ...buildShortlistRecords([{}]), signals: [buildSignal({ id: 'signal-1' })] }
    const { getCurrentRoute } = await renderToday({ records })

    fireEvent.press(await screen.findByRole('button', { name: 'Draft a message' }))

    expect(getCurrentRoute()?.params).toEqual({ contactId: 'contact-1', signalId: 'signal-1' })
  })

  it("shows yesterday's date above yesterday's list", async () => {
    await renderToday({
      now: '2027-01-12T06:00:00.000Z',
      records: buildShortlistRecords([{}], '2027-01-11'),
    })

    expect(await screen.findByText('Monday 11 January')).toBeOnTheScreen()
  })

  it('shows the cached cards and a banner while offline', async () => {
    await renderToday({ records: buildShortlistRecords(MAYA_AND_BEN), isOffline: true })

    expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen()
    expect(screen.getByText(/You're offline/)).toBeOnTheScreen()
  })
})

describe('an earlier list', () => {
  it.each([
    ['2027-01-11', '06', "This is yesterday's list. Today's list comes at 8 am."],
    ['2027-01-11', '09', "This is yesterday's list. Today's list arrives when you're back online."],
    [
      '2027-01-08',
      '09',
      "This list is from Fri 8 Jan. Today's list arrives when you're back online.",
    ],
  ])('of %s is named as such offline at hour %s', async (date, hour, expectedText) => {
    await renderToday({
      now: `2027-01-12T${hour}:00:00.000Z`,
      records: buildShortlistRecords([{}], date),
      isOffline: true,
    })

    expect(await screen.findByText(expectedText)).toBeOnTheScreen()
  })

  it('offers Retry when the new one fails to load', async () => {
    await renderToday({
      records: buildShortlistRecords([{}], '2027-01-11'),
      setUpServer: (server) =>
        server.on('GET /shortlists/today', () => buildErrorResponse(429, 'rate_limited')),
    })

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen()
  })
})

describe('without cards', () => {
  it.each([
    ['Import', 'Sources'],
    ['Add contact', 'ContactEdit'],
  ])('says "Nobody due today", and %s opens %s', async (label, expectedRoute) => {
    const { getCurrentRoute } = await renderToday()
    await screen.findByText('Nobody due today')

    fireEvent.press(screen.getByText(label))

    expect(getCurrentRoute()?.name).toBe(expectedRoute)
  })

  it('shows a skeleton while the server builds the list', async () => {
    const { server } = await renderToday({
      records: { contacts: [buildContact()] },
      setUpServer: (server) => server.on('GET /shortlists/today', () => new Promise(() => {})),
    })

    await waitFor(() => expect(server.getRequests('GET /shortlists/today')).toHaveLength(1))
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen()
    expect(screen.queryByText('Nobody due today')).toBeNull()
  })

  it('asks for a connection when no list is cached', async () => {
    await renderToday({ records: { contacts: [buildContact()] }, isOffline: true })

    expect(await screen.findByText('Your list needs a connection')).toBeOnTheScreen()
  })

  it('loads the list on Retry after a failure', async () => {
    const { contacts, ...list } = buildShortlistRecords(MAYA_AND_BEN)
    const { server } = await renderToday({
      records: { contacts },
      setUpServer: (server) =>
        server.on('GET /shortlists/today', () => buildErrorResponse(429, 'rate_limited')),
    })
    await screen.findByText("Couldn't load your list")

    serveShortlist(server, list)
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }))

    expect(await screen.findByText('2 people to go')).toBeOnTheScreen()
  })

  it('asks for the list again when an import finishes', async () => {
    const { contacts, ...list } = buildShortlistRecords(MAYA_AND_BEN)
    const connection = buildSourceConnection({ status: 'importing' })
    const { server } = await renderToday({ records: { contacts, sourceConnections: [connection] } })
    await screen.findByText('Bringing your people in')
    await waitFor(() => expect(server.getRequests('GET /shortlists/today')).toHaveLength(1))

    serveShortlist(server, list)
    await act(async () =>
      server.putRecords({ sourceConnections: [{ ...connection, status: 'done' }] }),
    )

    expect(await screen.findByText('2 people to go')).toBeOnTheScreen()
  })
})

describe('the follow-up strip', () => {
  it('lists open follow-ups that are overdue, due within 2 days, or undated from their third day', async () => {
    const followUps = [
      buildFollowUp({ text: 'Task overdue', dueDate: '2027-01-02' }),
      buildFollowUp({ text: 'Task in 2 days', dueDate: '2027-01-14' }),
      buildFollowUp({ text: 'Task in 3 days', dueDate: '2027-01-15' }),
      buildFollowUp({ text: 'Task done', dueDate: '2027-01-12', done: true }),
      buildFollowUp({ text: 'Task undated, third day', createdAt: '2027-01-10T23:00:00.000Z' }),
      buildFollowUp({ text: 'Task undated, second day', createdAt: '2027-01-11T01:00:00.000Z' }),
    ]
    await renderToday({ records: { ...buildShortlistRecords([{}]), followUps } })

    const texts = (await screen.findAllByText(/^Task/)).map((element) => element.props.children)
    expect(texts).toEqual(['Task overdue', 'Task in 2 days', 'Task undated, third day'])
  })

  it('completes one follow-up on a double tap', async () => {
    const followUps = ['First', 'Second'].map((text) => buildFollowUp({ text }))
    const { account } = await renderToday({
      records: { ...buildShortlistRecords([{}]), followUps },
    })
    freezeDeviceTime()

    await pressByRole('checkbox', 'Done: First')
    await pressByRole('checkbox', 'Done: Second')

    await act(() => account.sync.synchronize())
    expect(await readDueFollowUps(account.database, TEST_DATE, 'UTC')).toHaveLength(1)
  })

  it('leads to the Follow-ups screen', async () => {
    const followUps = Array.from({ length: 5 }, () => buildFollowUp({ dueDate: '2027-01-12' }))
    const app = await renderToday({ records: { ...buildShortlistRecords([{}]), followUps } })

    fireEvent.press(await screen.findByText('5 open'))

    expect(app.getCurrentRoute()?.name).toBe('FollowUps')
  })
})
