import { decodeText } from './decodeText'

const TEXT = 'Name,Company\nRenée Côté,Rößlinger Möbel GmbH\n'

it.each([
  ['UTF-8', Buffer.from(TEXT)],
  ['UTF-8 with a byte order mark', Buffer.from(`\uFEFF${TEXT}`)],
  ['UTF-16LE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le').swap16()],
  ['UTF-16LE without a byte order mark', Buffer.from(TEXT, 'utf16le')],
  ['ISO-8859-1', Buffer.from(TEXT, 'latin1')],
])('decodes %s', (_encoding, bytes) => {
  expect(decodeText(new Uint8Array(bytes), 'US')).toBe(TEXT)
})

it.each(['utf8', 'latin1'] as const)('decodes %s whose first accent comes late', (encoding) => {
  const text = `${'Ann Lee,Northwind Traders\n'.repeat(10_000)}Renée Côté,Acme\n`

  expect(decodeText(new Uint8Array(Buffer.from(text, encoding)), 'US')).toBe(text)
})

it('decodes no bytes as no text', () => {
  expect(decodeText(new Uint8Array(), 'US')).toBe('')
})

it.each(['Søren Kjeld', 'Begoña Arrieto', 'René', 'Åsa Öberg', 'João Araújo', 'Þór'])(
  'decodes Windows-1252 whose only accented name is %s',
  (name) => {
    const text = `Name,Company\nMarek Dolny,Acme\n${name},Acme\n`

    expect(decodeText(new Uint8Array(Buffer.from(text, 'latin1')), 'US')).toBe(text)
  },
)

it.each([
  ['PL', [0x4d, 0x61, 0xb3, 0x67, 0x6f], 'Małgo'],
  ['RU', [0xc0, 0xed, 0xed, 0xe0], 'Анна'],
  ['JP', [0x8e, 0x52, 0x93, 0x63], '山田'],
])('decodes the code page of the region %s', (region, nameBytes, expectedName) => {
  const bytes = new Uint8Array([...Buffer.from('Name\n'), ...nameBytes, 0x0a])

  expect(decodeText(bytes, region)).toBe(`Name\n${expectedName}\n`)
})

it('decodes a chosen encoding in place of the detected one', () => {
  expect(decodeText(new Uint8Array([0x4d, 0x61, 0xb3]), 'US', 'windows-1250')).toBe('Mał')
})
