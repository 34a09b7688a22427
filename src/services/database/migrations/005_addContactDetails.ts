export const addContactDetails = `
ALTER TABLE "contacts" ADD "nickname" text;
ALTER TABLE "contacts" ADD "location" text;
ALTER TABLE "contacts" ADD "about" text;
ALTER TABLE "duplicatePairs" ADD "confidence" text DEFAULT 'medium' NOT NULL;
`
