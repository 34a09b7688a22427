import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import {
  buildContact,
  buildContactTag,
  buildDuplicatePair,
  buildTag,
  buildTouch,
} from '@test/builders'
import { buildPlanUsage } from '@test/buildPlanUsage'
import { addCleanup } from '@test/cleanups'
import { pressButton } from '@test/pressButton'
import { pressByRole } from '@test/pressByRole'
import { type RenderOptions, renderScreen } from '@test/render'
import { BackHandler, Dimensions, Platform } from 'react-native'

import { deleteTag } from '@/services/contacts/tags'

import { ContactsScreen } from './ContactsScreen'

const records = {
  contacts: [
    buildContact({ id: 'aisha', name: 'Aisha Rahman', tier: 'top', nextDueAt: '2027-01-21' }),
    buildContact({ id: 'ben', name: 'Ben Carter', company: 'Tidewater', nextDueAt: '2027-01-08' }),
  ],
  tags: [buildTag({ id: 'client', name: 'Client' })],
  contactTags: [buildContactTag({ contactId: 'ben', tagId: 'client' })],
  touches: [buildTouch({ contactId: 'aisha', note: 'Asked about pricing' })],
}

function renderContacts(options: RenderOptions = {}) {
  return renderScreen(ContactsScreen, { name: 'Contacts', records, ...options })
}

function searchFor(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search names, companies, notes'), text)
}

function listVisibleNames() {
  return screen.queryAllByText(/^(Aisha Rahman|Ben Carter)$/).map((text) => text.props.children)
}

async function selectAllContacts() {
  fireEvent(await screen.findByRole('button', { name: /^Ben Carter/ }), 'longPress')
  await pressButton('Select all')
  await screen.findByText('2 selected')
}

describe('without contacts', () => {
  it('offers Import', async () => {
    const { getCurrentRoute } = await renderContacts({ records: {} })
    expect(await screen.findByText('No contacts yet')).toBeOnTheScreen()
    await pressButton('Import')
    expect(getCurrentRoute()?.name).toBe('Sources')
  })

  it('shows a skeleton during the first sync', async () => {
    const { account } = await renderContacts({ records: {} })
    await screen.findByText('No contacts yet')
    act(() => account.sync.status.setState({ hasCompletedFirstSync: false }))
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen()
  })

  it('explains a first sync that cannot reach the server', async () => {
    const { account } = await renderContacts({ records: {}, isOffline: true })
    act(() => account.sync.status.setState({ hasCompletedFirstSync: false }))
    expect(await screen.findByText("Can't load your contacts")).toBeOnTheScreen()
  })
})

describe('the list', () => {
  it('shows when each contact is due', async () => {
    await renderContacts()
    expect(await screen.findByText('4 days overdue')).toBeOnTheScreen()
    expect(screen.getByText('in 9 days')).toBeOnTheScreen()
  })

  it('counts the contacts', async () => {
    await renderContacts()
    expect(await screen.findByText('2 people')).toBeOnTheScreen()
  })

  it('opens a contact', async () => {
    const { getCurrentRoute } = await renderContacts()
    await pressButton(/^Ben Carter/)
    expect(getCurrentRoute()).toMatchObject({ name: 'ContactDetail', params: { contactId: 'ben' } })
  })

  it('shows a contact that another device adds', async () => {
    const { server } = await renderContacts()
    server.putRecords({ contacts: [buildContact({ name: 'Cleo Marsh' })] })
    expect(await screen.findByText('Cleo Marsh')).toBeOnTheScreen()
  })

  it('reads beyond the first 50 contacts when the end of the list is near', async () => {
    const contacts = Array.from({ length: 70 }, () => buildContact())
    await renderContacts({ records: { contacts } })
    searchFor('maya')
    expect(await screen.findByText('70 matches')).toBeOnTheScreen()
  })

  it('recovers from a failed read with Retry', async () => {
    const { account } = await renderContacts()
    await screen.findByText('2 people')
    jest.spyOn(account.database, 'select').mockImplementationOnce(() => {
      throw new Error('database is locked')
    })
    searchFor('ben')
    await pressButton('Retry')
    expect(await screen.findByText('1 match')).toBeOnTheScreen()
  })

  it('shows the chosen contact beside the list in a wide window', async () => {
    const window = Dimensions.get('window')
    Dimensions.set({ window: { ...window, width: 1280 } })
    addCleanup(() => act(() => Dimensions.set({ window })))
    await renderContacts()
    await pressButton(/^Ben Carter/)
    expect(await screen.findByRole('heading', { name: 'Ben Carter' })).toBeOnTheScreen()
  })

  it('groups by due period when sorted by due date', async () => {
    await renderContacts()
    await pressButton('Sort by due date')
    expect(await screen.findByRole('heading', { name: 'Overdue' })).toBeOnTheScreen()
  })

  it('links to the duplicate review while pairs wait', async () => {
    const duplicatePairs = [buildDuplicatePair({ contactId: 'aisha', otherContactId: 'ben' })]
    const { getCurrentRoute } = await renderContacts({ records: { ...records, duplicatePairs } })
    await pressButton('Review duplicates')
    expect(getCurrentRoute()?.name).toBe('DuplicateReview')
  })

  it('links to the contacts that the free plan holds', async () => {
    const usage = buildPlanUsage({ contactCount: 50, heldCount: 12 })
    const { getCurrentRoute } = await renderContacts({
      user: { plan: 'free' },
      setUpServer: (server) => server.on('GET /billing/usage', () => usage),
    })
    await pressButton("Choose who's active")
    expect(getCurrentRoute()?.name).toBe('ActiveContacts')
  })
})

