import { fetchRecords, signInOverHttp } from '../support/accounts'
import { expect, test } from '../support/fixtures'
import { buildConnectionsFile } from '../support/networks'

test('onboarding on the free plan ends in a list led by the picks @phone', async ({
  backend,
  serverUrl,
  openDevice,
}) => {
  const { email, api } = await signInOverHttp(backend, serverUrl)
  const app = await openDevice()
  await app.signIn(email)

  await app.getField('Your name').fill('Jo Park')
  await app.pressButton(/LinkedIn export/)
  await app.pickFile('Choose file', buildConnectionsFile(200))
  await app.pressButton(/^Import [\d,]+ contacts$/)
  await app.pressButton('Done')
  await app.pressButton('Continue')

  const activeContacts = (await fetchRecords(api))('contacts')
  const overPlanLimitName = Array.from(
    { length: 100 },
    (_, index) => `Person Number${100 + index}`,
  ).find((name) => !activeContacts.some((contact) => contact.name === name))!
  await app.getField('Search name or company').fill(overPlanLimitName)
  await app.getField(`Top: ${overPlanLimitName}`).click()
  await app.pressButton('Done · 1 top, 0 warm')

  await expect(app.getText('150 more people are waiting')).toBeVisible()
  await app.pressButton('Not now')
  await expect(app.cards.first()).toContainText(overPlanLimitName)
  await expect(app.cards.first()).toContainText('Not contacted yet')
  expect((await fetchRecords(api))('users')).toMatchObject([{ displayName: 'Jo Park' }])
})
