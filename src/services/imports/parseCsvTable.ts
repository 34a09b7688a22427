import Papa from 'papaparse'

const DELIMITERS = [',', ';', '\t', '|']
const SAMPLE_LENGTH = 64 * 1024
const SEPARATOR_LINE_PATTERN = /^"?sep=([,;\t|])"?[,;\t]*\n/i

/** Returns the rows as they stand in the file. Only empty rows at the end are dropped. */
export function parseCsvTable(text: string): string[][] {
  const normalizedText = text.replace(/^\uFEFF/, '').replace(/\r{0,2}\n|\r/g, '\n')
  const separatorLine = SEPARATOR_LINE_PATTERN.exec(normalizedText)
  const body = normalizedText.slice(separatorLine?.[0].length ?? 0)
  const rows = parseRows(body, separatorLine?.[1] ?? chooseDelimiter(body))
  while (rows.at(-1)?.every((cell) => cell.trim() === '')) rows.pop()
  return rows
}

function parseRows(text: string, delimiter: string): string[][] {
  return Papa.parse<string[]>(repairQuotes(text, delimiter), { delimiter, newline: '\n' }).data
}

// Papa's own guess reads ten rows and is misled by a title or a preamble above the header.
function chooseDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH)
  const scores = DELIMITERS.map((delimiter) => countAlignedDelimiters(parseRows(sample, delimiter)))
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

/**
 * Rewrites every cell that starts with a quote as a well-formed one. Papa reads a stray quote as
 * the start of a cell that runs over the following rows, which would lose those contacts.
 */
function repairQuotes(text: string, delimiter: string): string {
  const cellEnd = `(?= *(?:[${delimiter}\\n]|$))`
  const wellFormedCell = `"[^"]*(?:""[^"]*)*"${cellEnd}`
  const cellWithUnescapedQuotes = `"((?:[^"\\n]*"[^"\\n${delimiter}]*"){1,4}[^"\\n]*)"${cellEnd}`
  const cellWithStrayQuote = `("[^\\n${delimiter}]*)`
  const pattern = new RegExp(
    `(^|[${delimiter}\\n]) *(?:(${wellFormedCell})|${cellWithUnescapedQuotes}|${cellWithStrayQuote})`,
    'g',
  )
  return text.replace(
    pattern,
    (_match, prefix: string, wellFormed?: string, unescaped?: string, stray?: string) =>
      prefix + (wellFormed ?? quoteCell(unescaped ?? removeUnpairedQuote(stray ?? ''))),
  )
}

function removeUnpairedQuote(cell: string): string {
  return cell.lastIndexOf('"') === 0 ? cell.slice(1) : cell
}

function quoteCell(cell: string): string {
  return `"${cell.replace(/"/g, '""')}"`
}
