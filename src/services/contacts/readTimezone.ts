import type { Account } from '@/services/session/openAccount'
import { readRecord } from '@/services/sync/recordRows'

/** The user's time zone, or the device's until the first pull delivers the user record. */
export async function readTimezone({ database, userId }: Account): Promise<string> {
  const user = await readRecord(database, 'users', userId)
  return user?.timezone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone
}
