export const noteContacts = `
CREATE TABLE "noteContacts" (
	"id" text PRIMARY KEY NOT NULL,
	"createdAt" text NOT NULL,
	"updatedAt" text NOT NULL,
	"deletedAt" text,
	"version" integer DEFAULT 0 NOT NULL,
	"voiceNoteId" text NOT NULL,
	"contactId" text NOT NULL,
	"metAt" text NOT NULL
);
CREATE INDEX "noteContactsByVoiceNote" ON "noteContacts" ("voiceNoteId");
CREATE INDEX "noteContactsByContact" ON "noteContacts" ("contactId");
DROP INDEX "touchesByVoiceNote";
`
