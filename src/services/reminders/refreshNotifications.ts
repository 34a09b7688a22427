/** Keeps a closed phone's notifications in step with changes made elsewhere, such as a pause. */
import { readOpenFollowUps } from '@/services/followUps/readOpenFollowUps'
import { listMeetingPrompts } from '@/services/meetings/meetingPrompts'
import { buildRecentMeetingsQuery } from '@/services/meetings/meetings'
import type { Account } from '@/services/session/openAccount'
import { readRecord } from '@/services/sync/recordRows'
import { getReturnDate } from '@/services/timeAway/timeAway'
import type { Services } from '@/services/types'
import { toCalendarDate } from '@/utils/time/dates'

import { getChoiceKey, isNotificationEnabled, type NotificationKind } from './notificationSettings'
import { scheduleMorningReminders } from './scheduleMorningReminders'

async function scheduleNotifications(services: Services, account: Account): Promise<void> {
  const { reminders, preferences, session } = services
  const { database, userId } = account
  const user = await readRecord(database, 'users', userId)
  if (!user) return
  const now = account.clock.now()
  const today = toCalendarDate(now, user.timezone)
  const returnDate = getReturnDate(user, today)
  const permission = await reminders.getPermission()
  const readIsEnabled = async (kind: NotificationKind) =>
    isNotificationEnabled(kind, await preferences.getItem(getChoiceKey(kind, userId)), permission)
  const isReminderEnabled = await readIsEnabled('reminder')
  const meetings = (await readIsEnabled('meetingPrompts'))
    ? await buildRecentMeetingsQuery(today).read(database)
    : []
  const openFollowUps = await readOpenFollowUps(database)

  // A sign-out during the reads has cancelled the notifications. A later one queues after both calls.
  if (session.store.getState().account !== account) return
  await Promise.all([
    scheduleMorningReminders(reminders, {
      isEnabled: isReminderEnabled,
      returnDate,
      openFollowUps,
      shortlistHour: user.shortlistHour,
      userTimezone: user.timezone,
      deviceTimezone: services.getDeviceLocale().timezone,
      now,
    }),
    reminders.scheduleMeetingPrompts(listMeetingPrompts(meetings, now, user.timezone, returnDate)),
  ])
}

export async function cancelNotifications({ reminders, backgroundTask }: Services): Promise<void> {
  await reminders.cancelReminder()
  await reminders.scheduleMeetingPrompts([])
  await backgroundTask.setIsEnabled(false)
}

/** The background task. If the sync fails, it schedules from the device's records and rejects. */
export async function refreshNotifications(services: Services): Promise<void> {
  const { session } = services
  await session.start()
  try {
    await session.store.getState().account?.sync.synchronize()
  } finally {
    // A 401 ends the session, and `start` waits for that transition.
    await session.start()
    const { status, account } = session.store.getState()
    if (account) await scheduleNotifications(services, account)
    else if (status === 'signedOut') await cancelNotifications(services)
  }
}
