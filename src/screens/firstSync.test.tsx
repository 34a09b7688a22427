import { buildContact, buildFollowUp, TEST_DATE } from '@test/builders'
import { interruptLongFirstSync } from '@test/interruptLongFirstSync'
import { pressByRole } from '@test/pressByRole'
import { renderOnDevice } from '@test/renderApp'
import { buildShortlistRecords, serveShortlist } from '@test/today/renderToday'
import { act, screen } from '@testing-library/react-native'

const OTHER_RECORDS = {
  contacts: [buildContact({ id: 'ben', name: 'Ben Carter' })],
  followUps: [buildFollowUp({ contactId: 'ben', text: 'Send the quote', dueDate: TEST_DATE })],
}

/** The device has Maya's card, Ben and his follow-up: half of the account's six records. */
async function renderDuringFirstSync() {
  const previewRecords = buildShortlistRecords([{ name: 'Maya Okafor' }])
  const device = await interruptLongFirstSync(previewRecords, OTHER_RECORDS, 3)
  serveShortlist(device.server)
  return renderOnDevice(device)
}

it("shows today's cards, and no section whose records may be incomplete", async () => {
  await renderDuringFirstSync()

  expect(await screen.findByText('Maya Okafor')).toBeVisible()
  expect(screen.queryByText(/Send the quote/)).toBeNull()
})

it('says that the rest needs a connection', async () => {
  await renderDuringFirstSync()

  expect(await screen.findByText(/The rest of your contacts will load/)).toBeVisible()
})

it('shows the progress while it is online', async () => {
  const { account } = await renderDuringFirstSync()

  await act(async () => account.sync.status.setState({ isOffline: false, error: null }))

  expect(screen.getByRole('progressbar', { value: { now: 50 } })).toBeVisible()
})

it('lists contacts only after the last page', async () => {
  const { account, server } = await renderDuringFirstSync()
  await pressByRole('tab', 'Contacts')
  expect(screen.queryByText('Ben Carter')).toBeNull()

  server.isReachable = true
  await act(() => account.sync.synchronize())

  expect(await screen.findByText('Ben Carter')).toBeVisible()
})
