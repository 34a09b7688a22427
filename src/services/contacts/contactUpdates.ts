import { pickChangedFields } from '@/services/sync/changedFields'
import { type Change, updateRecord, updateRecordLocally } from '@/services/sync/changes'
import type { Contact } from '@/types/contacts'
import type { WritableFieldsOf } from '@/types/records'
import { computeNextDueDate } from '@/utils/contacts/cadence'

type ContactFields = Partial<WritableFieldsOf<'contacts'>>

/** Returns the edit of `contact`, followed by the due date that the server will derive from it. */
export function listContactUpdates(
  contact: Contact,
  fields: ContactFields,
  timezone: string,
): Change[] {
  // The server protects each edited field from imports, so equal values must not be sent.
  const changedFields = pickChangedFields(contact, fields)
  if (Object.keys(changedFields).length === 0) return []
  const update = updateRecord('contacts', contact.id, changedFields)
  if (!('tier' in changedFields || 'cadenceDays' in changedFields)) return [update]
  const nextDueAt = computeNextDueDate({ ...contact, ...changedFields }, timezone)
  return [
    update,
    updateRecordLocally('contacts', contact.id, { nextDueAt, isCadenceDeferred: false }),
  ]
}
