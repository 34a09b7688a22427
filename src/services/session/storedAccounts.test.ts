import { createSignedOutDevice } from '@test/createTestDevice'

import { MIGRATIONS } from '@/services/database/migrations'
import { suspendIndexes } from '@/services/sync/suspendedIndexes'

import { openAccount } from './openAccount'
import { evictSyncedAccounts } from './storedAccounts'

async function createPlatformWithAccounts(userIds: string[], unsentUserIds: string[] = []) {
  const { platform, server } = await createSignedOutDevice()
  server.isReachable = false
  platform.databasePool = { maxClosedDatabaseCount: 2, listUserIds: async () => userIds }
  for (const userId of userIds) {
    const account = await openAccount(platform, { token: '', userId, email: '' }, jest.fn())
    if (unsentUserIds.includes(userId)) {
      account.unsavedInputs.set({ formName: 'tag', values: { name: 'Cli' } })
    }
    await account.close()
  }
  return platform
}

it('erases the oldest account past the limit', async () => {
  const platform = await createPlatformWithAccounts(['a', 'b', 'c'])

  await evictSyncedAccounts(platform, 'new')

  expect([...platform.databases.keys()]).toEqual(['warmlist-b.db', 'warmlist-c.db'])
})

it('erases a synced account before an older one with unsent data', async () => {
  const platform = await createPlatformWithAccounts(['a', 'b', 'c'], ['a'])

  await evictSyncedAccounts(platform, 'new')

  expect([...platform.databases.keys()]).toEqual(['warmlist-a.db', 'warmlist-c.db'])
})

it('erases no account with unsent data, and reports that the pool is full', async () => {
  const platform = await createPlatformWithAccounts(['a', 'b', 'c'], ['a', 'b', 'c'])

  const hasCapacity = await evictSyncedAccounts(platform, 'new')

  expect(hasCapacity).toBe(false)
  expect(platform.databases.size).toBe(3)
})

it('erases no account whose database does not open', async () => {
  const platform = await createPlatformWithAccounts(['a', 'b', 'c'])
  platform.openConnection = () => Promise.reject(new Error('cannot create file'))

  await evictSyncedAccounts(platform, 'new')

  expect(platform.databases.size).toBe(3)
})

it('upgrades and erases an account that was closed during its first sync', async () => {
  const platform = await createPlatformWithAccounts(['a', 'b', 'c'], ['b', 'c'])
  const account = await openAccount(platform, { token: '', userId: 'a', email: '' }, jest.fn())
  await account.database.runTransaction(suspendIndexes)
  await account.close()
  const migrations = MIGRATIONS as string[]
  migrations.push('DROP INDEX touchesByTime')

  await evictSyncedAccounts(platform, 'new').finally(() => migrations.pop())

  expect([...platform.databases.keys()]).toEqual(['warmlist-b.db', 'warmlist-c.db'])
})

it('does not count the account that is being opened', async () => {
  const platform = await createPlatformWithAccounts(['a', 'b', 'c'])

  await evictSyncedAccounts(platform, 'a')

  expect(platform.databases.size).toBe(3)
})
