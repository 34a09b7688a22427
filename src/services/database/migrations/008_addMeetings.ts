export const addMeetings = `
CREATE TABLE "contactSuggestions" (
	"id" text PRIMARY KEY NOT NULL,
	"createdAt" text NOT NULL,
	"updatedAt" text NOT NULL,
	"deletedAt" text,
	"version" integer DEFAULT 0 NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"meetingCount" integer NOT NULL,
	"lastMetAt" text NOT NULL,
	"isDismissed" integer DEFAULT false NOT NULL
);
CREATE TABLE "meetings" (
	"id" text PRIMARY KEY NOT NULL,
	"createdAt" text NOT NULL,
	"updatedAt" text NOT NULL,
	"deletedAt" text,
	"version" integer DEFAULT 0 NOT NULL,
	"title" text NOT NULL,
	"startsAt" text NOT NULL,
	"endsAt" text NOT NULL,
	"contactIds" text DEFAULT '[]' NOT NULL,
	"isReviewed" integer DEFAULT false NOT NULL
);
CREATE INDEX "meetingsByStart" ON "meetings" ("startsAt");
ALTER TABLE "touches" ADD "meetingId" text;
`
