import { expect, test } from '../support/fixtures'
import { pushRecord } from '../support/networks'

test('a promotion shows in Signals after an upgrade, and opens a draft', async ({
  app,
  user,
  backend,
}) => {
  const profileUrl = 'https://www.linkedin.com/in/maya-chen'
  await backend.runCli('set-plan', user.email, 'pro')
  await pushRecord(user.api, 'contacts', { id: user.contactId, profileUrl, title: 'Manager' })
  await pushRecord(user.api, 'contacts', { id: user.contactId, title: 'Director' })
  await backend.runCli('run-job', 'signal-check')

  await app.openTab('Signals')
  await expect(app.getButton(/Promoted from Manager to Director/)).toBeVisible()
  await app.pressButton('Draft a message')

  await expect(app.getField('Message')).toHaveValue(/Director/)
})
