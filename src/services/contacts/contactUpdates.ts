import { pickChangedFields } from '@/services/sync/changedFields'
import { type Change, updateRecord, updateRecordLocally } from '@/services/sync/changes'
import type { Contact } from '@/types/contacts'
import type { WritableFieldsOf } from '@/types/records'
import { computeNextDueDate } from '@/utils/contacts/cadence'

type ContactFields = Partial<WritableFieldsOf<'contacts'>>

/** Returns an edit that picks a tier or cadence, and the due date that the server will derive. */
export function listCadenceUpdates(
  contact: Contact,
  fields: ContactFields,
  timezone: string,
): Change[] {
  // The flag is part of the edit, so that the inverse edit of Undo restores it on the server.
  const deferralFields = contact.isCadenceDeferred ? { isCadenceDeferred: false } : {}
  const nextDueAt = computeNextDueDate({ ...contact, ...fields }, timezone)
  return [
    updateRecord('contacts', contact.id, { ...fields, ...deferralFields }),
    updateRecordLocally('contacts', contact.id, { nextDueAt }),
  ]
}

/** Returns the changes that give `contact` the values of `fields`. */
export function listContactUpdates(
  contact: Contact,
  fields: ContactFields,
  timezone: string,
): Change[] {
  // The server protects each edited field from imports, so equal values must not be sent.
  const changedFields = pickChangedFields(contact, fields)
  if (Object.keys(changedFields).length === 0) return []
  const isCadencePicked = 'tier' in changedFields || 'cadenceDays' in changedFields
  return isCadencePicked
    ? listCadenceUpdates(contact, changedFields, timezone)
    : [updateRecord('contacts', contact.id, changedFields)]
}
