export const addDraftPurpose = `
ALTER TABLE "users" ADD "allowedAssistantHost" text;
ALTER TABLE "drafts" ADD "purpose" text;
ALTER TABLE "drafts" ADD "otherContactId" text;
ALTER TABLE "drafts" ADD "topic" text;
ALTER TABLE "drafts" ADD "introductionStep" text;
ALTER TABLE "drafts" ADD "facts" text DEFAULT '[]' NOT NULL;
`
