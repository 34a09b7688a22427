import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { buildContact, buildContactTag, buildTag } from '@test/builders'
import { addCleanup } from '@test/cleanups'
import { pressButton } from '@test/pressButton'
import { pressByRole } from '@test/pressByRole'
import { type RenderOptions, renderScreen } from '@test/render'
import { Dimensions } from 'react-native'

import { getRowHeight } from '@/components/contacts/table/columns'
import { deleteContacts } from '@/services/contacts/bulkEdits'

import { ContactsScreen } from './ContactsScreen'

const records = {
  contacts: [
    buildContact({ id: 'aisha', name: 'Aisha Rahman', company: 'Zunft', tier: 'top' }),
    buildContact({ id: 'ben', name: 'Ben Carter', lastTouchAt: '2027-01-11T09:00:00.000Z' }),
    buildContact({ id: 'cleo', name: 'Cleo Marsh', company: 'Ärzte', nextDueAt: '2025-02-03' }),
  ],
  tags: [buildTag({ id: 'client', name: 'Client' })],
  contactTags: [buildContactTag({ contactId: 'ben', tagId: 'client' })],
}

const manyContacts = Array.from({ length: 300 }, (_, index) =>
  buildContact({ name: `Person ${String(index).padStart(3, '0')}` }),
)

function resizeWindow(width: number) {
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), width } }))
}

function searchContacts(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search names, companies, notes'), text)
}

async function renderTable(options: RenderOptions = {}) {
  const window = Dimensions.get('window')
  Dimensions.set({ window: { ...window, width: 1280, height: 800, fontScale: 1 } })
  addCleanup(() => act(() => Dimensions.set({ window })))
  const result = await renderScreen(ContactsScreen, { name: 'Contacts', records, ...options })
  await screen.findByRole('button', { name: 'Company' })
  return result
}

function listFirstNames() {
  const names = screen.queryAllByText(/^(Aisha|Ben|Cleo) \w+$/)
  return names.map((text) => text.props.children.split(' ')[0])
}

function scrollToRow(rowIndex: number) {
  const contentOffset = { y: rowIndex * getRowHeight(1) }
  fireEvent.scroll(screen.getByLabelText('Contacts'), { nativeEvent: { contentOffset } })
}

async function shiftClick(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }), { nativeEvent: { shiftKey: true } })
}

describe('rows', () => {
  it('sorts by the pressed column', async () => {
    await renderTable()
    await pressButton('Company')
    await waitFor(() => expect(listFirstNames()).toEqual(['Cleo', 'Aisha', 'Ben']))
  })

  it('reverses the order on a second press', async () => {
    await renderTable()
    await pressButton('Name')
    await waitFor(() => expect(listFirstNames()).toEqual(['Cleo', 'Ben', 'Aisha']))
  })

  it('shows the date of the last touch', async () => {
    await renderTable()
    expect(screen.getByText('Yesterday')).toBeOnTheScreen()
  })

  it('names the month of a due date that is long past', async () => {
    await renderTable()
    expect(screen.getByText('Since Feb 2025')).toBeOnTheScreen()
  })

  it('renders only the rows around the scroll position', async () => {
    await renderTable({ records: { contacts: manyContacts } })
    scrollToRow(200)
    expect(await screen.findByText('Person 200')).toBeOnTheScreen()
    expect(screen.queryByText('Person 000')).toBeNull()
  })

  it('counts every match of a search', async () => {
    await renderTable({ records: { contacts: manyContacts } })
    searchContacts('person')
    expect(await screen.findByText('300 matches')).toBeOnTheScreen()
  })

  it('shows the first matches of a search that starts while scrolled', async () => {
    await renderTable({ records: { contacts: manyContacts } })
    scrollToRow(200)
    await screen.findByText('Person 200')
    searchContacts('007')
    expect(await screen.findByText('Person 007')).toBeOnTheScreen()
  })

  it('closes the side panel', async () => {
    await renderTable()
    await pressButton('Ben Carter')
    await screen.findByRole('heading', { name: 'Ben Carter' })
    await pressButton('Close contact')
    expect(screen.queryByRole('heading', { name: 'Ben Carter' })).toBeNull()
  })
})

