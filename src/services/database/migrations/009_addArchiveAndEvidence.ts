export const addArchiveAndEvidence = `
DROP INDEX "contactsBySortName";
DROP INDEX "contactsByDueDate";
ALTER TABLE "contacts" ADD "isArchived" integer DEFAULT false NOT NULL;
ALTER TABLE "contacts" ADD "isTierConfirmed" integer DEFAULT false NOT NULL;
ALTER TABLE "contacts" ADD "messageCount" integer DEFAULT 0 NOT NULL;
ALTER TABLE "contacts" ADD "meetingCount" integer DEFAULT 0 NOT NULL;
CREATE INDEX "unsortedContacts" ON "contacts" (relevance DESC,lastTouchAt DESC,"sortName") WHERE (tier = 'other' OR isCadenceDeferred) AND cadenceDays IS NULL AND NOT isArchived AND NOT isTierConfirmed;
CREATE INDEX "contactsBySortName" ON "contacts" ("sortName","id","tier","sources","searchText","isArchived");
CREATE INDEX "contactsByDueDate" ON "contacts" ("isCadenceDeferred","nextDueAt","sortName","id","searchText","isArchived");
`
