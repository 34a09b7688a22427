import { fetchRecords, signInOverHttp } from '../support/accounts'
import { expect, OFFLINE_ERROR, test } from '../support/fixtures'
import { buildNetworkArchive, MESSAGE_TEXT, pushRecord } from '../support/networks'

test("LinkedIn's messages tier the key people without sending their text @phone", async ({
  backend,
  serverUrl,
  openDevice,
}) => {
  const { email, api } = await signInOverHttp(backend, serverUrl)
  const app = await openDevice()
  const requestBodies: string[] = []
  app.page.on('request', (request) => requestBodies.push(request.postData() ?? ''))
  await app.signIn(email)

  await app.pressButton(/LinkedIn export/)
  await app.pickFile('Choose file', buildNetworkArchive(40, [12, 4, 3, 1]))
  await expect(app.getText('80 messages with 4 people in the last two years')).toBeVisible()
  await app.pressButton('Import 40 contacts')
  await app.pressButton('Done')
  await app.pressButton('Continue')
  await app.pressButton('Accept 3 suggestions')
  await app.pressButton('Done · 1 top, 2 warm')

  await expect(app.cards.first()).toContainText('Person Number0')
  await expect(app.cards.first()).toContainText('You exchanged 48 LinkedIn messages')
  expect((await fetchRecords(api))('touches')).toHaveLength(20)
  expect(requestBodies.join()).not.toContain(MESSAGE_TEXT)
})

test('Not relevant archives a contact offline', async ({ app, user, expectedErrors }) => {
  expectedErrors.push(OFFLINE_ERROR)
  await app.page.context().setOffline(true)

  await app.pressButton('Not relevant')

  await expect(app.cards).toHaveCount(4)
  await app.page.context().setOffline(false)
  await expect
    .poll(() => user.fetchRecords('contacts'))
    .toContainEqual(expect.objectContaining({ name: 'Maya Chen', isArchived: true }))
})

test('quick sort takes a key, a swipe and Undo @phone', async ({ app, user }) => {
  for (const name of ['Ann Lee', 'Bo Diaz']) await pushRecord(user.api, 'contacts', { name })
  await app.openTab('Contacts')
  await app.pressButton('Contact list actions')
  await app.getText('Quick sort').click()
  const card = app.page.getByTestId('sort-card')
  await expect(app.getText('Quick sort · 2 left')).toBeVisible()
  await expect(app.page.locator('[aria-modal="true"]')).toHaveCount(0)

  await app.page.keyboard.press('t')
  await expect(card).toContainText('Bo Diaz')
  await app.pressButton('Undo')
  await expect(card).toContainText('Ann Lee')
  await card.dragTo(card, { targetPosition: { x: 10, y: 170 }, steps: 10 })
  await expect(card).toContainText('Bo Diaz')
  await app.pressButton('Keep')

  await expect(app.getText('Everyone is sorted')).toBeVisible()
  await expect
    .poll(() => user.fetchRecords('contacts'))
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({ name: 'Ann Lee', tier: 'other', isArchived: true }),
        expect.objectContaining({ name: 'Bo Diaz', isTierConfirmed: true }),
      ]),
    )
})
