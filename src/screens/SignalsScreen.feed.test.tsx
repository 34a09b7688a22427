import { buildContact, buildSignal } from '@test/builders'
import { freezeDeviceTime } from '@test/freezeDeviceTime'
import { pressButton } from '@test/pressButton'
import { pressByRole } from '@test/pressByRole'
import { renderScreen } from '@test/render'
import { act, screen, waitFor } from '@testing-library/react-native'

import { SignalsScreen } from '@/screens/SignalsScreen'
import { countUnreadSignals } from '@/services/signals/signals'

const contacts = [
  buildContact({ id: 'abe', name: 'Abe Client', tier: 'other', relevance: 0 }),
  buildContact({ id: 'eve', name: 'Eve Client', tier: 'other', relevance: 50 }),
  buildContact({ id: 'zoe', name: 'Zoe Client', tier: 'top', relevance: 0 }),
]
const signals = [
  buildSignal({ contactId: 'abe' }),
  buildSignal({ contactId: 'eve', type: 'milestone', detectedAt: '2027-01-10T08:00:00.000Z' }),
  buildSignal({ contactId: 'zoe', detectedAt: '2027-01-02T08:00:00.000Z' }),
]

async function renderFeed() {
  const device = await renderScreen(SignalsScreen, {
    name: 'Signals',
    records: { contacts, signals },
    isOffline: true,
  })
  await screen.findByText('3 new')
  return device
}

function expectNames(expectedNames: string[]) {
  const getNames = () => screen.queryAllByText(/^\w+ Client$/).map(({ props }) => props.children)
  return waitFor(() => expect(getNames()).toEqual(expectedNames))
}

async function filterBy(filterName: string, option: string) {
  await pressButton(`Filter by ${filterName}`)
  await pressByRole('checkbox', option)
  await pressButton('Show signals')
}

it('orders signals by tier, then relevance, before their date', async () => {
  await renderFeed()

  await expectNames(['Zoe Client', 'Eve Client', 'Abe Client'])
})

it.each([
  ['tier', 'Top', 'Zoe Client'],
  ['type', 'Milestone', 'Eve Client'],
])('filters by %s', async (filterName, option, expectedName) => {
  await renderFeed()

  await filterBy(filterName, option)

  await expectNames([expectedName])
})

it('offers to clear filters that match nothing', async () => {
  await renderFeed()
  await filterBy('tier', 'Warm')

  await pressButton('Clear filters')

  await expectNames(['Zoe Client', 'Eve Client', 'Abe Client'])
})

it('marks only the filtered signals read', async () => {
  await renderFeed()
  await filterBy('tier', 'Top')

  await pressButton('Mark all read')

  expect(await screen.findByText('2 new')).toBeOnTheScreen()
})

it('dismisses the ticked signals', async () => {
  await renderFeed()
  await pressButton('Select')
  await pressByRole('checkbox', /^Abe Client/)

  await pressButton('Dismiss 1 signal')

  await screen.findByText('2 new')
  expect(screen.queryByText('Abe Client')).toBeNull()
})

it('dismisses all that a filter matches, and restores them with one Undo', async () => {
  await renderFeed()
  await filterBy('tier', 'Other')
  await pressButton('Select')
  await pressButton('Select all')
  await pressButton('Dismiss 2 signals')
  await screen.findByText('1 new')

  await pressButton('Undo')

  expect(await screen.findByText('3 new')).toBeOnTheScreen()
})

it('dismisses one signal on a double tap', async () => {
  const { account } = await renderFeed()
  freezeDeviceTime()

  await pressButton('Dismiss signal about Zoe Client')
  await pressButton('Dismiss signal about Eve Client')

  await act(() => account.records.write([]))
  expect(await countUnreadSignals(account.database)).toBe(2)
})
