// Hermes has only Expo's UTF-8 TextDecoder, so the decoder must bring its own tables.
import { legacyHookDecode } from '@exodus/bytes/encoding.js'
import { detect } from 'chardet'

const SAMPLE_RADIUS_BYTE_COUNT = 4096

export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, detect(sliceDetectionSample(bytes)) ?? undefined)
}

// Without a JIT, chardet needs many seconds a megabyte, and ASCII tells it nothing.
function sliceDetectionSample(bytes: Uint8Array): Uint8Array {
  const firstNonAsciiIndex = bytes.findIndex((byte) => byte > 0x7f)
  const startIndex = Math.max(0, firstNonAsciiIndex - SAMPLE_RADIUS_BYTE_COUNT)
  return bytes.subarray(startIndex, firstNonAsciiIndex + SAMPLE_RADIUS_BYTE_COUNT)
}
