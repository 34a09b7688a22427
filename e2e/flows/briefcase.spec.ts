import { randomBytes } from 'node:crypto'
import { readFile } from 'node:fs/promises'

import { expect, OFFLINE_ERROR, test } from '../support/fixtures'

const deck = {
  name: 'Résumé deck.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(2_000_000)]),
}

test('a file added on one device is shared from another @phone', async ({
  app,
  user,
  openDevice,
}) => {
  await app.openTab('Briefcase')
  await app.pickFile('Add a file', deck)
  const secondDevice = await openDevice()
  await secondDevice.signIn(user.email)
  await secondDevice.openTab('Briefcase')

  const downloadEvent = secondDevice.page.waitForEvent('download')
  await secondDevice.pressButton(/^Share/)
  const download = await downloadEvent

  expect((await readFile(await download.path())).equals(deck.buffer)).toBe(true)
})

test('a file added offline uploads after reconnecting', async ({ app, user, expectedErrors }) => {
  expectedErrors.push(OFFLINE_ERROR)
  await app.openTab('Briefcase')
  await app.page.context().setOffline(true)
  await app.pickFile('Add a file', deck)
  await expect(app.getText('Résumé deck.pdf')).toBeVisible()

  await app.page.context().setOffline(false)

  await expect
    .poll(() => user.fetchRecords('briefcaseFiles'))
    .toMatchObject([{ name: 'Résumé deck.pdf', sizeBytes: 2_000_009 }])
})
