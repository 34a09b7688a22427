import { buildContact, TEST_DATE } from '@test/builders'
import { createWeekDatabase } from '@test/setUpWeek'

import type { Contact } from '@/types/contacts'

import { readCadenceCounts, readKeyPeople } from './cadenceGroups'

function buildOverdueContact(overrides: Partial<Contact>) {
  const lastTouchAt = '2026-12-01T09:00:00.000Z'
  return buildContact({ tier: 'top', lastTouchAt, nextDueAt: '2027-01-11', ...overrides })
}

it.each<[string, Partial<Contact>, string[]]>([
  ['due today', { nextDueAt: '2027-01-12' }, ['onCadence']],
  ['due yesterday', {}, ['overdue', 'goingCold']],
  ['warm and due yesterday', { tier: 'warm' }, ['overdue', 'goingCold']],
  ['snoozed until tomorrow', { snoozedUntil: '2027-01-13' }, ['overdue']],
  ['snoozed until today', { snoozedUntil: '2027-01-12' }, ['overdue', 'goingCold']],
  ['never touched and new', { lastTouchAt: null, nextDueAt: '2027-01-19' }, ['untouched']],
  ['never touched and past due', { lastTouchAt: null }, ['untouched', 'goingCold']],
  ['in the other tier', { tier: 'other' }, []],
  ['archived', { isArchived: true }, []],
  ['deferred', { isCadenceDeferred: true }, []],
])('counts a contact who is %s', async (_, fields, expectedGroups) => {
  const database = await createWeekDatabase({ contacts: [buildOverdueContact(fields)] })

  const counts = Object.entries(await readCadenceCounts(database, TEST_DATE))

  expect(counts.filter(([, count]) => count === 1).map(([group]) => group)).toEqual(expectedGroups)
})

it('lists top contacts first, then the longest overdue, up to the limit', async () => {
  const database = await createWeekDatabase({
    contacts: [
      buildOverdueContact({ name: 'Ann', tier: 'warm', nextDueAt: '2027-01-05' }),
      buildOverdueContact({ name: 'Ben', tier: 'warm', nextDueAt: '2026-12-01' }),
      buildOverdueContact({ name: 'Cy', tier: 'top', nextDueAt: '2027-01-10' }),
    ],
  })

  const people = await readKeyPeople(database, 'goingCold', TEST_DATE, 2)

  expect(people.map(({ name }) => name)).toEqual(['Cy', 'Ben'])
})
