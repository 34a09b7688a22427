// The server's tests/rules/test_touch_effects.py runs the same cases.
import { buildFollowUp, buildSignal, buildTouch } from '@test/builders'
import { createTestDevice } from '@test/createTestDevice'
import rules from '@test/fixtures/rule-cases/touch-effects.json'
import { buildShortlistRecords } from '@test/today/renderToday'

import { contacts, shortlistItems, signals, touches } from '@/services/database/tables'
import type { Tier } from '@/types/contacts'

import { deleteTouch, logTouch } from './touches'

type TouchCase = (typeof rules.cases)[number]

const EARLIER_TOUCH = buildTouch({ at: rules.contact.lastTouchAt })

async function openOfflineAccount({ signalDetectedAt, followUpDueDate }: TouchCase) {
  const { account } = await createTestDevice({
    isOffline: true,
    records: {
      ...buildShortlistRecords([{ ...rules.contact, tier: rules.contact.tier as Tier }]),
      touches: [EARLIER_TOUCH],
      signals: signalDetectedAt ? [buildSignal({ detectedAt: signalDetectedAt })] : [],
      followUps: followUpDueDate
        ? [buildFollowUp({ dueDate: followUpDueDate, createdAt: rules.followUpCreatedAt })]
        : [],
    },
  })
  return account
}

it.each(rules.cases)('$title', async (touchCase) => {
  const account = await openOfflineAccount(touchCase)
  const { database } = account

  await logTouch(account, { contactId: 'contact-1', channel: 'call', date: touchCase.touchDate })
  const allTouches = await database.select().from(touches)
  const newTouch = allTouches.find((touch) => touch.id !== EARLIER_TOUCH.id)
  if (touchCase.isTouchDeleted && newTouch) await deleteTouch(account, newTouch)

  expect({
    nextDueAt: (await database.select().from(contacts).get())?.nextDueAt,
    itemState: (await database.select().from(shortlistItems).get())?.state,
    isSignalRead: (await database.select().from(signals).get())?.read ?? null,
  }).toEqual(touchCase.expected)
})
