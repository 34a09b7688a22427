import { Buffer } from 'buffer'
import { detect } from 'chardet'
// Version 0.7 decodes in JavaScript, with the `buffer` and `string_decoder` packages. Version 1
// needs a UTF-16 TextDecoder, and Expo's decodes only UTF-8.
import iconv from 'iconv-lite'

const SAMPLE_RADIUS_BYTE_COUNT = 4096

export function decodeText(bytes: Uint8Array): string {
  const encoding = detect(sliceDetectionSample(bytes)) ?? 'UTF-8'
  // Past the sample, an ISO-8859-1 file can use the characters that Windows adds to it.
  return iconv.decode(Buffer.from(bytes), encoding === 'ISO-8859-1' ? 'windows-1252' : encoding)
}

// Without a JIT, chardet needs many seconds a megabyte, and ASCII tells it nothing.
function sliceDetectionSample(bytes: Uint8Array): Uint8Array {
  const firstNonAsciiIndex = bytes.findIndex((byte) => byte > 0x7f)
  const startIndex = Math.max(0, firstNonAsciiIndex - SAMPLE_RADIUS_BYTE_COUNT)
  return bytes.subarray(startIndex, firstNonAsciiIndex + SAMPLE_RADIUS_BYTE_COUNT)
}
