import { buildContact, buildFollowUp, buildTag, buildTouch, TEST_TIME } from '@test/builders'
import { pressButton } from '@test/pressButton'
import { pressByRole } from '@test/pressByRole'
import { renderComponent, renderScreen } from '@test/render'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { TagFormSheet } from '@/components/tags/TagFormSheet'
import { ContactDetailScreen } from '@/screens/ContactDetailScreen'

const contact = buildContact({ id: 'contact-1', name: 'Maya Chen' })
const touch = buildTouch({ id: 'touch-1', contactId: 'contact-1', channel: 'email', note: 'Old' })
const followUp = buildFollowUp({ contactId: 'contact-1', text: 'Send deck', dueDate: '2027-03-01' })

function renderContact() {
  return renderScreen(ContactDetailScreen, {
    params: { contactId: 'contact-1' },
    records: { contacts: [contact], touches: [touch], followUps: [followUp] },
  })
}

async function typeInto(label: string, text: string) {
  const field = await screen.findByLabelText(label)
  await act(async () => fireEvent.changeText(field, text))
}

describe('changed fields', () => {
  it('keeps a note that another device edits while the channel is being changed', async () => {
    const { server, account } = await renderContact()
    await pressButton(/^Email/)
    server.putRecords({ touches: [{ ...touch, note: 'From the phone' }] })
    await act(account.sync.synchronize)

    await pressByRole('radio', 'Call')
    await pressButton('Save changes')

    await waitFor(() =>
      expect(server.getRecords('touches')).toMatchObject([
        { channel: 'call', note: 'From the phone' },
      ]),
    )
  })

  it('sends only the text of a follow-up whose date is unchanged', async () => {
    const { server } = await renderContact()
    fireEvent.press(await screen.findByText('Send deck'))

    await typeInto('What to do', 'Send the new deck')
    await pressButton('Save follow-up')

    await waitFor(() =>
      expect(server.receivedEdits.map((edit) => edit.record)).toEqual([
        { id: followUp.id, text: 'Send the new deck', updatedAt: TEST_TIME },
      ]),
    )
  })

  it('sends only the name of a renamed tag', async () => {
    const tag = buildTag({ id: 'tag-1', name: 'Client' })
    const { server } = await renderComponent(
      <TagFormSheet isVisible tag={tag} onClose={jest.fn()} />,
      {
        records: { tags: [tag] },
      },
    )

    await typeInto('Tag name', 'Customer')
    await pressButton('Save tag')

    await waitFor(() =>
      expect(server.receivedEdits.map((edit) => edit.record)).toEqual([
        { id: 'tag-1', name: 'Customer', updatedAt: TEST_TIME },
      ]),
    )
  })
})

it('saves once when the Enter key is pressed twice', async () => {
  const { server, account } = await renderComponent(<TagFormSheet isVisible onClose={jest.fn()} />)
  await typeInto('Tag name', 'Client')

  await act(async () => {
    fireEvent(screen.getByLabelText('Tag name'), 'submitEditing')
    fireEvent(screen.getByLabelText('Tag name'), 'submitEditing')
  })
  await act(account.sync.synchronize)

  expect(server.getRecords('tags')).toHaveLength(1)
})

describe('unsaved input', () => {
  async function renderWithTypedFollowUp() {
    const device = await renderContact()
    await pressButton('Add a follow-up')
    await typeInto('What to do', 'Ask about')
    return { ...device, getInputs: () => device.account.unsavedInputs.store.getState().inputs }
  }

  async function renderWithRestoredFollowUp() {
    const { account } = await renderContact()
    const values = { text: 'Ask about' }
    act(() => account.unsavedInputs.set({ formName: 'followUp', contactId: 'contact-1', values }))
    await pressButton('Add a follow-up')
  }

  it('is kept with the name of a contact that another device deletes', async () => {
    const { server, account, getInputs } = await renderWithTypedFollowUp()

    server.putRecords({ contacts: [{ ...contact, deletedAt: TEST_TIME }] })
    await act(account.sync.synchronize)

    await screen.findByText('This contact is gone')
    expect(getInputs()).toMatchObject([{ contactName: 'Maya Chen', values: { text: 'Ask about' } }])
  })

  it('is deleted by a save', async () => {
    const { getInputs } = await renderWithTypedFollowUp()

    await pressButton('Save follow-up')

    await waitFor(() => expect(getInputs()).toEqual([]))
  })

  it('is deleted by a discard', async () => {
    const { getInputs } = await renderWithTypedFollowUp()

    await pressButton('Close')
    await pressButton('Discard')

    expect(getInputs()).toEqual([])
  })

  it('fills the form when it next opens', async () => {
    await renderWithRestoredFollowUp()

    expect(screen.getByLabelText('What to do')).toHaveDisplayValue('Ask about')
  })

  it('counts as a change once restored', async () => {
    await renderWithRestoredFollowUp()

    await pressButton('Close')

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen()
  })

  it('is emptied by Start over', async () => {
    await renderWithRestoredFollowUp()

    await pressButton('Start over')
    await pressButton('Discard')

    expect(screen.getByLabelText('What to do')).toHaveDisplayValue('')
  })

  it('hides with its sheet while the paywall is in front, and then returns', async () => {
    const { navigation } = await renderWithTypedFollowUp()

    act(() => navigation.navigate('Paywall'))
    expect(screen.queryByText('New follow-up', { includeHiddenElements: true })).toBeNull()
    act(() => navigation.goBack())

    expect(await screen.findByLabelText('What to do')).toHaveDisplayValue('Ask about')
  })
})
