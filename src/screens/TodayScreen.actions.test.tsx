import { TEST_DATE } from '@test/builders'
import { freezeDeviceTime } from '@test/freezeDeviceTime'
import { pressButton } from '@test/pressButton'
import { buildShortlistRecords, getCardTexts, renderToday } from '@test/today/renderToday'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { eq } from 'drizzle-orm'

import { DateField } from '@/components/shared/fields/DateField'
import { shortlistItems } from '@/services/database/tables'
import { readRecord } from '@/services/sync/recordRows'

const buildRecords = () =>
  buildShortlistRecords([{ name: 'Maya Okafor', tier: 'warm' }, { name: 'Ben Carter' }])

async function markContacted() {
  await pressButton('Mark contacted')
  await pressButton('Save touch')
  await screen.findByText(/^1 of \d done$/)
}

function swipeFirstCard(direction: 'left' | 'right') {
  fireEvent(screen.getAllByTestId('shortlist-card')[0]!, 'swipeableWillOpen', direction)
}

describe('Mark contacted', () => {
  it('logs a touch, moves the due date 30 days on and ticks the card', async () => {
    const { account } = await renderToday({ records: buildRecords(), isOffline: true })

    await markContacted()

    expect(screen.getByText('Contacted · next on 11 Feb')).toBeOnTheScreen()
    expect(screen.getByText('1 of 2 done')).toBeOnTheScreen()
    expect(await readRecord(account.database, 'contacts', 'contact-1')).toMatchObject({
      lastTouchAt: '2027-01-12T15:00:00.000Z',
      nextDueAt: '2027-02-11',
    })
  })

  it('sends a touch logged offline after reconnecting', async () => {
    const { account, server } = await renderToday({ records: buildRecords(), isOffline: true })
    await markContacted()

    server.isReachable = true
    await act(() => account.sync.synchronize())

    expect(server.getRecords('touches')).toMatchObject([
      { contactId: 'contact-1', channel: 'email' },
    ])
  })

  it('ticks the card for a touch dated yesterday', async () => {
    await renderToday({ records: buildRecords(), isOffline: true })
    await pressButton('Mark contacted')

    fireEvent(screen.UNSAFE_getByType(DateField), 'change', '2027-01-11')
    await pressButton('Save touch')

    expect(await screen.findByText('Contacted · next on 10 Feb')).toBeOnTheScreen()
  })

  it('plays haptic feedback', async () => {
    const { services } = await renderToday({ records: buildRecords() })

    await markContacted()

    expect(services.playSuccessHaptic).toHaveBeenCalledTimes(1)
  })

  it('reopens the card on Undo', async () => {
    await renderToday({ records: buildRecords(), isOffline: true })
    await markContacted()

    await pressButton('Undo')

    expect(await screen.findByText('0 of 2 done')).toBeOnTheScreen()
  })

  it('finishes the list with its last card', async () => {
    await renderToday({ records: buildShortlistRecords([{}]) })

    await markContacted()

    expect(
      screen.getByText('You reached 1 person. Your next list comes tomorrow at 8 am.'),
    ).toBeOnTheScreen()
  })

  it('opens on a swipe to the right', async () => {
    await renderToday({ records: buildRecords() })
    await screen.findByText('Maya Okafor')

    swipeFirstCard('right')

    expect(await screen.findByRole('button', { name: 'Save touch' })).toBeOnTheScreen()
  })
})

describe('Snooze', () => {
  it.each([
    [1, 0, '2027-01-13'],
    [3, 1, '2027-01-15'],
    [7, 2, '2027-01-19'],
  ])('edits only the item when snoozing for %i days', async (dayCount, index, snoozedUntil) => {
    const { server } = await renderToday({ records: buildRecords() })
    await pressButton('Snooze')

    fireEvent(screen.getByTestId('picker-Snooze for'), 'valueChange', dayCount, index)
    await pressButton(/^Snooze until/)

    await waitFor(() =>
      expect(server.receivedEdits).toMatchObject([
        { collection: 'shortlistItems', record: { id: 'item-1', state: 'snoozed', snoozedUntil } },
      ]),
    )
  })

  it('snoozes until a chosen date', async () => {
    const { server } = await renderToday({ records: buildRecords() })
    await pressButton('Snooze')

    fireEvent(screen.getByTestId('picker-Snooze for'), 'valueChange', 'custom', 3)
    fireEvent(screen.UNSAFE_getByType(DateField), 'change', '2027-04-01')
    await pressButton('Snooze until Thu 1 Apr')

    await waitFor(() =>
      expect(server.receivedEdits).toMatchObject([{ record: { snoozedUntil: '2027-04-01' } }]),
    )
  })

  it('starts at 1 day for the next contact', async () => {
    await renderToday({ records: buildRecords() })
    await pressButton('Snooze')
    fireEvent(screen.getByTestId('picker-Snooze for'), 'valueChange', 7, 2)
    await pressButton(/^Snooze until/)
    await screen.findByText('1 person to go')

    await pressButton('Snooze')

    expect(screen.getByRole('button', { name: 'Snooze until Wed 13 Jan' })).toBeOnTheScreen()
  })

  it('puts a snoozed contact back on the list', async () => {
    await renderToday({ records: buildRecords() })
    await pressButton('Snooze')
    await pressButton(/^Snooze until/)

    await pressButton('1 snoozed')
    await pressButton('Put back Maya Okafor')

    expect(await screen.findByText('2 people to go')).toBeOnTheScreen()
  })

  it('opens on a swipe to the left', async () => {
    await renderToday({ records: buildRecords() })
    await screen.findByText('Maya Okafor')

    swipeFirstCard('left')

    expect(await screen.findByText('Snooze Maya')).toBeOnTheScreen()
  })
})

