import { signInOverHttp } from '../support/accounts'
import type { AppPage } from '../support/appPage'
import { expect, test } from '../support/fixtures'
import { buildConnectionsFile } from '../support/networks'

async function importConnections(app: AppPage, rowCount: number) {
  await app.pressButton(/LinkedIn export/)
  await app.pickFile('Choose file', buildConnectionsFile(rowCount))
  await app.pressButton(/^Import [\d,]+ contacts$/)
}

test('a new account imports 2,500 connections and gets a shortlist @phone', async ({
  backend,
  serverUrl,
  openDevice,
}) => {
  const { email } = await signInOverHttp(backend, serverUrl)
  await backend.runCli('set-plan', email, 'pro')
  const app = await openDevice()
  await app.signIn(email)

  await importConnections(app, 2500)
  await app.pressButton('Done')
  await app.pressButton('Continue')
  await app.pressButton(/^Done/)

  await expect(app.cards.nth(4)).toBeVisible()
  await app.openTab('Contacts')
  await app.getField('Search names, companies, notes').fill('number2499')
  await expect(app.getButton(/^Person Number2499/)).toBeVisible()
})
