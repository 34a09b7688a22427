import { buildContact, buildFollowUp, TEST_DATE } from '@test/builders'
import type { FakeServer } from '@test/fakes/fakeServer'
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
async function interruptSync() {
  const previewRecords = buildShortlistRecords([{ name: 'Maya Okafor' }])
  const device = await interruptLongFirstSync(previewRecords, OTHER_RECORDS, 3)
  serveShortlist(device.server)
  return device
}

/** The next page is still downloading. */
async function renderDuringFirstSync() {
  const device = await interruptSync()
  const { server, account } = device
  const finishDownload = delayNextPage(server)
  account.sync.requestSync()
  account.sync.status.setState({ isOffline: false, error: null })
  return { ...(await renderOnDevice(device)), finishDownload }
}

function delayNextPage(server: FakeServer): () => void {
  let finishDownload = () => {}
  const download = new Promise<void>((resolve) => (finishDownload = resolve))
  server.isReachable = true
  server.on('GET /sync', ({ query }) => download.then(() => server.readPage(query)))
  return finishDownload
}

it("shows today's cards, and no section whose records may be incomplete", async () => {
  await renderDuringFirstSync()

  expect(await screen.findByText('Maya Okafor')).toBeVisible()
  expect(screen.queryByText(/Send the quote/)).toBeNull()
})

it('says that the rest needs a connection', async () => {
  await renderOnDevice(await interruptSync())

  expect(await screen.findByText(/The rest of your contacts and notes will load/)).toBeVisible()
})

it('shows the progress while it is online', async () => {
  await renderDuringFirstSync()

  expect(await screen.findByRole('progressbar', { value: { now: 50 } })).toBeVisible()
})

it('lists contacts only after the last page', async () => {
  const { finishDownload } = await renderDuringFirstSync()
  await pressByRole('tab', 'Contacts')
  expect(screen.queryByText('Ben Carter')).toBeNull()

  await act(async () => finishDownload())

  expect(await screen.findByText('Ben Carter')).toBeVisible()
})

describe('when the connection is lost', () => {
  it('replaces the skeleton with the contacts that have arrived', async () => {
    const { server, finishDownload } = await renderDuringFirstSync()
    await pressByRole('tab', 'Contacts')

    server.isReachable = false
    await act(async () => finishDownload())

    expect(await screen.findByText('Ben Carter')).toBeVisible()
    expect(screen.getByText(/The rest of your contacts and notes will load/)).toBeVisible()
  })

  it("says that a contact's page may be incomplete", async () => {
    await renderOnDevice(await interruptSync())
    await pressByRole('tab', 'Contacts')

    await pressByRole('button', /Ben Carter/)

    expect(await screen.findByText('Send the quote')).toBeVisible()
    expect(screen.getByText(/The rest of your contacts and notes will load/)).toBeVisible()
  })
})
