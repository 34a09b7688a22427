export const addContactRelevance = `
ALTER TABLE "contacts" ADD "relevance" integer DEFAULT 0 NOT NULL;
ALTER TABLE "contacts" ADD "evidence" text DEFAULT '[]' NOT NULL;
ALTER TABLE "contacts" ADD "sentMailCount" integer DEFAULT 0 NOT NULL;
`
