import { unzipSync, type UnzipFileInfo } from 'fflate'

import { ImportFileError } from './ImportFileError'
import { MAX_IMPORT_BYTE_COUNT } from './importLimits'

const CONNECTIONS_ENTRY_PATTERN = /(^|\/)connections\.csv$/i
// Excel, OpenDocument and Numbers files are ZIP archives too.
const SPREADSHEET_ENTRY_PATTERN = /^(xl\/workbook\.|content\.xml$|Index\/Document\.iwa$)/

/** Returns Connections.csv from LinkedIn's archive. No other entry is decompressed. */
export function extractConnectionsFile(archiveBytes: Uint8Array): Uint8Array {
  const entries = listEntries(archiveBytes)
  const entry = entries.find(({ name }) => CONNECTIONS_ENTRY_PATTERN.test(name))
  if (entry === undefined) {
    throw entries.some(({ name }) => SPREADSHEET_ENTRY_PATTERN.test(name))
      ? new ImportFileError('spreadsheet_file', 'archiveBytes is a spreadsheet, not a CSV file')
      : new ImportFileError('connections_file_missing', 'archiveBytes has no Connections.csv')
  }
  if (entry.originalSize > MAX_IMPORT_BYTE_COUNT) {
    throw new ImportFileError(
      'file_too_large',
      `${entry.name} must be at most ${MAX_IMPORT_BYTE_COUNT} bytes, got ${entry.originalSize}`,
    )
  }
  const files = unzipEntries(archiveBytes, ({ name }) => name === entry.name)
  return files[entry.name] ?? new Uint8Array()
}

function listEntries(archiveBytes: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = []
  unzipEntries(archiveBytes, (entry) => {
    entries.push(entry)
    return false
  })
  return entries
}

// fflate's asynchronous API needs Web Workers, which Hermes lacks.
function unzipEntries(archiveBytes: Uint8Array, filter: (entry: UnzipFileInfo) => boolean) {
  try {
    return unzipSync(archiveBytes, { filter })
  } catch (error) {
    throw new ImportFileError('unreadable_archive', `archiveBytes is damaged: ${String(error)}`)
  }
}
