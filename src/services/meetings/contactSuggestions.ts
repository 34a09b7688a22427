import { desc, eq } from 'drizzle-orm'

import { readTimezone } from '@/services/contacts/readTimezone'
import type { LocalQuery } from '@/services/database/localQuery'
import { contactSuggestions } from '@/services/database/tables'
import type { Account } from '@/services/session/openAccount'
import { createRecord, updateRecord, updateRecordLocally } from '@/services/sync/changes'
import type { WriteResult } from '@/services/sync/recordWriter'
import type { ContactSuggestion } from '@/types/meetings'
import { computeNextDueDate } from '@/utils/contacts/cadence'

/** The most often met first. */
export function buildContactSuggestionsQuery(): LocalQuery<ContactSuggestion[]> {
  return {
    queryKey: ['contactSuggestions'],
    tables: ['contactSuggestions'],
    read: (database) =>
      database
        .select()
        .from(contactSuggestions)
        .where(eq(contactSuggestions.isDismissed, false))
        .orderBy(desc(contactSuggestions.meetingCount), desc(contactSuggestions.lastMetAt)),
  }
}

export function dismissSuggestion({ records }: Account, id: string): Promise<WriteResult> {
  return records.write([updateRecord('contactSuggestions', id, { isDismissed: true })])
}

/** Returns the new contact's id. The server adds the past meetings, which it finds by the email. */
export async function acceptSuggestion(
  account: Account,
  { id, name, email }: ContactSuggestion,
): Promise<string> {
  const contactId = account.createId()
  const fields = { name: name || email, email, tier: 'other', cadenceDays: null } as const
  const createdAt = account.clock.now().toISOString()
  const timezone = await readTimezone(account)
  const nextDueAt = computeNextDueDate({ ...fields, createdAt, lastTouchAt: null }, timezone)
  await account.records.write([
    createRecord('contacts', contactId, fields, { nextDueAt }),
    updateRecordLocally('contactSuggestions', id, { isDismissed: true }),
  ])
  return contactId
}
