import { expect, OFFLINE_ERROR, test } from '../support/fixtures'

test('a note recorded offline is transcribed after reconnecting @phone', async ({
  app,
  user,
  expectedErrors,
}) => {
  expectedErrors.push(OFFLINE_ERROR)
  await app.openPath(`/contacts/${user.contactId}/record`)
  await app.recordNote('0:0[6-9]')
  await app.page.context().setOffline(true)
  await app.pressButton('Save note')
  await expect(app.getText(/as soon as you're back online/)).toBeVisible()

  await app.page.context().setOffline(false)

  await expect(app.getText("Here's what we heard")).toBeVisible({ timeout: 120_000 })
  expect(await user.fetchRecords('voiceNotes')).toMatchObject([
    { contactId: user.contactId, status: 'done', transcript: expect.stringMatching(/friday/i) },
  ])
})

test('a promise in a touch logged offline becomes one follow-up @phone', async ({
  app,
  user,
  expectedErrors,
}) => {
  expectedErrors.push(OFFLINE_ERROR)
  await app.page.context().setOffline(true)
  await app.pressButton(/^Mark .*contacted/)
  await app.getField('Note').fill('Send the proposal by Friday')
  await app.pressButton('Save touch')
  await app.page.context().setOffline(false)

  await app.pressButton(/^Send the proposal/)
  await app.pressButton('Save 1 item')

  await expect
    .poll(() => user.fetchRecords('followUps'))
    .toMatchObject([{ text: 'Send the proposal', dueDate: expect.any(String) }])
})

test('a typed note becomes a dated follow-up @phone', async ({ app, user }) => {
  await app.openPath(`/contacts/${user.contactId}/note`)
  await app.getField('Note').fill('Call back Friday about pricing')
  await app.pressButton('Save note')

  await app.pressButton(/^Save \d/)

  await expect
    .poll(() => user.fetchRecords('followUps'))
    .toMatchObject([{ text: expect.stringContaining('pricing'), dueDate: expect.any(String) }])
})
