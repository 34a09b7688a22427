import { buildContact } from '@test/builders'
import { pressButton } from '@test/pressButton'
import { pressByRole } from '@test/pressByRole'
import { renderScreen } from '@test/render'
import { fireEvent, screen } from '@testing-library/react-native'

import { ContactsScreen } from './ContactsScreen'

const MAYA = buildContact({ id: 'contact-1', name: 'Maya Chen' })
const PIZZA = buildContact({ id: 'contact-2', name: 'Pizza Place', isArchived: true })

function renderContacts(contacts = [MAYA, PIZZA]) {
  return renderScreen(ContactsScreen, { name: 'Contacts', records: { contacts }, isOffline: true })
}

it('lists archived contacts only under the filter', async () => {
  await renderContacts()
  await screen.findByText('Maya Chen')
  expect(screen.queryByText('Pizza Place')).toBeNull()

  await pressByRole('checkbox', 'Archived')

  await screen.findByText('Pizza Place')
  expect(screen.queryByText('Maya Chen')).toBeNull()
})

it('leads from a search with no match to the archived matches', async () => {
  await renderContacts()
  fireEvent.changeText(await screen.findByLabelText('Search names, companies, notes'), 'pizza')

  await pressButton('Show archived matches')

  expect(await screen.findByText('Pizza Place')).toBeOnTheScreen()
})

it('leads to the archive when everyone is archived', async () => {
  await renderContacts([PIZZA])

  await pressButton('Show archived')

  expect(await screen.findByText('Pizza Place')).toBeOnTheScreen()
})

it('archives a selection offline, and restores it on Undo', async () => {
  await renderContacts()
  fireEvent(await screen.findByText('Maya Chen'), 'longPress')
  await pressButton('Archive')
  await screen.findByText('Everyone is archived')

  await pressButton('Undo')

  expect(await screen.findByText('Maya Chen')).toBeOnTheScreen()
})

it('unarchives a selection under the filter', async () => {
  await renderContacts()
  await pressByRole('checkbox', 'Archived')
  fireEvent(await screen.findByText('Pizza Place'), 'longPress')

  await pressButton('Unarchive')

  expect(await screen.findByText('Nobody is archived')).toBeOnTheScreen()
})
