import { Unzip, type UnzipFileInfo, UnzipInflate, unzipSync } from 'fflate'

import { ImportFileError } from './ImportFileError'
import { requireSizeWithinLimit } from './importLimits'

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04]
const SLICE_BYTE_COUNT = 16 * 1024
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

export function findEntry(archiveBytes: Uint8Array, pattern: RegExp): UnzipFileInfo | undefined {
  return listEntries(archiveBytes).find(({ name }) => pattern.test(name))
}

/** Yields the content of the entry `name` in chunks, so that it is never in memory as a whole. */
export function* streamEntry(archiveBytes: Uint8Array, name: string): Generator<Uint8Array> {
  const chunks: Uint8Array[] = []
  let isComplete = false
  const unzip = new Unzip((file) => {
    if (file.name !== name) return
    file.ondata = (error, chunk, isLast) => {
      if (error) throw error
      chunks.push(chunk)
      isComplete = isLast
    }
    file.start()
  })
  unzip.register(UnzipInflate)
  for (let index = 0; index < archiveBytes.length && !isComplete; index += SLICE_BYTE_COUNT) {
    const endIndex = index + SLICE_BYTE_COUNT
    unzip.push(archiveBytes.subarray(index, endIndex), endIndex >= archiveBytes.length)
    yield* chunks.splice(0)
  }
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
