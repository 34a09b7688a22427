import type { AppPage } from '../support/appPage'
import { expect, test } from '../support/fixtures'
import { importRows, pushRecord } from '../support/networks'

const SEARCH_LABEL = 'Search names, companies, notes'

async function openFollowUpForm(app: AppPage, contactId: string) {
  await app.openPath(`/contacts/${contactId}`)
  await app.pressButton('Add a follow-up')
}

test('Enter saves the contact form from its first field', async ({ app }) => {
  await app.pressButton('Add contact')
  await app.getField('Name').fill('Ada Lovelace')

  await app.page.keyboard.press('Enter')

  await expect(app.page.getByRole('heading', { name: 'Ada Lovelace' })).toBeVisible()
})

test('Enter saves a sheet', async ({ app, user }) => {
  await openFollowUpForm(app, user.contactId)
  await app.getField('What to do').fill('Send the deck')

  await app.page.keyboard.press('Enter')

  await expect.poll(() => user.fetchRecords('followUps')).toMatchObject([{ text: 'Send the deck' }])
})

test('a sheet with a focused field returns the focus to its button', async ({ app, user }) => {
  await openFollowUpForm(app, user.contactId)
  await expect(app.getField('What to do')).toBeFocused()
  await expect(app.page.getByRole('dialog')).toBeVisible()

  await app.page.keyboard.press('Escape')

  await expect(app.getButton('Add a follow-up')).toBeFocused()
})

test('Enter in a sheet does not save the form behind it', async ({ app, user }) => {
  await app.pressButton('Add contact')
  await app.getField('Name').fill('Ada Lovelace')
  await app.pressButton('New tag')
  await app.getField('Tag name').fill('Client')

  await app.page.keyboard.press('Enter')

  await expect.poll(() => user.fetchRecords('tags')).toHaveLength(1)
  await expect(app.getField('Name')).toHaveValue('Ada Lovelace')
})

test('Enter that ends an IME composition saves nothing', async ({ app, user }) => {
  await openFollowUpForm(app, user.contactId)
  const field = app.getField('What to do')
  await field.fill('資料')

  await field.dispatchEvent('keydown', { key: 'Enter', isComposing: true })
  await field.fill('資料を送る')
  await field.press('Enter')

  await expect.poll(() => user.fetchRecords('followUps')).toMatchObject([{ text: '資料を送る' }])
})

test('Enter on a date out of range saves nothing', async ({ app, user }) => {
  await openFollowUpForm(app, user.contactId)
  await app.getField('What to do').fill('Send the deck')
  const field = app.page.getByRole('dialog').locator('input[type="date"]')

  await field.fill('2201-01-01')
  await field.press('Enter')
  await field.fill('2200-01-01')
  await field.press('Enter')

  await expect.poll(() => user.fetchRecords('followUps')).toMatchObject([{ dueDate: '2200-01-01' }])
})

test('Ctrl+Enter saves a sheet in which no field has the focus', async ({ app }) => {
  await app.page.keyboard.press('c')
  await expect(app.page.getByRole('dialog').locator(':focus')).toBeAttached()

  await app.page.keyboard.press('ControlOrMeta+Enter')

  await expect(app.cards).toHaveCount(4)
})

test('in a multi-line field, Enter adds a line and Ctrl+Enter saves', async ({ app, user }) => {
  await app.pressButton('Mark contacted')
  const field = app.page.getByRole('dialog').locator('textarea')

  await field.pressSequentially('One\nTwo')
  await field.press('ControlOrMeta+Enter')

  await expect.poll(() => user.fetchRecords('touches')).toMatchObject([{ note: 'One\nTwo' }])
})

test('Enter in a search inside a form picks the result and saves nothing', async ({ app }) => {
  await app.pressButton('Mark contacted')
  await app.pressButton('Add someone')
  await app.getField('Who else?').fill('luis')

  await app.page.keyboard.press('Enter')

  await expect(app.getButton('Remove Luis Ortega')).toBeVisible()
})

test('Enter directly after a paste opens the match of the pasted text', async ({ app, user }) => {
  await pushRecord(user.api, 'contacts', { name: 'Ana Adler' })
  await pushRecord(user.api, 'contacts', { name: 'Hana Adler' })
  await app.page.keyboard.press('ControlOrMeta+k')
  await expect(app.getButton(/Hana Adler/)).toBeVisible()

  // In one task, so that the database cannot answer between the two.
  await app.getField(SEARCH_LABEL).evaluate((field) => {
    document.execCommand('insertText', false, 'hana adler')
    field.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }))
  })

  await expect(app.page.getByRole('heading', { name: 'Hana Adler' })).toBeVisible()
})

for (const key of ['z', 'ControlOrMeta+z']) {
  test(`${key} undoes the last action`, async ({ app }) => {
    await app.page.keyboard.press('x')
    await expect(app.getButton('Undo')).toBeVisible()

    await app.page.keyboard.press(key)

    await expect(app.getText(/^Undone: /)).toBeVisible()
    await expect(app.cards).toHaveCount(5)
  })
}

test.describe('after the Undo message has gone', () => {
  test.beforeEach(async ({ app }) => {
    await app.page.keyboard.press('x')
    await expect(app.cards).toHaveCount(4)
    await expect(app.getButton('Undo')).toBeVisible()
    await expect(app.getButton('Undo')).toBeHidden()
  })

  test('Ctrl+Z undoes the last action', async ({ app }) => {
    await app.page.keyboard.press('ControlOrMeta+z')

    await expect(app.cards).toHaveCount(5)
  })

  test('Ctrl+Z does not skip a later action that has no Undo', async ({ app }) => {
    await app.pressButton('Add contact')
    await app.getField('Name').fill('Ada Lovelace')
    await app.page.keyboard.press('Enter')
    await expect(app.page.getByRole('heading', { name: 'Ada Lovelace' })).toBeVisible()

    await app.page.keyboard.press('ControlOrMeta+z')

    await app.openTab('Today')
    await expect(app.cards).toHaveCount(4)
  })
})

test('Enter in the key-people search steps its match to the next tier', async ({ app }) => {
  await app.openPath('/key-people')
  await app.getField('Search name or company').fill('luis')

  await app.page.keyboard.press('Enter')

  await expect(app.getField('Warm: Luis Ortega')).toBeChecked()
})

test('Enter in the contact-swap search ticks its match', async ({ app, user }) => {
  const rows = Array.from({ length: 50 }, (_, index) => [
    `Person Number${index + 10}`,
    `person${index}@example.com`,
  ])
  await importRows(user.api, 'crm_csv', [['Name', 'Email'], ...rows])
  const { data } = await user.api.listSlotContacts({ query: { isHeld: true } })
  const name = data.contacts.at(-1)?.name ?? ''
  await app.openPath('/active-contacts')
  await app.getField('Search names, companies').fill(name)

  await app.page.keyboard.press('Enter')

  await expect(app.page.getByRole('checkbox', { name, exact: true })).toBeChecked()
})

test('Ctrl+Z in a field undoes only its text', async ({ app }) => {
  await app.page.keyboard.press('x')
  await expect(app.getButton('Undo')).toBeVisible()
  await app.pressButton('Add contact')
  await app.getField('Name').press('z')

  await app.page.keyboard.press('ControlOrMeta+z')

  await expect(app.getField('Name')).toHaveValue('')
  await app.openTab('Today')
  await expect(app.cards).toHaveCount(4)
})
