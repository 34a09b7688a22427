import { buildUser } from '@test/builders'
import { buildMeetingAt, MAYA } from '@test/buildMeetings'
import { createTestDevice } from '@test/createTestDevice'
import { addCleanup } from '@test/cleanups'
import { createFakeServices } from '@test/fakes/createFakeServices'
import { buildErrorResponse } from '@test/fakes/fakeHttp'

import { createSession } from '@/services/session/createSession'

import { refreshNotifications } from './refreshNotifications'

const PAUSE = { pausedSince: '2027-01-12', pausedUntil: '2027-01-20' }

/** A phone with both notifications scheduled, and a session that has not started. */
async function createClosedPhone(reminderChoice = 'on') {
  const { server, platform, ...device } = await createTestDevice({
    records: { contacts: [MAYA], meetings: [buildMeetingAt('2027-01-12T16:00Z')] },
  })
  const services = createFakeServices(device.session)
  services.reminders.permission = 'granted'
  services.backgroundTask.isEnabled = true
  await services.preferences.setItem(`reminder.${device.account.userId}`, reminderChoice)
  await refreshNotifications(services)
  await device.session.close()
  const session = createSession(platform)
  addCleanup(session.close)
  return { server, services: { ...services, session }, reminders: services.reminders }
}

it('schedules the notifications that are on', async () => {
  const { reminders } = await createClosedPhone()

  expect(reminders.weeklyReminders).toHaveLength(7)
  expect(reminders.meetingPrompts).toHaveLength(1)
})

it('schedules no reminder that the user turned off', async () => {
  const { reminders } = await createClosedPhone('off')

  expect(reminders.weeklyReminders).toEqual([])
})

it('leaves nothing scheduled during a pause that another device made', async () => {
  const { server, services, reminders } = await createClosedPhone()
  server.putRecords({ users: [buildUser(PAUSE)] })

  await refreshNotifications(services)

  expect(reminders.weeklyReminders).toEqual([])
  expect(reminders.meetingPrompts).toEqual([])
  expect(reminders.datedReminders[0]?.at).toBe('2027-01-20T08:00:00.000Z')
})

it('resumes the weekly reminders after a pause even if the server is unreachable', async () => {
  const { server, services, reminders } = await createClosedPhone()
  server.putRecords({ users: [buildUser(PAUSE)] })
  await refreshNotifications(services)
  server.now = '2027-01-21T12:00:00.000Z'
  server.isReachable = false

  await expect(refreshNotifications(services)).rejects.toMatchObject({ isUnavailable: true })

  expect(reminders.weeklyReminders).toHaveLength(7)
})

it('cancels the notifications and the task when the session has expired', async () => {
  const { server, services, reminders } = await createClosedPhone()
  server.on('GET /sync', () => buildErrorResponse(401, 'unauthorized'))

  await expect(refreshNotifications(services)).rejects.toThrow()

  expect(reminders.weeklyReminders).toEqual([])
  expect(reminders.meetingPrompts).toEqual([])
  expect(services.backgroundTask.isEnabled).toBe(false)
})

it('schedules nothing for an account that signs out while its records are read', async () => {
  const { session, account } = await createTestDevice()
  const services = createFakeServices(session)
  services.reminders.permission = 'granted'
  const signedOut = new Promise((resolve) => session.store.subscribe(resolve))
  services.preferences.getItem = async (key) => {
    if (key !== `reminder.${account.userId}`) return 'off'
    // The transaction delays the next read until the sign-out, which closes the database after it.
    void account.database.runTransaction(() => signedOut)
    void session.signOut()
    return 'on'
  }

  await refreshNotifications(services)

  expect(services.reminders.weeklyReminders).toEqual([])
})
