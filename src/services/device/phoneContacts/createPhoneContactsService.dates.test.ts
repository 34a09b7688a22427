import { Platform } from 'react-native'

import { createPhoneContactsService } from './createPhoneContactsService'
import { readAndroidBirthday } from './readAndroidBirthday'

const mockProvider = { birthdays: {} as Record<string, string>, hasPermission: true }
const mockGetLegacyContacts = jest.fn()

jest.mock('expo-contacts/legacy', () => ({
  getContactsAsync: (query: unknown) => mockGetLegacyContacts(query),
}))

// Follows expo-contacts on Android: ContactDate.kt throws while the cursor is read.
jest.mock('expo-contacts', () => {
  function readDates(id: string) {
    const value = mockProvider.birthdays[id] ?? ''
    const [, month, day] = /^(?:-|\d{4})-(\d{2})-(\d{2})$/.exec(value) ?? []
    if (!day) throw new Error(`Invalid date format. Expected 'YYYY-MM-DD', but was '${value}'`)
    return [{ label: 'birthday', date: { month: Number(month), day: Number(day) } }]
  }

  class Contact {
    id: string

    constructor(id: string) {
      this.id = id
    }

    async getDates() {
      return readDates(this.id)
    }

    static async getAllDetails(fields: string[]) {
      if (!mockProvider.hasPermission) throw new Error('Missing READ_CONTACTS permission')
      return Object.keys(mockProvider.birthdays).map((id) =>
        fields.includes('dates') ? { id, dates: readDates(id) } : { id },
      )
    }
  }

  return { Contact, ContactField: { DATES: 'dates' }, ContactsSortOrder: {} }
})

const PAGE = { offset: 0, limit: 500 }

it.each(['19780310', 'March 10', ''])('loses only the date "%s"', async (value) => {
  mockProvider.hasPermission = true
  mockGetLegacyContacts.mockResolvedValue({ data: [{ id: 'omar' }] })
  mockProvider.birthdays = { maya: '--03-09', omar: value }
  // iOS reads no `dates` field.
  const expectedBirthday = Platform.OS === 'android' ? { month: 3, day: 9 } : undefined

  expect(await createPhoneContactsService().readPage(PAGE)).toEqual([
    { id: 'maya', birthday: expectedBirthday },
    { id: 'omar' },
  ])
})

describe('a contact whose dates the current API cannot read', () => {
  function setLegacyBirthday(birthday: object) {
    mockProvider.birthdays = { omar: 'malformed' }
    mockGetLegacyContacts.mockResolvedValue({ data: [{ id: 'omar', birthday }] })
  }

  it('keeps a valid birthday, whose legacy month starts at 0', async () => {
    setLegacyBirthday({ year: 1978, month: 2, day: 10, format: 'gregorian' })

    expect(await readAndroidBirthday('omar')).toEqual({ year: 1978, month: 3, day: 10 })
  })

  it('drops the legacy misreading of "10-03-1978"', async () => {
    setLegacyBirthday({ year: 15, month: 6, day: 30, format: 'gregorian' })

    expect(await readAndroidBirthday('omar')).toBeUndefined()
  })
})

it('reports a failure that no date caused', async () => {
  mockProvider.hasPermission = false

  await expect(createPhoneContactsService().readPage(PAGE)).rejects.toThrow('READ_CONTACTS')
})
