import { extractConnectionsFile, isZipArchive } from './archives'
import { decodeText, detectEncoding } from './decodeText'
import { ImportFileError } from './ImportFileError'
import {
  MAX_COLUMN_COUNT,
  MAX_IMPORT_ROW_COUNT,
  MAX_LINE_COUNT,
  requireSizeWithinLimit,
} from './importLimits'
import { isEmptyRow, parseCsvChunks, removeTrailingEmptyRows } from './parseCsvTable'

// The old Excel format, which a password-protected .xlsx has too.
const XLS_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0]
// Control characters other than white space, which images and archives start with.
const BINARY_CONTENT_PATTERN = /^%PDF-|^[^\n]{0,64}[\0-\x08\x0e-\x1a]/
// The header, titles and footers are not contacts. The server checks the exact count.
const MAX_NON_DATA_ROW_COUNT = 50

export type TableReadOptions = {
  phoneRegion: string
  /** Replaces the detected encoding. */
  encoding?: string
  /** Receives the parsed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void
}

/** Returns the rows of a CSV file, or of Connections.csv in LinkedIn's ZIP archive. */
export async function readTableFile(
  bytes: Uint8Array,
  { phoneRegion, onProgress, ...options }: TableReadOptions,
): Promise<{ rows: string[][]; encoding: string }> {
  if (XLS_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
    throw new ImportFileError('spreadsheet_file', 'bytes is an .xls or an encrypted workbook')
  }
  const csvBytes = isZipArchive(bytes) ? extractConnectionsFile(bytes) : bytes
  requireSizeWithinLimit('bytes', csvBytes.length)
  const encoding = options.encoding ?? detectEncoding(csvBytes, phoneRegion)
  const text = decodeText(csvBytes, phoneRegion, encoding)
  if (BINARY_CONTENT_PATTERN.test(text)) {
    throw new ImportFileError('not_text_file', 'bytes holds binary data, not text')
  }
  if (!/\S/.test(text)) throw new ImportFileError('empty_file', 'bytes holds no text')
  return { rows: await parseWithoutBlocking(text, onProgress), encoding }
}

async function parseWithoutBlocking(
  text: string,
  onProgress: TableReadOptions['onProgress'],
): Promise<string[][]> {
  const rows: string[][] = []
  let filledRowCount = 0
  for (const chunk of parseCsvChunks(text)) {
    for (const row of chunk.rows) {
      const isFilled = !isEmptyRow(row)
      if (isFilled) filledRowCount += 1
      // A spreadsheet can end its file with a million empty rows.
      if (rows.length < MAX_LINE_COUNT) rows.push(removeExcessCells(row))
      else if (isFilled) {
        throw new ImportFileError('too_many_rows', `line count must be at most ${MAX_LINE_COUNT}`)
      }
    }
    if (filledRowCount > MAX_IMPORT_ROW_COUNT + MAX_NON_DATA_ROW_COUNT) {
      const message = `row count must be at most ${MAX_IMPORT_ROW_COUNT}, got over ${filledRowCount}`
      throw new ImportFileError('too_many_rows', message)
    }
    onProgress?.(chunk.progress)
    // A timer, unlike a resolved promise, lets the interface draw and take touches.
    if (chunk.progress < 1) await new Promise((resolve) => setTimeout(resolve))
  }
  return removeTrailingEmptyRows(rows)
}

/** Excel pads every row to 16,384 cells once a whole row has been formatted. */
function removeExcessCells(row: string[]): string[] {
  if (row.length <= MAX_COLUMN_COUNT) return row
  const columnCount = row.findLastIndex((cell) => cell.trim() !== '') + 1
  if (columnCount > MAX_COLUMN_COUNT) {
    const message = `column count must be at most ${MAX_COLUMN_COUNT}, got ${columnCount}`
    throw new ImportFileError('too_many_columns', message)
  }
  return row.slice(0, columnCount)
}
