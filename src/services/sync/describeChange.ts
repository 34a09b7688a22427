import type { Edit, EditAction, Upload } from '@/services/database/syncTables'
import type { CollectionName } from '@/types/records'
import { getErrorMessage } from '@/utils/getErrorMessage'
import { joinPresent } from '@/utils/text'

import { getEditedValue } from './editSubjects'

export type ChangeDescription = {
  title: string
  /** The contact, tag or file that the change concerns. */
  subject: string | null
  /** What the user entered, one field on each line, so that it can be read and copied. */
  enteredText: string
  failureReason: string | null
}

const NOUNS: Partial<Record<CollectionName, string>> = {
  users: 'settings',
  contacts: 'contact',
  tags: 'tag',
  contactTags: 'tag on a contact',
  touches: 'touch',
  followUps: 'follow-up',
  shortlistItems: 'shortlist card',
  signals: 'signal',
  voiceNotes: 'voice note',
  extractions: 'note item',
  drafts: 'draft',
  briefcaseFiles: 'file',
  duplicatePairs: 'possible duplicate',
}

const VERBS: Record<EditAction, string> = {
  create: 'New',
  update: 'Changed',
  delete: 'Deleted',
  undelete: 'Restored',
}

const FIELD_LABELS = {
  name: 'Name',
  displayName: 'Name',
  email: 'Email',
  phone: 'Phone',
  title: 'Title',
  company: 'Company',
  profileUrl: 'Profile',
  birthday: 'Birthday',
  tier: 'Tier',
  cadenceDays: 'Days between touches',
  note: 'Note',
  text: 'Text',
  dueDate: 'Due',
  state: 'Marked',
  subject: 'Subject',
  body: 'Message',
  voiceSample: 'Tone sample',
  shortlistSize: 'Shortlist size',
  shortlistHour: 'Shortlist hour',
  timezone: 'Time zone',
  phoneRegion: 'Phone region',
}

function listEnteredValues({ action, fields }: Edit): string[] {
  return Object.entries(FIELD_LABELS).flatMap(([field, label]) => {
    const value = fields[field]
    if (value === undefined) return []
    const isEmpty = value === null || value === ''
    // A new record's name is already its subject.
    if (action === 'create' && (isEmpty || field === 'name')) return []
    return [`${label}: ${isEmpty ? 'cleared' : String(value)}`]
  })
}

export function describeEdit(edit: Edit, contactNames: Record<string, string>): ChangeDescription {
  const name = edit.snapshot?.name ?? edit.fields.name
  const contactName = edit.contactName ?? contactNames[String(getEditedValue(edit, 'contactId'))]
  const rejectionReason = edit.error && getErrorMessage(edit.error)
  return {
    title: joinPresent([VERBS[edit.action], NOUNS[edit.collection]], ' '),
    subject: typeof name === 'string' ? name : (contactName ?? null),
    enteredText: listEnteredValues(edit).join('\n'),
    failureReason:
      edit.status === 'superseded' ? 'A later change from another device won.' : rejectionReason,
  }
}

export function describeUpload(
  upload: Upload,
  contactNames: Record<string, string>,
): ChangeDescription {
  return {
    title: joinPresent([VERBS.create, NOUNS[upload.collection]], ' '),
    subject: upload.contactId ? (contactNames[upload.contactId] ?? null) : upload.request.file.name,
    enteredText: '',
    failureReason: upload.error && getErrorMessage(upload.error),
  }
}
