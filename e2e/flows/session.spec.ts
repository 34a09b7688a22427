import { createEmailAddress } from '../support/accounts'
import type { AppPage } from '../support/appPage'
import { expect, OFFLINE_ERROR, test } from '../support/fixtures'

function isNameStored(app: AppPage): Promise<boolean> {
  return app.page.evaluate(async () => {
    async function readFiles(directory: FileSystemDirectoryHandle): Promise<string> {
      let content = ''
      for await (const entry of directory.values()) {
        content +=
          entry.kind === 'file' ? await (await entry.getFile()).text() : await readFiles(entry)
      }
      return content
    }
    return (await readFiles(await navigator.storage.getDirectory())).includes('Maya Chen')
  })
}

test('a new account signs in with a mailed code and skips to an empty Today @phone', async ({
  openDevice,
}) => {
  const app = await openDevice()

  await app.signIn(createEmailAddress())
  await app.pressButton('Skip')

  await expect(app.getText('Nobody due today')).toBeVisible()
})

test('a wrong code shows an error', async ({ openDevice, expectedErrors }) => {
  expectedErrors.push(/auth\/session/)
  const app = await openDevice()
  await app.openPath('/')
  const code = await app.requestCode(createEmailAddress())

  await app.getField('6-digit code').fill(code === '000000' ? '111111' : '000000')

  await expect(app.getText(/That code isn't right/)).toBeVisible()
})

test('a reload keeps the session and the screen', async ({ app }) => {
  await app.openTab('Contacts')
  await app.pressButton(/^Zoë Müller/)

  await app.page.reload()

  await expect(app.page.getByRole('heading', { name: 'Zoë Müller' })).toBeVisible()
})

test('sign-out leaves no record in browser storage', async ({ app }) => {
  // `toPass` also retries the error of reading a file while SQLite writes it.
  await expect(async () => expect(await isNameStored(app)).toBe(true)).toPass()

  await app.pressButton('Settings')
  await app.pressButton(/^Sign out/)
  await app.pressButton('Yes, sign out')

  await expect(app.getButton('Sign in')).toBeVisible()
  await expect(async () => expect(await isNameStored(app)).toBe(false)).toPass()
})

test('a second tab waits, and takes over when the first closes', async ({ app }) => {
  const secondTab = await app.page.context().newPage()
  await secondTab.goto(app.page.url())
  await expect(secondTab.getByText('Warmlist is open in another tab')).toBeVisible()

  await app.page.close()

  await expect(secondTab.getByTestId('shortlist-card')).toHaveCount(5)
})

test('a reload keeps the app in its tab while a second tab waits', async ({ app }) => {
  const secondTab = await app.page.context().newPage()
  await secondTab.goto(app.page.url())
  await expect(secondTab.getByText('Warmlist is open in another tab')).toBeVisible()

  await app.page.reload()

  await expect(app.cards).toHaveCount(5)
  await expect(secondTab.getByText('Warmlist is open in another tab')).toBeVisible()
})

test('deleting the account on another device erases this one', async ({
  app,
  user,
  expectedErrors,
}) => {
  expectedErrors.push(/status of 401/)

  await user.api.deleteAccount()

  await expect(app.getText(/Your account was deleted/)).toBeVisible()
  await expect(async () => expect(await isNameStored(app)).toBe(false)).toPass()
})

test('an offline sign-out revokes the token after reconnecting', async ({
  app,
  expectedErrors,
}) => {
  expectedErrors.push(OFFLINE_ERROR)
  const api = await app.getApi()
  await app.pressButton('Settings')
  await app.page.context().setOffline(true)
  await app.pressButton(/^Sign out/)
  await app.pressButton('Yes, sign out')
  await expect(app.getButton('Sign in')).toBeVisible()

  await app.page.context().setOffline(false)

  await expect.poll(() => api.getAccount().catch((error) => error.status)).toBe(401)
})

test('a link opened while signed out opens after a reload and sign-in @phone', async ({
  openDevice,
  user,
}) => {
  const app = await openDevice()
  await app.openPath(`/contacts/${user.contactId}`)
  await expect(app.page).toHaveURL(/sign-in/)
  await app.page.reload()

  await app.submitSignIn(user.email)

  await expect(app.page.getByRole('heading', { name: 'Maya Chen' })).toBeVisible()
})

test('the databases of six expired accounts do not block a seventh', async ({
  openDevice,
  expectedErrors,
}) => {
  expectedErrors.push(/status of 401/)
  const app = await openDevice()
  await app.openPath('/')
  for (let accountCount = 0; accountCount < 6; accountCount += 1) {
    await app.submitSignIn(createEmailAddress())
    await app.expireSession()
  }

  await app.submitSignIn(createEmailAddress())

  await expect(app.getButton(/^Skip/)).toBeVisible()
})

test('a fifth account erases no unsent text of the other four', async ({
  openDevice,
  expectedErrors,
}) => {
  expectedErrors.push(/status of 401/)
  const app = await openDevice()
  const oldestEmail = createEmailAddress()
  await app.openPath('/edit-contact')
  for (const email of [oldestEmail, ...Array.from({ length: 3 }, createEmailAddress)]) {
    await app.submitSignIn(email)
    await app.getField('Name').fill(email)
    await app.expireSession()
  }

  await app.submitSignIn(createEmailAddress())
  await app.pressButton('Back to sign in')

  await app.submitSignIn(oldestEmail)
  await expect(app.getButton(/^Skip/)).toBeVisible()
  await app.openPath('/edit-contact')
  await expect(app.getField('Name')).toHaveValue(oldestEmail)
})

test('a browser whose database pool is already full recovers', async ({
  openDevice,
  expectedErrors,
}) => {
  expectedErrors.push(/status of 401/, /cannot create file/)
  const app = await openDevice()
  await app.openPath('/')
  // Without its blob cache an account is not evicted, so the pool fills as it did in app 0.1.0.
  const cacheNames: string[] = []
  for (let accountCount = 0; accountCount < 5; accountCount += 1) {
    await app.submitSignIn(createEmailAddress())
    await app.expireSession()
    const names = await app.page.evaluate(() => caches.keys())
    for (const name of names) await app.page.evaluate((key) => caches.delete(key), name)
    cacheNames.push(...names)
  }
  const code = await app.requestCode(createEmailAddress())
  await app.getField('6-digit code').fill(code)
  await expect(app.getText(/Something went wrong/)).toBeVisible()
  for (const name of cacheNames) await app.page.evaluate((key) => void caches.open(key), name)

  await app.page.reload()

  await expect(app.getText('Nobody due today')).toBeVisible()
})

test('a tab takes the app back after a reload that outlasts the takeover', async ({
  app,
  expectedErrors,
}) => {
  // The other tab may still hold the database files.
  expectedErrors.push(/Access Handle|No modification allowed|Invalid VFS state/i)
  const secondTab = await app.page.context().newPage()
  await secondTab.goto(app.page.url())
  await expect(secondTab.getByText('Warmlist is open in another tab')).toBeVisible()
  await app.page.addInitScript(() => {
    if (sessionStorage.getItem('isResumed')) return
    const resumed = new Promise((resolve) => addEventListener('resume', resolve))
    navigator.locks.request = new Proxy(navigator.locks.request, {
      apply: (...call) => resumed.then(() => Reflect.apply(...call)),
    })
  })
  await app.page.reload()
  await expect(secondTab.getByTestId('shortlist-card')).toHaveCount(5)

  await app.page.evaluate(() => {
    sessionStorage.setItem('isResumed', 'true')
    dispatchEvent(new Event('resume'))
  })

  await expect(app.cards).toHaveCount(5)
  await expect(secondTab.getByText('Warmlist is open in another tab')).toBeVisible()
})
