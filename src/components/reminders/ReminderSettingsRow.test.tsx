import {
  createFakeReminderServices,
  type FakeReminderServices,
} from '@test/fakes/fakeReminderServices'
import { renderComponent } from '@test/render'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { ReminderSettingsRow } from './ReminderSettingsRow'

function renderRow(state: Partial<FakeReminderServices>) {
  const reminders = Object.assign(createFakeReminderServices(), state)
  return renderComponent(<ReminderSettingsRow />, { services: { reminders } })
}

it('turns on when the user grants the permission', async () => {
  await renderRow({ promptResult: 'granted' })

  fireEvent(await screen.findByRole('switch'), 'valueChange', true)

  await waitFor(() => expect(screen.getByRole('switch')).toBeChecked())
})

it('links to the system settings when the user refuses the permission', async () => {
  await renderRow({ promptResult: 'denied' })

  fireEvent(await screen.findByRole('switch'), 'valueChange', true)

  expect(
    await screen.findByRole('button', { name: 'Open notification settings' }),
  ).toBeOnTheScreen()
})

it('points to the phone app on the desktop', async () => {
  await renderRow({ permission: 'unavailable' })

  expect(await screen.findByText('Turn it on in the phone app')).toBeOnTheScreen()
})
