import { buildFollowUp } from '@test/builders'
import { pressButton } from '@test/pressButton'
import { buildShortlistRecords, renderToday } from '@test/today/renderToday'

import type { FollowUp } from '@/types/contacts'

/** Returns the params of the Draft route. Today is Tuesday 12 January 2027. */
async function openDraftFromCard(fields: Partial<FollowUp>) {
  const records = buildShortlistRecords([{}])
  const { getCurrentRoute } = await renderToday({
    records: {
      ...records,
      shortlistItems: records.shortlistItems.map((item) => ({ ...item, reason: 'followup' })),
      followUps: [buildFollowUp({ id: 'quote', ...fields })],
    },
  })
  await pressButton('Draft a message')
  return getCurrentRoute()?.params
}

it('drafts about the follow-up that the card is listed for', async () => {
  const params = await openDraftFromCard({ owner: 'user', dueDate: '2027-01-13' })

  expect(params).toEqual({ contactId: 'contact-1', followUpId: 'quote' })
})

it('drafts about an overdue follow-up that the contact owes', async () => {
  const params = await openDraftFromCard({ owner: 'contact', dueDate: '2027-01-11' })

  expect(params).toEqual({ contactId: 'contact-1', followUpId: 'quote' })
})

it("does not draft about the contact's follow-up on its due date", async () => {
  const params = await openDraftFromCard({ owner: 'contact', dueDate: '2027-01-12' })

  expect(params).toEqual({ contactId: 'contact-1' })
})
