import { buildUser } from '@test/builders'
import { createFakeReminderServices } from '@test/fakes/fakeReminderServices'
import { renderScreen } from '@test/render'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { ReminderSettingsRow } from '@/components/reminders/ReminderSettingsRow'

import { useReminderSchedule } from './useReminderSchedule'

const PAUSE = { pausedSince: '2027-01-12', pausedUntil: '2027-01-20' }

function Scheduler() {
  useReminderSchedule()
  return <ReminderSettingsRow />
}

async function renderScheduler(user = {}) {
  const reminders = createFakeReminderServices()
  const { server } = await renderScreen(Scheduler, { user, services: { reminders } })
  fireEvent(await screen.findByRole('switch'), 'valueChange', true)
  return { server, reminders }
}

it('moves the reminders to the return date when another device pauses', async () => {
  const { server, reminders } = await renderScheduler()
  await waitFor(() => expect(reminders.weeklyReminders).toHaveLength(7))

  server.putRecords({ users: [buildUser(PAUSE)] })

  await waitFor(() => expect(reminders.datedReminders[0]?.at).toBe('2027-01-20T08:00:00.000Z'))
})

it('restores the weekly reminders when the pause is ended', async () => {
  const { server, reminders } = await renderScheduler(PAUSE)
  await waitFor(() => expect(reminders.datedReminders).toHaveLength(7))

  server.putRecords({ users: [buildUser()] })

  await waitFor(() => expect(reminders.weeklyReminders).toHaveLength(7))
})
