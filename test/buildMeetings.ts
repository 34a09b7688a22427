import { addMinutes } from 'date-fns'

import type { RecordOf } from '@/types/records'

import { buildContact, buildMeeting } from './builders'

export const MAYA = buildContact({ id: 'maya', name: 'Maya Chen' })
export const DANIEL = buildContact({ id: 'daniel', name: 'Daniel Reyes' })

/** A meeting with Maya that lasts half an hour. */
export function buildMeetingAt(startsAt: string, overrides: Partial<RecordOf<'meetings'>> = {}) {
  return buildMeeting({
    startsAt: new Date(startsAt).toISOString(),
    endsAt: addMinutes(startsAt, 30).toISOString(),
    contactIds: [MAYA.id],
    ...overrides,
  })
}
