import type { ExpoCalendar } from 'expo-calendar'

import { listReadableEvents } from './listReadableEvents'

const RANGE = { start: new Date('2027-01-10T00:00Z'), end: new Date('2027-01-14T00:00Z') }

function buildInstance(id: string, startDate: string, endDate: string, rule = 'FREQ=WEEKLY') {
  return { id, startDate, endDate, rule }
}

const UNPARSABLE = buildInstance('gym', '2027-01-11T07:00Z', '2027-01-11T08:00Z', 'FREQ=WEEKLY;')

/** Follows InstanceRepository.kt: it parses the rule of every instance that overlaps the range. */
async function listEventIds(instances: ReturnType<typeof buildInstance>[]): Promise<string[]> {
  async function listEvents(start: Date, end: Date) {
    const matches = instances.filter(
      ({ startDate, endDate }) => new Date(startDate) <= end && new Date(endDate) >= start,
    )
    if (matches.some(({ rule }) => rule.split(';').some((part) => !part.includes('=')))) {
      throw new Error('→ Caused by: java.lang.IndexOutOfBoundsException: Index: 1, Size: 1')
    }
    return matches
  }
  const events = await listReadableEvents({ listEvents } as unknown as ExpoCalendar, RANGE)
  return events.map(({ id }) => id)
}

it('keeps the meetings on the day of an event whose rule cannot be parsed', async () => {
  const meeting = buildInstance('review', '2027-01-11T09:30Z', '2027-01-11T10:00Z')

  expect(await listEventIds([UNPARSABLE, meeting])).toEqual(['review'])
})

it('lists a meeting that spans two halves of the range once', async () => {
  const meeting = buildInstance('review', '2027-01-11T23:30Z', '2027-01-12T00:30Z')

  expect(await listEventIds([UNPARSABLE, meeting])).toEqual(['review'])
})

it('rejects after any other failure', async () => {
  const listEvents = () => Promise.reject(new Error('Missing READ_CALENDAR permission'))

  await expect(
    listReadableEvents({ listEvents } as unknown as ExpoCalendar, RANGE),
  ).rejects.toThrow('READ_CALENDAR')
})
