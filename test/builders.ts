import { randomUUID } from 'node:crypto'

import { buildDefaultRecord } from '@/services/sync/recordRows'
import type { CollectionName, RecordOf } from '@/types/records'

/** A Tuesday. The test user's time zone is UTC. */
export const TEST_DATE = '2027-01-12'
export const TEST_TIME = `${TEST_DATE}T15:00:00.000Z`
const TEST_USER_ID = 'user-1'

const CREATION_TIME = '2026-12-01T09:00:00.000Z'

/** Fields that `defaults` omits take their column's default: null, false, 0 or an empty list. */
function defineBuilder<Name extends CollectionName>(name: Name, defaults: Partial<RecordOf<Name>>) {
  return (overrides: Partial<RecordOf<Name>> = {}) =>
    ({
      ...buildDefaultRecord(name, randomUUID(), CREATION_TIME),
      version: 1,
      ...defaults,
      ...overrides,
    }) as RecordOf<Name>
}

export const buildUser = defineBuilder('users', {
  id: TEST_USER_ID,
  email: 'sam@example.com',
  displayName: 'Sam Rivera',
  voiceSample: '',
  shortlistSize: 5,
  shortlistHour: 8,
  timezone: 'UTC',
  phoneRegion: 'US',
  plan: 'pro',
})

export const buildContact = defineBuilder('contacts', {
  name: 'Maya Chen',
  tier: 'warm',
  nextDueAt: TEST_DATE,
})

export const buildTag = defineBuilder('tags', { name: 'Client', color: '#3F668C' })

export const buildContactTag = defineBuilder('contactTags', {
  contactId: 'contact-1',
  tagId: 'tag-1',
})

export const buildSavedFilter = defineBuilder('savedFilters', { name: 'Clients' })

export const buildTouch = defineBuilder('touches', {
  contactId: 'contact-1',
  at: CREATION_TIME,
  channel: 'call',
})

export const buildFollowUp = defineBuilder('followUps', {
  contactId: 'contact-1',
  text: 'Send the proposal',
})

export const buildWin = defineBuilder('wins', {
  contactId: 'contact-1',
  text: 'Brand refresh',
  wonOn: TEST_DATE,
})

export const buildShortlist = defineBuilder('shortlists', { id: 'shortlist-1', date: TEST_DATE })

export const buildShortlistItem = defineBuilder('shortlistItems', {
  shortlistId: 'shortlist-1',
  contactId: 'contact-1',
  date: TEST_DATE,
  rank: 1,
  reason: 'overdue',
  state: 'open',
})

export const buildSignal = defineBuilder('signals', {
  contactId: 'contact-1',
  type: 'promotion',
  kind: 'promotion',
  summary: 'Promoted to Director at Northwind',
  opener: 'Congratulations on the promotion!',
  detectedAt: TEST_TIME,
})

export const buildVoiceNote = defineBuilder('voiceNotes', {
  contactId: 'contact-1',
  recordedAt: TEST_TIME,
  durationSec: 20,
  status: 'done',
})

export const buildNoteContact = defineBuilder('noteContacts', {
  voiceNoteId: 'voice-note-1',
  contactId: 'contact-1',
  metAt: TEST_TIME,
})

export const buildExtraction = defineBuilder('extractions', {
  voiceNoteId: 'voice-note-1',
  contactId: 'contact-1',
  kind: 'followup',
  text: 'Call back about pricing',
})

export const buildDraft = defineBuilder('drafts', {
  contactId: 'contact-1',
  channel: 'email',
  subject: 'Catching up',
  body: 'Hi Maya, how have you been?',
})

export const buildDraftTemplate = defineBuilder('draftTemplates', {
  name: 'Check in',
  body: 'Hi {first name}, how are things at {company}?',
})

export const buildBriefcaseFile = defineBuilder('briefcaseFiles', {
  name: 'Case study.pdf',
  mime: 'application/pdf',
  sizeBytes: 2_000_000,
})

export const buildSourceConnection = defineBuilder('sourceConnections', {
  kind: 'network',
  status: 'done',
  processedCount: 0,
  totalCount: 0,
  createdCount: 0,
})

export const buildDuplicatePair = defineBuilder('duplicatePairs', {
  contactId: 'contact-1',
  otherContactId: 'contact-2',
  reason: 'same_name',
})

export const buildMeeting = defineBuilder('meetings', {
  title: 'Quarterly review',
  startsAt: TEST_TIME,
  endsAt: TEST_TIME,
  contactIds: ['contact-1'],
})

export const buildContactSuggestion = defineBuilder('contactSuggestions', {
  name: 'Noor Haddad',
  email: 'noor@example.com',
  meetingCount: 3,
  lastMetAt: TEST_TIME,
})

export const RECORD_BUILDERS: { [Name in CollectionName]: () => RecordOf<Name> } = {
  users: buildUser,
  contacts: buildContact,
  tags: buildTag,
  contactTags: buildContactTag,
  savedFilters: buildSavedFilter,
  touches: buildTouch,
  followUps: buildFollowUp,
  wins: buildWin,
  shortlists: buildShortlist,
  shortlistItems: buildShortlistItem,
  signals: buildSignal,
  voiceNotes: buildVoiceNote,
  noteContacts: buildNoteContact,
  extractions: buildExtraction,
  drafts: buildDraft,
  draftTemplates: buildDraftTemplate,
  briefcaseFiles: buildBriefcaseFile,
  sourceConnections: buildSourceConnection,
  duplicatePairs: buildDuplicatePair,
  meetings: buildMeeting,
  contactSuggestions: buildContactSuggestion,
}
