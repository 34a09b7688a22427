import { buildContactSuggestion } from '@test/builders'
import { pressButton } from '@test/pressButton'
import { renderScreen } from '@test/render'
import { screen, waitFor } from '@testing-library/react-native'

import { ContactSuggestionsScreen } from './ContactSuggestionsScreen'

function renderSuggestions(isOffline = false) {
  const records = { contactSuggestions: [buildContactSuggestion()] }
  return renderScreen(ContactSuggestionsScreen, { records, isOffline })
}

it('creates a contact with the name and email', async () => {
  const { server } = await renderSuggestions()

  await pressButton('Add Noor Haddad')

  await waitFor(() =>
    expect(server.getRecords('contacts')).toMatchObject([
      { name: 'Noor Haddad', email: 'noor@example.com' },
    ]),
  )
})

it('removes an added person from the list while offline', async () => {
  await renderSuggestions(true)

  await pressButton('Add Noor Haddad')

  expect(await screen.findByText('Nobody to add')).toBeOnTheScreen()
})

it('brings a dismissed person back with Undo', async () => {
  await renderSuggestions()
  await pressButton("Don't suggest Noor Haddad")
  await screen.findByText('Nobody to add')

  await pressButton('Undo')

  expect(await screen.findByText('Noor Haddad')).toBeOnTheScreen()
})
