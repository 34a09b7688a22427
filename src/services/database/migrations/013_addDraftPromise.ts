export const addDraftPromise = `
ALTER TABLE "drafts" ADD "isPromise" integer DEFAULT false NOT NULL;
`
