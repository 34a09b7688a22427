/**
 * One table per synced collection. They hold live records only: a deleted record has no row.
 * There are no foreign keys, because a pull can deliver a child before its parent. A column's
 * default also replaces a value that an older server omits, or that this release does not know.
 */
import { sql } from 'drizzle-orm'
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'

import type { RecordOf } from '@/types/records'

import { IS_UNSORTED } from './indexConditions'

const recordColumns = {
  id: text().primaryKey(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  deletedAt: text(),
  version: integer().notNull().default(0),
}

/** The record's folded text, or null if it has none to search. */
const searchColumns = { searchText: text() }

const booleanColumn = () => integer({ mode: 'boolean' }).notNull().default(false)
const enumColumn = <Value extends string>() => text().$type<Value>().notNull()
const jsonColumn = <Value>() => text({ mode: 'json' }).$type<Value>().notNull()

export const users = sqliteTable('users', {
  ...recordColumns,
  email: text().notNull(),
  displayName: text().notNull(),
  voiceSample: text().notNull(),
  shortlistSize: integer().notNull(),
  shortlistHour: integer().notNull(),
  timezone: text().notNull(),
  phoneRegion: text().notNull(),
  isMorningEmailEnabled: booleanColumn(),
  plan: enumColumn<RecordOf<'users'>['plan']>().default('free'),
})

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
    index('unsortedContacts')
      .on(sql`relevance DESC`, sql`lastTouchAt DESC`, table.sortName)
      .where(IS_UNSORTED),
    index('contactsByCompany').on(table.companyKey),
    index('contactsByLocation').on(table.location),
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

export const touches = sqliteTable(
  'touches',
  {
    ...recordColumns,
    contactId: text().notNull(),
    at: text().notNull(),
    channel: enumColumn<RecordOf<'touches'>['channel']>().default('other'),
    note: text(),
    sharedFileName: text(),
    source: text().$type<NonNullable<RecordOf<'touches'>['source']>>(),
    meetingId: text(),
    voiceNoteId: text(),
    ...searchColumns,
  },
  (table) => [
    index('touchesByContact').on(table.contactId, table.at),
    index('touchesByVoiceNote')
      .on(table.voiceNoteId)
      .where(sql`voiceNoteId IS NOT NULL`),
  ],
)

export const followUps = sqliteTable(
  'followUps',
  {
    ...recordColumns,
    contactId: text().notNull(),
    text: text().notNull(),
    dueDate: text(),
    done: booleanColumn(),
    owner: enumColumn<RecordOf<'followUps'>['owner']>().default('user'),
    ...searchColumns,
  },
  (table) => [
    index('followUpsByContact').on(table.contactId),
    index('followUpsByDueDate').on(table.done, table.dueDate),
  ],
)

export const shortlists = sqliteTable(
  'shortlists',
  {
    ...recordColumns,
    date: text().notNull(),
  },
  (table) => [index('shortlistsByDate').on(table.date)],
)

export const shortlistItems = sqliteTable(
  'shortlistItems',
  {
    ...recordColumns,
    shortlistId: text().notNull(),
    contactId: text().notNull(),
    date: text().notNull(),
    rank: integer().notNull(),
    reason: enumColumn<RecordOf<'shortlistItems'>['reason']>(),
    state: enumColumn<RecordOf<'shortlistItems'>['state']>(),
    snoozedUntil: text(),
  },
  (table) => [
    index('shortlistItemsByDate').on(table.date, table.rank),
    index('shortlistItemsByShortlist').on(table.shortlistId, table.rank),
    index('shortlistItemsByContact').on(table.contactId, table.date),
  ],
)

export const signals = sqliteTable(
  'signals',
  {
    ...recordColumns,
    contactId: text().notNull(),
    type: enumColumn<RecordOf<'signals'>['type']>(),
    kind: enumColumn<RecordOf<'signals'>['kind']>(),
    summary: text().notNull(),
    opener: text().notNull(),
    detectedAt: text().notNull(),
    read: booleanColumn(),
    dismissed: booleanColumn(),
  },
  (table) => [
    index('signalsByContact').on(table.contactId, table.detectedAt),
    index('signalsByState').on(table.dismissed, table.read, table.detectedAt),
  ],
)

export const voiceNotes = sqliteTable(
  'voiceNotes',
  {
    ...recordColumns,
    contactId: text().notNull(),
    recordedAt: text().notNull(),
    durationSec: integer(),
    waveform: text({ mode: 'json' }).$type<number[]>(),
    status: enumColumn<RecordOf<'voiceNotes'>['status']>(),
    transcript: text(),
    errorCode: text().$type<NonNullable<RecordOf<'voiceNotes'>['errorCode']>>(),
    isReviewed: booleanColumn(),
    ...searchColumns,
  },
  (table) => [index('voiceNotesByContact').on(table.contactId, table.recordedAt)],
)

export const extractions = sqliteTable(
  'extractions',
  {
    ...recordColumns,
    voiceNoteId: text().notNull(),
    contactId: text().notNull(),
    kind: enumColumn<RecordOf<'extractions'>['kind']>().default('context'),
    text: text().notNull(),
    dueDate: text(),
    accepted: booleanColumn(),
    rank: integer().notNull().default(0),
    ...searchColumns,
  },
  (table) => [
    index('extractionsByVoiceNote').on(table.voiceNoteId, table.rank),
    index('extractionsByContact').on(table.contactId),
  ],
)

export const drafts = sqliteTable(
  'drafts',
  {
    ...recordColumns,
    contactId: text().notNull(),
    signalId: text(),
    parentDraftId: text(),
    channel: enumColumn<RecordOf<'drafts'>['channel']>().default('copy'),
    subject: text(),
    body: text().notNull(),
    sent: booleanColumn(),
    basedOn: jsonColumn<string[]>().default([]),
    isGenerated: booleanColumn(),
  },
  (table) => [index('draftsByContact').on(table.contactId, table.createdAt)],
)

export const briefcaseFiles = sqliteTable('briefcaseFiles', {
  ...recordColumns,
  name: text().notNull(),
  mime: text().notNull(),
  sizeBytes: integer().notNull(),
})

export const sourceConnections = sqliteTable('sourceConnections', {
  ...recordColumns,
  kind: enumColumn<RecordOf<'sourceConnections'>['kind']>(),
  status: enumColumn<RecordOf<'sourceConnections'>['status']>(),
  lastSyncAt: text(),
  error: text(),
  accountLabel: text(),
  processedCount: integer().notNull(),
  totalCount: integer().notNull(),
  createdCount: integer().notNull(),
  lastImportId: text(),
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

export const meetings = sqliteTable(
  'meetings',
  {
    ...recordColumns,
    title: text().notNull(),
    startsAt: text().notNull(),
    endsAt: text().notNull(),
    contactIds: jsonColumn<string[]>().default([]),
    isReviewed: booleanColumn(),
  },
  (table) => [index('meetingsByStart').on(table.startsAt)],
)

export const contactSuggestions = sqliteTable('contactSuggestions', {
  ...recordColumns,
  name: text().notNull(),
  email: text().notNull(),
  meetingCount: integer().notNull(),
  lastMetAt: text().notNull(),
  isDismissed: booleanColumn(),
})
