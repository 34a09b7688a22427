import { setContactTier } from '@/services/contacts/bulkEdits'
import type { Account } from '@/services/session/openAccount'
import { readRecords } from '@/services/sync/recordRows'
import type { Tier } from '@/types/contacts'
import { TIERS } from '@/utils/contacts/cadence'

export type TierPick = { contactId: string; tier: Tier }

/**
 * Queues the picks if every contact is on this device, which works offline. Any other may be
 * waiting for a slot of the free plan, so the server then applies all picks and activates them.
 * Returns the number of picks for which the plan has no slot.
 */
export async function savePicks(account: Account, picks: TierPick[]): Promise<number> {
  const listContactIds = (somePicks: TierPick[]) => somePicks.map(({ contactId }) => contactId)
  const localContacts = await readRecords(account.database, 'contacts', listContactIds(picks))
  if (localContacts.length === picks.length) {
    for (const tier of TIERS) {
      await setContactTier(
        account,
        listContactIds(picks.filter((pick) => pick.tier === tier)),
        tier,
      )
    }
    return 0
  }

  // The server takes the slots of unpicked contacts, so it must have the queued edits first.
  await account.sync.synchronize()
  const { data } = await account.api.pickKeyPeople({ body: { picks } })
  account.sync.requestSync()
  return data.overPlanLimitPickCount
}
