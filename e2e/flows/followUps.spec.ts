import { expect, OFFLINE_ERROR, test } from '../support/fixtures'
import { pushRecord } from '../support/networks'

test('a follow-up is added, rescheduled and completed offline @phone', async ({
  app,
  user,
  expectedErrors,
}) => {
  expectedErrors.push(OFFLINE_ERROR)
  await app.pressButton('Follow-ups')
  await app.page.context().setOffline(true)
  await app.pressButton('Add a follow-up')
  await app.pressButton(/Anita Rao/)
  await app.getField('What to do').fill('Send the deck')
  await app.pressButton('Save follow-up')
  await app.pressButton('Reschedule: Send the deck, no date')
  await app.pressButton(/^Tomorrow/)
  await expect(app.getText('This week · 1')).toBeVisible()
  await app.getField('Done: Send the deck').click()
  await expect(app.getText("You don't owe anyone")).toBeVisible()

  await app.page.context().setOffline(false)

  await expect
    .poll(() => user.fetchRecords('followUps'))
    .toMatchObject([{ text: 'Send the deck', dueDate: expect.any(String), done: true }])
})

test('sending the draft about a follow-up completes it', async ({ app, user }) => {
  const fields = { contactId: user.contactId, text: 'Send the proposal' }
  await pushRecord(user.api, 'followUps', fields)
  await app.openTab('Follow-ups')
  await app.pressButton('Draft to Maya Chen: Send the proposal')
  await expect(app.getField('Message')).toHaveValue(/proposal/)
  await app.selectRadio('Copy')
  await app.pressButton('Copy to send')

  await app.pressButton('Yes, I sent it')

  await expect(app.getText('Maya marked as contacted, 1 follow-up done')).toBeVisible()
  await expect.poll(() => user.fetchRecords('followUps')).toMatchObject([{ done: true }])
})
