import { buildErrorResponse } from '@test/fakes/fakeHttp'
import { createFakeReminderServices } from '@test/fakes/fakeReminderServices'
import { pressButton } from '@test/pressButton'
import { renderApp } from '@test/renderApp'
import { buildShortlistRecords, serveShortlist } from '@test/today/renderToday'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { createFollowUp } from '@/services/contacts/followUps'
import { INITIAL_SESSION_STATE } from '@/stores/sessionStore'

async function renderAppWithShortlist(reminders = createFakeReminderServices()) {
  const app = await renderApp({
    user: { timezone: 'Europe/London', shortlistHour: 8 },
    records: buildShortlistRecords([{}]),
    services: { reminders },
    setUpServer: serveShortlist,
  })
  await screen.findByText('1 person to go')
  return { ...app, reminders }
}

async function renderAppWithReminder() {
  const app = await renderAppWithShortlist()
  fireEvent.press(await screen.findByRole('button', { name: 'Remind me' }))
  await waitFor(() => expect(app.reminders.weeklyReminders).toHaveLength(7))
  return app
}

it('shows the empty Today and Contacts of a new account', async () => {
  await renderApp({ setUpServer: serveShortlist })
  expect(await screen.findByText('Nobody due today')).toBeOnTheScreen()

  fireEvent.press(screen.getByRole('tab', { name: 'Contacts' }))

  expect(await screen.findByText('No contacts yet')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Import' })).toBeOnTheScreen()
})

it('returns to Sign-in with an explanation on a 401 response', async () => {
  const { server, account } = await renderAppWithShortlist()

  server.on('GET /sync', () => buildErrorResponse(401, 'unauthorized'))
  await act(() => account.sync.synchronize().catch(() => undefined))

  expect(await screen.findByText(/You've been signed out/)).toBeOnTheScreen()
})

it('cancels an open confirmation when the paywall opens', async () => {
  const { account } = await renderAppWithShortlist()
  await pressButton('Settings')
  await pressButton(/^Sign out/)
  await screen.findByText('Sign out?')

  await act(async () => account.reportPlanLimit('contacts'))

  expect(screen.queryByText('Sign out?')).toBeNull()
})

it.each([
  ['openInAnotherTab', 'Warmlist is open in another tab'],
  ['failed', "Couldn't open your data"],
] as const)('explains the session status %s', async (status, expectedTitle) => {
  const { session } = await renderAppWithShortlist()

  await act(async () => session.store.setState({ ...INITIAL_SESSION_STATE, status }))

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen()
})

describe('the morning reminder', () => {
  it('is not offered before the first list', async () => {
    await renderApp({ setUpServer: serveShortlist })
    await screen.findByText('Nobody due today')

    expect(screen.queryByText('Want a daily reminder?')).toBeNull()
  })

  it('does not show the system prompt when the user declines the offer', async () => {
    const { reminders } = await renderAppWithShortlist()

    fireEvent.press(await screen.findByRole('button', { name: 'Not now' }))

    await waitFor(() => expect(screen.queryByText('Want a daily reminder?')).toBeNull())
    expect(reminders.promptCount).toBe(0)
  })

  it('is scheduled at the shortlist hour', async () => {
    const { reminders } = await renderAppWithReminder()

    expect(reminders.weeklyReminders[0]).toMatchObject({ hour: 8, minute: 0 })
  })

  it('follows a shortlist hour changed on another device', async () => {
    const { reminders, server } = await renderAppWithReminder()

    const users = server.getRecords('users').map((user) => ({ ...user, shortlistHour: 6 }))
    await act(async () => server.putRecords({ users }))

    await waitFor(() => expect(reminders.weeklyReminders[0]).toMatchObject({ hour: 6, minute: 0 }))
  })

  it('counts a follow-up that becomes due', async () => {
    const { reminders, account } = await renderAppWithReminder()
    const values = { text: 'Send the deck', dueDate: '2027-01-12', owner: 'user' } as const

    await act(() => createFollowUp(account, 'contact-1', values))

    await waitFor(() => expect(reminders.weeklyReminders[0]?.body).toMatch(/^1 follow-up due/))
  })

  it('is cancelled on sign-out', async () => {
    const { reminders, session } = await renderAppWithReminder()

    await act(() => session.signOut())

    expect(reminders.weeklyReminders).toEqual([])
  })

  it('opens Today when it is tapped', async () => {
    const { reminders } = await renderAppWithShortlist()
    fireEvent.press(screen.getByRole('tab', { name: 'Briefcase' }))

    await act(async () => reminders.openReminder())

    expect(await screen.findByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen()
  })
})
