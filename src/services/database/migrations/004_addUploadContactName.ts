export const addUploadContactName = `
ALTER TABLE "uploads" ADD "contactName" text;
`
