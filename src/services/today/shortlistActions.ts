import type { Account } from '@/services/session/openAccount'
import { updateRecord, updateRecordLocally } from '@/services/sync/changes'
import type { WriteResult } from '@/services/sync/recordWriter'
import type { ShortlistItem } from '@/services/today/readShortlist'

/** Snoozes the item until `snoozedUntil`, or opens it again if that is null. */
export function setItemSnooze(
  account: Account,
  item: ShortlistItem,
  snoozedUntil: string | null,
): Promise<WriteResult> {
  const state = snoozedUntil === null ? 'open' : 'snoozed'
  return account.records.write([
    updateRecord('shortlistItems', item.id, { state, snoozedUntil }),
    updateRecordLocally('contacts', item.contactId, { snoozedUntil }),
  ])
}

export function skipItem(account: Account, item: ShortlistItem): Promise<WriteResult> {
  return account.records.write([updateRecord('shortlistItems', item.id, { state: 'skipped' })])
}

/** Has the server build or top up the shortlist from this device's latest edits, and pulls it. */
export async function refreshShortlist({ api, sync }: Account): Promise<void> {
  await sync.synchronize()
  await api.getTodayShortlist()
  await sync.synchronize()
}
