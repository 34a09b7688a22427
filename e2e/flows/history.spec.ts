import type { AppPage } from '../support/appPage'
import { expect, test } from '../support/fixtures'

async function expectPage(app: AppPage, name: string) {
  await expect(app.page).toHaveURL(new RegExp(`/app/${name.toLowerCase()}$`))
  await expect(app.page).toHaveTitle(`${name} · Warmlist`)
}

async function visitPages(app: AppPage, names: string[]) {
  for (const name of names) {
    await app.openTab(name)
    await expectPage(app, name)
  }
}

async function expectBackToVisit(app: AppPage, names: string[]) {
  for (const name of names) {
    await app.page.goBack()
    await expectPage(app, name)
  }
}

async function findContact(app: AppPage, name: string) {
  await app.pressButton('Search')
  await app.getField('Search names, companies, notes').fill(name)
  await app.page.keyboard.press('Enter')
  await expect(app.page.getByRole('dialog')).toBeHidden()
  await expect(app.page.getByRole('heading', { name })).toBeVisible()
}

test('Back follows the tabs @phone', async ({ app }) => {
  await visitPages(app, ['Contacts', 'Signals', 'Contacts', 'Briefcase'])

  await expectBackToVisit(app, ['Contacts', 'Signals', 'Contacts', 'Today'])
})

test('Back and Forward follow the sidebar', async ({ app }) => {
  const names = ['Signals', 'Follow-ups', 'Settings', 'Follow-ups', 'Contacts', 'Settings', 'Today']
  await visitPages(app, names)

  await expectBackToVisit(app, ['Today', ...names].reverse().slice(1))

  for (const name of names) {
    await app.page.goForward()
    await expectPage(app, name)
  }
})

test('Back follows the sidebar after a reload', async ({ app }) => {
  await visitPages(app, ['Settings', 'Signals', 'Follow-ups'])
  await app.page.reload()
  await expectPage(app, 'Follow-ups')

  await expectBackToVisit(app, ['Signals', 'Settings', 'Today'])
})

test('Back returns from one searched contact to the previous one', async ({ app }) => {
  await findContact(app, 'Anita Rao')
  await findContact(app, 'Luis Ortega')

  await app.page.goBack()

  await expect(app.page.getByRole('heading', { name: 'Anita Rao' })).toBeVisible()
})

test('Back asks before it leaves typed text, and then continues', async ({ app }) => {
  await visitPages(app, ['Settings', 'Signals'])
  await app.pressButton('Add contact')
  await app.getField('Name').fill('Ada')

  await app.page.goBack()
  await app.pressButton('Keep editing')
  await expect(app.page).toHaveURL(/edit-contact/)
  await expect(app.getField('Name')).toHaveValue('Ada')
  await app.page.goBack()
  await app.pressButton('Discard')

  await expectPage(app, 'Signals')
  await expectBackToVisit(app, ['Settings', 'Today'])
})

test('a refused Back keeps the address and the history after a reload', async ({ app }) => {
  await visitPages(app, ['Signals'])
  await app.pressButton('Add contact')
  await expect(app.page).toHaveURL(/edit-contact/)
  await app.page.reload()
  await app.getField('Name').fill('Ada')

  await app.page.goBack()
  await app.pressButton('Keep editing')
  await expect(app.page).toHaveURL(/app\/edit-contact/)
  await app.page.goBack()
  await app.pressButton('Discard')

  await expectPage(app, 'Signals')
  await expectBackToVisit(app, ['Today'])
})

test('Back returns to a form that the sidebar discarded, without its text', async ({ app }) => {
  await app.pressButton('Add contact')
  await app.getField('Name').fill('Ada')
  await app.openTab('Signals')
  await app.pressButton('Discard')
  await expectPage(app, 'Signals')

  await app.page.goBack()

  await expect(app.getField('Name')).toHaveValue('')
})
