import { ImportFileError } from './ImportFileError'

// The server enforces the same limits. Checking here saves the upload.
export const MAX_IMPORT_BYTE_COUNT = 50 * 1024 * 1024
export const MAX_IMPORT_ROW_COUNT = 50_000
/** Rows, with the empty ones. */
export const MAX_LINE_COUNT = 200_000
export const MAX_COLUMN_COUNT = 2000
export const MAX_MESSAGE_COUNT = 200_000
export const MESSAGE_HISTORY_DAY_COUNT = 730

export function requireSizeWithinLimit(name: string, byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTE_COUNT) {
    const message = `${name} must be at most ${MAX_IMPORT_BYTE_COUNT} bytes, got ${byteCount}`
    throw new ImportFileError('file_too_large', message)
  }
}
