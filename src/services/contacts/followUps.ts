import { z } from 'zod'

import { MAX_LENGTHS } from '@/constants/fieldLimits'
import type { Account } from '@/services/session/openAccount'
import { updateChangedFields } from '@/services/sync/changedFields'
import { createRecord, deleteRecord } from '@/services/sync/changes'
import type { WriteResult } from '@/services/sync/recordWriter'
import type { FollowUp } from '@/types/contacts'
import { zFollowUpRecord } from '@/types/generated/zod.gen'

export const followUpFormSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1, 'Say what you need to do')
    .max(MAX_LENGTHS.followUpText, `Use at most ${MAX_LENGTHS.followUpText} characters`),
  dueDate: z.iso.date('Choose a date').nullable(),
  owner: zFollowUpRecord.shape.owner,
})

export type FollowUpValues = z.infer<typeof followUpFormSchema>

export function createFollowUp(
  { records, createId }: Account,
  contactId: string,
  values: FollowUpValues,
): Promise<WriteResult> {
  return records.write([createRecord('followUps', createId(), { contactId, ...values })])
}

export function updateFollowUp(
  { records }: Account,
  followUp: FollowUp,
  fields: Partial<Pick<FollowUp, 'text' | 'dueDate' | 'done' | 'owner'>>,
): Promise<WriteResult> {
  return records.write(updateChangedFields('followUps', followUp, fields))
}

export function deleteFollowUp({ records }: Account, followUpId: string): Promise<WriteResult> {
  return records.write([deleteRecord('followUps', followUpId)])
}
