import { randomUUID } from 'node:crypto'

import type { AppPage } from '../support/appPage'
import { expect, OFFLINE_ERROR, test } from '../support/fixtures'
import { pushRecord } from '../support/networks'

/** Records the links that the client opens in a new window, and opens none. */
async function recordOpenedUrls({ page }: AppPage): Promise<string[]> {
  const openedUrls: string[] = []
  await page.exposeFunction('recordUrl', (url: string) => openedUrls.push(url))
  await page.evaluate('window.open = (url) => void recordUrl(url)')
  return openedUrls
}

test('a card goes from Today to sent in three taps @phone', async ({ app, user }) => {
  const openedUrls = await recordOpenedUrls(app)

  await app.pressButton('Draft a message')
  await expect(app.getField('Message')).toHaveValue(/Maya/)
  await app.pressButton('Copy and open')
  await app.pressButton('Yes, I sent it')

  expect(await app.page.evaluate(() => navigator.clipboard.readText())).toContain('Maya')
  expect(openedUrls).toEqual([
    'https://www.linkedin.com/search/results/people/?keywords=Maya%20Chen',
  ])
  await expect(app.cards.first()).toContainText('Daniel Okafor')
  await expect
    .poll(() => user.fetchRecords('touches'))
    .toMatchObject([{ contactId: user.contactId, channel: 'linkedin' }])
})

test('"Did you send it?" is asked again after a restart @phone', async ({ app, user }) => {
  await app.pressButton('Draft a message')
  await expect(app.getField('Message')).toHaveValue(/Maya/)
  await app.selectRadio('Copy')
  await app.pressButton('Copy to send')
  await expect(app.getText('Did you send it?')).toBeVisible()

  await app.openPath('/today')
  await app.pressButton('Yes, I sent it')

  await expect(app.cards).toHaveCount(4)
  await expect.poll(() => user.fetchRecords('drafts')).toMatchObject([{ sent: true }])
})

test('choosing purposes and facts uses one free draft', async ({ app, user }) => {
  await pushRecord(user.api, 'followUps', { contactId: user.contactId, text: 'Send the rate card' })
  await app.pressButton('Draft a message')
  const message = app.getField('Message')
  await expect(message).toHaveValue(/rate card/)

  await app.page.getByRole('checkbox', { name: /^You owe/ }).click()
  await expect(message).not.toHaveValue(/rate card/)
  for (const purpose of ['Thanks', 'Ask for a referral', "I'm in town", 'Thinking of you']) {
    const previousText = await message.inputValue()
    await app.selectRadio(purpose)
    await expect(message).not.toHaveValue(previousText)
  }

  expect((await user.api.getPlanUsage()).data.drafts.used).toBe(1)
})

test('an introduction goes from the ask to both timelines', async ({ app, user }) => {
  await app.pressButton('Draft a message')
  await expect(app.getField('Message')).toHaveValue(/Maya/)
  await app.selectRadio('Introduce')
  await app.getText('Luis Ortega').click()
  await expect(app.getField('Message')).toHaveValue(/Luis/)
  await app.selectRadio('Copy')
  await app.pressButton('Copy to send')
  await app.pressButton('Yes, I sent it')
  await expect(app.cards).toHaveCount(4)

  await app.openPath(`/contacts/${user.contactId}/draft`)
  await expect(app.getText('To Maya and Luis')).toBeVisible()
  await app.pressButton('Copy to send')
  await app.pressButton('Yes, I sent it')

  await expect(app.cards).toHaveCount(3)
  await app.openPath(`/contacts/${user.contactId}`)
  await expect(app.getText('Offered an introduction to Luis Ortega')).toBeVisible()
  await expect(app.getText('Introduced to Luis Ortega')).toBeVisible()
  await expect
    .poll(() => user.fetchRecords('touches'))
    .toContainEqual(
      expect.objectContaining({ introductionStep: 'connect', otherContactId: user.contactId }),
    )
  expect((await user.api.getPlanUsage()).data.drafts.used).toBe(1)
})

test('a draft saved as a template is used offline for someone else @phone', async ({
  app,
  user,
  expectedErrors,
}) => {
  expectedErrors.push(OFFLINE_ERROR)
  await app.pressButton('Draft a message')
  await expect(app.getField('Message')).toHaveValue(/Maya/)
  await app.getField('Message').fill('Hi Maya, how is Northwind?')
  await app.pressButton('Templates')
  await app.getText('Save this draft as a template').click()
  await app.getField('Template name').fill('Check in')
  await app.pressButton('Save template')
  await expect
    .poll(() => user.fetchRecords('draftTemplates'))
    .toMatchObject([{ body: 'Hi {first name}, how is {company}?' }])
  await app.pressButton('Back')
  await app.pressButton('Skip')
  await expect(app.cards).toHaveCount(4)

  await app.page.context().setOffline(true)
  await app.pressButton('Draft a message')
  await app.pressButton('Check in')

  await expect(app.getField('Message')).toHaveValue('Hi Daniel, how is Northwind?')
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
