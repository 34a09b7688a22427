import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { buildContact, buildContactTag, buildSavedFilter, buildTag } from '@test/builders'
import { pressButton } from '@test/pressButton'
import { pressByRole } from '@test/pressByRole'
import { renderScreen } from '@test/render'

import { MAX_SAVED_FILTER_COUNT } from '@/services/contacts/savedFilters'
import { deleteTag } from '@/services/contacts/tags'
import { savedFilters } from '@/services/database/tables'
import type { SavedFilter } from '@/types/contacts'

import { ContactsScreen } from './ContactsScreen'

const records = {
  contacts: [
    buildContact({ id: 'aisha', name: 'Aisha Rahman', tier: 'top' }),
    buildContact({ id: 'ben', name: 'Ben Carter', tier: 'warm' }),
    buildContact({ id: 'cleo', name: 'Cleo Marsh', tier: 'other' }),
  ],
  tags: [buildTag({ id: 'client', name: 'Client' }), buildTag({ id: 'lead', name: 'Lead' })],
  contactTags: [
    buildContactTag({ contactId: 'ben', tagId: 'client' }),
    buildContactTag({ contactId: 'cleo', tagId: 'lead' }),
  ],
}

async function renderContacts(filters: Partial<SavedFilter>[]) {
  const result = await renderScreen(ContactsScreen, {
    name: 'Contacts',
    records: { ...records, savedFilters: filters.map(buildSavedFilter) },
    isOffline: true,
  })
  await screen.findByText('3 people')
  return { ...result, readFilters: () => result.account.database.select().from(savedFilters) }
}

async function applyFilter(name: string) {
  await pressButton(/^Saved filters/)
  await pressButton(new RegExp(`^Show ${name}:`))
}

async function filterByTier(tierLabel: string) {
  await pressButton(/^Filter by tier/)
  await pressByRole('checkbox', tierLabel)
  await pressButton('Show contacts')
}

async function submitName(name: string) {
  fireEvent.changeText(await screen.findByLabelText('Filter name'), name)
  await pressButton('Save filter')
}

it('saves the search text and the filters', async () => {
  const { readFilters } = await renderContacts([])
  fireEvent.changeText(screen.getByLabelText('Search names, companies, notes'), 'aisha ')
  await filterByTier('Top')
  await pressButton('Saved filters')
  await pressButton('Save this filter')
  await submitName('Best')
  await screen.findByLabelText('Saved filters: Best')
  expect(await readFilters()).toMatchObject([{ name: 'Best', searchText: 'aisha', tiers: ['top'] }])
})

it('offers no save while nothing is filtered', async () => {
  await renderContacts([])
  await pressButton('Saved filters')
  await screen.findByText('No saved filters yet')
  expect(screen.queryByRole('button', { name: 'Save this filter' })).toBeNull()
})

it('applies a saved filter', async () => {
  await renderContacts([{ name: 'Key people', tiers: ['top', 'warm'] }])
  await applyFilter('Key people')
  expect(await screen.findByText('2 people')).toBeOnTheScreen()
})

it('clears the search text of a saved filter on All', async () => {
  await renderContacts([{ name: 'Bens', searchText: 'ben' }])
  await applyFilter('Bens')
  await screen.findByText('1 match')
  await pressButton('Show all contacts')
  expect(await screen.findByText('3 people')).toBeOnTheScreen()
})

it('updates a saved filter that was edited', async () => {
  const { readFilters } = await renderContacts([{ name: 'Best', tiers: ['top'] }])
  await applyFilter('Best')
  await filterByTier('Warm')
  await pressButton('Saved filters: Best (edited)')
  await pressButton('Update Best')
  await screen.findByText('Best updated')
  expect(await readFilters()).toMatchObject([{ tiers: ['top', 'warm'] }])
})

it('renames a saved filter and keeps its criteria', async () => {
  const { readFilters } = await renderContacts([{ name: 'Best', tiers: ['top'] }])
  await pressButton('Saved filters')
  await pressButton('Rename Best')
  await submitName('VIP')
  await waitFor(async () =>
    expect(await readFilters()).toMatchObject([{ name: 'VIP', tiers: ['top'] }]),
  )
})

it('refuses the name of another saved filter', async () => {
  await renderContacts([{ name: 'Best' }, { name: 'Rest' }])
  await pressButton('Saved filters')
  await pressButton('Rename Rest')
  await submitName('best')
  expect(await screen.findByText('You already have a filter with this name')).toBeOnTheScreen()
})

it('deletes a saved filter after a confirmation', async () => {
  await renderContacts([{ name: 'Best', tiers: ['top'] }])
  await pressButton('Saved filters')
  await pressButton('Delete Best')
  await pressButton('Delete filter')
  expect(await screen.findByText('No saved filters yet')).toBeOnTheScreen()
})

it('states the limit in place of Save', async () => {
  await renderContacts(
    Array.from({ length: MAX_SAVED_FILTER_COUNT }, (_, index) => ({ name: `Filter ${index}` })),
  )
  await filterByTier('Top')
  await pressButton('Saved filters')
  expect(await screen.findByText(/^You can keep 50 filters/)).toBeOnTheScreen()
})

describe('with a value that has ceased to exist', () => {
  it('lists nobody when its only tag is deleted', async () => {
    const { account } = await renderContacts([{ name: 'Clients', tagIds: ['client'] }])
    await applyFilter('Clients')
    await screen.findByText('1 person')
    await act(() => deleteTag(account, 'client'))
    expect(await screen.findByText("This filter's tag was deleted")).toBeOnTheScreen()
  })

  it('keeps filtering by its other tags', async () => {
    await renderContacts([{ name: 'Pipeline', tagIds: ['deleted', 'lead'] }])
    await applyFilter('Pipeline')
    expect(await screen.findByText('1 person')).toBeOnTheScreen()
  })

  it('names the deleted tag in its description', async () => {
    await renderContacts([{ name: 'Pipeline', tagIds: ['deleted', 'lead'] }])
    await pressButton('Saved filters')
    expect(await screen.findByText('Lead or Deleted tag')).toBeOnTheScreen()
  })

  it('lists nobody for a location that no contact has', async () => {
    await renderContacts([{ name: 'Trip', locationKeys: ['new york'] }])
    await applyFilter('Trip')
    await screen.findByLabelText('Filter by location: New York')
    expect(await screen.findByText('Nobody matches')).toBeOnTheScreen()
  })
})

it('treats a search after an emptied saved search as a new filter', async () => {
  await renderContacts([{ name: 'Bens', searchText: 'ben' }])
  await applyFilter('Bens')
  await screen.findByText('1 match')
  const searchField = screen.getByLabelText('Search names, companies, notes')

  fireEvent.changeText(searchField, '')
  fireEvent.changeText(searchField, 'cleo')

  await screen.findByText('Cleo Marsh')
  expect(screen.getByRole('button', { name: 'Saved filters' })).toBeOnTheScreen()
})
