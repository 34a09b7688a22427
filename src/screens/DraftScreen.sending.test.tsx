import {
  buildContact,
  buildShortlist,
  buildShortlistItem,
  buildSignal,
  buildUser,
  TEST_DATE,
} from '@test/builders'
import { pressButton } from '@test/pressButton'
import { renderApp } from '@test/renderApp'
import {
  openDraftFromToday,
  refuseDrafts,
  renderDraftScreen,
  serveDrafts,
} from '@test/renderDraftScreen'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Platform } from 'react-native'

const TODAY_RECORDS = {
  contacts: [buildContact({ id: 'contact-1', email: 'maya@example.com' })],
  shortlists: [buildShortlist({ id: 'shortlist-1', date: TEST_DATE })],
  shortlistItems: [buildShortlistItem({ shortlistId: 'shortlist-1' })],
}

it('opens the mail composer with the draft', async () => {
  const { services } = await renderDraftScreen()
  await screen.findByDisplayValue('email draft 1')

  await pressButton('Send')

  await screen.findByText('Did you send it?')
  expect(services.openUrl).toHaveBeenCalledWith(
    'mailto:maya@example.com?subject=Hello&body=email%20draft%201',
  )
})

it("opens the SMS composer in the platform's format", async () => {
  const { services } = await renderDraftScreen({ contact: { email: null } })
  await screen.findByDisplayValue('sms draft 1')

  await pressButton('Send')

  await screen.findByText('Did you send it?')
  expect(services.openUrl).toHaveBeenCalledWith(
    Platform.select({
      ios: 'sms:+12025550100&body=sms%20draft%201',
      android: 'sms:+12025550100?body=sms%20draft%201',
    }),
  )
})

it('offers to copy when the device has no mail app', async () => {
  const openUrl = () => Promise.reject(new Error('no handler for mailto'))
  const { services } = await renderDraftScreen({ services: { openUrl } })
  await screen.findByDisplayValue('email draft 1')

  await pressButton('Send')
  await pressButton('Copy instead')

  expect(await screen.findByText('Copied')).toBeOnTheScreen()
  expect(services.copyText).toHaveBeenCalledWith('email draft 1')
})

it('logs nothing when the answer is Not yet', async () => {
  const { server, account, getCurrentRoute } = await renderDraftScreen()
  await screen.findByDisplayValue('email draft 1')

  await pressButton('Send')
  await pressButton('Not yet')

  await act(account.sync.synchronize)
  expect(server.getRecords('touches')).toEqual([])
  expect(getCurrentRoute()?.name).toBe('Draft')
})

it('takes a card from Today to sent in three taps', async () => {
  const { server } = await renderApp({ records: TODAY_RECORDS, setUpServer: serveDrafts })

  await openDraftFromToday()
  await screen.findByDisplayValue('email draft 1')
  await pressButton('Send')
  await pressButton('Yes, I sent it')

  await waitFor(() => expect(server.getRecords('drafts')).toMatchObject([{ sent: true }]))
  expect(server.getRecords('touches')).toMatchObject([{ contactId: 'contact-1', channel: 'email' }])
  expect(server.getRecords('shortlistItems')).toMatchObject([{ state: 'done' }])
})

it.each([false, true])(
  'makes a signal with read %s unread on Undo of "Yes, I sent it"',
  async (read) => {
    const records = { ...TODAY_RECORDS, signals: [buildSignal({ read })] }
    const { server } = await renderApp({ records, setUpServer: serveDrafts })
    await openDraftFromToday()
    await screen.findByDisplayValue('email draft 1')
    await pressButton('Send')
    await pressButton('Yes, I sent it')

    await pressButton('Undo')

    await waitFor(() =>
      expect(server.receivedEdits.at(-1)).toMatchObject({
        collection: 'signals',
        record: { read: false },
      }),
    )
  },
)

it('opens the paywall at the draft limit, then lets the user write', async () => {
  await renderApp({ records: TODAY_RECORDS, user: { plan: 'free' }, setUpServer: refuseDrafts })

  await openDraftFromToday()
  await pressButton('Write it myself')

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('')
  expect(screen.queryByText("Couldn't draft, try again")).toBeNull()
})

it('writes the draft once the user has upgraded', async () => {
  const { server } = await renderDraftScreen({ user: { plan: 'free' }, setUpServer: refuseDrafts })
  await screen.findByLabelText('Message')
  serveDrafts(server)

  await act(async () => server.putRecords({ users: [buildUser({ plan: 'pro' })] }))

  expect(await screen.findByDisplayValue('email draft 2')).toBeOnTheScreen()
})

it('stores a draft that the user wrote when it is sent', async () => {
  const { server } = await renderDraftScreen({ user: { plan: 'free' }, setUpServer: refuseDrafts })
  fireEvent.changeText(await screen.findByLabelText('Message'), 'My own words')

  await pressButton('Send')
  await pressButton('Yes, I sent it')

  await waitFor(() =>
    expect(server.getRecords('drafts')).toMatchObject([{ body: 'My own words', sent: true }]),
  )
})
