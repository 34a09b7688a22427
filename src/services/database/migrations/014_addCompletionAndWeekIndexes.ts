export const addCompletionAndWeekIndexes = `
ALTER TABLE "followUps" ADD "completedAt" text;
CREATE INDEX "followUpsByCompletion" ON "followUps" ("completedAt");
CREATE INDEX "touchesByTime" ON "touches" ("at","contactId");
CREATE INDEX "voiceNotesByTime" ON "voiceNotes" ("recordedAt");
CREATE INDEX "scheduledKeyPeople" ON "contacts" ("tier","nextDueAt","lastTouchAt","snoozedUntil","isArchived","isCadenceDeferred") WHERE tier <> 'other' AND NOT isArchived AND NOT isCadenceDeferred;
CREATE INDEX "archivedContacts" ON "contacts" ("id") WHERE isArchived;
CREATE INDEX "contactsWithBirthday" ON "contacts" ("birthday") WHERE birthday IS NOT NULL;
`
