import { and, eq, inArray } from 'drizzle-orm'
import { z } from 'zod'

import { MAX_LENGTHS } from '@/constants/fieldLimits'
import { followUps } from '@/services/database/tables'
import { createTextSchema } from '@/services/forms/createTextSchema'
import type { Account } from '@/services/session/openAccount'
import { updateChangedFields } from '@/services/sync/changedFields'
import { type Change, createRecord, deleteRecord, updateRecord } from '@/services/sync/changes'
import type { WriteResult } from '@/services/sync/recordWriter'
import type { FollowUp } from '@/types/contacts'
import { zFollowUpRecord } from '@/types/generated/zod.gen'
import { formatCount } from '@/utils/text'

export const followUpFormSchema = z.object({
  text: createTextSchema(MAX_LENGTHS.followUpText).min(1, 'Say what you need to do'),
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
  fields: Partial<Pick<FollowUp, 'text' | 'dueDate' | 'owner'>>,
): Promise<WriteResult> {
  return records.write(updateChangedFields('followUps', followUp, fields))
}

function buildDoneChange({ clock }: Account, followUpId: string, done: boolean): Change {
  const completedAt = done ? clock.now().toISOString() : null
  return updateRecord('followUps', followUpId, { done, completedAt })
}

export function setFollowUpDone(
  account: Account,
  followUpId: string,
  done: boolean,
): Promise<WriteResult> {
  return account.records.write([buildDoneChange(account, followUpId, done)])
}

export function deleteFollowUp({ records }: Account, followUpId: string): Promise<WriteResult> {
  return records.write([deleteRecord('followUps', followUpId)])
}

/**
 * Completes `followUpIds`, to be written with a touch of `contactIds`. It omits those that another
 * device has completed or deleted meanwhile, and those of a contact who is not in `contactIds`.
 */
export async function listCompletionChanges(
  account: Account,
  contactIds: string[],
  followUpIds: string[],
): Promise<Change[]> {
  const rows = await account.database
    .select({ id: followUps.id })
    .from(followUps)
    .where(
      and(
        inArray(followUps.id, followUpIds),
        inArray(followUps.contactId, contactIds),
        eq(followUps.done, false),
      ),
    )
  return rows.map(({ id }) => buildDoneChange(account, id, true))
}

export function appendCompletedCount(message: string, completedCount: number): string {
  return completedCount > 0
    ? `${message}, ${formatCount(completedCount, 'follow-up')} done`
    : message
}