describe('search and filters', () => {
  it('continues a search without matches among the held contacts', async () => {
    const usage = buildPlanUsage({ contactCount: 50, heldCount: 12 })
    const { getCurrentRoute } = await renderContacts({
      user: { plan: 'free' },
      setUpServer: (server) => server.on('GET /billing/usage', () => usage),
    })
    fireEvent.changeText(await screen.findByLabelText('Search names, companies, notes'), 'Nina')
    await pressButton("Search who's waiting")
    expect(getCurrentRoute()).toMatchObject({ name: 'ActiveContacts', params: { query: 'Nina' } })
  })

  it('finds a note while offline', async () => {
    await renderContacts({ isOffline: true })
    searchFor('pricing')
    expect(await screen.findByText('Found in a note')).toBeOnTheScreen()
    expect(listVisibleNames()).toEqual(['Aisha Rahman'])
  })

  it('filters by tag', async () => {
    await renderContacts()
    await pressButton('Filter by tag')
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Client' }))
    await waitFor(() => expect(listVisibleNames()).toEqual(['Ben Carter']))
  })

  it('returns from no matches to everyone', async () => {
    await renderContacts()
    searchFor('nobody')
    await pressButton('Show everyone')
    await waitFor(() => expect(listVisibleNames()).toHaveLength(2))
  })
})

describe('selection', () => {
  it('sets the tier', async () => {
    const { server } = await renderContacts()
    await selectAllContacts()
    await pressButton('Set tier')
    fireEvent(await screen.findByTestId('picker-Tier'), 'valueChange', 'other', 2)
    await pressButton('Save tier')
    await waitFor(() =>
      expect(server.getRecords('contacts').map(({ tier }) => tier)).toEqual(['other', 'other']),
    )
  })

  it('adds a tag', async () => {
    const { server } = await renderContacts()
    await selectAllContacts()
    await pressButton('Set tag')
    await pressButton(/^Client/)
    await waitFor(() => expect(server.getRecords('contactTags')).toHaveLength(2))
  })

  it('deletes after confirmation', async () => {
    await renderContacts()
    await selectAllContacts()
    await pressButton('Delete')
    await pressButton('Yes, delete')
    expect(await screen.findByText('No contacts yet')).toBeOnTheScreen()
  })

  if (Platform.OS === 'android') {
    it('ends on the back button', async () => {
      const addListener = jest.spyOn(BackHandler, 'addEventListener')
      await renderContacts()
      await selectAllContacts()
      act(() => void addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }))
      expect(screen.queryByText('2 selected')).toBeNull()
    })
  }

  it('confirms a deletion that empties the list', async () => {
    await renderContacts()
    await selectAllContacts()
    await pressButton('Delete')
    await pressButton('Yes, delete')
    expect(await screen.findByText('2 contacts deleted')).toBeOnTheScreen()
  })
})

describe('filters that follow the data', () => {
  const bostonContact = buildContact({ id: 'cleo', name: 'Cleo Marsh', location: 'Boston, MA' })
  const locatedRecords = { ...records, contacts: [...records.contacts, bostonContact] }

  async function filterBy(chipName: string, optionName: string) {
    await pressButton(chipName)
    await pressByRole('checkbox', optionName)
    await pressButton('Show contacts')
    await screen.findByText('1 person')
  }

  it('filters by location, and shows it on the row', async () => {
    await renderContacts({ records: locatedRecords })
    await filterBy('Filter by location', 'Boston')
    expect(
      await screen.findByRole('button', { name: /^Cleo Marsh.*Boston, MA$/ }),
    ).toBeOnTheScreen()
  })

  it('shows everyone when the filtering tag is deleted', async () => {
    const { account } = await renderContacts()
    await filterBy('Filter by tag', 'Client')
    await act(() => deleteTag(account, 'client'))
    expect(await screen.findByText('2 people')).toBeOnTheScreen()
  })

  it('shows everyone when nobody is left in the filtering location', async () => {
    const { server } = await renderContacts({ records: locatedRecords })
    await filterBy('Filter by location', 'Boston')
    server.putRecords({ contacts: [{ ...bostonContact, location: 'Austin, TX' }] })
    expect(await screen.findByText('3 people')).toBeOnTheScreen()
  })
})

it('compares two selected contacts on Merge', async () => {
  await renderContacts()
  await selectAllContacts()
  await pressButton('Merge')
  expect(await screen.findByRole('radio', { name: /^Aisha Rahman/ })).toBeChecked()
})
