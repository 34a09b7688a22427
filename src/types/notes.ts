import type { RecordOf } from './records'

export type VoiceNote = RecordOf<'voiceNotes'>
export type Extraction = RecordOf<'extractions'>
export type ExtractionKind = Extraction['kind']

/** A finished recording that is not saved yet. */
export type Recording = { uri: string; durationMs: number; waveform: number[]; recordedAt: string }
