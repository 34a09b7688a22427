export const addDraftFollowUp = `
ALTER TABLE "drafts" ADD "followUpId" text;
`
