export const WAVEFORM_BAR_COUNT = 48
export const MAX_WAVEFORM_LEVEL = 100

/** Returns `barCount` levels, each the mean of its share of `levels`. */
export function resampleLevels(levels: readonly number[], barCount: number): number[] {
  const step = levels.length / barCount
  return Array.from({ length: barCount }, (_, index) => {
    const start = Math.floor(index * step)
    const share = levels.slice(start, Math.max(start + 1, Math.floor((index + 1) * step)))
    return Math.round(share.reduce((sum, level) => sum + level, 0) / Math.max(1, share.length))
  })
}

/** "0:07" for 7.9 seconds. */
export function formatDuration(seconds: number): string {
  const wholeSeconds = Math.floor(seconds)
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`
}
