// No foreign keys: a pull can deliver a child before its parent.
const RECORD_COLUMNS =
  'id TEXT PRIMARY KEY, createdAt TEXT, updatedAt TEXT, deletedAt TEXT, version INTEGER'

export const createRecordTables = `
CREATE TABLE users (${RECORD_COLUMNS},
  email TEXT, displayName TEXT, voiceSample TEXT, shortlistSize INTEGER, shortlistHour INTEGER,
  timezone TEXT, phoneRegion TEXT, isMorningEmailEnabled INTEGER, plan TEXT);

CREATE TABLE contacts (${RECORD_COLUMNS},
  name TEXT, email TEXT, phone TEXT, company TEXT, title TEXT, profileUrl TEXT, birthday TEXT,
  tier TEXT, cadenceDays INTEGER, snoozedUntil TEXT, connectedOn TEXT, alternateEmails TEXT,
  alternatePhones TEXT, lastTouchAt TEXT, nextDueAt TEXT, sources TEXT, externalIds TEXT,
  isCadenceDeferred INTEGER, mergedIntoId TEXT, sortName TEXT, searchText TEXT);
CREATE INDEX contactsBySortName ON contacts (sortName, id, tier, sources, searchText);
CREATE INDEX contactsByDueDate ON contacts (isCadenceDeferred, nextDueAt, sortName, id, searchText);

CREATE TABLE tags (${RECORD_COLUMNS}, name TEXT, color TEXT, mergedIntoId TEXT);

CREATE TABLE contactTags (${RECORD_COLUMNS}, contactId TEXT, tagId TEXT);
CREATE INDEX contactTagsByContact ON contactTags (contactId, tagId);
CREATE INDEX contactTagsByTag ON contactTags (tagId, contactId);

CREATE TABLE touches (${RECORD_COLUMNS},
  contactId TEXT, at TEXT, channel TEXT, note TEXT, sharedFileName TEXT, source TEXT,
  searchText TEXT);
CREATE INDEX touchesByContact ON touches (contactId, at);

CREATE TABLE followUps (${RECORD_COLUMNS},
  contactId TEXT, text TEXT, dueDate TEXT, done INTEGER, searchText TEXT);
CREATE INDEX followUpsByContact ON followUps (contactId);
CREATE INDEX followUpsByDueDate ON followUps (done, dueDate);

CREATE TABLE shortlists (${RECORD_COLUMNS}, date TEXT);
CREATE INDEX shortlistsByDate ON shortlists (date);

CREATE TABLE shortlistItems (${RECORD_COLUMNS},
  shortlistId TEXT, contactId TEXT, date TEXT, rank INTEGER, reason TEXT, state TEXT,
  snoozedUntil TEXT);
CREATE INDEX shortlistItemsByDate ON shortlistItems (date, rank);
CREATE INDEX shortlistItemsByShortlist ON shortlistItems (shortlistId, rank);
CREATE INDEX shortlistItemsByContact ON shortlistItems (contactId, date);

CREATE TABLE signals (${RECORD_COLUMNS},
  contactId TEXT, type TEXT, kind TEXT, summary TEXT, opener TEXT, detectedAt TEXT,
  read INTEGER, dismissed INTEGER);
CREATE INDEX signalsByContact ON signals (contactId, detectedAt);
CREATE INDEX signalsByState ON signals (dismissed, read, detectedAt);

CREATE TABLE voiceNotes (${RECORD_COLUMNS},
  contactId TEXT, recordedAt TEXT, durationSec INTEGER, status TEXT, transcript TEXT,
  waveform TEXT, errorCode TEXT, isReviewed INTEGER, searchText TEXT);
CREATE INDEX voiceNotesByContact ON voiceNotes (contactId, recordedAt);

CREATE TABLE extractions (${RECORD_COLUMNS},
  voiceNoteId TEXT, contactId TEXT, kind TEXT, text TEXT, dueDate TEXT, accepted INTEGER,
  rank INTEGER, searchText TEXT);
CREATE INDEX extractionsByVoiceNote ON extractions (voiceNoteId, rank);
CREATE INDEX extractionsByContact ON extractions (contactId);

CREATE TABLE drafts (${RECORD_COLUMNS},
  contactId TEXT, signalId TEXT, parentDraftId TEXT, channel TEXT, subject TEXT, body TEXT,
  sent INTEGER, basedOn TEXT, isGenerated INTEGER);
CREATE INDEX draftsByContact ON drafts (contactId, createdAt);

CREATE TABLE briefcaseFiles (${RECORD_COLUMNS}, name TEXT, mime TEXT, sizeBytes INTEGER);

CREATE TABLE sourceConnections (${RECORD_COLUMNS},
  kind TEXT, status TEXT, lastSyncAt TEXT, error TEXT, accountLabel TEXT, processedCount INTEGER,
  totalCount INTEGER, createdCount INTEGER, lastImportId TEXT);

CREATE TABLE duplicatePairs (${RECORD_COLUMNS},
  contactId TEXT, otherContactId TEXT, reason TEXT, isDismissed INTEGER);
CREATE INDEX duplicatePairsByContact ON duplicatePairs (contactId);
CREATE INDEX duplicatePairsByOtherContact ON duplicatePairs (otherContactId)
`
