import { expect, OFFLINE_ERROR, test } from '../support/fixtures'
import { pushRecord } from '../support/networks'

// "This week" is absent from the patterns, since a test can run across the end of a week.
const ONE_PERSON_REACHED = /^1 person reached/

test('a touch that is logged offline shows in Your week and opens its contact @phone', async ({
  app,
  expectedErrors,
}) => {
  expectedErrors.push(OFFLINE_ERROR)
  await app.page.context().setOffline(true)
  await app.pressButton('Mark contacted')
  await app.pressButton('Save touch')
  await app.pressButton('Your week')
  await expect(app.getButton('1 of 5 top and warm contacts on cadence, 20%')).toBeVisible()

  await app.pressButton(ONE_PERSON_REACHED)
  await app.page.getByRole('dialog').getByRole('button', { name: 'Maya Chen' }).click()

  await expect(app.getButton('Log touch')).toBeVisible()
})

test('a follow-up that one device completes counts as kept on another', async ({
  app,
  user,
  openDevice,
}) => {
  await pushRecord(user.api, 'followUps', { contactId: user.contactId, text: 'Send the deck' })
  const otherApp = await openDevice()
  await otherApp.signIn(user.email)
  await otherApp.openTab('Your week')
  await app.openTab('Follow-ups')

  await app.getField('Done: Send the deck').click()

  await otherApp.pressButton('Kept: 1')
  await expect(otherApp.getText('Send the deck')).toBeVisible()
})

test("Today's finished list leads to Your week @phone", async ({ app }) => {
  for (let openCount = 5; openCount > 0; openCount -= 1) {
    await expect(app.cards).toHaveCount(openCount)
    await app.pressButton('Mark contacted')
    await app.pressButton('Save touch')
  }

  await app.pressButton('See your week')

  await expect(app.getButton('5 of 5 top and warm contacts on cadence, 100%')).toBeVisible()
})
