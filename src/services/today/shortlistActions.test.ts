import { createTestDevice } from '@test/createTestDevice'

import { refreshShortlist } from './shortlistActions'

it("accepts a newer server's shortlist reason", async () => {
  const { account, server } = await createTestDevice()
  const item = {
    id: 'item-1',
    contactId: 'contact-1',
    rank: 0,
    reason: 'anniversary',
    state: 'open',
  }
  server.on('GET /shortlists/today', () => ({ date: '2027-01-12', items: [item] }))

  await expect(refreshShortlist(account)).resolves.toBeUndefined()
})
