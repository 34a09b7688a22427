import { and, asc, eq, inArray, isNull } from 'drizzle-orm'

import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { contacts, followUps } from '@/services/database/tables'
import type { FollowUp } from '@/types/contacts'

export type OpenFollowUp = { followUp: FollowUp; contactName: string }

/** Dated ones come first, earliest first. Without `contactIds` it reads those of every contact. */
export async function readOpenFollowUps(
  database: Queries,
  contactIds?: string[],
): Promise<OpenFollowUp[]> {
  return database
    .select({ followUp: followUps, contactName: contacts.name })
    .from(followUps)
    .innerJoin(contacts, eq(contacts.id, followUps.contactId))
    .where(and(eq(followUps.done, false), contactIds && inArray(followUps.contactId, contactIds)))
    .orderBy(isNull(followUps.dueDate), asc(followUps.dueDate), asc(followUps.createdAt))
}

export function buildOpenFollowUpsQuery(contactIds?: string[]): LocalQuery<OpenFollowUp[]> {
  return {
    queryKey: ['openFollowUps', contactIds],
    tables: ['followUps', 'contacts'],
    previewContactIds: contactIds,
    read: (database) => readOpenFollowUps(database, contactIds),
  }
}
