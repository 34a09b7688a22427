import { decodeText } from './decodeText'
import { ImportFileError } from './ImportFileError'
import { MAX_IMPORT_BYTE_COUNT } from './importLimits'

// Control characters other than white space, which images and archives start with.
const BINARY_CONTENT_PATTERN = /^%PDF-|^[^\n]{0,64}[\0-\x08\x0e-\x1a]/

/** Decodes a picked file, or throws an ImportFileError that names why it holds no text. */
export function readTextFile(bytes: Uint8Array): string {
  if (bytes.length > MAX_IMPORT_BYTE_COUNT) {
    throw new ImportFileError(
      'file_too_large',
      `bytes.length must be at most ${MAX_IMPORT_BYTE_COUNT}, got ${bytes.length}`,
    )
  }
  const text = decodeSupportedText(bytes)
  if (BINARY_CONTENT_PATTERN.test(text)) {
    throw new ImportFileError('not_text_file', 'bytes holds binary data, not text')
  }
  if (!/\S/.test(text)) throw new ImportFileError('empty_file', 'bytes holds no text')
  return text
}

function decodeSupportedText(bytes: Uint8Array): string {
  try {
    return decodeText(bytes)
  } catch (error) {
    throw new ImportFileError('not_text_file', `bytes cannot be decoded: ${String(error)}`)
  }
}
