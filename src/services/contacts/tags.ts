import { countDistinct, eq, getTableColumns } from 'drizzle-orm'
import { z } from 'zod'

import { MAX_LENGTHS } from '@/constants/fieldLimits'
import { TAG_COLORS } from '@/constants/tagColors'
import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { contactTags, tags } from '@/services/database/tables'
import { createTextSchema } from '@/services/forms/createTextSchema'
import { sortByName } from '@/services/search/searchText'
import type { Account } from '@/services/session/openAccount'
import { updateChangedFields } from '@/services/sync/changedFields'
import { createRecord, deleteRecord } from '@/services/sync/changes'
import type { Tag } from '@/types/contacts'

export type TagWithCount = Tag & { contactCount: number }
export type TagValues = Pick<Tag, 'name' | 'color'>

/** As on the server, two tag names that differ only in case are equal. */
export function createTagFormSchema(otherTags: readonly Tag[]) {
  const usedNames = new Set(otherTags.map((tag) => tag.name.toLowerCase()))
  return z.object({
    name: createTextSchema(MAX_LENGTHS.tagName)
      .min(1, 'Enter a name')
      .refine(
        (name) => !usedNames.has(name.toLowerCase()),
        'You already have a tag with this name',
      ),
    color: z.string(),
  })
}

export async function listTags(database: Queries): Promise<TagWithCount[]> {
  const rows = await database
    .select({ ...getTableColumns(tags), contactCount: countDistinct(contactTags.contactId) })
    .from(tags)
    .leftJoin(contactTags, eq(contactTags.tagId, tags.id))
    .groupBy(tags.id)
  return sortByName(rows)
}

export function buildTagsQuery(): LocalQuery<TagWithCount[]> {
  return {
    queryKey: ['tags'],
    tables: ['tags', 'contactTags'],
    read: listTags,
  }
}

export async function listContactTags(database: Queries, contactId: string): Promise<Tag[]> {
  const rows = await database
    .selectDistinct(getTableColumns(tags))
    .from(contactTags)
    .innerJoin(tags, eq(tags.id, contactTags.tagId))
    .where(eq(contactTags.contactId, contactId))
  return sortByName(rows)
}

export function buildContactTagsQuery(contactId: string): LocalQuery<Tag[]> {
  return {
    queryKey: ['contactTags', contactId],
    tables: ['tags', 'contactTags'],
    read: (database) => listContactTags(database, contactId),
  }
}

/** Returns the first colour that none of `otherTags` has, or the first of all. */
export function pickUnusedColor(otherTags: readonly Tag[]): string {
  const unusedColor = TAG_COLORS.find(({ hex }) => otherTags.every(({ color }) => color !== hex))
  return (unusedColor ?? TAG_COLORS[0]).hex
}

/** Returns the id of the new tag. */
export async function createTag(account: Account, values: TagValues): Promise<string> {
  const id = account.createId()
  await account.records.write([createRecord('tags', id, values)])
  return id
}

export async function updateTag(
  account: Account,
  tag: Tag,
  values: Partial<TagValues>,
): Promise<void> {
  await account.records.write(updateChangedFields('tags', tag, values))
}

export async function deleteTag(account: Account, tagId: string): Promise<void> {
  await account.records.write([deleteRecord('tags', tagId)])
}
