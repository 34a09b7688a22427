import { pressButton } from '@test/pressButton'
import { renderSignedOutApp } from '@test/renderApp'
import { act, screen } from '@testing-library/react-native'

import { openAccount } from '@/services/session/openAccount'

const OTHER_DATABASE_NAME = 'warmlist-other.db'

/** Signs in on a device whose only database belongs to another account with unsaved input. */
async function signInOnFullDevice() {
  const { platform, session } = await renderSignedOutApp({})
  const otherAccount = await openAccount(
    platform,
    { token: '', userId: 'other', email: '' },
    jest.fn(),
  )
  otherAccount.unsavedInputs.set({ formName: 'tag', values: { name: 'Cli' } })
  await otherAccount.close()
  platform.databasePool = {
    maxClosedDatabaseCount: 0,
    listUserIds: async () => (platform.databases.has(OTHER_DATABASE_NAME) ? ['other'] : []),
  }
  await act(() => session.signInWithToken('test-token'))
  await screen.findByText('No room for another account')
  return platform
}

it('returns to sign-in and keeps the other account', async () => {
  const platform = await signInOnFullDevice()

  await pressButton('Back to sign in')

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen()
  expect(platform.databases.has(OTHER_DATABASE_NAME)).toBe(true)
})

it('erases the other account and continues once the user confirms', async () => {
  const platform = await signInOnFullDevice()

  await pressButton('Erase the oldest account here')
  await pressButton('Erase')

  expect(await screen.findByRole('button', { name: /^Skip/ })).toBeOnTheScreen()
  expect(platform.databases.has(OTHER_DATABASE_NAME)).toBe(false)
})
