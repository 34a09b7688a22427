export const addOwnersAndSharedNotes = `
ALTER TABLE "followUps" ADD "owner" text DEFAULT 'user' NOT NULL;
ALTER TABLE "touches" ADD "voiceNoteId" text;
CREATE INDEX "touchesByVoiceNote" ON "touches" ("voiceNoteId") WHERE voiceNoteId IS NOT NULL;
`
