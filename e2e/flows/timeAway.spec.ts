import { expect, test } from '../support/fixtures'
import { pushRecord } from '../support/networks'

test('a pause reaches a second device', async ({ app, user, openDevice }) => {
  const secondDevice = await openDevice()
  await secondDevice.signIn(user.email)

  await app.pressButton('Take time away')
  await app.pressButton(/^Pause until/)

  await expect(secondDevice.getButton("I'm back")).toBeVisible()
  await expect(secondDevice.cards).toHaveCount(0)
})

test('the summary shows once across devices @phone', async ({ app, user, openDevice }) => {
  const secondDevice = await openDevice()
  await secondDevice.signIn(user.email)
  const { id } = (await user.api.getAccount()).data
  await pushRecord(user.api, 'users', { id, pausedSince: '2020-01-01', pausedUntil: '2199-01-01' })
  await app.pressButton("I'm back")
  await expect(secondDevice.getButton('Draft to Maya Chen')).toBeVisible()

  await app.pressButton("Go to today's list")

  await expect(secondDevice.cards).toHaveCount(5)
})
