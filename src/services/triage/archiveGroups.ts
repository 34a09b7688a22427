import { and, eq, isNull, lt, notLike, or } from 'drizzle-orm'

import type { Queries } from '@/services/database/createDatabase'
import { IS_UNSORTED } from '@/services/database/indexConditions'
import type { LocalQuery } from '@/services/database/localQuery'
import { contacts } from '@/services/database/tables'

import {
  ARCHIVE_GROUP_KINDS,
  type ArchiveGroupKind,
  type ClassifiedContact,
  classifyContact,
} from './classifyContact'

export type GroupedContact = ClassifiedContact & { id: string }

export type ArchiveGroup = { kind: ArchiveGroupKind; contacts: GroupedContact[] }

const MIN_RELATIONSHIP_MAIL_COUNT = 3

/** The unsorted contacts with no sign of a relationship. */
function selectCandidates(database: Queries) {
  const { id, name, company, title, email, phone } = contacts
  return database
    .select({ id, name, company, title, email, phone })
    .from(contacts)
    .where(
      and(
        IS_UNSORTED,
        // A touch that the user logs ends the deferral.
        or(eq(contacts.isCadenceDeferred, true), isNull(contacts.lastTouchAt)),
        eq(contacts.meetingCount, 0),
        lt(contacts.sentMailCount, MIN_RELATIONSHIP_MAIL_COUNT),
        // LinkedIn holds only people, and a business in a CRM is a lead.
        notLike(contacts.sources, '%"network"%'),
        notLike(contacts.sources, '%"crm_csv"%'),
      ),
    )
    .orderBy(contacts.sortName)
}

/** The non-empty groups of contacts that do not look like people. */
async function listArchiveGroups(database: Queries): Promise<ArchiveGroup[]> {
  const candidates = await selectCandidates(database)
  const kinds = candidates.map(classifyContact)
  return ARCHIVE_GROUP_KINDS.map((kind) => ({
    kind,
    contacts: candidates.filter((_, index) => kinds[index] === kind),
  })).filter((group) => group.contacts.length > 0)
}

export function buildArchiveGroupsQuery(): LocalQuery<ArchiveGroup[]> {
  return { queryKey: ['archiveGroups'], tables: ['contacts'], read: listArchiveGroups }
}
