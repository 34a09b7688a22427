import type { WeekContext } from '@/types/week'

import { buildContact, TEST_DATE } from './builders'
import { createTestDevice } from './createTestDevice'
import type { RecordLists } from './fakes/fakeServer'

/** Tuesday 12 January 2027 in UTC, in a week that starts on Monday. */
export function buildWeekContext(overrides: Partial<WeekContext> = {}): WeekContext {
  return { today: TEST_DATE, timezone: 'UTC', weekStartDate: '2027-01-11', ...overrides }
}

/** Each contact's id is its name. */
export function buildNamedContacts(...names: string[]) {
  return names.map((name) => buildContact({ id: name, name }))
}

/** The database of a device with `records`, and by default the contact `contact-1`. */
export async function createWeekDatabase(records: RecordLists) {
  const contacts = [buildContact({ id: 'contact-1' })]
  return (await createTestDevice({ records: { contacts, ...records } })).account.database
}
