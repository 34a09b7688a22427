import type {
  ContactGroup,
  PhoneContactsService,
} from '@/services/device/phoneContacts/phoneContactsService'
import { ImportFileError } from '@/services/imports/ImportFileError'
import { MAX_IMPORT_ROW_COUNT } from '@/services/imports/importLimits'
import type { PhoneContact } from '@/types/generated'

const PAGE_SIZE = 500

/** Reads in pages, so that no single native call blocks the interface. */
export async function readPhoneContacts(service: PhoneContactsService): Promise<PhoneContact[]> {
  const contacts: PhoneContact[] = []
  while (contacts.length <= MAX_IMPORT_ROW_COUNT) {
    const page = await service.readPage({ offset: contacts.length, limit: PAGE_SIZE })
    contacts.push(...page)
    if (page.length < PAGE_SIZE) break
  }
  if (contacts.length > MAX_IMPORT_ROW_COUNT) {
    throw new ImportFileError(
      'too_many_rows',
      `contact count must be at most ${MAX_IMPORT_ROW_COUNT}`,
    )
  }
  return addGroupNames(contacts, await service.readGroups())
}

function addGroupNames(contacts: PhoneContact[], groups: ContactGroup[]): PhoneContact[] {
  const namesById = new Map<PhoneContact['id'], string[]>()
  for (const { name, contactIds } of groups) {
    for (const id of contactIds) namesById.set(id, [...(namesById.get(id) ?? []), name])
  }
  return contacts.map((contact) => ({ ...contact, groups: namesById.get(contact.id) }))
}
