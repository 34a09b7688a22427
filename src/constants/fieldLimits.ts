/** The server's limits, read from the generated API schemas so that forms cannot drift from them. */
import { z } from 'zod'

import {
  zContactFields,
  zDraftCreation,
  zDraftFields,
  zDraftTemplateFields,
  zFollowUpFields,
  zSavedFilterFields,
  zTagFields,
  zTouchFields,
  zUserFields,
  zVoiceNoteFields,
  zWinFields,
} from '@/types/generated/zod.gen'

const contactFields = zContactFields.shape
const cadenceDays = contactFields.cadenceDays.unwrap().unwrap().unwrap()

export const MAX_LENGTHS = {
  touchNote: zTouchFields.shape.note.unwrap().unwrap().unwrap().maxLength ?? Infinity,
  followUpText: zFollowUpFields.shape.text.maxLength ?? Infinity,
  winText: zWinFields.shape.text.maxLength ?? Infinity,
  noteText: zVoiceNoteFields.shape.transcript.maxLength ?? Infinity,
  draftSubject: zDraftFields.shape.subject.unwrap().unwrap().unwrap().maxLength ?? Infinity,
  draftBody: zDraftFields.shape.body.maxLength ?? Infinity,
  draftTopic: zDraftCreation.shape.topic.unwrap().unwrap().maxLength ?? Infinity,
  templateName: zDraftTemplateFields.shape.name.maxLength ?? Infinity,
  templateBody: zDraftTemplateFields.shape.body.maxLength ?? Infinity,
  tagName: zTagFields.shape.name.maxLength ?? Infinity,
  savedFilterName: zSavedFilterFields.shape.name.maxLength ?? Infinity,
  searchText: zSavedFilterFields.shape.searchText.unwrap().unwrap().maxLength ?? Infinity,
  displayName: zUserFields.shape.displayName.maxLength ?? Infinity,
  voiceSample: zUserFields.shape.voiceSample.maxLength ?? Infinity,
}

export function getContactFieldMaxLength(name: keyof typeof contactFields): number {
  let schema: z.core.$ZodType = contactFields[name]
  while (
    schema instanceof z.ZodDefault ||
    schema instanceof z.ZodOptional ||
    schema instanceof z.ZodNullable
  ) {
    schema = schema.unwrap()
  }
  return (schema instanceof z.ZodString && schema.maxLength) || Infinity
}

export const MAX_ALTERNATE_COUNT =
  z.toJSONSchema(contactFields.alternateEmails).maxItems ?? Infinity
export const MAX_FILTER_VALUE_COUNT =
  z.toJSONSchema(zSavedFilterFields.shape.tagIds).maxItems ?? Infinity
export const MIN_CADENCE_DAYS = cadenceDays.minValue ?? 1
export const MAX_CADENCE_DAYS = cadenceDays.maxValue ?? Infinity

// The server refuses a date outside this range, which the schemas do not state.
export const MIN_DATE = '1900-01-01'
export const MAX_DATE = '2200-12-31'