describe('Skip', () => {
  it('removes the card', async () => {
    await renderToday({ records: buildRecords() })

    await pressButton('Skip')

    await screen.findByText('1 person to go')
    expect(screen.queryByText('Maya Okafor')).toBeNull()
  })

  it.each([
    [250, 1],
    [600, 2],
  ])('pressed again on the next card after %i ms skips %i', async (intervalMs, expectedCount) => {
    const { account } = await renderToday({ records: buildRecords(), isOffline: true })
    const advanceTime = freezeDeviceTime()
    await pressButton('Skip')
    await screen.findByText('1 person to go')

    advanceTime(intervalMs)
    await pressButton('Skip')

    await act(() => account.records.write([]))
    expect(await account.database.$count(shortlistItems, eq(shortlistItems.state, 'skipped'))).toBe(
      expectedCount,
    )
  })

  it('puts a skipped contact back from the collapsed row', async () => {
    await renderToday({ records: buildRecords(), isOffline: true })
    await pressButton('Skip')

    await pressButton('1 skipped')
    await pressButton('Put back Maya Okafor')

    expect(await screen.findByText('2 people to go')).toBeOnTheScreen()
  })

  it('leaves an item done when its card has not reloaded yet', async () => {
    const { account } = await renderToday({ records: buildRecords(), isOffline: true })
    await screen.findByText('2 people to go')
    await account.database.update(shortlistItems).set({ state: 'done' })

    await pressButton('Skip')

    // Writes run in order, so an empty one waits for any that the press started.
    await act(() => account.records.write([]))
    expect(await readRecord(account.database, 'shortlistItems', 'item-1')).toMatchObject({
      state: 'done',
    })
  })

  it('restores the card to its rank on Undo', async () => {
    await renderToday({ records: buildRecords() })
    await pressButton('Skip')
    await screen.findByText('1 person to go')

    await pressButton('Undo')

    await screen.findByText('2 people to go')
    expect(getCardTexts(/Okafor|Carter/)).toEqual(['Maya Okafor', 'Ben Carter'])
  })

  it('expands the card after the skipped one', async () => {
    const { getCurrentRoute } = await renderToday({
      records: buildShortlistRecords([{}, { name: 'Ben Carter' }, {}]),
    })
    fireEvent.press(await screen.findByText('Ben Carter'))
    await pressButton('Skip')
    await screen.findByText('2 people to go')

    await pressButton('Draft a message')

    expect(getCurrentRoute()?.params).toMatchObject({ contactId: 'contact-3' })
  })
})

describe('Rebuild', () => {
  it('shows the cards that the server chose', async () => {
    const { contacts, shortlists, shortlistItems: items } = buildRecords()
    const { server } = await renderToday({
      records: { contacts, shortlists, shortlistItems: items.slice(0, 1) },
    })
    server.on('POST /shortlists/today/rebuild', () => {
      server.putRecords({ shortlistItems: items })
      return { date: TEST_DATE, items }
    })

    await pressButton('Rebuild list')

    expect(await screen.findByText('List rebuilt with 1 new person')).toBeOnTheScreen()
    expect(await screen.findByText('Ben Carter')).toBeOnTheScreen()
  })

  it('is disabled offline', async () => {
    await renderToday({ records: buildRecords(), isOffline: true })

    expect(await screen.findByRole('button', { name: 'Rebuild list' })).toBeDisabled()
  })
})

it('archives a contact that is not relevant offline, and returns its card on Undo', async () => {
  await renderToday({ records: buildRecords(), isOffline: true })
  await pressButton('Not relevant')
  await waitFor(() => expect(getCardTexts(/Maya Okafor|Ben Carter/)).toEqual(['Ben Carter']))

  await pressButton('Undo')

  await waitFor(() =>
    expect(getCardTexts(/Maya Okafor|Ben Carter/)).toEqual(['Maya Okafor', 'Ben Carter']),
  )
})
