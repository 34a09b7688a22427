import {
  Contact,
  ContactField,
  type ContactQueryOptions,
  type ContactsPermissionResponse,
  ContactsSortOrder,
  getPermissionsAsync,
  Group,
  type PartialContactDetails,
  requestPermissionsAsync,
} from 'expo-contacts'
import { Platform } from 'react-native'

import type { PhoneContact } from '@/types/generated'

import type { ContactGroup, ContactsPermission, PhoneContactsService } from './phoneContactsService'
import { readAndroidBirthday } from './readAndroidBirthday'

const COMMON_FIELDS = [
  ContactField.FULL_NAME,
  ContactField.PREFIX,
  ContactField.GIVEN_NAME,
  ContactField.FAMILY_NAME,
  ContactField.COMPANY,
  ContactField.JOB_TITLE,
  ContactField.EMAILS,
  ContactField.PHONES,
  ContactField.ADDRESSES,
  ContactField.URL_ADDRESSES,
] as const
// Asking for NOTE fails the whole read without an entitlement that Apple grants on request.
const IOS_FIELDS = [
  ContactField.BIRTHDAY,
  ContactField.NICKNAME,
  ContactField.SOCIAL_PROFILES,
] as const
// Android rejects the BIRTHDAY field and lists the birthday among the dates.
const ANDROID_FIELDS = [ContactField.DATES, ContactField.EXTRA_NAMES, ContactField.NOTE] as const
const FIELDS = [...COMMON_FIELDS, ...(Platform.OS === 'ios' ? IOS_FIELDS : ANDROID_FIELDS)] as const

/** The native modules omit the fields that a contact has no value for. */
type NativeContact = Partial<PartialContactDetails<typeof FIELDS>>

function toPermission(response: ContactsPermissionResponse): ContactsPermission {
  if (response.granted) return response.accessPrivileges === 'limited' ? 'limited' : 'granted'
  return response.status === 'denied' ? 'denied' : 'undetermined'
}

function toPhoneContact(contact: NativeContact): PhoneContact {
  const links = [...(contact.urlAddresses ?? []), ...(contact.socialProfiles ?? [])]
  return {
    id: contact.id,
    name: contact.fullName,
    prefix: contact.prefix,
    givenName: contact.givenName,
    familyName: contact.familyName,
    nickname: contact.nickname ?? contact.extraNames?.[0]?.name,
    note: contact.note,
    company: contact.company,
    title: contact.jobTitle,
    emails: contact.emails?.flatMap(({ address, label }) =>
      address ? { value: address, label } : [],
    ),
    phones: contact.phones?.flatMap(({ number, label }) =>
      number ? { value: number, label } : [],
    ),
    addresses: contact.addresses?.map(({ street, city, region, country }) => ({
      street,
      city,
      region,
      country,
    })),
    urls: links.length > 0 ? links.flatMap(({ url }) => url ?? []) : undefined,
    birthday: contact.birthday ?? contact.dates?.find(({ label }) => label === 'birthday')?.date,
  }
}

/**
 * On Android, one date that is not `YYYY-MM-DD` or `--MM-DD`, such as `19780310`, fails every read
 * that includes it. Reading the birthdays per contact loses only that date.
 */
async function readContactsWithSeparateDates(
  options: ContactQueryOptions,
): Promise<NativeContact[]> {
  const fields = FIELDS.filter((field) => field !== ContactField.DATES)
  const contacts = await Contact.getAllDetails(fields, options)
  return Promise.all(
    contacts.map(async (contact) => ({
      ...contact,
      birthday: await readAndroidBirthday(contact.id),
    })),
  )
}

async function readContacts(options: ContactQueryOptions): Promise<NativeContact[]> {
  try {
    return await Contact.getAllDetails(FIELDS, options)
  } catch (error) {
    if (Platform.OS !== 'android') throw error
    return readContactsWithSeparateDates(options)
  }
}

async function readGroups(): Promise<ContactGroup[]> {
  // Only iOS has groups, and only with access to every contact.
  if (Platform.OS !== 'ios' || toPermission(await getPermissionsAsync()) !== 'granted') return []
  return Promise.all(
    (await Group.getAll()).map(async (group) => ({
      name: (await group.getName()) ?? '',
      contactIds: (await group.getContacts()).map(({ id }) => id),
    })),
  )
}

export function createPhoneContactsService(): PhoneContactsService {
  return {
    getPermission: async () => toPermission(await getPermissionsAsync()),
    requestPermission: async () => toPermission(await requestPermissionsAsync()),
    async selectMoreContacts() {
      await Contact.presentAccessPicker()
    },
    readGroups,
    async readPage(page) {
      const options = { ...page, sortOrder: ContactsSortOrder.GivenName }
      return (await readContacts(options)).map(toPhoneContact)
    },
  }
}
