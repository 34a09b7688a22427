import { min } from 'date-fns'

import type { Account } from '@/services/session/openAccount'
import { updateChangedFields } from '@/services/sync/changedFields'
import {
  type Change,
  createRecord,
  deleteRecord,
  updateRecordLocally,
} from '@/services/sync/changes'
import type { WriteResult } from '@/services/sync/recordWriter'
import type { Touch, TouchChannel } from '@/types/contacts'
import type { WritableFieldsOf } from '@/types/records'
import { moveToCalendarDate } from '@/utils/time/moveToCalendarDate'

import { readTimezone } from './readTimezone'
import { listTouchEffects } from './touchEffects'

export type TouchDetails = {
  channel: TouchChannel
  /** A calendar date in the user's time zone. Without it the touch's time is left as it is. */
  date?: string
  note?: string | null
  /** Each gets an equal touch of their own, when the touch is logged. */
  otherContactIds?: string[]
}

export type NewTouch = TouchDetails & {
  contactId: string
  sharedFileName?: string
  /** When the user began to log it. The touch takes this time of day, even if saved after midnight. */
  startedAt?: string
  /** Logged on the contact's shortlist card, which it settles whatever its date. */
  isFromCard?: boolean
}

async function computeTouchTime(account: Account, time: string, date?: string): Promise<string> {
  if (!date) return time
  const movedTime = moveToCalendarDate(time, date, await readTimezone(account))
  return min([movedTime, account.clock.now()]).toISOString()
}

/** The creation of a touch, with what the server will derive from it. */
export async function listTouchCreationChanges(
  account: Account,
  fields: WritableFieldsOf<'touches'>,
  { id = account.createId(), isFromCard = false } = {},
): Promise<Change[]> {
  const { contactId, at } = fields
  return [
    ...(await listTouchEffects(account, { id, contactId, at, isFromCard })),
    updateRecordLocally('contacts', contactId, { isCadenceDeferred: false }),
    createRecord('touches', id, fields),
  ]
}

/** Logs a touch. `otherChanges` are written, and undone, together with it. */
export async function logTouch(
  account: Account,
  touch: NewTouch,
  otherChanges: readonly Change[] = [],
): Promise<WriteResult> {
  const { contactId, otherContactIds = [], channel, date, note, sharedFileName, isFromCard } = touch
  const startedAt = touch.startedAt ?? account.clock.now().toISOString()
  const at = await computeTouchTime(account, startedAt, date)
  const fields = { at, channel, note: note?.trim() || null, sharedFileName }
  const id = account.createId()
  // The server extracts the first touch's text as a note with its id, which covers the others.
  const otherFields = fields.note ? { ...fields, voiceNoteId: id } : fields
  const changeLists = await Promise.all([
    listTouchCreationChanges(account, { ...fields, contactId }, { id, isFromCard }),
    ...otherContactIds.map((otherId) =>
      listTouchCreationChanges(account, { ...otherFields, contactId: otherId }),
    ),
  ])
  const links = (fields.note ? otherContactIds : []).map((otherId) =>
    createRecord('noteContacts', account.createId(), {
      voiceNoteId: id,
      contactId: otherId,
      metAt: at,
    }),
  )
  return account.records.write([...changeLists.flat(), ...links, ...otherChanges])
}

/** Changes only the details that are given. */
export async function updateTouch(
  account: Account,
  touch: Touch,
  { channel, date, note }: Partial<TouchDetails>,
): Promise<WriteResult> {
  const at = await computeTouchTime(account, touch.at, date)
  return account.records.write([
    ...(await listTouchEffects(account, { ...touch, at })),
    ...updateChangedFields('touches', touch, {
      at,
      channel,
      note: note === undefined ? undefined : note?.trim() || null,
    }),
  ])
}

export async function listTouchDeletionChanges(account: Account, touch: Touch): Promise<Change[]> {
  return [
    ...(await listTouchEffects(account, { ...touch, at: null })),
    deleteRecord('touches', touch.id),
  ]
}

export async function deleteTouch(account: Account, touch: Touch): Promise<WriteResult> {
  return account.records.write(await listTouchDeletionChanges(account, touch))
}
