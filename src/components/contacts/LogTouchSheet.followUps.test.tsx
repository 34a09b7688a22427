import { buildContact, buildFollowUp } from '@test/builders'
import { pressButton } from '@test/pressButton'
import { pressByRole } from '@test/pressByRole'
import { renderComponent } from '@test/render'
import { act, screen, waitFor } from '@testing-library/react-native'

import { deleteFollowUp } from '@/services/contacts/followUps'

import { LogTouchSheet } from './LogTouchSheet'

function renderSheet() {
  return renderComponent(<LogTouchSheet contactId="contact-1" isVisible onClose={jest.fn()} />, {
    records: {
      contacts: [buildContact({ id: 'contact-1', name: 'Maya Chen' })],
      followUps: [
        buildFollowUp({ id: 'deck', text: 'Send the deck' }),
        buildFollowUp({ id: 'quote', text: 'Send the quote' }),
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
