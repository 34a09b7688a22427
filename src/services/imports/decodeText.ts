import { legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding-browser.js'
import { detect } from 'jschardet'

import { getRegionalEncoding } from '@/constants/textEncodings'

// jschardet tries its candidates with the global TextDecoder, and Expo's reads only UTF-8. In a
// browser, the imported one is the browser's own.
globalThis.TextDecoder = TextDecoder

const SAMPLE_RADIUS_BYTE_COUNT = 16 * 1024
// jschardet's name for each Unicode encoding, and its WHATWG label. A byte order mark overrides it.
const UNICODE_LABELS: Record<string, string> = {
  'utf-8': 'utf-8',
  'utf-8-sig': 'utf-8',
  'utf-16': 'utf-16le',
  'utf-16-le': 'utf-16le',
  'utf-16-be': 'utf-16be',
}

/** Returns the WHATWG label of a Unicode encoding, or of the code page of `phoneRegion`. */
export function detectEncoding(bytes: Uint8Array, phoneRegion: string): string {
  // Among all code pages, one accented name is too little evidence: "Søren" reads as "Sřren".
  const regionalEncoding = getRegionalEncoding(phoneRegion)
  const detectEncodings = [...Object.keys(UNICODE_LABELS), regionalEncoding]
  const { encoding } = detect(sliceSample(bytes), { detectEncodings })
  return UNICODE_LABELS[encoding?.toLowerCase() ?? ''] ?? regionalEncoding
}

export function decodeText(
  bytes: Uint8Array,
  phoneRegion: string,
  encoding = detectEncoding(bytes, phoneRegion),
): string {
  return legacyHookDecode(bytes, encoding)
}

// jschardet reads only the start of its input, and ASCII tells it nothing.
function sliceSample(bytes: Uint8Array): Uint8Array {
  const firstNonAsciiIndex = bytes.findIndex((byte) => byte > 0x7f)
  const startIndex = Math.max(0, firstNonAsciiIndex - SAMPLE_RADIUS_BYTE_COUNT)
  // An odd start would swap the bytes of UTF-16.
  return bytes.subarray(startIndex - (startIndex % 2), startIndex + 2 * SAMPLE_RADIUS_BYTE_COUNT)
}
