import { extractConnectionsFile } from './extractConnectionsFile'
import { ImportFileError } from './ImportFileError'
import { MAX_IMPORT_ROW_COUNT } from './importLimits'
import { parseCsvTable } from './parseCsvTable'
import { readTextFile } from './readTextFile'

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04]
const XLS_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0]
// The header, titles and footers are not contacts. The server checks the exact count.
const MAX_NON_DATA_ROW_COUNT = 50

/** Returns the rows of a CSV file, or of Connections.csv in LinkedIn's ZIP archive. */
export function readTableFile(bytes: Uint8Array): string[][] {
  if (hasSignature(bytes, XLS_SIGNATURE)) {
    throw new ImportFileError('spreadsheet_file', 'bytes is a spreadsheet, not a CSV file')
  }
  const csvBytes = hasSignature(bytes, ZIP_SIGNATURE) ? extractConnectionsFile(bytes) : bytes
  const rows = parseCsvTable(readTextFile(csvBytes))
  const filledRowCount = rows.filter((row) => row.some((cell) => cell !== '')).length
  if (filledRowCount > MAX_IMPORT_ROW_COUNT + MAX_NON_DATA_ROW_COUNT) {
    throw new ImportFileError(
      'too_many_rows',
      `row count must be at most ${MAX_IMPORT_ROW_COUNT}, got ${filledRowCount}`,
    )
  }
  return rows
}

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte)
}
