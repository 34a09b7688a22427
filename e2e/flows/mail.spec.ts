import { AxeBuilder } from '@axe-core/playwright'

import { createApiClient } from '@/services/api/createApiClient'

import { createEmailAddress } from '../support/accounts'
import type { Backend } from '../support/backend'
import { expect, test } from '../support/fixtures'
import { pushRecord } from '../support/networks'

const PRINT_UNSUBSCRIBE_URL = `
import sys
from uuid import UUID
from warmlist.core.settings import Settings
from warmlist.unsubscribe.links import build_unsubscribe_url
print(build_unsubscribe_url(Settings(), UUID(sys.argv[1])))
`

/** Submits enough wrong codes to block 6-digit codes for `email` on this client. */
async function blockGuessing(backend: Backend, serverUrl: string, email: string) {
  const { api } = createApiClient({ apiBaseUrl: serverUrl })
  for (let codeIndex = 0; codeIndex < 2; codeIndex++) {
    await api.requestSignInCode({ body: { email } })
    const code = (await backend.takeSignInCode(email)) === '000000' ? '111111' : '000000'
    const body = { email, code, timezone: 'UTC', phoneRegion: 'US' }
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
      await expect(api.createSession({ body })).rejects.toMatchObject({ code: 'code_invalid' })
    }
  }
}

test('the owner signs in with a backup code after wrong guesses', async ({
  openDevice,
  backend,
  serverUrl,
}) => {
  const email = createEmailAddress()
  await blockGuessing(backend, serverUrl, email)
  const app = await openDevice()
  await app.openPath('/')
  await app.pressButton('Sign in')
  await app.getField('Email').fill(email)
  await app.pressButton('Send code')
  await expect(app.getText(/6-digit codes are paused/)).toBeVisible()

  await app.getField('Backup code').fill(await backend.takeBackupCode(email))

  await expect(app.getText("Let's build your first list")).toBeVisible()
})

test('the unsubscribe page turns the morning email off on an open device', async ({
  app,
  user,
  backend,
  serverUrl,
  openDevice,
}) => {
  const { id } = (await user.api.getAccount()).data
  await pushRecord(user.api, 'users', { id, isMorningEmailEnabled: true })
  await app.openPath('/settings')
  const emailSwitch = app.page.getByRole('switch', { name: /Morning email/ })
  await expect(emailSwitch).toBeChecked()
  const link = new URL(await backend.runPython('-c', PRINT_UNSUBSCRIBE_URL, id))
  const { page } = await openDevice()
  await page.goto(`${serverUrl}${link.pathname}${link.search}`)
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([])

  await page.getByRole('button', { name: 'Unsubscribe' }).click()

  await expect(page.getByRole('heading', { name: "You're unsubscribed" })).toBeVisible()
  await expect(emailSwitch).not.toBeChecked()
})
