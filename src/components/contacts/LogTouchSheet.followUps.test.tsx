import { buildContact, buildFollowUp } from '@test/builders'
import { pressButton } from '@test/pressButton'
import { pressByRole } from '@test/pressByRole'
import { renderComponent } from '@test/render'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { deleteFollowUp } from '@/services/contacts/followUps'

import { LogTouchSheet } from './LogTouchSheet'

function renderSheet() {
  return renderComponent(<LogTouchSheet contactId="contact-1" isVisible onClose={jest.fn()} />, {
    records: {
      contacts: [
        buildContact({ id: 'contact-1', name: 'Maya Chen' }),
        buildContact({ id: 'contact-2', name: 'Ben Carter' }),
      ],
      followUps: [
        buildFollowUp({ id: 'deck', text: 'Send the deck' }),
        buildFollowUp({ id: 'quote', text: 'Send the quote' }),
        buildFollowUp({ id: 'book', text: 'Return the book', contactId: 'contact-2' }),
      ],
    },
  })
}

it('completes only the ticked follow-up', async () => {
  const { server } = await renderSheet()
  await pressByRole('checkbox', 'Send the deck')

  await pressButton('Save touch')

  await waitFor(() =>
    expect(server.getRecords('followUps').filter(({ done }) => done)).toMatchObject([
      { id: 'deck' },
    ]),
  )
})

it('logs the touch although a ticked follow-up has been deleted', async () => {
  const { account } = await renderSheet()
  await pressByRole('checkbox', 'Send the deck')
  await act(() => deleteFollowUp(account, 'deck'))

  await pressButton('Save touch')

  expect(await screen.findByText('Maya marked as contacted')).toBeOnTheScreen()
})

describe('in a group touch', () => {
  async function checkOtherContactsFollowUp() {
    await pressButton('Add someone')
    fireEvent.changeText(await screen.findByLabelText('Who else?'), 'Ben')
    fireEvent.press(await screen.findByRole('button', { name: /Ben Carter/ }))
    await pressByRole('checkbox', 'Return the book, Ben Carter')
  }

  it("completes another contact's ticked follow-up", async () => {
    const { server } = await renderSheet()
    await checkOtherContactsFollowUp()

    await pressButton('Save touch')

    await waitFor(() =>
      expect(server.getRecords('followUps').filter(({ done }) => done)).toMatchObject([
        { id: 'book' },
      ]),
    )
  })

  it('does not complete the ticked follow-up of a removed contact', async () => {
    await renderSheet()
    await checkOtherContactsFollowUp()
    await pressButton('Remove Ben Carter')

    await pressButton('Save touch')

    expect(await screen.findByText('Maya marked as contacted')).toBeOnTheScreen()
  })
})
