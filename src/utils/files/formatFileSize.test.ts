import { formatFileSize } from './formatFileSize'

it.each([
  [1, '1 KB'],
  [348_160, '340 KB'],
  [1_024_000, '1 MB'],
  [2_097_152, '2 MB'],
  [26_214_400, '25 MB'],
  [26_214_401, '25.1 MB'],
])('formats %i bytes as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText)
})
