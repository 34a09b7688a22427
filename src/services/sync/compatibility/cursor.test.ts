import { buildContact } from '@test/builders'
import { createTestDevice, getAccount, startSession } from '@test/createTestDevice'

import { contacts } from '@/services/database/tables'
import { zSyncChanges } from '@/types/generated/zod.gen'

import { discardOutdatedCursor, readCursor, writeCursor } from './cursor'

it('keeps the cursor across a restart of the same release', async () => {
  const { account, platform } = await createTestDevice({ isOffline: true })
  await account.close()

  const { database } = getAccount(await startSession(platform))

  expect(await readCursor(database)).toBe('1:1')
})

it('pulls the records that a release with fewer collections passed', async () => {
  const { account, server, platform } = await createTestDevice()
  account.sync.stop()
  await discardOutdatedCursor(account.database, zSyncChanges.omit({ contacts: true }))
  server.putRecords({ contacts: [buildContact({ id: 'passed' })] })
  await writeCursor(account.database, '1:2')
  await account.close()

  const { database, sync } = getAccount(await startSession(platform))
  await sync.synchronize()

  expect(await database.select().from(contacts)).toMatchObject([{ id: 'passed' }])
})
