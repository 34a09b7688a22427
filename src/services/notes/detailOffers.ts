import type { Account } from '@/services/session/openAccount'
import { updateRecord } from '@/services/sync/changes'
import type { WriteResult } from '@/services/sync/recordWriter'
import type { Contact } from '@/types/contacts'
import type { VoiceNote } from '@/types/notes'

export type DetailOffer = { field: 'location' | 'birthday'; value: string }

/** Omits what the contact already holds in a fuller form: "Denver, CO", or a birthday's year. */
export function listDetailOffers(note: VoiceNote, contact: Contact): DetailOffer[] {
  const { mentionedLocation: location, mentionedBirthday: birthday } = note
  const offers: DetailOffer[] = []
  if (location && !contact.location?.toLowerCase().startsWith(location.toLowerCase())) {
    offers.push({ field: 'location', value: location })
  }
  if (birthday && !contact.birthday?.endsWith(birthday.replace(/^-/, ''))) {
    offers.push({ field: 'birthday', value: birthday })
  }
  return offers
}

export function acceptDetailOffer(
  { records }: Account,
  contactId: string,
  { field, value }: DetailOffer,
): Promise<WriteResult> {
  return records.write([updateRecord('contacts', contactId, { [field]: value })])
}
