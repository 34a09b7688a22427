import { z } from 'zod'

import type { Account } from '@/services/session/openAccount'
import { updateRecord, updateRecordLocally } from '@/services/sync/changes'
import type { WriteResult } from '@/services/sync/recordWriter'
import type { ShortlistItem } from '@/services/today/readShortlist'
import { zShortlistEntry } from '@/types/generated/zod.gen'

/** The items arrive by sync, which tolerates a newer server's reasons and states. */
function validateContactIds(body: unknown): Promise<unknown> {
  return z.object({ items: z.array(zShortlistEntry.pick({ contactId: true })) }).parseAsync(body)
}

export function snoozeItem(
  account: Account,
  item: ShortlistItem,
  snoozedUntil: string,
): Promise<WriteResult> {
  return account.records.write([
    updateRecord('shortlistItems', item.id, { state: 'snoozed', snoozedUntil }),
    updateRecordLocally('contacts', item.contactId, { snoozedUntil }),
  ])
}

export function skipItem(account: Account, item: ShortlistItem): Promise<WriteResult> {
  return account.records.write([updateRecord('shortlistItems', item.id, { state: 'skipped' })])
}

/** Puts a skipped or snoozed item back on the list. */
export function reopenItem(account: Account, item: ShortlistItem): Promise<WriteResult> {
  return account.records.write([
    updateRecord('shortlistItems', item.id, { state: 'open', snoozedUntil: null }),
    updateRecordLocally('contacts', item.contactId, { snoozedUntil: null }),
  ])
}

/** Has the server build or top up the shortlist from this device's latest edits, and pulls it. */
export async function refreshShortlist({ api, sync }: Account): Promise<void> {
  await sync.synchronize()
  await api.getTodayShortlist({ responseValidator: validateContactIds })
  await sync.synchronize()
}

/** Has the server choose the open cards again. Returns the ids of the listed contacts. */
export async function rebuildShortlist({ api, sync }: Account): Promise<string[]> {
  // The server keeps only the handled cards that it knows of.
  await sync.synchronize()
  const { data } = await api.rebuildTodayShortlist({ responseValidator: validateContactIds })
  await sync.synchronize()
  return data.items.map(({ contactId }) => contactId)
}
