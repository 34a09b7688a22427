import { TextDecoder } from '@exodus/bytes/encoding-browser.js'
import Papa from 'papaparse'

// An unclosed quote would otherwise make each chunk parse all of the text before it again.
const MAX_ROW_LENGTH = 1024 * 1024

/** Returns the rows of `text`, and the index at which the last of them starts. */
function parseRows(text: string): { rows: string[][]; lastRowIndex: number } {
  const rows: string[][] = []
  const rowEndIndexes: number[] = []
  Papa.parse<string[]>(text, {
    delimiter: ',',
    newline: '\n',
    step({ data, meta }) {
      rows.push(data)
      rowEndIndexes.push(meta.cursor)
    },
  })
  return { rows, lastRowIndex: rowEndIndexes.at(-2) ?? 0 }
}

/** Yields the rows of a comma-separated UTF-8 file that each of its `chunks` completes. */
export function* streamCsvRows(
  chunks: Iterable<Uint8Array>,
): Generator<{ rows: string[][]; byteCount: number }> {
  const decoder = new TextDecoder()
  let pendingText = ''
  let byteCount = 0
  for (const chunk of chunks) {
    if (pendingText.length > MAX_ROW_LENGTH) {
      throw new Error(`a row must be at most ${MAX_ROW_LENGTH} characters`)
    }
    const text = pendingText + decoder.decode(chunk, { stream: true }).replaceAll('\r', '')
    const { rows, lastRowIndex } = parseRows(text)
    pendingText = text.slice(lastRowIndex)
    byteCount += chunk.length
    yield { rows: rows.slice(0, -1), byteCount }
  }
  yield { rows: parseRows(pendingText).rows, byteCount }
}
