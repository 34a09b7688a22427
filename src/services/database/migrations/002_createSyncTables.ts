export const createSyncTables = `
CREATE TABLE edits (
  sequence INTEGER PRIMARY KEY, editId TEXT NOT NULL, batchId TEXT NOT NULL,
  collection TEXT NOT NULL, recordId TEXT NOT NULL, action TEXT NOT NULL, fields TEXT NOT NULL,
  snapshot TEXT, status TEXT NOT NULL, error TEXT, contactName TEXT, createdAt TEXT NOT NULL);
CREATE INDEX editsByStatus ON edits (status, sequence);
CREATE INDEX editsByRecord ON edits (recordId, sequence);

CREATE TABLE serverRecords (
  collection TEXT NOT NULL, id TEXT NOT NULL, record TEXT, PRIMARY KEY (collection, id));

CREATE TABLE staleRecords (
  collection TEXT NOT NULL, id TEXT NOT NULL, PRIMARY KEY (collection, id)) WITHOUT ROWID;

CREATE TABLE uploads (
  id TEXT PRIMARY KEY, collection TEXT NOT NULL, contactId TEXT, request TEXT NOT NULL,
  status TEXT NOT NULL, error TEXT, createdAt TEXT NOT NULL);

CREATE TABLE keyValues (key TEXT PRIMARY KEY, value TEXT NOT NULL)
`
