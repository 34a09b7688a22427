import {
  buildContact,
  buildFollowUp,
  buildSignal,
  buildSourceConnection,
  buildTouch,
} from '@test/builders'
import { buildErrorResponse } from '@test/fakes/fakeHttp'
import {
  buildShortlistRecords,
  getCardTexts,
  renderToday,
  serveShortlist,
} from '@test/today/renderToday'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

const MAYA_AND_BEN = [{ name: 'Maya Okafor' }, { name: 'Ben Carter' }]

describe('a shortlist', () => {
  it('shows a top contact last touched 8 days ago as 1 day overdue (acceptance check 2)', async () => {
    const contact = {
      tier: 'top',
      lastTouchAt: '2027-01-04T10:00:00.000Z',
      nextDueAt: '2027-01-11',
    } as const
    await renderToday({ records: buildShortlistRecords([contact]) })

    expect(await screen.findByText('1 day overdue')).toBeOnTheScreen()
    expect(screen.getByText('Top · weekly')).toBeOnTheScreen()
  })

  it.each([
    [{ lastTouchAt: '2027-01-04T10:00:00.000Z' }, 'Last in touch on 4 Jan'],
    [{ connectedOn: '2019-03-05' }, 'Connected on 5 Mar 2019'],
  ])('describes %j on a card without a signal or note', async (contact, expectedText) => {
    await renderToday({ records: buildShortlistRecords([contact]) })

    expect(await screen.findByText(expectedText)).toBeOnTheScreen()
  })

  it('shows the 6 ranked cards of 12 due contacts, in order (acceptance check 3)', async () => {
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
      /Warm · Tide.*Due in 4 days.*Joined Tide.*Hiring two designers/,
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
  it('lists open follow-ups that are overdue or due within 2 days', async () => {
    const followUps = [
      buildFollowUp({ text: 'Task overdue', dueDate: '2027-01-02' }),
      buildFollowUp({ text: 'Task in 2 days', dueDate: '2027-01-14' }),
      buildFollowUp({ text: 'Task in 3 days', dueDate: '2027-01-15' }),
      buildFollowUp({ text: 'Task done', dueDate: '2027-01-12', done: true }),
      buildFollowUp({ text: 'Task without a date' }),
    ]
    await renderToday({ records: { ...buildShortlistRecords([{}]), followUps } })

    const texts = (await screen.findAllByText(/^Task/)).map((element) => element.props.children)
    expect(texts).toEqual(['Task overdue', 'Task in 2 days'])
  })

  it('shows more than 3 follow-ups on request', async () => {
    const followUps = Array.from({ length: 5 }, () => buildFollowUp({ dueDate: '2027-01-12' }))
    await renderToday({ records: { ...buildShortlistRecords([{}]), followUps } })

    fireEvent.press(await screen.findByRole('button', { name: 'Show all 5' }))

    expect(screen.getAllByText('Send the proposal')).toHaveLength(5)
  })
})
