import { Contact, type ContactDate } from 'expo-contacts'
import { getContactsAsync } from 'expo-contacts/legacy'

// The legacy parser is lenient: it reads "10-03-1978" as day 1978 of March in the year 10.
const MIN_PLAUSIBLE_YEAR = 1000

/** Unlike the current API, the legacy one skips a date that it cannot parse. */
async function readLegacyBirthday(contactId: string): Promise<ContactDate | undefined> {
  const { data } = await getContactsAsync({ id: [contactId], fields: ['birthday'] })
  const birthday = data[0]?.birthday
  if (!birthday) return undefined
  const { year, month: monthIndex, day } = birthday
  if (year !== undefined && year < MIN_PLAUSIBLE_YEAR) return undefined
  return { year, month: monthIndex + 1, day }
}

/** Returns the birthday even if another date of the contact is malformed. */
export async function readAndroidBirthday(contactId: string): Promise<ContactDate | undefined> {
  try {
    const dates = await new Contact(contactId).getDates()
    return dates.find(({ label }) => label === 'birthday')?.date
  } catch {
    return readLegacyBirthday(contactId)
  }
}
