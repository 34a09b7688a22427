/** The server's limits, read from the generated API schemas so that forms cannot drift from them. */
import {
  zContactFields,
  zFollowUpFields,
  zTagFields,
  zTouchFields,
  zUserFields,
} from '@/types/generated/zod.gen'

const contactFields = zContactFields.shape
const cadenceDays = contactFields.cadenceDays.unwrap().unwrap().unwrap()

export const MAX_LENGTHS = {
  contactName: contactFields.name.maxLength ?? Infinity,
  contactText: contactFields.company.unwrap().unwrap().unwrap().maxLength ?? Infinity,
  touchNote: zTouchFields.shape.note.unwrap().unwrap().unwrap().maxLength ?? Infinity,
  followUpText: zFollowUpFields.shape.text.maxLength ?? Infinity,
  tagName: zTagFields.shape.name.maxLength ?? Infinity,
  displayName: zUserFields.shape.displayName.maxLength ?? Infinity,
  voiceSample: zUserFields.shape.voiceSample.maxLength ?? Infinity,
}

export const MIN_CADENCE_DAYS = cadenceDays.minValue ?? 1
export const MAX_CADENCE_DAYS = cadenceDays.maxValue ?? Infinity