describe('editing in place', () => {
  it('changes the tier', async () => {
    await renderTable()
    await pressButton('Top. Change the tier of Aisha Rahman')
    await pressByRole('radio', 'Warm')
    expect(await screen.findByLabelText('Warm. Change the tier of Aisha Rahman')).toBeOnTheScreen()
  })

  it('undoes a change of tier', async () => {
    await renderTable()
    await pressButton('Top. Change the tier of Aisha Rahman')
    await pressByRole('radio', 'Warm')
    await screen.findByLabelText('Warm. Change the tier of Aisha Rahman')
    await pressButton('Undo')
    expect(await screen.findByLabelText('Top. Change the tier of Aisha Rahman')).toBeOnTheScreen()
  })

  it('removes a tag', async () => {
    await renderTable()
    await pressButton('Client. Change the tags of Ben Carter')
    await pressByRole('checkbox', 'Client')
    await screen.findByRole('checkbox', { name: 'Client', checked: false })
    await pressButton('Close')
    expect(await screen.findByLabelText('No tags. Change the tags of Ben Carter')).toBeOnTheScreen()
  })

  it('undoes the removal of a tag', async () => {
    await renderTable()
    await pressButton('Client. Change the tags of Ben Carter')
    await pressByRole('checkbox', 'Client')
    await screen.findByRole('checkbox', { name: 'Client', checked: false })
    await pressButton('Close')
    await pressButton('Undo')
    expect(await screen.findByLabelText('Client. Change the tags of Ben Carter')).toBeOnTheScreen()
  })

  it('assigns a tag that is pressed while the previous one saves', async () => {
    const tags = [...records.tags, buildTag({ id: 'lead', name: 'Lead' })]
    await renderTable({ records: { ...records, tags } })
    await pressButton('No tags. Change the tags of Cleo Marsh')
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Client' }))
    fireEvent.press(screen.getByRole('checkbox', { name: 'Lead' }))
    expect(await screen.findByRole('checkbox', { name: 'Lead', checked: true })).toBeChecked()
  })

  it('creates a tag and assigns it', async () => {
    await renderTable()
    await pressButton('No tags. Change the tags of Cleo Marsh')
    fireEvent.changeText(screen.getByLabelText('Find or create a tag'), 'Book club')
    await pressButton('Create "Book club"')
    expect(await screen.findByRole('checkbox', { name: 'Book club', checked: true })).toBeChecked()
  })
})

describe('selecting', () => {
  it('selects the range between a click and a shift-click', async () => {
    await renderTable()
    await pressByRole('checkbox', 'Select Aisha Rahman')
    await shiftClick('Cleo Marsh')
    expect(await screen.findByText('3 selected')).toBeOnTheScreen()
  })

  it('shrinks the range on a nearer shift-click', async () => {
    await renderTable()
    await pressByRole('checkbox', 'Select Aisha Rahman')
    await shiftClick('Cleo Marsh')
    await screen.findByText('3 selected')
    await shiftClick('Ben Carter')
    expect(await screen.findByText('2 selected')).toBeOnTheScreen()
  })

  it('includes the rows of a range that were never on screen', async () => {
    await renderTable({ records: { contacts: manyContacts } })
    await pressByRole('checkbox', 'Select Person 001')
    scrollToRow(200)
    await shiftClick('Person 200')
    expect(await screen.findByText('200 selected')).toBeOnTheScreen()
  })

  it('shows the first rows when Undo refills a table that was scrolled', async () => {
    await renderTable({ records: { contacts: manyContacts } })
    scrollToRow(200)
    await pressByRole('checkbox', 'Select all contacts')
    await pressButton('Archive')
    await screen.findByText('Everyone is archived')
    await pressButton('Undo')
    expect(await screen.findByText('Person 000')).toBeOnTheScreen()
  })

  it('applies a bulk action to all contacts', async () => {
    await renderTable()
    await pressByRole('checkbox', 'Select all contacts')
    await pressButton('Archive')
    expect(await screen.findByText('3 contacts archived')).toBeOnTheScreen()
  })
})

describe('a selection that the rows no longer match', () => {
  async function renderSelection() {
    const result = await renderTable()
    await pressByRole('checkbox', 'Select all contacts')
    await screen.findByText('3 selected')
    return result
  }

  it('drops a contact that is deleted', async () => {
    const { account } = await renderSelection()
    await act(() => deleteContacts(account, ['ben']))
    expect(await screen.findByText('2 selected')).toBeOnTheScreen()
  })

  it('counts the hidden contacts before it deletes them', async () => {
    await renderSelection()
    searchContacts('cleo')
    await screen.findByText('2 hidden by your search or filters')
    await pressButton('Delete')
    expect(
      await screen.findByText('Delete 3 contacts (2 hidden by your search or filters)?'),
    ).toBeOnTheScreen()
  })

  it('archives active contacts while the Archived filter is on', async () => {
    await renderSelection()
    await pressByRole('checkbox', 'Archived')
    await screen.findByText('3 hidden by your search or filters')
    await pressButton('Archive')
    expect(await screen.findByText('3 contacts archived')).toBeOnTheScreen()
  })
})

describe('a window that becomes too narrow for the table', () => {
  it('keeps the selection', async () => {
    await renderTable()
    await pressByRole('checkbox', 'Select Ben Carter')
    resizeWindow(700)
    expect(await screen.findByText('1 selected')).toBeOnTheScreen()
  })

  it("keeps the side panel's open form", async () => {
    await renderTable()
    await pressButton('Ben Carter')
    await pressButton('Add a follow-up')
    fireEvent.changeText(await screen.findByLabelText('What to do'), 'Send the')
    resizeWindow(700)
    expect(await screen.findByDisplayValue('Send the')).toBeOnTheScreen()
  })

  it('shows the list once the open sheet has closed', async () => {
    await renderTable()
    await pressButton('Saved filters')
    await screen.findByText('No saved filters yet')
    resizeWindow(700)
    await pressButton('Close')
    await waitFor(() => expect(screen.queryByText('No saved filters yet')).toBeNull())
    expect(screen.queryByRole('button', { name: 'Company' })).toBeNull()
  })
})
