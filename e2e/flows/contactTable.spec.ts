import type { Locator } from '@playwright/test'

import type { AppPage } from '../support/appPage'
import { expect, OFFLINE_ERROR, test } from '../support/fixtures'
import { importRows, pushRecord } from '../support/networks'

function getTable({ page }: AppPage): Locator {
  return page.getByRole('grid', { name: 'Contacts' })
}

async function openTable(app: AppPage, expectedCountText = '5 people'): Promise<void> {
  await app.openTab('Contacts')
  await expect(app.getText(expectedCountText)).toBeVisible()
}

async function pressKeys(app: AppPage, ...keys: string[]): Promise<void> {
  for (const key of keys) await app.page.keyboard.press(key)
}

test('a column header sorts the table and states the direction', async ({ app }) => {
  await openTable(app)

  await app.pressButton('Next due')

  await expect(getTable(app).getByRole('rowheader').first()).toContainText('Maya Chen')
  await expect(app.page.getByRole('columnheader', { name: 'Next due' })).toHaveAttribute(
    'aria-sort',
    'ascending',
  )
})

test.describe('with 205 contacts', () => {
  test.beforeEach(async ({ app, backend, user }) => {
    const rows = Array.from({ length: 200 }, (_, index) => [
      `Person Number${String(index).padStart(3, '0')}`,
      `person${index}@example.com`,
    ])
    await backend.runCli('set-plan', user.email, 'pro')
    await importRows(user.api, 'crm_csv', [['Name', 'Email'], ...rows])
    await openTable(app, '205 people')
  })

  test('20 whole rows fit in the window', async ({ app }) => {
    await expect(getTable(app).getByRole('rowheader').nth(19)).toBeInViewport({ ratio: 1 })
  })

  test('Shift+End selects down to the last row and shows it', async ({ app }) => {
    await getTable(app).focus()

    await pressKeys(app, 'ArrowDown', 'Shift+End')

    await expect(app.getText('204 selected')).toBeVisible()
    await expect(app.getButton('Zoë Müller')).toBeInViewport()
  })
})

test('a shift-click selects a range for a bulk action', async ({ app, user }) => {
  await openTable(app)

  await app.getField('Select Daniel Okafor').click()
  await app.getButton('Maya Chen').click({ modifiers: ['Shift'] })
  await expect(app.getText('3 selected')).toBeVisible()
  await app.pressButton('Archive')

  await expect(app.getText('2 people')).toBeVisible()
  await expect
    .poll(() => user.fetchRecords('contacts'))
    .toContainEqual(expect.objectContaining({ name: 'Luis Ortega', isArchived: true }))
})

test('Space selects a row, Ctrl+A all of them, and Escape none', async ({ app }) => {
  await openTable(app)
  await getTable(app).focus()

  await pressKeys(app, 'ArrowDown', 'Space')
  await expect(app.getField('Select Daniel Okafor')).toBeChecked()
  await pressKeys(app, 'Control+a')
  await expect(app.getText('5 selected')).toBeVisible()
  await pressKeys(app, 'Escape')

  await expect(app.getField('Select Daniel Okafor')).not.toBeChecked()
})

test('Enter opens the side panel, and Escape closes it', async ({ app }) => {
  const panel = app.page.getByRole('complementary', { name: 'Contact' })
  await openTable(app)
  await getTable(app).focus()

  await pressKeys(app, 'ArrowDown', 'Enter')
  await expect(panel.getByRole('heading', { name: 'Daniel Okafor' })).toBeVisible()
  await pressKeys(app, 'Escape')

  await expect(panel).toBeHidden()
})

test("Escape on the side panel's button closes it and focuses the table", async ({ app }) => {
  await openTable(app)
  await app.pressButton('Daniel Okafor')

  await app.getButton('Open as a page').press('Escape')

  await expect(app.page.getByRole('complementary', { name: 'Contact' })).toBeHidden()
  await expect(getTable(app)).toBeFocused()
})

test('Tab leads from a selection to its actions, which return the focus', async ({ app }) => {
  await openTable(app)
  await getTable(app).focus()
  await pressKeys(app, 'Space')
  await expect(app.getText('1 selected')).toBeVisible()

  await pressKeys(app, 'Tab', 'Tab', 'Tab')
  await expect(app.getButton('Set tier')).toBeFocused()
  await pressKeys(app, 'Enter')
  await expect(app.page.getByRole('dialog').locator(':focus')).toBeAttached()
  await pressKeys(app, 'ControlOrMeta+Enter')

  await expect(app.getButton('Warm. Change the tier of Anita Rao')).toBeVisible()
  await expect(getTable(app)).toBeFocused()
})

test('Enter in the search field opens the match of the typed text @phone', async ({ app }) => {
  await openTable(app)

  await app.getField('Search names, companies, notes').fill('okafor')
  await pressKeys(app, 'Enter')

  await expect(app.page.getByRole('heading', { name: 'Daniel Okafor' })).toBeVisible()
})

test('the keyboard changes a tier and returns to the table', async ({ app }) => {
  await openTable(app)
  await getTable(app).focus()

  await pressKeys(app, 'ArrowRight', 'ArrowRight', 'ArrowRight', 'ArrowRight', 'Enter')
  await expect(app.page.getByRole('radio', { name: 'Top' })).toBeFocused()
  await pressKeys(app, 'ArrowDown', 'Enter')

  await expect(app.getButton('Warm. Change the tier of Anita Rao')).toBeVisible()
  await expect(getTable(app)).toBeFocused()
})

test('a tag that is typed in its cell is created and assigned', async ({ app }) => {
  await openTable(app)

  await app.pressButton('No tags. Change the tags of Maya Chen')
  await expect(app.getField('Find or create a tag')).toBeFocused()
  await app.page.keyboard.type('Book club')
  await pressKeys(app, 'Enter')
  await expect(app.page.getByRole('checkbox', { name: 'Book club' })).toBeChecked()
  await pressKeys(app, 'Escape')

  await expect(app.getButton('Book club. Change the tags of Maya Chen')).toBeVisible()
})

test('a filter that is saved offline reaches another device @phone', async ({
  app,
  user,
  openDevice,
  expectedErrors,
}) => {
  expectedErrors.push(OFFLINE_ERROR)
  await pushRecord(user.api, 'contacts', { name: 'Wim Warm', tier: 'warm' })
  await openTable(app, '6 people')
  await app.page.context().setOffline(true)

  await app.pressButton('Filter by tier')
  await app.getField('Warm').click()
  await app.pressButton('Show contacts')
  await app.pressButton('Saved filters')
  await app.pressButton('Save this filter')
  await expect(app.getField('Filter name')).toBeFocused()
  await app.getField('Filter name').fill('Warm people')
  await app.pressButton('Save filter')
  await expect(app.getButton('Saved filters: Warm people')).toBeVisible()
  await app.page.context().setOffline(false)

  const otherDevice = await openDevice()
  await otherDevice.signIn(user.email)
  await openTable(otherDevice, '6 people')
  await otherDevice.pressButton('Saved filters')
  await otherDevice.pressButton('Show Warm people: Warm')
  await expect(otherDevice.getText('1 person')).toBeVisible()
})
