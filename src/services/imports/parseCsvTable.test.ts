import fc from 'fast-check'
import Papa from 'papaparse'

import { parseCsvChunks, parseCsvTable } from './parseCsvTable'

it.each([',', ';', '\t', '|'])('finds the delimiter %j below a title', (delimiter) => {
  const text = ['Contacts, March', '', 'Name?Phone', 'Ann?1', 'Bo?2'].join('\n')

  expect(parseCsvTable(text.replaceAll('?', delimiter)).slice(2)).toEqual([
    ['Name', 'Phone'],
    ['Ann', '1'],
    ['Bo', '2'],
  ])
})

it('takes the delimiter from a sep= line and drops that line', () => {
  expect(parseCsvTable('sep=;\r\nName\r\nLee, Ann\r\n')).toEqual([['Name'], ['Lee, Ann']])
})

it('reads mixed line endings', () => {
  expect(parseCsvTable('a,b\r\nc,d\ne,f\rg,h')).toHaveLength(4)
})

it('keeps empty rows between data rows, so that row numbers match the file', () => {
  expect(parseCsvTable('a,b\n\nc,d\n,\n\n')).toEqual([['a', 'b'], [''], ['c', 'd']])
})

it('reads a quoted cell after a space', () => {
  expect(parseCsvTable('Ann, "Lee, Inc."')).toEqual([['Ann', 'Lee, Inc.']])
})

it.each([
  ['an unclosed quote', '"Bob Smith', 'Bob Smith'],
  ['a quoted nickname', '"Bob" Smith', '"Bob" Smith'],
  ['unescaped inner quotes', '"Rob "Bob" Smith, Jr."', 'Rob "Bob" Smith, Jr.'],
])('keeps the following rows after %s', (_fault, cell, expectedCell) => {
  expect(parseCsvTable(`Name,Company\n${cell},Acme\nAnn,"Lee, Inc."`)).toEqual([
    ['Name', 'Company'],
    [expectedCell, 'Acme'],
    ['Ann', 'Lee, Inc.'],
  ])
})

it('reads back any table that was written as CSV', () => {
  const cell = fc.string({ unit: fc.constantFrom('a', 'é', ' ', '"', ',', ';', '\n') })
  const row = fc.tuple(fc.constant('Ann'), cell, cell)
  fc.assert(
    fc.property(fc.array(row), fc.constantFrom(',', ';', '\t'), (dataRows, delimiter) => {
      const rows = [['Name', 'Company', 'Notes'], ...dataRows]
      const text = `sep=${delimiter}\n${Papa.unparse(rows, { delimiter })}`

      expect(parseCsvTable(text)).toEqual(rows)
    }),
    { seed: 1, numRuns: 300 },
  )
})

it('gives the same rows for any text whatever the chunk length', () => {
  const text = fc.string({
    unit: fc.constantFrom('a', ' ', '"', ',', '\n'),
    maxLength: 60,
    size: 'max',
  })
  const parseRows = (csv: string, chunkLength: number) =>
    Array.from(parseCsvChunks(csv, chunkLength)).flatMap(({ rows }) => rows)
  fc.assert(
    fc.property(text, fc.integer({ min: 1, max: 20 }), (csv, chunkLength) => {
      expect(parseRows(csv, chunkLength)).toEqual(parseRows(csv, csv.length))
    }),
    { seed: 1, numRuns: 1000 },
  )
})
