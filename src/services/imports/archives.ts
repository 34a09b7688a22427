import { unzipSync, type UnzipFileInfo } from 'fflate'

import { ImportFileError } from './ImportFileError'
import { requireSizeWithinLimit } from './importLimits'

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04]
const WORKBOOK_ENTRY_NAME = 'xl/workbook.xml'
const CONNECTIONS_ENTRY_PATTERN = /(^|\/)connections\.csv$/i
// Excel's binary, OpenDocument and Numbers files are ZIP archives too.
const SPREADSHEET_ENTRY_PATTERN = /^(xl\/workbook\.|content\.xml$|Index\/Document\.iwa$)/

export function isZipArchive(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)
}

/** Tells whether `bytes` is an .xlsx file, which the server reads. */
export function isWorkbook(bytes: Uint8Array): boolean {
  return isZipArchive(bytes) && listEntries(bytes).some(({ name }) => name === WORKBOOK_ENTRY_NAME)
}

/** Returns Connections.csv from LinkedIn's archive. No other entry is decompressed. */
export function extractConnectionsFile(archiveBytes: Uint8Array): Uint8Array {
  const entries = listEntries(archiveBytes)
  const entry = entries.find(({ name }) => CONNECTIONS_ENTRY_PATTERN.test(name))
  if (entry === undefined) {
    throw entries.some(({ name }) => SPREADSHEET_ENTRY_PATTERN.test(name))
      ? new ImportFileError('spreadsheet_file', 'archiveBytes is a spreadsheet other than .xlsx')
      : new ImportFileError('connections_file_missing', 'archiveBytes has no Connections.csv')
  }
  requireSizeWithinLimit(entry.name, entry.originalSize)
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
