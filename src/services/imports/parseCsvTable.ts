import Papa from 'papaparse'

const DELIMITERS = [',', ';', '\t', '|']
const SAMPLE_LENGTH = 64 * 1024
const CHUNK_LENGTH = 128 * 1024
const SEPARATOR_LINE_PATTERN = /^"?sep=([,;\t|])"?[,;\t]*\n/i

export type CsvChunk = {
  rows: string[][]
  /** The fraction of the text that this chunk and those before it hold. */
  progress: number
}

/** Returns the rows as they stand in the file. Only empty rows at the end are dropped. */
export function parseCsvTable(text: string): string[][] {
  return removeTrailingEmptyRows(Array.from(parseCsvChunks(text)).flatMap(({ rows }) => rows))
}

/** Yields the rows of about `chunkLength` characters at a time. */
export function parseCsvChunks(text: string, chunkLength = CHUNK_LENGTH): Generator<CsvChunk> {
  const normalizedText = text.replace(/^\uFEFF/, '').replace(/\r{1,2}\n|\r/g, '\n')
  const separatorLine = SEPARATOR_LINE_PATTERN.exec(normalizedText)
  const body = normalizedText.slice(separatorLine?.[0].length ?? 0)
  return parseDelimitedChunks(body, separatorLine?.[1] ?? detectDelimiter(body), chunkLength)
}

export function isEmptyRow(row: string[]): boolean {
  return row.every((cell) => cell.trim() === '')
}

export function removeTrailingEmptyRows(rows: string[][]): string[][] {
  return rows.slice(0, rows.findLastIndex((row) => !isEmptyRow(row)) + 1)
}

function* parseDelimitedChunks(
  text: string,
  delimiter: string,
  chunkLength: number,
): Generator<CsvChunk> {
  const quotedCells = text.matchAll(buildQuotedCellPattern(delimiter))
  let quotedCell = quotedCells.next().value
  let index = 0
  while (index < text.length) {
    const isFirstChunk = index === 0
    let endIndex = findLineEnd(text, index + chunkLength)
    let chunk = ''
    while (quotedCell && quotedCell.index < endIndex) {
      chunk += text.slice(index, quotedCell.index) + repairQuotedCell(quotedCell)
      index = quotedCell.index + quotedCell[0].length
      // A line break inside a quoted cell ends no row.
      if (index > endIndex) endIndex = findLineEnd(text, index)
      quotedCell = quotedCells.next().value
    }
    chunk += text.slice(index, endIndex)
    index = endIndex
    const rows = Papa.parse<string[]>(chunk, { delimiter, newline: '\n' }).data
    // A later chunk starts with the line break that ends the previous row.
    yield { rows: isFirstChunk ? rows : rows.slice(1), progress: endIndex / text.length }
  }
}

function findLineEnd(text: string, startIndex: number): number {
  const index = text.indexOf('\n', startIndex)
  return index === -1 ? text.length : index
}

// Papa's own guess reads ten rows and is misled by a title or a preamble above the header.
function detectDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH)
  const scores = DELIMITERS.map((delimiter) => {
    const [chunk] = parseDelimitedChunks(sample, delimiter, SAMPLE_LENGTH)
    return countAlignedDelimiters(chunk?.rows ?? [])
  })
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ','
}

/** Counts the delimiters in the largest block of rows that have the same width. */
function countAlignedDelimiters(rows: string[][]): number {
  const rowCountByWidth = new Map<number, number>()
  for (const row of rows) {
    rowCountByWidth.set(row.length, (rowCountByWidth.get(row.length) ?? 0) + 1)
  }
  const counts = Array.from(rowCountByWidth, ([width, rowCount]) => (width - 1) * rowCount)
  return Math.max(0, ...counts)
}

/** Matches every cell that starts with a quote, and the delimiter before it. */
function buildQuotedCellPattern(delimiter: string): RegExp {
  const cellEnd = ` *(?=[${delimiter}\\n]|$)`
  const wellFormedCell = `"[^"]*(?:""[^"]*)*"`
  const cellWithUnescapedQuotes = `"((?:[^"\\n]*"[^"\\n${delimiter}]*"){1,4}[^"\\n]*)"${cellEnd}`
  const cellWithStrayQuote = `("[^\\n${delimiter}]*)`
  return new RegExp(
    `(^|[${delimiter}\\n]) *(?:(${wellFormedCell})${cellEnd}|${cellWithUnescapedQuotes}|${cellWithStrayQuote})`,
    'g',
  )
}

/**
 * Returns the match with a well-formed cell. Papa reads a stray quote as the start of a cell that
 * runs over the following rows, which would lose those contacts.
 */
function repairQuotedCell([, prefix = '', wellFormed, unescaped, stray = '']: string[]): string {
  return prefix + (wellFormed ?? quoteCell(unescaped ?? removeUnpairedQuote(stray)))
}

function removeUnpairedQuote(cell: string): string {
  return cell.lastIndexOf('"') === 0 ? cell.slice(1) : cell
}

function quoteCell(cell: string): string {
  return `"${cell.replace(/"/g, '""')}"`
}
