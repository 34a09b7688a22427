import { buildContact, buildFollowUp, buildSignal } from '@test/builders'
import { pressButton } from '@test/pressButton'
import { pressByRole } from '@test/pressByRole'
import { buildShortlistRecords, renderToday } from '@test/today/renderToday'
import { act, screen } from '@testing-library/react-native'

import { readRecord } from '@/services/sync/recordRows'

const PAUSED = { pausedSince: '2027-01-05', pausedUntil: '2027-01-20' }
const RETURNED = { pausedSince: '2027-01-05', pausedUntil: '2027-01-12' }
const records = buildShortlistRecords([{ name: 'Maya Chen' }])

it('replaces the list with the paused state, offline too', async () => {
  await renderToday({ records, isOffline: true })

  await pressButton('Take time away')
  await pressByRole('radio', '2 weeks')
  await pressButton('Pause until Tue 26 Jan')

  expect(await screen.findByText('Back on Tuesday 26 January')).toBeOnTheScreen()
  expect(screen.queryByText('Maya Chen')).toBeNull()
})

it("says how many of the user's follow-ups are due before the return", async () => {
  const followUps = ['2027-01-18', '2027-01-19'].map((dueDate) => buildFollowUp({ dueDate }))
  await renderToday({ records: { ...records, followUps } })

  await pressButton('Take time away')

  expect(await screen.findByText(/^1 follow-up of yours is due before then/)).toBeOnTheScreen()
})

it('keeps the start of the pause when its date is changed', async () => {
  const { account } = await renderToday({ user: PAUSED })

  await pressButton('Change date')
  await pressByRole('radio', '3 days')
  await pressButton('Pause until Fri 15 Jan')

  await screen.findByText('Back on Friday 15 January')
  expect(await readRecord(account.database, 'users', account.userId)).toMatchObject({
    pausedSince: '2027-01-05',
  })
})

it.each([
  ['2027-01-19T10:59:00.000Z', 'Back on Wednesday 20 January'],
  ['2027-01-19T11:00:00.000Z', 'Welcome back'],
])('at %s shows "%s" in Auckland', async (now, expectedText) => {
  await renderToday({ user: { ...PAUSED, timezone: 'Pacific/Auckland' }, now })

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

it('leads to Your week during a pause', async () => {
  const { getCurrentRoute } = await renderToday({ user: PAUSED })
  await screen.findByText('Back on Wednesday 20 January')

  await pressButton('Your week')

  expect(getCurrentRoute()?.name).toBe('Week')
})

it('claims nothing about the time away until the first sync has finished', async () => {
  const { account } = await renderToday({ user: RETURNED, isOffline: true })
  await screen.findByText('Nothing slipped')

  await act(() => account.sync.status.setState({ hasCompletedFirstSync: false }))

  expect(screen.queryByText('Nothing slipped')).toBeNull()
})

it('shows the summary after an early return', async () => {
  await renderToday({ user: PAUSED, isOffline: true })

  await pressButton("I'm back")

  expect(await screen.findByText('Nothing slipped')).toBeOnTheScreen()
})

it('shows no summary for a pause that ends on its first day', async () => {
  await renderToday({ user: { ...PAUSED, pausedSince: '2027-01-12' }, records })

  await pressButton("I'm back")

  expect(await screen.findByText('1 person to go')).toBeOnTheScreen()
})

it('leads the summary with top clients and promises', async () => {
  const contacts = [
    buildContact({ id: 'contact-1', name: 'Maya Chen', tier: 'top', nextDueAt: '2027-02-01' }),
    buildContact({ name: 'Ann Lee', tier: 'top', nextDueAt: '2027-01-09' }),
    buildContact({ name: 'Bo Park', tier: 'warm', nextDueAt: '2027-01-06' }),
  ]
  const followUps = [buildFollowUp({ dueDate: '2027-01-08' })]
  await renderToday({ user: RETURNED, records: { contacts, followUps, signals: [buildSignal()] } })

  const texts = await screen.findAllByText(/^(Promoted|3 days overdue|Send the|1 other person)/)

  expect(texts.map((text) => text.props.children)).toEqual([
    'Promoted to Director at Northwind',
    '3 days overdue',
    'Send the proposal',
    '1 other person came due',
  ])
})

it('clears the pause for every device when the summary is closed', async () => {
  const { account } = await renderToday({ user: RETURNED, records })

  await pressButton("Go to today's list")

  await screen.findByText('1 person to go')
  expect(await readRecord(account.database, 'users', account.userId)).toMatchObject({
    pausedSince: null,
    pausedUntil: null,
  })
})
