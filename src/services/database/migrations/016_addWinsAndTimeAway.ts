export const addWinsAndTimeAway = `
CREATE TABLE "wins" (
	"id" text PRIMARY KEY NOT NULL,
	"createdAt" text NOT NULL,
	"updatedAt" text NOT NULL,
	"deletedAt" text,
	"version" integer DEFAULT 0 NOT NULL,
	"contactId" text NOT NULL,
	"text" text NOT NULL,
	"wonOn" text NOT NULL,
	"amount" text,
	"currency" text
);
CREATE INDEX "winsByContact" ON "wins" ("contactId","wonOn");
ALTER TABLE "users" ADD "pausedSince" text;
ALTER TABLE "users" ADD "pausedUntil" text;
ALTER TABLE "contacts" ADD "referredByContactId" text;
CREATE INDEX "contactsByReferrer" ON "contacts" ("referredByContactId") WHERE referredByContactId IS NOT NULL;
`
