import { strToU8, zipSync } from 'fflate'

import { MAX_IMPORT_BYTE_COUNT } from './importLimits'
import { readTableFile } from './readTableFile'

const OPTIONS = { phoneRegion: 'US' }
const CONNECTIONS = strToU8('First Name,Last Name\nAnn,Lee\n')

it.each(['Connections.csv', 'Basic_LinkedInDataExport/Connections.csv'])(
  'reads %s from a ZIP archive',
  async (entryName) => {
    const archive = zipSync({ 'messages.csv': strToU8('FROM,TO\n'), [entryName]: CONNECTIONS })

    expect((await readTableFile(archive, OPTIONS)).rows).toEqual([
      ['First Name', 'Last Name'],
      ['Ann', 'Lee'],
    ])
  },
)

it.each([
  ['empty_file', () => strToU8(' \r\n')],
  ['not_text_file', () => strToU8('%PDF-1.7\n')],
  ['not_text_file', () => new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 0x00, 0x10, 0x4a, 0x46])],
  ['spreadsheet_file', () => zipSync({ 'content.xml': strToU8('<document/>') })],
  ['spreadsheet_file', () => new Uint8Array([0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1])],
  ['connections_file_missing', () => zipSync({ 'messages.csv': CONNECTIONS })],
  ['unreadable_archive', () => zipSync({ 'Connections.csv': CONNECTIONS }).slice(0, 40)],
  ['file_too_large', () => new Uint8Array(MAX_IMPORT_BYTE_COUNT + 1)],
  ['too_many_rows', () => strToU8('Ann\n'.repeat(50_100))],
  ['too_many_rows', () => strToU8(`Name${'\n'.repeat(200_000)}Ann`)],
  ['too_many_columns', () => strToU8(`Name${',x'.repeat(2000)}`)],
])('refuses a file with the code %s (case %#)', async (code, buildBytes) => {
  await expect(readTableFile(buildBytes(), OPTIONS)).rejects.toMatchObject({ code })
})

it.each([
  ['cells', `Name${','.repeat(16_383)}\nAnn${','.repeat(16_383)}`],
  ['rows', `Name\nAnn${'\n'.repeat(300_000)}`],
])('reads a file that is padded with empty %s past the limit', async (_, text) => {
  expect((await readTableFile(strToU8(text), OPTIONS)).rows).toEqual([['Name'], ['Ann']])
})

it('refuses an archive whose entry is past the size limit', async () => {
  const entry = new Uint8Array(MAX_IMPORT_BYTE_COUNT + 1)
  const archive = zipSync({ 'Connections.csv': entry }, { level: 0 })

  await expect(readTableFile(archive, OPTIONS)).rejects.toThrow(
    'Connections.csv must be at most 52428800 bytes',
  )
})

it('lets timers run while it parses a large file', async () => {
  const events: string[] = []
  setTimeout(() => events.push('timer'))

  await readTableFile(strToU8('Ann Lee,Northwind\n'.repeat(10_000)), {
    ...OPTIONS,
    onProgress: (fraction) => events.push(fraction.toFixed(1)),
  })

  expect(events).toEqual(['0.7', 'timer', '1.0'])
})

it('stops parsing at the row limit', async () => {
  const onProgress = jest.fn()

  const result = readTableFile(strToU8('Ann Lee\n'.repeat(500_000)), { ...OPTIONS, onProgress })

  await expect(result).rejects.toMatchObject({ code: 'too_many_rows' })
  expect(onProgress.mock.lastCall[0]).toBeLessThan(0.2)
})
