// The server enforces the same limits. Checking here saves the upload.
export const MAX_IMPORT_BYTE_COUNT = 50 * 1024 * 1024
export const MAX_IMPORT_ROW_COUNT = 50_000
