import { randomUUID } from 'node:crypto'

import { expect, test } from '../support/fixtures'

test('a card goes from Today to sent in three taps @phone', async ({ app, user }) => {
  await app.pressButton('Draft a message')
  await expect(app.getField('Message')).toHaveValue(/Maya/)
  await app.pressButton('Copy to send')
  await app.pressButton('Yes, I sent it')

  expect(await app.page.evaluate(() => navigator.clipboard.readText())).toContain('Maya')
  await expect(app.cards.first()).toContainText('Daniel Okafor')
  await expect
    .poll(() => user.fetchRecords('touches'))
    .toMatchObject([{ contactId: user.contactId }])
})

test("the day's fourth draft on the free plan opens the paywall @phone", async ({
  app,
  user,
  expectedErrors,
}) => {
  expectedErrors.push(/status of 402/)
  await app.pressButton('Skip')
  await expect(app.cards).toHaveCount(4)
  for (let draftCount = 0; draftCount < 3; draftCount += 1) {
    await user.api.createDraft({
      body: { id: randomUUID(), contactId: user.contactId, channel: 'copy' },
    })
  }

  await app.pressButton('Draft a message')

  await expect(app.getButton('Write it myself')).toBeVisible()
})
