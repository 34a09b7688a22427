import { randomUUID } from 'node:crypto'

import { createApiClient } from '@/services/api/createApiClient'
import type { WarmlistApi } from '@/types/generated'
import type { AnyRecord, CollectionName } from '@/types/records'

import type { Backend } from './backend'

export type ServerAccount = { email: string; token: string; api: WarmlistApi }

export function createEmailAddress(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`
}

/** Signs in over HTTP with a mailed code. */
export async function signInOverHttp(
  backend: Backend,
  apiBaseUrl: string,
  email = createEmailAddress(),
): Promise<ServerAccount> {
  const { api } = createApiClient({ apiBaseUrl })
  await api.requestSignInCode({ body: { email } })
  const code = await backend.takeSignInCode(email)
  const body = { email, code, timezone: 'UTC', phoneRegion: 'US' }
  const { token } = (await api.createSession({ body })).data
  return { email, token, api: createApiClient({ apiBaseUrl, token }).api }
}

/** Reads a collection's live records from the server, without the app's sync code. */
export async function fetchRecords(
  api: WarmlistApi,
): Promise<(name: CollectionName) => AnyRecord[]> {
  const pages = [(await api.pullChanges()).data]
  for (let page = pages[0]; page?.hasMore; page = pages.at(-1)) {
    pages.push((await api.pullChanges({ query: { since: page.cursor } })).data)
  }
  return (name) =>
    pages
      .flatMap((page): AnyRecord[] => page.changes[name])
      .filter((record) => record.deletedAt === null)
}
