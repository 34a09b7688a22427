export const addIntroductionsAndEditedDrafts = `
ALTER TABLE "drafts" ADD "isEdited" integer DEFAULT false NOT NULL;
ALTER TABLE "touches" ADD "otherContactId" text;
ALTER TABLE "touches" ADD "introductionStep" text;
UPDATE "drafts" SET "isEdited" = 1 WHERE "updatedAt" > "createdAt";
`
