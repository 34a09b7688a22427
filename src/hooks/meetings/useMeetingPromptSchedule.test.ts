import { buildUser } from '@test/builders'
import { buildMeetingAt, MAYA } from '@test/buildMeetings'
import { createFakeReminderServices } from '@test/fakes/fakeReminderServices'
import { renderScreen } from '@test/render'
import { act, waitFor } from '@testing-library/react-native'

import { useBackgroundRefresh } from '@/hooks/reminders/useBackgroundRefresh'

import { useMeetingPromptSchedule } from './useMeetingPromptSchedule'

const MEETING = buildMeetingAt('2027-01-12T16:00Z', { id: 'review' })

function Scheduler() {
  useMeetingPromptSchedule()
  useBackgroundRefresh()
  return null
}

async function renderScheduler() {
  const reminders = createFakeReminderServices()
  reminders.permission = 'granted'
  const device = await renderScreen(Scheduler, {
    user: { timezone: 'UTC' },
    records: { contacts: [MAYA], meetings: [buildMeetingAt('2027-01-12T10:00Z'), MEETING] },
    services: { reminders },
  })
  await waitFor(() => expect(reminders.meetingPrompts).toHaveLength(1))
  return { ...device, reminders }
}

it('schedules a prompt without names for the end of each later meeting', async () => {
  const { reminders } = await renderScheduler()

  expect(reminders.meetingPrompts).toEqual([
    {
      meetingId: 'review',
      at: '2027-01-12T16:30:00.000Z',
      body: 'Record a note while your 4 pm meeting is fresh.',
    },
  ])
})

it('removes the prompt of a cancelled meeting', async () => {
  const { reminders, server } = await renderScheduler()

  server.putRecords({ meetings: [{ ...MEETING, deletedAt: server.now }] })

  await waitFor(() => expect(reminders.meetingPrompts).toEqual([]))
})

it('removes the prompts before the end of a pause', async () => {
  const { reminders, server } = await renderScheduler()

  server.putRecords({ users: [buildUser({ pausedUntil: '2027-01-13' })] })

  await waitFor(() => expect(reminders.meetingPrompts).toEqual([]))
})

it('removes the prompts on sign-out', async () => {
  const { reminders, session } = await renderScheduler()

  await act(() => session.signOut())

  expect(reminders.meetingPrompts).toEqual([])
})

it('opens Record note when a prompt is tapped', async () => {
  const { reminders, getCurrentRoute } = await renderScheduler()

  await act(async () => reminders.openMeetingPrompt('review'))

  expect(getCurrentRoute()).toMatchObject({
    name: 'RecordNote',
    params: { contactId: 'maya', meetingId: 'review' },
  })
})

it('opens Today when the tapped meeting is gone', async () => {
  const { reminders, getCurrentRoute } = await renderScheduler()

  await act(async () => reminders.openMeetingPrompt('cancelled'))

  expect(getCurrentRoute()).toMatchObject({ name: 'Tabs', params: { screen: 'Today' } })
})
