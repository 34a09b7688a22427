import { expect, test } from '../support/fixtures'
import { importRows, pushRecord } from '../support/networks'

const NETWORK_HEADER = ['First Name', 'Last Name', 'URL', 'Email Address', 'Company', 'Position']

function buildNetworkRows(rowCount: number): string[][] {
  const rows = Array.from({ length: rowCount }, (_, index) => [
    'Person',
    `Number${index}`,
    `https://www.linkedin.com/in/person-${index}`,
    '',
    `Company ${index}`,
    'Manager',
    '12 Mar 2021',
  ])
  return [[...NETWORK_HEADER, 'Connected On'], ...rows]
}

/** The same people as `buildNetworkRows`, with no key in common. */
function buildCrmRows(rowCount: number): string[][] {
  const rows = Array.from({ length: rowCount }, (_, index) => [
    `Person Number${index}`,
    `person${index}@example.com`,
    `Company ${index}`,
  ])
  return [['Name', 'Email', 'Company'], ...rows]
}

test('Undo in the import history removes what the import added @phone', async ({ app, user }) => {
  await importRows(user.api, 'network', buildNetworkRows(30))
  await app.openPath('/sources')

  await app.pressButton(/Import history/)
  await app.pressButton('Undo LinkedIn export')
  await app.pressButton('Undo import')

  await expect(app.getText('Undone')).toBeVisible()
  await app.openPath('/contacts')
  await expect(app.getText('5 people')).toBeVisible()
})

test('one action merges 74 sure duplicates @phone', async ({ backend, app, user }) => {
  await backend.runCli('set-plan', user.email, 'pro')
  await importRows(user.api, 'network', buildNetworkRows(74))
  await importRows(user.api, 'crm_csv', buildCrmRows(74))
  await app.openTab('Contacts')

  await app.pressButton('Review duplicates')
  await app.pressButton('Merge 74')
  await app.pressButton('Yes, merge')

  await expect(app.getText('No duplicates to review')).toBeVisible()
  expect(await user.fetchRecords('contacts')).toHaveLength(5 + 74)
})

test('a location that is added to a contact becomes a filter', async ({ app, user }) => {
  await app.openPath(`/edit-contact/${user.contactId}`)
  await app.pressButton('Add location')
  await app.getField('Location').fill('Boston, MA')
  await app.pressButton('Save contact')
  await expect(app.getButton('Save contact')).toBeHidden()

  await app.openTab('Contacts')
  await app.pressButton('Filter by location')
  await app.getField('Boston').click()
  await app.pressButton('Show contacts')

  await expect(app.getText('1 person')).toBeVisible()
})

test("a phone's list shows the whole name of a long overdue contact", async ({ app, user }) => {
  const contact = { name: 'Alexandra Whitfield', tier: 'top', createdAt: '2020-01-01T12:00:00Z' }
  await pushRecord(user.api, 'contacts', contact)
  await app.page.setViewportSize({ width: 390, height: 844 })

  await app.openPath('/contacts')

  const name = app.getText(contact.name)
  expect(await name.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0)
})
