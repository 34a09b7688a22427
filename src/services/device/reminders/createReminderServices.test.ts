import { createReminderServices } from './createReminderServices'

const mockScheduledIds = new Set<string>()

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  setNotificationChannelAsync: async () => null,
  cancelScheduledNotificationAsync: async (id: string) => mockScheduledIds.delete(id),
  scheduleNotificationAsync: async (request: { identifier: string }) =>
    mockScheduledIds.add(request.identifier),
}))

const WEEKEND = [7, 1].map((weekday) => ({ weekday, hour: 8, minute: 0, body: 'Hello' }))

beforeEach(() => mockScheduledIds.clear())

it('replaces the daily notification of app 0.1.0', async () => {
  mockScheduledIds.add('morning-reminder')

  await createReminderServices().scheduleReminder(WEEKEND)

  expect([...mockScheduledIds]).toEqual(['morning-reminder-7', 'morning-reminder-1'])
})

it('cancels the notification of every weekday', async () => {
  const services = createReminderServices()
  await services.scheduleReminder(WEEKEND)

  await services.cancelReminder()

  expect([...mockScheduledIds]).toEqual([])
})

it('schedules nothing after a cancellation that overlaps an update', async () => {
  const services = createReminderServices()

  await Promise.all([services.scheduleReminder(WEEKEND), services.cancelReminder()])

  expect([...mockScheduledIds]).toEqual([])
})

it('replaces every weekly notification with the dated ones', async () => {
  const services = createReminderServices()
  await services.scheduleReminder(WEEKEND)

  await services.scheduleDatedReminders([{ at: '2027-01-20T08:00:00.000Z', body: 'Hello' }])

  expect([...mockScheduledIds]).toEqual(['morning-reminder-1'])
})
