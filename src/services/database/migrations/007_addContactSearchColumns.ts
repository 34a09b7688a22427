export const addContactSearchColumns = `
ALTER TABLE "contacts" ADD "aboutSearchText" text;
ALTER TABLE "contacts" ADD "locationKeys" text;
ALTER TABLE "contacts" ADD "companyKey" text;
CREATE INDEX "contactsByCompany" ON "contacts" ("companyKey");
CREATE INDEX "contactsByLocation" ON "contacts" ("location");
CREATE INDEX "contactsWithAbout" ON "contacts" ("id") WHERE aboutSearchText IS NOT NULL;
`
