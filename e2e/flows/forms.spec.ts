import type { WarmlistApi } from '@/types/generated'

import type { AppPage } from '../support/appPage'
import { expect, OFFLINE_ERROR, test } from '../support/fixtures'
import { buildConnectionsFile, pushRecord } from '../support/networks'

function deleteContact(api: WarmlistApi, id: string): Promise<void> {
  return pushRecord(api, 'contacts', { id, deletedAt: new Date().toISOString() })
}

async function typeFollowUp(app: AppPage) {
  await app.openTab('Contacts')
  await app.pressButton(/^Maya Chen/)
  await app.pressButton('Add a follow-up')
  await app.getField('What to do').fill('Ask about the')
}

test('a double click on Save contact creates one contact', async ({ app, user }) => {
  await app.pressButton('Add contact')
  await app.getField('Name').fill('Ada Lovelace')

  await app.getButton('Save contact').dblclick()

  await expect(app.page.getByRole('heading', { name: 'Ada Lovelace' })).toBeVisible()
  await expect.poll(() => user.fetchRecords('contacts')).toHaveLength(6)
})

test('a double click on Save touch logs one touch', async ({ app, user }) => {
  await app.pressButton('Mark contacted')

  await app.getButton('Save touch').dblclick()

  await expect(app.cards).toHaveCount(4)
  await expect.poll(() => user.fetchRecords('touches')).toHaveLength(1)
})

test('a double click on "Yes, I sent it" logs one touch', async ({ app, user }) => {
  await app.pressButton('Draft a message')
  await expect(app.getField('Message')).toHaveValue(/Maya/)
  await app.selectRadio('Copy')
  await app.pressButton('Copy to send')

  await app.getButton('Yes, I sent it').dblclick()

  await expect(app.cards).toHaveCount(4)
  await expect.poll(() => user.fetchRecords('touches')).toHaveLength(1)
})

test('a double click on Import starts one import', async ({ app, user }) => {
  await app.openPath('/sources')
  await app.pressButton(/LinkedIn export/)
  await app.pickFile('Choose file', buildConnectionsFile(3))

  await app.getButton('Import 3 contacts').dblclick()

  await expect(app.getButton('Done')).toBeVisible()
  expect((await user.api.listImports()).data.imports).toHaveLength(1)
})

test("the browser's Back asks before it closes a dialog with text @phone", async ({ app }) => {
  await typeFollowUp(app)
  const url = app.page.url()

  await app.page.goBack()
  await app.pressButton('Keep editing')

  await expect(app.getField('What to do')).toHaveValue('Ask about the')
  expect(app.page.url()).toBe(url)
})

test("the browser's Back leaves the screen once the text is discarded @phone", async ({ app }) => {
  await typeFollowUp(app)
  await app.page.goBack()
  await app.pressButton('Discard')
  await expect(app.getField('What to do')).toBeHidden()

  await app.page.goBack()

  await expect(app.page).toHaveURL(/\/(today|contacts)$/)
})

test("the sidebar's Add contact asks before it replaces an edit", async ({ app, user }) => {
  await app.openPath(`/edit-contact/${user.contactId}`)
  await app.getField('Company').fill('Mine Ltd')

  await app.pressButton('Add contact')
  await app.pressButton('Keep editing')

  await expect(app.getField('Company')).toHaveValue('Mine Ltd')
})

test('half-typed text survives a reload @phone', async ({ app, user }) => {
  app.page.on('dialog', (dialog) => dialog.accept())
  await app.openPath(`/contacts/${user.contactId}/note`)
  await app.getField('Note').pressSequentially('She is hiring a', { delay: 20 })
  // The write is asynchronous and shows nothing. A person needs this long to reach Reload.
  await app.page.waitForTimeout(500)

  await app.page.reload()

  await expect(app.getField('Note')).toHaveValue('She is hiring a')
})

test('half-typed text survives an expired session', async ({ app, user, expectedErrors }) => {
  expectedErrors.push(/status of 401/)
  await app.openPath(`/contacts/${user.contactId}/note`)
  await app.getField('Note').fill('She is hiring a')

  await app.expireSession()
  await app.submitSignIn(user.email)

  await expect(app.getField('Note')).toHaveValue('She is hiring a')
})

test('a running recording survives an expired session', async ({ app, user, expectedErrors }) => {
  expectedErrors.push(/status of 401/)
  await app.openPath(`/contacts/${user.contactId}/record`)
  await app.pressButton('Start recording')
  await expect(app.getText(/^0:0[3-9]/)).toBeVisible()

  await app.expireSession()
  await app.submitSignIn(user.email)

  await expect.poll(() => user.fetchRecords('voiceNotes')).toHaveLength(1)
})

test('half-typed text stays readable when another device deletes the contact @phone', async ({
  app,
  user,
}) => {
  await app.openPath(`/contacts/${user.contactId}/note`)
  await app.getField('Note').fill('She is hiring a')

  await deleteContact(user.api, user.contactId)
  await app.pressButton('Review')

  await expect(app.getText('Text: She is hiring a')).toBeVisible()
})

test('a recording for a deleted contact moves to another one @phone', async ({
  app,
  user,
  expectedErrors,
}) => {
  expectedErrors.push(OFFLINE_ERROR, /status of 404/)
  await app.openPath(`/contacts/${user.contactId}/record`)
  await app.recordNote('0:0[3-9]')
  await app.page.context().setOffline(true)
  await app.pressButton('Save note')
  await deleteContact(user.api, user.contactId)
  await app.page.context().setOffline(false)

  await app.pressButton('Review unsent changes')
  await app.pressButton('Move to a contact: New voice note, Maya Chen')
  await app.pressButton(/^Daniel Okafor/)

  await expect.poll(() => user.fetchRecords('voiceNotes')).toHaveLength(1)
})
