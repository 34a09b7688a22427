import type { Edit, EditAction, Upload } from '@/services/database/syncTables'
import { getEditedValue } from '@/services/sync/editSubjects'
import {
  canRestoreUnchanged,
  type FailedEdit,
  type FailedUpload,
} from '@/services/sync/unsentChanges'
import type { FormName, UnsavedInput } from '@/types/forms'
import type { CollectionName } from '@/types/records'
import { getErrorMessage } from '@/utils/getErrorMessage'
import { joinPresent } from '@/utils/text'

import {
  type DateContext,
  type FieldValue,
  listFieldValues,
  listRefusedFields,
} from './fieldValues'

export type ChangeHeading = {
  title: string
  /** The contact, tag or file that the change concerns. */
  subject: string | null
}

export type ChangedValue = FieldValue & {
  isRefused?: boolean
  /** The different value that the record has now, which Restore would replace. */
  replacedText?: string
}

export type ChangeDescription = ChangeHeading & {
  values: ChangedValue[]
  failureReason: string | null
}

const MISSING_CONTACT_REASON = 'This contact was deleted or merged on another device.'

const NOUNS: Partial<Record<CollectionName, string>> = {
  users: 'settings',
  contacts: 'contact',
  tags: 'tag',
  contactTags: 'tag on a contact',
  savedFilters: 'saved filter',
  touches: 'touch',
  followUps: 'follow-up',
  wins: 'win',
  shortlistItems: 'shortlist card',
  signals: 'signal',
  voiceNotes: 'voice note',
  noteContacts: 'person in a note',
  extractions: 'note item',
  drafts: 'draft',
  draftTemplates: 'template',
  briefcaseFiles: 'file',
  duplicatePairs: 'possible duplicate',
  meetings: 'meeting',
  contactSuggestions: 'suggested contact',
}

const VERBS: Record<EditAction, string> = {
  create: 'New',
  update: 'Changed',
  delete: 'Deleted',
  undelete: 'Restored',
}

const FORM_TITLES: Record<FormName, string> = {
  contact: 'Contact',
  touch: 'Touch',
  followUp: 'Follow-up',
  win: 'Win',
  tag: 'Tag',
  savedFilter: 'Saved filter',
  note: 'Note',
  recording: 'Voice note',
  transcript: 'Text of a note',
  item: 'Note item',
  draft: 'Draft',
  template: 'Template',
  correction: 'Edit of an unsent change',
  displayName: 'Your name',
  voiceSample: 'Tone sample',
}

export function describeEdit(edit: Edit, contactNames: Record<string, string> = {}): ChangeHeading {
  const name = edit.snapshot?.name ?? edit.fields.name
  const contactName = edit.contactName ?? contactNames[String(getEditedValue(edit, 'contactId'))]
  const isTypedNote = edit.collection === 'voiceNotes' && 'transcript' in edit.fields
  const noun = isTypedNote ? 'note' : NOUNS[edit.collection]
  return {
    title: joinPresent([VERBS[edit.action], noun], ' '),
    subject: typeof name === 'string' ? name : (contactName ?? null),
  }
}

export function describeUpload(
  upload: Upload,
  contactNames: Record<string, string> = {},
): ChangeHeading {
  const { collection, contactId, contactName, request } = upload
  return {
    title: joinPresent([VERBS.create, NOUNS[collection]], ' '),
    subject: contactId ? (contactNames[contactId] ?? contactName) : request.file.name,
  }
}

function listChangedValues(failure: FailedEdit, dates: DateContext): ChangedValue[] {
  const { edit, fields, currentRecord } = failure
  const refusedFields = listRefusedFields(edit.error)
  const replacedValues =
    currentRecord && canRestoreUnchanged(failure) ? listFieldValues(currentRecord, dates) : []
  return listFieldValues(fields, dates)
    .map((value) => ({
      ...value,
      isRefused: refusedFields.includes(value.field),
      replacedText: replacedValues.find(
        ({ field, text }) => field === value.field && text !== value.text,
      )?.text,
    }))
    .filter(({ text, isRefused }) => edit.action !== 'create' || text !== '' || isRefused)
}

function getFailureReason({ edit, isContactMissing }: FailedEdit, values: ChangedValue[]): string {
  if (isContactMissing) return MISSING_CONTACT_REASON
  if (edit.status === 'superseded') return 'A later change from another device won.'
  const refusedLabels = values.filter(({ isRefused }) => isRefused).map(({ label }) => label)
  if (edit.error?.code !== 'validation_failed' || refusedLabels.length === 0) {
    return getErrorMessage(edit.error)
  }
  return `${refusedLabels.join(' and ')} ${refusedLabels.length === 1 ? "wasn't" : "weren't"} accepted.`
}

export function describeFailedEdit(failure: FailedEdit, dates: DateContext): ChangeDescription {
  const values = listChangedValues(failure, dates)
  return { ...describeEdit(failure.edit), values, failureReason: getFailureReason(failure, values) }
}

export function describeFailedUpload(upload: FailedUpload): ChangeDescription {
  const failureReason = upload.isContactMissing
    ? MISSING_CONTACT_REASON
    : getErrorMessage(upload.error)
  return { ...describeUpload(upload), values: [], failureReason }
}

export function describeUnsavedInput(
  { formName, contactName, values }: UnsavedInput,
  dates: DateContext,
  { isContactMissing, isRecordMissing }: { isContactMissing: boolean; isRecordMissing?: boolean },
): ChangeDescription {
  const missingRecordReason = isRecordMissing ? getErrorMessage('record_deleted') : null
  return {
    title: FORM_TITLES[formName],
    subject: contactName ?? null,
    values: listFieldValues(values, dates),
    failureReason: isContactMissing ? MISSING_CONTACT_REASON : missingRecordReason,
  }
}

/** Returns what the user typed, for the clipboard. Labels appear only if there are several fields. */
export function formatTypedText(values: FieldValue[]): string {
  const typedValues = values.filter(({ input, text }) => input && text)
  return typedValues
    .map(({ label, text }) => (typedValues.length > 1 ? `${label}: ${text}` : text))
    .join('\n')
}
