import {
  buildContact,
  buildFollowUp,
  buildShortlistItem,
  buildSignal,
  TEST_DATE,
} from '@test/builders'

import { describeEntry } from '@/services/today/describeEntry'
import type { ShortlistEntry, ShortlistItem } from '@/services/today/readShortlist'
import type { Contact } from '@/types/contacts'

function describeContact(
  reason: ShortlistItem['reason'],
  contact: Partial<Contact>,
  overrides: Partial<ShortlistEntry> = {},
) {
  const entry = {
    item: buildShortlistItem({ reason }),
    contact: buildContact(contact),
    signal: null,
    lastNote: null,
    followUp: null,
    ...overrides,
  }
  return describeEntry(entry, TEST_DATE, 'UTC')
}

const NOT_DUE = { nextDueAt: '2027-01-16' }
const DEFERRED = { tier: 'other', isCadenceDeferred: true } as const

it('names the last touch of an overdue key person', () => {
  const contact = {
    tier: 'top',
    lastTouchAt: '2027-01-04T10:00:00.000Z',
    nextDueAt: '2027-01-11',
  } as const

  expect(describeContact('overdue', contact)).toEqual({
    status: '1 day overdue',
    explanation: 'Check in weekly · Last in touch 8 days ago',
  })
})

it('names the last touch once when it is the status', () => {
  const contact: Partial<Contact> = {
    lastTouchAt: '2025-02-10T10:00:00.000Z',
    nextDueAt: '2025-03-12',
    evidence: ['crm_customer'],
  }

  expect(describeContact('overdue', contact)).toEqual({
    status: 'Last in touch Feb 2025',
    explanation: 'Check in monthly · Customer in your CRM',
  })
})

it('labels a key person without a touch as not contacted yet', () => {
  expect(describeContact('upcoming', NOT_DUE).status).toBe('Not contacted yet')
})

it('gives the due date of a contact who only fills the list', () => {
  expect(
    describeContact('upcoming', { ...NOT_DUE, lastTouchAt: '2026-12-17T10:00:00.000Z' }),
  ).toEqual({
    status: 'Due in 4 days',
    explanation: 'Next in line · Last in touch 26 days ago',
  })
})

it('gives the strongest evidence and the connection date of a deferred contact', () => {
  const contact: Partial<Contact> = {
    ...DEFERRED,
    evidence: ['mail', 'senior_title'],
    sentMailCount: 14,
    connectedOn: '2019-03-05',
  }

  expect(describeContact('deferred', contact)).toEqual({
    status: 'Worth a hello',
    explanation: 'You sent 14 emails · Connected Mar 2019',
  })
})

it('explains a deferred contact without evidence', () => {
  expect(describeContact('deferred', DEFERRED).explanation).toBe('From the people you imported')
})

it('quotes the follow-up that listed the contact', () => {
  expect(describeContact('followup', NOT_DUE, { followUp: buildFollowUp() })).toEqual({
    status: 'Follow-up due',
    explanation: 'Follow-up: Send the proposal',
  })
})

it('labels a contact listed for a signal', () => {
  expect(describeContact('signal', DEFERRED, { signal: buildSignal() }).status).toBe('Has news')
})

it('does not promise news once the signal is dismissed', () => {
  expect(describeContact('signal', DEFERRED, { signal: null }).status).toBe('Worth a hello')
})
