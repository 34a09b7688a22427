import { createFakeBackgroundTaskService } from '@test/fakes/fakeBackgroundTaskService'
import { renderScreen } from '@test/render'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { ReminderSettingsRow } from '@/components/reminders/ReminderSettingsRow'

import { useBackgroundRefresh } from './useBackgroundRefresh'

function Scheduler() {
  useBackgroundRefresh()
  return <ReminderSettingsRow />
}

it('disables the task while no notification is on', async () => {
  const backgroundTask = createFakeBackgroundTaskService()
  backgroundTask.isEnabled = true

  await renderScreen(Scheduler, { services: { backgroundTask } })

  await waitFor(() => expect(backgroundTask.isEnabled).toBe(false))
})

it('enables the task from turning the reminder on until sign-out', async () => {
  const backgroundTask = createFakeBackgroundTaskService()
  const { session } = await renderScreen(Scheduler, { services: { backgroundTask } })
  fireEvent(await screen.findByRole('switch'), 'valueChange', true)
  await waitFor(() => expect(backgroundTask.isEnabled).toBe(true))

  await act(session.signOut)

  expect(backgroundTask.isEnabled).toBe(false)
})
