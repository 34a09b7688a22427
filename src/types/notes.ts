import type { RecordOf } from './records'

export type VoiceNote = RecordOf<'voiceNotes'>
export type Extraction = RecordOf<'extractions'>
export type ExtractionKind = Extraction['kind']

/** An item, which shows the text, date and owner of its follow-up once it has one. */
export type NoteItem = Extraction & { followUp: RecordOf<'followUps'> | null }

/** A finished recording that is not saved yet. */
export type Recording = { uri: string; durationMs: number; waveform: number[]; recordedAt: string }
