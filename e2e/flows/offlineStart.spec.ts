import type { Page } from '@playwright/test'

import type { AppPage } from '../support/appPage'
import { test as baseTest, expect } from '../support/fixtures'
import { buildNextRelease, NEXT_RELEASE_SUFFIX } from '../support/releases'

type OwnServer = {
  url: string
  stop: () => Promise<void>
  /** Starts the server again at the same address. */
  start: () => Promise<void>
  deployNextRelease: () => Promise<void>
}

/** Here `app` uses a server process of its own, which a test can stop. */
const test = baseTest.extend<{ server: OwnServer }>({
  async server({ backend, expectedErrors }, provide, testInfo) {
    expectedErrors.push(/ERR_CONNECTION_|ERR_EMPTY_RESPONSE|WebSocket|when fetching the script/)
    const url = await backend.startServer()
    const stop = () => backend.stopServer(url)
    async function start(webClientDirectory?: string) {
      await backend.startServer({ port: new URL(url).port, webClientDirectory })
    }
    async function deployNextRelease() {
      const directory = testInfo.outputPath('next-release')
      buildNextRelease(directory)
      await stop()
      await start(directory)
    }
    await provide({ url, stop, start, deployNextRelease })
    await stop()
  },

  async app({ openDevice, server, user }, provide) {
    const app = await openDevice(server.url)
    await app.signIn(user.email)
    await expect(app.cards).toHaveCount(5)
    // Without the HTTP cache, only the service worker can supply a file.
    const devTools = await app.page.context().newCDPSession(app.page)
    await devTools.send('Network.clearBrowserCache')
    await provide(app)
  },
})

async function markContacted(app: AppPage) {
  await app.pressButton('Mark contacted')
  await app.pressButton('Save touch')
  await expect(app.cards).toHaveCount(4)
}

/** Does what a return to the tab does, until the client has downloaded the release. */
async function waitForUpdateNotice(app: AppPage) {
  await app.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))
  await expect(app.getText('A new version is ready.')).toBeVisible()
}

function getBundle(page: Page) {
  return page.locator('script[src*="/index-"]')
}

const NEXT_BUNDLE = new RegExp(`${NEXT_RELEASE_SUFFIX}$`)

test('every address opens while the server is down', async ({ app, server, user }) => {
  await server.stop()

  for (const path of ['/', '/app', '/app/', '/app/today?from=email']) {
    await app.page.goto(server.url + path)
    await expect(app.cards).toHaveCount(5)
  }
  await app.openPath(`/contacts/${user.contactId}`)

  await expect(app.page.getByRole('heading', { name: 'Maya Chen' })).toBeVisible()
})

test('an offline start has its fonts and cross-origin isolation', async ({ app, server }) => {
  await server.stop()

  await app.page.reload()

  await expect(app.cards).toHaveCount(5)
  const state = await app.page.evaluate(async () => ({
    fontStatuses: [...new Set([...(await document.fonts.ready)].map((font) => font.status))],
    crossOriginIsolated,
  }))
  expect(state).toEqual({ fontStatuses: ['loaded'], crossOriginIsolated: true })
})

test('a touch logged after an offline start is sent later', async ({ app, server, user }) => {
  await server.stop()
  await app.page.reload()
  await markContacted(app)

  await server.start()
  await app.page.reload()

  await expect.poll(() => user.fetchRecords('touches')).toHaveLength(1)
})

test("the service worker caches only the client's files", async ({ app }) => {
  await markContacted(app)

  const cachedPaths = await app.page.evaluate(async () => {
    const cacheNames = await caches.keys()
    const requests = await Promise.all(
      cacheNames.map(async (name) => (await caches.open(name)).keys()),
    )
    return requests.flat().map(({ url }) => new URL(url).pathname)
  })

  expect(cachedPaths).toContain('/app/index.html')
  expect(cachedPaths.filter((path) => !path.startsWith('/app/'))).toEqual([])
})

test('a navigation outside the client reaches the server', async ({
  app,
  server,
  expectedErrors,
}) => {
  // Chromium asks for the default icon of a page that names none.
  expectedErrors.push(/404.*favicon\.ico/)
  const response = await app.page.goto(`${server.url}/ready`)

  expect(response?.headers()['content-type']).toBe('application/json')
})

test('the client can be installed', async ({ app }) => {
  const devTools = await app.page.context().newCDPSession(app.page)

  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors')

  // Every Playwright context is an incognito profile.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([])
})

test('a release update keeps the queue and half-typed text', async ({ app, server, user }) => {
  app.page.on('dialog', (dialog) => dialog.accept())
  await server.deployNextRelease()
  await waitForUpdateNotice(app)
  await server.stop()
  await markContacted(app)
  await app.pressButton('Add contact')
  await app.getField('Name').pressSequentially('Ada Love', { delay: 20 })

  await app.pressButton('Reload')

  await expect(getBundle(app.page)).toHaveAttribute('src', NEXT_BUNDLE)
  await expect(app.getField('Name')).toHaveValue('Ada Love')
  await expect(app.getText(/\d changes? will sync later/)).toBeVisible()
  await server.start()
  await expect.poll(() => user.fetchRecords('touches'), { timeout: 90_000 }).toHaveLength(1)
})

test('a running page still loads the scripts of its own release', async ({
  openDevice,
  server,
  user,
}) => {
  const app = await openDevice(server.url)
  await app.openPath('/')
  await app.page.waitForFunction(() => navigator.serviceWorker.controller)
  await server.deployNextRelease()
  await app.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))

  // The SQLite worker's script first loads at sign-in.
  await app.submitSignIn(user.email)

  await expect(app.cards).toHaveCount(5)
  await expect(app.getText('A new version is ready.')).toBeVisible()
  await expect(getBundle(app.page)).not.toHaveAttribute('src', NEXT_BUNDLE)
})

test('a waiting tab takes over with the new release', async ({ app, server }) => {
  const secondTab = await app.page.context().newPage()
  await secondTab.goto(app.page.url())
  await expect(secondTab.getByText('Warmlist is open in another tab')).toBeVisible()
  await server.deployNextRelease()
  await waitForUpdateNotice(app)
  await app.pressButton('Reload')
  await expect(getBundle(app.page)).toHaveAttribute('src', NEXT_BUNDLE)
  await expect(app.cards).toHaveCount(5)

  await app.page.close()

  await expect(secondTab.getByTestId('shortlist-card')).toHaveCount(5)
  await expect(getBundle(secondTab)).toHaveAttribute('src', NEXT_BUNDLE)
})
