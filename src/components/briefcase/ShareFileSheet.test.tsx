import { pressButton } from '@test/pressButton'
import { pressByRole } from '@test/pressByRole'
import { screen, waitFor } from '@testing-library/react-native'

import { buildBriefcaseFile, buildContact, buildFollowUp } from '@test/builders'
import { renderComponent } from '@test/render'

import { ShareFileSheet } from './ShareFileSheet'

async function renderSheet(briefcaseFiles = [buildBriefcaseFile({ name: 'Deck.pdf' })]) {
  const onClose = jest.fn()
  const device = await renderComponent(
    <ShareFileSheet contactId="contact-1" isVisible onClose={onClose} />,
    {
      records: {
        contacts: [buildContact({ id: 'contact-1', name: 'Maya Okafor' })],
        briefcaseFiles,
        followUps: [buildFollowUp({ text: 'Send the deck' })],
      },
      setUpServer: (server) => server.on('GET /briefcase/{id}/content', () => new ArrayBuffer(1)),
    },
  )
  return { ...device, onClose }
}

it('offers to add a file when the briefcase is empty', async () => {
  await renderSheet([])

  expect(await screen.findByText('No files yet')).toBeOnTheScreen()
})

it('records who got the file once the user confirms', async () => {
  const { server } = await renderSheet()
  await pressButton('Share Deck.pdf')
  await screen.findByText('Did you send it to Maya?')

  await pressButton('Yes, add to timeline')

  await waitFor(() =>
    expect(server.getRecords('touches')).toMatchObject([
      { contactId: 'contact-1', sharedFileName: 'Deck.pdf' },
    ]),
  )
})

it('completes the follow-up that the user ticks', async () => {
  const { server } = await renderSheet()
  await pressButton('Share Deck.pdf')
  await pressByRole('checkbox', 'Send the deck')

  await pressButton('Yes, add to timeline')

  await waitFor(() => expect(server.getRecords('followUps')).toMatchObject([{ done: true }]))
})

it('closes without a touch when the file was not sent', async () => {
  const { onClose, server } = await renderSheet()
  await pressButton('Share Deck.pdf')

  await pressButton('Not yet')

  expect(onClose).toHaveBeenCalled()
  expect(server.receivedEdits).toEqual([])
})

it('says where the file is after a browser downloaded it', async () => {
  const { services } = await renderSheet()
  services.files.shareOutcome = 'downloaded'

  await pressButton('Share Deck.pdf')

  expect(await screen.findByText('In your downloads, ready to attach')).toBeOnTheScreen()
})

it('shows a failed download inside the sheet', async () => {
  const { server } = await renderSheet()
  server.isReachable = false

  await pressButton('Share Deck.pdf')

  expect(await screen.findByText(/Can't reach Warmlist/)).toBeOnTheScreen()
})
