import { sql } from 'drizzle-orm'
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'

import type { RecordOf } from '@/types/records'

import { IS_ARCHIVED, IS_SCHEDULED_KEY_PERSON, IS_UNSORTED } from '../indexConditions'
import { booleanColumn, enumColumn, jsonColumn, recordColumns } from './columns'

export const contacts = sqliteTable(
  'contacts',
  {
    ...recordColumns,
    name: text().notNull(),
    nickname: text(),
    email: text(),
    phone: text(),
    company: text(),
    title: text(),
    location: text(),
    about: text(),
    profileUrl: text(),
    birthday: text(),
    tier: enumColumn<RecordOf<'contacts'>['tier']>().default('other'),
    cadenceDays: integer(),
    snoozedUntil: text(),
    connectedOn: text(),
    referredByContactId: text(),
    alternateEmails: jsonColumn<string[]>().default([]),
    alternatePhones: jsonColumn<string[]>().default([]),
    lastTouchAt: text(),
    nextDueAt: text().notNull(),
    sources: jsonColumn<RecordOf<'contacts'>['sources']>().default([]),
    externalIds: jsonColumn<RecordOf<'contacts'>['externalIds']>().default({}),
    isCadenceDeferred: booleanColumn(),
    isArchived: booleanColumn(),
    isTierConfirmed: booleanColumn(),
    relevance: integer().notNull().default(0),
    evidence: jsonColumn<RecordOf<'contacts'>['evidence']>().default([]),
    sentMailCount: integer().notNull().default(0),
    messageCount: integer().notNull().default(0),
    meetingCount: integer().notNull().default(0),
    mergedIntoId: text(),
    /** The folded words of the name, then of the nickname. */
    sortName: text().notNull(),
    /** The folded values of the searched fields, one on each line. */
    searchText: text().notNull(),
    /** Apart from `searchText`, which two indexes hold, because it can be long. */
    aboutSearchText: text(),
    /** The folded parts of the location, such as "|boston|ma|". */
    locationKeys: text(),
    /** Equal for the spellings of one company. */
    companyKey: text(),
    /** The sort keys of the table's columns. Null if the field has no letter or digit. */
    sortCompany: text(),
    sortTitle: text(),
    sortLocation: text(),
    /** 0 for the top tier. */
    sortTier: integer(),
  },
  (table) => [
    index('contactsBySortName').on(
      table.sortName,
      table.id,
      table.tier,
      table.sources,
      table.searchText,
      table.isArchived,
    ),
    index('contactsByDueDate').on(
      table.isCadenceDeferred,
      table.nextDueAt,
      table.sortName,
      table.id,
      table.searchText,
      table.isArchived,
    ),
    index('contactsBySortCompany').on(
      table.sortCompany,
      table.sortName,
      table.id,
      table.isArchived,
    ),
    index('contactsBySortTitle').on(table.sortTitle, table.sortName, table.id, table.isArchived),
    index('contactsBySortLocation').on(
      table.sortLocation,
      table.sortName,
      table.id,
      table.isArchived,
    ),
    index('contactsBySortTier').on(table.sortTier, table.sortName, table.id, table.isArchived),
    index('contactsByLastTouch').on(table.lastTouchAt, table.sortName, table.id, table.isArchived),
    index('unsortedContacts')
      .on(sql`relevance DESC`, sql`lastTouchAt DESC`, table.sortName)
      .where(IS_UNSORTED),
    index('scheduledKeyPeople')
      .on(
        table.tier,
        table.nextDueAt,
        table.lastTouchAt,
        table.snoozedUntil,
        table.isArchived,
        table.isCadenceDeferred,
      )
      .where(IS_SCHEDULED_KEY_PERSON),
    index('archivedContacts').on(table.id).where(IS_ARCHIVED),
    index('contactsWithBirthday')
      .on(table.birthday)
      .where(sql`birthday IS NOT NULL`),
    index('contactsByCompany').on(table.companyKey),
    index('contactsByLocation').on(table.location),
    index('contactsByReferrer')
      .on(table.referredByContactId)
      .where(sql`referredByContactId IS NOT NULL`),
    index('contactsWithAbout')
      .on(table.id)
      .where(sql`aboutSearchText IS NOT NULL`),
  ],
)

export const tags = sqliteTable('tags', {
  ...recordColumns,
  name: text().notNull(),
  color: text().notNull(),
  mergedIntoId: text(),
})

export const contactTags = sqliteTable(
  'contactTags',
  {
    ...recordColumns,
    contactId: text().notNull(),
    tagId: text().notNull(),
  },
  (table) => [
    index('contactTagsByContact').on(table.contactId, table.tagId),
    index('contactTagsByTag').on(table.tagId, table.contactId),
  ],
)

export const savedFilters = sqliteTable('savedFilters', {
  ...recordColumns,
  name: text().notNull(),
  searchText: text().notNull().default(''),
  tiers: jsonColumn<RecordOf<'savedFilters'>['tiers']>().default([]),
  tagIds: jsonColumn<string[]>().default([]),
  locationKeys: jsonColumn<string[]>().default([]),
  sources: jsonColumn<RecordOf<'savedFilters'>['sources']>().default([]),
  isArchived: booleanColumn(),
})

export const duplicatePairs = sqliteTable(
  'duplicatePairs',
  {
    ...recordColumns,
    contactId: text().notNull(),
    otherContactId: text().notNull(),
    reason: enumColumn<RecordOf<'duplicatePairs'>['reason']>(),
    confidence: enumColumn<RecordOf<'duplicatePairs'>['confidence']>().default('medium'),
    isDismissed: booleanColumn(),
  },
  (table) => [
    index('duplicatePairsByContact').on(table.contactId),
    index('duplicatePairsByOtherContact').on(table.otherContactId),
  ],
)
