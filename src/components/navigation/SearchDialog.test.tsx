import { buildContact } from '@test/builders'
import { renderComponent } from '@test/render'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { SearchDialog } from './SearchDialog'

const contacts = [
  buildContact({ id: 'anders', name: 'Anders Holm' }),
  buildContact({ id: 'anita', name: 'Anita Souza' }),
  buildContact({ id: 'ben', name: 'Ben Carter' }),
]

async function searchContacts(searchText: string) {
  const result = await renderComponent(<SearchDialog isVisible onClose={jest.fn()} />, {
    records: { contacts },
  })
  await screen.findByText('Ben Carter')
  const field = screen.getByLabelText('Search names, companies, notes')
  fireEvent.changeText(field, searchText)
  await waitFor(() => expect(screen.queryByText('Ben Carter')).toBeNull())
  return { ...result, field }
}

it('opens the result chosen with the arrow keys', async () => {
  const { field, getCurrentRoute } = await searchContacts('an')

  fireEvent(field, 'keyPress', { nativeEvent: { key: 'ArrowDown' }, preventDefault: jest.fn() })
  fireEvent(field, 'submitEditing')

  expect(getCurrentRoute()).toMatchObject({ name: 'ContactDetail', params: { contactId: 'anita' } })
})

it('says when nobody matches', async () => {
  await searchContacts('zed')

  expect(screen.getByText('Nobody matches "zed".')).toBeOnTheScreen()
})
