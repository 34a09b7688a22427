import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'

import type { RecordOf } from '@/types/records'

import { booleanColumn, enumColumn, jsonColumn, recordColumns, searchColumns } from './columns'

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
    otherContactId: text(),
    introductionStep: text().$type<RecordOf<'touches'>['introductionStep']>(),
    ...searchColumns,
  },
  (table) => [
    index('touchesByContact').on(table.contactId, table.at),
    index('touchesByTime').on(table.at, table.contactId),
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
    completedAt: text(),
    owner: enumColumn<RecordOf<'followUps'>['owner']>().default('user'),
    ...searchColumns,
  },
  (table) => [
    index('followUpsByContact').on(table.contactId),
    index('followUpsByDueDate').on(table.done, table.dueDate),
    index('followUpsByCompletion').on(table.completedAt),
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
    isTouchNote: booleanColumn(),
    mentionedLocation: text(),
    mentionedBirthday: text(),
    ...searchColumns,
  },
  (table) => [
    index('voiceNotesByContact').on(table.contactId, table.recordedAt),
    index('voiceNotesByTime').on(table.recordedAt),
  ],
)

export const noteContacts = sqliteTable(
  'noteContacts',
  {
    ...recordColumns,
    voiceNoteId: text().notNull(),
    contactId: text().notNull(),
    metAt: text().notNull(),
  },
  (table) => [
    index('noteContactsByVoiceNote').on(table.voiceNoteId),
    index('noteContactsByContact').on(table.contactId),
  ],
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
    owner: enumColumn<RecordOf<'extractions'>['owner']>().default('user'),
    sourceText: text(),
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
    followUpId: text(),
    parentDraftId: text(),
    channel: enumColumn<RecordOf<'drafts'>['channel']>().default('copy'),
    subject: text(),
    body: text().notNull(),
    sent: booleanColumn(),
    purpose: text().$type<RecordOf<'drafts'>['purpose']>(),
    otherContactId: text(),
    topic: text(),
    introductionStep: text().$type<RecordOf<'drafts'>['introductionStep']>(),
    facts: jsonColumn<RecordOf<'drafts'>['facts']>().default([]),
    basedOn: jsonColumn<string[]>().default([]),
    isGenerated: booleanColumn(),
    isEdited: booleanColumn(),
    isPromise: booleanColumn(),
  },
  (table) => [index('draftsByContact').on(table.contactId, table.createdAt)],
)
