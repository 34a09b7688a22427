import { expect, OFFLINE_ERROR, test } from '../support/fixtures'
import { pushRecord } from '../support/networks'

test('a win and its referrer are logged offline, and show on both timelines @phone', async ({
  app,
  user,
  expectedErrors,
}) => {
  expectedErrors.push(OFFLINE_ERROR)
  await app.openPath(`/contacts/${user.contactId}`)
  await app.pressButton('Log a win')
  await app.page.context().setOffline(true)
  await app.getField('What you won').fill('Brand refresh')
  await app.getField('Amount').fill('1.200,50 €')
  await app.pressButton('Add referrer')
  await app.getField('Who referred them?').fill('anita')
  // The screen behind the dialog also lists her, as a colleague.
  await app.page.getByRole('dialog').getByRole('button', { name: 'Anita Rao' }).click()
  await app.pressButton('Save win')
  await app.pressButton('Referred by Anita Rao')
  await expect(app.getText('Today · Won €1,200.50 with Maya Chen')).toBeVisible()

  await app.page.context().setOffline(false)

  await expect
    .poll(() => user.fetchRecords('wins'))
    .toMatchObject([{ text: 'Brand refresh', amount: '1200.5', currency: 'EUR' }])
})

test('a note that tells of a win leads to a thank-you draft', async ({ app, user }) => {
  await pushRecord(user.api, 'contacts', { name: 'Marcus Webb' })
  await app.openPath(`/contacts/${user.contactId}/note`)
  await app.getField('Note').fill('Signed! 60k, thank Marcus for the referral')
  await app.pressButton('Save note')
  await app.pressButton('Log this win')
  await app.pressButton('Save win')

  await app.pressButton('Thank Marcus')

  await expect(app.getField('Message')).toHaveValue(/Marcus[^]*Maya/)
})
