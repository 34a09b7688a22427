export const addReasonDetail = `
ALTER TABLE "duplicatePairs" ADD "reasonDetail" text;
`
