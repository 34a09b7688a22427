import type { ExtractionKind } from '@/types/notes'

import type { ColorName } from './theme'

export const MIN_RECORDING_MS = 2_000
export const TARGET_RECORDING_MS = 30_000
export const MAX_RECORDING_MS = 60_000
/** In Hz, on a phone. expo-speech-recognition is verified only with 16 kHz mono files. */
export const RECORDING_SAMPLE_RATE = 16_000

export const EXTRACTION_KINDS: Record<
  ExtractionKind,
  { label: string; color: ColorName; example: string }
> = {
  followup: { label: 'Follow-up', color: 'accentText', example: 'Send the proposal' },
  date: { label: 'Date', color: 'tierOther', example: 'New office opens' },
  interest: { label: 'Interest', color: 'signal', example: 'Loves sailing' },
  context: { label: 'Context', color: 'tierWarm', example: 'Budget is approved' },
}
