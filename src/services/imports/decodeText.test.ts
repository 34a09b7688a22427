import { decodeText } from './decodeText'

const TEXT = 'Name,Company\nRenée Côté,Rößlinger Möbel GmbH\n'

it.each([
  ['UTF-8', Buffer.from(TEXT)],
  ['UTF-8 with a byte order mark', Buffer.from(`\uFEFF${TEXT}`)],
  ['UTF-16LE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le').swap16()],
  ['ISO-8859-1', Buffer.from(TEXT, 'latin1')],
])('decodes %s', (_encoding, bytes) => {
  expect(decodeText(new Uint8Array(bytes))).toBe(TEXT)
})

it.each(['utf8', 'latin1'] as const)('decodes %s whose first accent comes late', (encoding) => {
  const text = `${'Ann Lee,Northwind Traders\n'.repeat(5000)}Renée Côté,Acme\n`

  expect(decodeText(new Uint8Array(Buffer.from(text, encoding)))).toBe(text)
})

it('decodes no bytes as no text', () => {
  expect(decodeText(new Uint8Array())).toBe('')
})
