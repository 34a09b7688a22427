import { Platform } from 'react-native'

import { createPhoneContactsService } from './createPhoneContactsService'

const mockProvider = { birthdays: {} as Record<string, string>, hasPermission: true }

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

it.each(['19780310', '1978-03-10T00:00:00.000Z', 'March 10', ''])(
  'loses only the date "%s"',
  async (value) => {
    mockProvider.hasPermission = true
    mockProvider.birthdays = { maya: '--03-09', omar: value }
    // iOS reads no `dates` field.
    const expectedBirthday = Platform.OS === 'android' ? { month: 3, day: 9 } : undefined

    expect(await createPhoneContactsService().readPage(PAGE)).toEqual([
      { id: 'maya', birthday: expectedBirthday },
      { id: 'omar' },
    ])
  },
)

it('reports a failure that no date caused', async () => {
  mockProvider.hasPermission = false

  await expect(createPhoneContactsService().readPage(PAGE)).rejects.toThrow('READ_CONTACTS')
})
