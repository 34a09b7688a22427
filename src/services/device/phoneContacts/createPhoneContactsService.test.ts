import { Platform } from 'react-native'

import { createPhoneContactsService } from './createPhoneContactsService'

const mockGetAllDetails = jest.fn()
const mockRequestPermissions = jest.fn()

jest.mock('expo-contacts', () => ({
  ContactField: { BIRTHDAY: 'birthday', DATES: 'dates', NOTE: 'note' },
  ContactsSortOrder: {},
  Contact: { getAllDetails: (fields: string[]) => mockGetAllDetails(fields) },
  Group: {
    getAll: async () => [{ getName: async () => 'Golf', getContacts: async () => [{ id: 'A' }] }],
  },
  getPermissionsAsync: () => mockRequestPermissions(),
  requestPermissionsAsync: () => mockRequestPermissions(),
}))
jest.mock('expo-contacts/legacy', () => ({}))

const PAGE = { offset: 0, limit: 500 }
const BIRTHDAY = { month: 3, day: 9 }
const service = createPhoneContactsService()

it.each([
  [{ granted: true, status: 'granted' }, 'granted'],
  [{ granted: true, status: 'granted', accessPrivileges: 'limited' }, 'limited'],
  [{ granted: false, status: 'denied', accessPrivileges: 'none' }, 'denied'],
])('maps the permission response %j', async (response, expectedPermission) => {
  mockRequestPermissions.mockResolvedValue(response)

  expect(await service.requestPermission()).toBe(expectedPermission)
})

it('keeps labels and drops entries without a value', async () => {
  mockGetAllDetails.mockResolvedValue([
    {
      id: '7',
      fullName: 'Maya Chen',
      jobTitle: 'Director',
      emails: [{ id: 'a', label: 'home', address: null }],
      phones: [{ id: 'b', label: 'faxWork', number: '415 555 2671' }],
    },
  ])

  expect(await service.readPage(PAGE)).toEqual([
    {
      id: '7',
      name: 'Maya Chen',
      title: 'Director',
      emails: [],
      phones: [{ label: 'faxWork', value: '415 555 2671' }],
    },
  ])
})

it("reads the birthday from the platform's own field", async () => {
  const [fieldName, value] =
    Platform.OS === 'ios'
      ? ['birthday', BIRTHDAY]
      : ['dates', [{ label: 'anniversary' }, { label: 'birthday', date: BIRTHDAY }]]
  mockGetAllDetails.mockImplementation(async (fields: string[]) => [
    fields.includes(fieldName) ? { [fieldName]: value } : {},
  ])

  expect(await service.readPage(PAGE)).toEqual([{ birthday: { month: 3, day: 9 } }])
})

it('asks for notes on Android only, because iOS refuses the whole read', async () => {
  mockGetAllDetails.mockResolvedValue([])

  await service.readPage(PAGE)

  expect(mockGetAllDetails.mock.lastCall[0].includes('note')).toBe(Platform.OS === 'android')
})

it.each([{ nickname: 'Skip' }, { extraNames: [{ name: 'Skip' }] }])(
  'reads the nickname of %j',
  async (contact) => {
    mockGetAllDetails.mockResolvedValue([contact])

    expect(await service.readPage(PAGE)).toEqual([{ nickname: 'Skip' }])
  },
)

it('reads groups on iOS only', async () => {
  mockRequestPermissions.mockResolvedValue({ granted: true })

  expect(await service.readGroups()).toEqual(
    Platform.OS === 'ios' ? [{ name: 'Golf', contactIds: ['A'] }] : [],
  )
})
