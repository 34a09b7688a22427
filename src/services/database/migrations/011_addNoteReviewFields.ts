export const addNoteReviewFields = `
ALTER TABLE "extractions" ADD "owner" text DEFAULT 'user' NOT NULL;
ALTER TABLE "extractions" ADD "sourceText" text;
ALTER TABLE "voiceNotes" ADD "isTouchNote" integer DEFAULT false NOT NULL;
ALTER TABLE "voiceNotes" ADD "mentionedLocation" text;
ALTER TABLE "voiceNotes" ADD "mentionedBirthday" text;
`
