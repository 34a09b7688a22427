import type { AppPage } from '../support/appPage'
import { expect, OFFLINE_ERROR, test } from '../support/fixtures'
import { pushRecord } from '../support/networks'

async function markContacted(app: AppPage) {
  await app.pressButton('Mark contacted')
  await app.pressButton('Save touch')
}

test('a touch logged offline reaches the server after reconnecting @phone', async ({
  app,
  user,
  expectedErrors,
}) => {
  expectedErrors.push(OFFLINE_ERROR)
  await app.page.context().setOffline(true)
  await markContacted(app)
  await expect(app.getText(/You're offline/)).toBeVisible()
  await expect(app.cards).toHaveCount(4)
  expect(await user.fetchRecords('touches')).toEqual([])

  await app.page.context().setOffline(false)

  await expect.poll(() => user.fetchRecords('touches')).toHaveLength(1)
  await expect(app.getText(/You're offline/)).toBeHidden()
})

test('the queue survives a reload while the API is unreachable', async ({
  app,
  user,
  expectedErrors,
}) => {
  expectedErrors.push(OFFLINE_ERROR)
  await app.page.route(/\/(sync|shortlists)\b/, (route) => route.abort())
  await markContacted(app)
  await expect(app.cards).toHaveCount(4)

  await app.page.reload()
  await expect(app.cards).toHaveCount(4)
  expect(await user.fetchRecords('touches')).toEqual([])
  await app.page.unrouteAll()

  await expect.poll(() => user.fetchRecords('touches')).toHaveLength(1)
})

test("a second device shows the first one's change without a reload", async ({
  app,
  user,
  openDevice,
}) => {
  const secondDevice = await openDevice()
  await secondDevice.signIn(user.email)
  await expect(secondDevice.cards).toHaveCount(5)

  await markContacted(app)

  await expect(secondDevice.cards.first()).toContainText('Daniel Okafor')
})

test('an edit that lost to another device can be restored', async ({
  app,
  user,
  expectedErrors,
}) => {
  expectedErrors.push(OFFLINE_ERROR)
  await app.openPath(`/edit-contact/${user.contactId}`)
  await app.getField('Company').fill('Mine Ltd')
  await app.page.context().setOffline(true)
  await app.pressButton('Save contact')
  await expect(app.getButton('Save contact')).toBeHidden()
  await pushRecord(user.api, 'contacts', { id: user.contactId, company: 'Theirs Ltd' })
  await app.page.context().setOffline(false)

  await app.pressButton('Review')
  await app.pressButton(/^Restore/)

  await expect
    .poll(() => user.fetchRecords('contacts'))
    .toContainEqual(expect.objectContaining({ name: 'Maya Chen', company: 'Mine Ltd' }))
})
