import { and, desc, eq, exists, gte, inArray, or } from 'drizzle-orm'

import type { Queries } from '@/services/database/createDatabase'
import { drafts, touches } from '@/services/database/tables'
import type { Contact, TouchChannel } from '@/types/contacts'
import type { DraftChannel } from '@/types/drafts'

/** The contact's field that a channel's link is addressed to. */
export const ADDRESS_FIELDS = {
  email: 'email',
  sms: 'phone',
  whatsapp: 'phone',
  linkedin: 'profileUrl',
} as const satisfies Partial<Record<DraftChannel, keyof Contact>>

type AddressedChannel = keyof typeof ADDRESS_FIELDS

export function toTouchChannel(channel: DraftChannel): TouchChannel {
  return channel === 'copy' ? 'other' : channel
}

/** The channel last used with `contact` that can still reach them, or else their best address. */
export async function readDefaultChannel(
  database: Queries,
  contact: Contact,
): Promise<DraftChannel> {
  const usableChannels = (Object.keys(ADDRESS_FIELDS) as AddressedChannel[]).filter(
    (channel) => channel === 'linkedin' || contact[ADDRESS_FIELDS[channel]],
  )
  // A copied draft is logged as `other`, and marked sent at or after the time of that touch.
  const laterSentDrafts = database
    .select({ id: drafts.id })
    .from(drafts)
    .where(
      and(
        eq(drafts.contactId, contact.id),
        eq(drafts.sent, true),
        gte(drafts.updatedAt, touches.at),
      ),
    )
  const isCopiedDraft = and(eq(touches.channel, 'other'), exists(laterSentDrafts))
  const touch = await database
    .select({ channel: touches.channel })
    .from(touches)
    .where(
      and(
        eq(touches.contactId, contact.id),
        or(inArray(touches.channel, usableChannels), isCopiedDraft),
      ),
    )
    .orderBy(desc(touches.at))
    .get()
  if (!touch) return usableChannels[0] ?? 'linkedin'
  return usableChannels.find((channel) => channel === touch.channel) ?? 'copy'
}
