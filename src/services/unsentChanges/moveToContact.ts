/** Saves under another contact what was written or recorded for one that has been deleted. */
import { createFollowUp } from '@/services/contacts/followUps'
import { readTimezone } from '@/services/contacts/readTimezone'
import { logTouch } from '@/services/contacts/touches'
import { loadAudioUri, saveRecordedNote, saveTypedNote } from '@/services/notes/voiceNotes'
import type { Account } from '@/services/session/openAccount'
import { discardFailedEdits, type FailedEdit } from '@/services/sync/unsentChanges'
import { createWin, readDefaultCurrency, toMoneyFields } from '@/services/wins/wins'
import type { Contact, FollowUp, TouchChannel } from '@/types/contacts'
import type { UnsavedInput } from '@/types/forms'
import type { VoiceNote } from '@/types/notes'
import type { AnyFields } from '@/types/records'
import { toCalendarDate } from '@/utils/time/dates'

export type TargetContact = Pick<Contact, 'id' | 'name'>

type EntryFields = {
  channel?: TouchChannel
  at?: string
  date?: string
  note?: string | null
  text?: string
  transcript?: string | null
  owner?: FollowUp['owner']
  dueDate?: string | null
  wonOn?: string
  amount?: string | null
  currency?: string | null
}

type SaveEntry = (account: Account, contactId: string, fields: EntryFields) => Promise<unknown>

const saveTouch: SaveEntry = async (account, contactId, { channel = 'other', at, date, note }) => {
  const touchDate = at ? toCalendarDate(at, await readTimezone(account)) : date
  return logTouch(account, { contactId, channel, date: touchDate, note })
}

const saveFollowUp: SaveEntry = (
  account,
  contactId,
  { text = '', dueDate = null, owner = 'user' },
) => createFollowUp(account, contactId, { text, dueDate, owner })

const saveNote: SaveEntry = (account, contactId, { transcript, text = '' }) =>
  saveTypedNote(account, contactId, transcript ?? text)

const saveWin: SaveEntry = async (account, contactId, { text = '', wonOn, amount, currency }) => {
  const today = toCalendarDate(account.clock.now(), await readTimezone(account))
  return createWin(account, contactId, { text, wonOn: wonOn ?? today, amount, currency })
}

/** A form holds the amount as typed, and its currency only if the user changed it. */
const saveTypedWin: SaveEntry = async (account, contactId, fields) => {
  const currency = fields.currency ?? (await readDefaultCurrency(account.database))
  return saveWin(account, contactId, { ...fields, ...toMoneyFields(fields.amount ?? '', currency) })
}

/** By collection for an edit, and by form name for an unsaved input. */
const ENTRY_SAVERS: Partial<Record<string, SaveEntry>> = {
  touches: saveTouch,
  touch: saveTouch,
  followUps: saveFollowUp,
  followUp: saveFollowUp,
  wins: saveWin,
  win: saveTypedWin,
  voiceNotes: saveNote,
  extractions: saveNote,
  note: saveNote,
  transcript: saveNote,
  item: saveNote,
}

function hasText({ note, text, transcript }: EntryFields): boolean {
  return Boolean((note ?? text ?? transcript)?.trim())
}

export function canMoveEdit({ edit, fields }: FailedEdit): boolean {
  return edit.collection in ENTRY_SAVERS && (edit.action === 'create' || hasText(fields))
}

export function canMoveInput({ formName, values }: UnsavedInput): boolean {
  return formName in ENTRY_SAVERS && hasText(values)
}

export async function moveFailedEdit(
  account: Account,
  failure: FailedEdit,
  contact: TargetContact,
): Promise<void> {
  const { collection, snapshot } = failure.edit
  const saveEntry = ENTRY_SAVERS[collection]
  if (!saveEntry) throw new Error(`an edit of ${collection} cannot be moved`)
  const fields: AnyFields = { ...snapshot, ...failure.fields }
  await saveEntry(account, contact.id, fields)
  await discardFailedEdits(account, [failure])
}

export async function moveUnsavedInput(
  account: Account,
  input: UnsavedInput,
  contact: TargetContact,
): Promise<void> {
  const saveEntry = ENTRY_SAVERS[input.formName]
  if (!saveEntry) throw new Error(`an input of the form ${input.formName} cannot be moved`)
  await saveEntry(account, contact.id, input.values)
  account.unsavedInputs.remove(input)
}

export async function moveRecording(
  account: Account,
  { id, durationSec, waveform, recordedAt }: VoiceNote,
  contact: TargetContact,
): Promise<void> {
  await saveRecordedNote(account, contact, {
    uri: await loadAudioUri(account, id),
    durationMs: (durationSec ?? 0) * 1000,
    waveform: waveform ?? [],
    recordedAt,
  })
  await account.uploads.discard(id)
}
