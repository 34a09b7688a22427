/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern. */
import { test as baseTest, expect, type BrowserContext } from '@playwright/test'

import type { CollectionName } from '@/types/records'

import { fetchRecords, signInOverHttp, type ServerAccount } from './accounts'
import { AppPage } from './appPage'
import { startBackend, type Backend } from './backend'
import { addOverdueContacts } from './networks'

type User = ServerAccount & {
  /** The id of Maya Chen, who leads the shortlist. */
  contactId: string
  fetchRecords: (name: CollectionName) => Promise<unknown[]>
}

type TestFixtures = {
  /** Console errors that the test provokes; Chromium logs one for each failed request. */
  expectedErrors: RegExp[]
  /** Opens the client in a browser profile of its own, and fails the test on a console error. */
  openDevice: (serverUrl?: string) => Promise<AppPage>
  /** An account on the free plan with five overdue contacts. */
  user: User
  /** A device on which `user` is signed in, showing Today. */
  app: AppPage
}

type WorkerFixtures = { backend: Backend; serverUrl: string }

export const OFFLINE_ERROR = /ERR_INTERNET_DISCONNECTED|ERR_FAILED/

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  backend: [
    async ({}, provide) => {
      const backend = await startBackend()
      await provide(backend)
      await backend.stop()
    },
    { scope: 'worker' },
  ],

  serverUrl: [
    async ({ backend }, provide) => provide(await backend.startServer()),
    { scope: 'worker' },
  ],

  expectedErrors: async ({}, provide) => provide([]),

  async openDevice({ browser, backend, serverUrl, expectedErrors }, provide) {
    const contexts: BrowserContext[] = []
    const errors: string[] = []
    await provide(async (deviceServerUrl = serverUrl) => {
      const context = await browser.newContext()
      contexts.push(context)
      context.on('weberror', (webError) => errors.push(String(webError.error().stack)))
      context.on('console', (message) => {
        if (message.type() === 'error') errors.push(`${message.text()} (${message.location().url})`)
      })
      return new AppPage(await context.newPage(), backend, deviceServerUrl)
    })
    await Promise.all(contexts.map((context) => context.close()))
    const isUnexpected = (error: string) => !expectedErrors.some((pattern) => pattern.test(error))
    expect(errors.filter(isUnexpected), 'console errors').toEqual([])
  },

  async user({ backend, serverUrl }, provide) {
    const account = await signInOverHttp(backend, serverUrl)
    await provide({
      ...account,
      contactId: await addOverdueContacts(account.api),
      fetchRecords: async (name) => (await fetchRecords(account.api))(name),
    })
  },

  async app({ openDevice, user }, provide) {
    const app = await openDevice()
    await app.signIn(user.email)
    await expect(app.cards).toHaveCount(5)
    await provide(app)
  },
})

export { expect }
