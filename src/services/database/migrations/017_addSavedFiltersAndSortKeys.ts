export const addSavedFiltersAndSortKeys = `
CREATE TABLE "savedFilters" (
	"id" text PRIMARY KEY NOT NULL,
	"createdAt" text NOT NULL,
	"updatedAt" text NOT NULL,
	"deletedAt" text,
	"version" integer DEFAULT 0 NOT NULL,
	"name" text NOT NULL,
	"searchText" text DEFAULT '' NOT NULL,
	"tiers" text DEFAULT '[]' NOT NULL,
	"tagIds" text DEFAULT '[]' NOT NULL,
	"locationKeys" text DEFAULT '[]' NOT NULL,
	"sources" text DEFAULT '[]' NOT NULL,
	"isArchived" integer DEFAULT false NOT NULL
);
ALTER TABLE "contacts" ADD "sortCompany" text;
ALTER TABLE "contacts" ADD "sortTitle" text;
ALTER TABLE "contacts" ADD "sortLocation" text;
ALTER TABLE "contacts" ADD "sortTier" integer;
CREATE INDEX "contactsBySortCompany" ON "contacts" ("sortCompany","sortName","id","isArchived");
CREATE INDEX "contactsBySortTitle" ON "contacts" ("sortTitle","sortName","id","isArchived");
CREATE INDEX "contactsBySortLocation" ON "contacts" ("sortLocation","sortName","id","isArchived");
CREATE INDEX "contactsBySortTier" ON "contacts" ("sortTier","sortName","id","isArchived");
CREATE INDEX "contactsByLastTouch" ON "contacts" ("lastTouchAt","sortName","id","isArchived");
`
