export const addDraftTemplates = `
CREATE TABLE "draftTemplates" (
	"id" text PRIMARY KEY NOT NULL,
	"createdAt" text NOT NULL,
	"updatedAt" text NOT NULL,
	"deletedAt" text,
	"version" integer DEFAULT 0 NOT NULL,
	"name" text NOT NULL,
	"subject" text,
	"body" text NOT NULL
);
`
