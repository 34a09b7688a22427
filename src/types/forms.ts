import type { AnyFields } from './records'

export type FormName =
  | 'contact'
  | 'touch'
  | 'followUp'
  | 'win'
  | 'tag'
  | 'savedFilter'
  | 'note'
  | 'recording'
  | 'transcript'
  | 'item'
  | 'draft'
  | 'template'
  | 'correction'
  | 'displayName'
  | 'voiceSample'

/** Identifies a form and what it edits. */
export type FormTarget = {
  formName: FormName
  /** Absent when the form creates a record. */
  recordId?: string
  contactId?: string
  /** The note of an item. */
  voiceNoteId?: string
}

export type UnsavedInput = FormTarget & {
  /** Stored because the contact may be deleted before the input is read again. */
  contactName?: string
  /** The form values that differ from those that the form opened with. */
  values: AnyFields
}
