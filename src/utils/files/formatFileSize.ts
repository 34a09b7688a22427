const BYTES_PER_KILOBYTE = 1024
const BYTES_PER_MEGABYTE = 1024 * 1024

/** Rounds up, so that a file over a limit never reads as being exactly at it. */
export function formatFileSize(sizeBytes: number): string {
  const kilobyteCount = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE)
  if (kilobyteCount < 1000) return `${kilobyteCount} KB`
  return `${Math.ceil((sizeBytes * 10) / BYTES_PER_MEGABYTE) / 10} MB`
}
