import { createTestDevice, startSession } from '@test/createTestDevice'
import { waitFor } from '@testing-library/react-native'

import { getDatabaseName } from './openAccount'

/** An uninstall on iOS deletes the app's files and keeps its keychain items. */
async function reinstallApp() {
  const { account, platform, server, session } = await createTestDevice()
  await session.close()
  await platform.deleteDatabase(getDatabaseName(account.userId))
  return { platform, server, session: await startSession(platform) }
}

it('starts signed out after a reinstall', async () => {
  const { platform, session } = await reinstallApp()

  expect(session.store.getState().status).toBe('signedOut')
  expect(await platform.secretStorage.read()).toBeNull()
})

it('revokes the token that outlived the uninstall', async () => {
  const { server } = await reinstallApp()

  await waitFor(() => expect(server.getRequests('POST /auth/signout')).toHaveLength(1))
})

it('stays signed in after an upgrade, which keeps the database', async () => {
  const { platform, session } = await createTestDevice()
  await session.close()

  expect((await startSession(platform)).store.getState().status).toBe('signedIn')
})
