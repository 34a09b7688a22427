import { serveImport } from '@test/buildImports'
import { createFakePhoneContactsService } from '@test/fakes/fakePhoneContactsService'
import { pressButton } from '@test/pressButton'
import { renderScreen } from '@test/render'
import { screen } from '@testing-library/react-native'

import type { PhoneContactsService } from '@/services/device/phoneContacts/phoneContactsService'

import { ImportPhoneScreen } from './ImportPhoneScreen'

const MAYA = { id: 'phone-1', name: 'Maya Chen', emails: [{ value: 'maya@example.com' }] }
const OMAR = { id: 'phone-2', name: 'Omar Haddad' }

function renderWizard(phoneContacts: PhoneContactsService) {
  return renderScreen(ImportPhoneScreen, {
    services: { phoneContacts },
    setUpServer: (server) => serveImport(server, { kind: 'phone' }),
  })
}

it('sends the contacts only after the user confirms', async () => {
  const { server } = await renderWizard(
    createFakePhoneContactsService({ permission: 'granted', contacts: [MAYA, OMAR] }),
  )
  await screen.findByText('Ready to import')
  expect(server.getRequests('POST /imports/phone')).toHaveLength(0)

  await pressButton('Import 2 contacts')

  await screen.findByText('2 people added')
  expect(server.getRequests('POST /imports/phone')[0]?.body.contacts).toEqual([MAYA, OMAR])
})

it('reads every page of a large address book', async () => {
  const contacts = Array.from({ length: 1200 }, (_, index) => ({ id: `phone-${index}` }))

  await renderWizard(createFakePhoneContactsService({ permission: 'granted', contacts }))

  expect(await screen.findByRole('button', { name: 'Import 1,200 contacts' })).toBeOnTheScreen()
})

it('names the limit for more than 50,000 contacts', async () => {
  const contacts = Array.from({ length: 50_001 }, () => OMAR)

  await renderWizard(createFakePhoneContactsService({ permission: 'granted', contacts }))

  expect(await screen.findByText(/up to 50,000 contacts/)).toBeOnTheScreen()
})

it('adds the contacts that the user selects under limited access', async () => {
  await renderWizard(
    createFakePhoneContactsService({
      permission: 'limited',
      contacts: [MAYA],
      selectableContacts: [OMAR],
    }),
  )
  await screen.findByRole('button', { name: 'Import 1 contact' })

  await pressButton(/Choose more contacts/)

  expect(await screen.findByRole('button', { name: 'Import 2 contacts' })).toBeOnTheScreen()
})

it.each([
  ['granted', 'No contacts found'],
  ['undetermined', 'Bring in your phone contacts'],
  ['denied', 'Permission needed'],
  ['unavailable', 'This one is done on your phone'],
] as const)('explains the %s permission without contacts', async (permission, expectedTitle) => {
  await renderWizard(createFakePhoneContactsService({ permission }))

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen()
})

it('says what is read and uploaded before it asks for permission', async () => {
  const phoneContacts = createFakePhoneContactsService()
  await renderWizard(phoneContacts)

  await screen.findByText(
    /reads the names, emails, phone numbers.* uploads them to your Warmlist account/,
  )

  expect(phoneContacts.permission).toBe('undetermined')
})

it('shows "Permission needed" after the user refuses the prompt', async () => {
  await renderWizard(createFakePhoneContactsService({ promptResult: 'denied' }))

  await pressButton('Continue')

  expect(await screen.findByText('Permission needed')).toBeOnTheScreen()
})

it('reads again on Retry after the address book failed', async () => {
  const phoneContacts = createFakePhoneContactsService({ permission: 'granted', contacts: [MAYA] })
  jest.spyOn(phoneContacts, 'readPage').mockRejectedValueOnce(new Error('provider failure'))
  await renderWizard(phoneContacts)

  await pressButton('Retry')

  expect(await screen.findByText('Ready to import')).toBeOnTheScreen()
})
