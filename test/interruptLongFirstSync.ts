import type { SyncStatusStore } from '@/stores/syncStatusStore'

import { buildUser } from './builders'
import { createSignedOutDevice, getAccount, type TestDevice } from './createTestDevice'
import type { RecordLists } from './fakes/fakeServer'

function waitUntilOffline(status: SyncStatusStore): Promise<void> {
  return new Promise((resolve) => {
    if (status.getState().isOffline) resolve()
    status.subscribe(({ isOffline }) => isOffline && resolve())
  })
}

/**
 * Signs in to a server that sends `previewRecords` first and then one record a page. The server
 * becomes unreachable after `pageCount` of those pages.
 */
export async function interruptLongFirstSync(
  previewRecords: RecordLists,
  otherRecords: RecordLists,
  pageCount: number,
): Promise<TestDevice> {
  const device = await createSignedOutDevice({ records: otherRecords })
  const { server, session } = device
  server.putRecords(previewRecords)
  server.pageSize = 1
  server.previewRecords = { users: [buildUser()], ...previewRecords }
  server.on('GET /sync', ({ query }) => {
    if (server.getRequests('GET /sync').length === pageCount + 1) server.isReachable = false
    return server.readPage(query)
  })
  await session.signInWithToken('test-token')
  session.completeOnboarding()
  const account = getAccount(session)
  await waitUntilOffline(account.sync.status)
  return { ...device, account }
}
