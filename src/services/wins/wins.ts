import { desc, isNotNull } from 'drizzle-orm'
import { z } from 'zod'

import { MAX_LENGTHS } from '@/constants/fieldLimits'
import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { users, wins } from '@/services/database/tables'
import { createTextSchema } from '@/services/forms/createTextSchema'
import type { Account } from '@/services/session/openAccount'
import { type Change, createRecord, deleteRecord, updateRecord } from '@/services/sync/changes'
import type { WriteResult } from '@/services/sync/recordWriter'
import type { WritableFieldsOf } from '@/types/records'
import { getRegionCurrency } from '@/utils/wins/currencies'
import { parseAmount } from '@/utils/wins/parseAmount'

/** `amount` is the text as typed. */
export function createWinFormSchema(today: string) {
  return z
    .object({
      text: createTextSchema(MAX_LENGTHS.winText).min(1, 'Say what you won'),
      wonOn: z.iso
        .date('Choose a date')
        .refine((date) => date >= '1900' && date <= today, 'Choose today or an earlier date'),
      amount: z.string().trim(),
      currency: z.string(),
      referredByContactId: z.string().nullable(),
    })
    .refine(({ amount, currency }) => amount === '' || parseAmount(amount, currency) !== null, {
      path: ['amount'],
      error: 'Enter an amount like 60k or 1,200.50, under a trillion',
    })
}

export type WinFormValues = z.infer<ReturnType<typeof createWinFormSchema>>
export type WinDetails = Omit<WritableFieldsOf<'wins'>, 'contactId'>

export function toMoneyFields(amountText: string, currency: string) {
  return parseAmount(amountText, currency) ?? { amount: null, currency: null }
}

/** `referrerId` is undefined to leave the referrer as it is, and null to remove it. */
function listReferrerChanges(contactId: string, referrerId?: string | null): Change[] {
  if (referrerId === undefined) return []
  return [updateRecord('contacts', contactId, { referredByContactId: referrerId })]
}

export function setReferrer(
  { records }: Account,
  contactId: string,
  referrerId: string | null,
): Promise<WriteResult> {
  return records.write(listReferrerChanges(contactId, referrerId))
}

export function createWin(
  { records, createId }: Account,
  contactId: string,
  details: WinDetails,
  referrerId?: string | null,
): Promise<WriteResult> {
  return records.write([
    createRecord('wins', createId(), { contactId, ...details }),
    ...listReferrerChanges(contactId, referrerId),
  ])
}

/** The amount and its currency are sent together, so that two devices cannot mix them. */
export function updateWin(
  { records }: Account,
  win: { id: string; contactId: string },
  values: WinFormValues,
  { amount, currency, referredByContactId, ...changedFields }: Partial<WinFormValues>,
): Promise<WriteResult> {
  const isMoneyChanged = amount !== undefined || currency !== undefined
  const fields = {
    ...changedFields,
    ...(isMoneyChanged && toMoneyFields(values.amount, values.currency)),
  }
  return records.write([
    ...(Object.keys(fields).length > 0 ? [updateRecord('wins', win.id, fields)] : []),
    ...listReferrerChanges(win.contactId, referredByContactId),
  ])
}

export function deleteWin({ records }: Account, winId: string): Promise<WriteResult> {
  return records.write([deleteRecord('wins', winId)])
}

/** The currency of the last win that was logged with one, or else that of the user's region. */
export async function readDefaultCurrency(database: Queries): Promise<string> {
  const [lastWin, user] = await Promise.all([
    database
      .select({ currency: wins.currency })
      .from(wins)
      .where(isNotNull(wins.currency))
      .orderBy(desc(wins.createdAt))
      .get(),
    database.select({ phoneRegion: users.phoneRegion }).from(users).get(),
  ])
  return lastWin?.currency ?? getRegionCurrency(user?.phoneRegion ?? 'US')
}

export function buildDefaultCurrencyQuery(): LocalQuery<string> {
  return {
    queryKey: ['defaultCurrency'],
    tables: ['wins', 'users'],
    // The win form cannot open without a currency, so a first sync uses the wins stored so far.
    previewContactIds: [],
    read: readDefaultCurrency,
  }
}
