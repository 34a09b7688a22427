import type { VoiceNote } from '@/types/notes'

// March and May are also common words.
const PROPER_WORD =
  /\b(?:i(?![.\w]\w)|(?:mon|tues|wednes|thurs|fri|satur|sun)day|january|february|april|june|july|august|september|october|november|december)\b/g
const SENTENCE_START = /(^|[.!?]\s+|\n)(\p{Ll})(?!\p{Lu})/gu

export function capitalizeSentences(text: string): string {
  return text.replace(
    SENTENCE_START,
    (_match, boundary: string, letter: string) => boundary + letter.toUpperCase(),
  )
}

/** A recogniser may write all in one case. Typed text is shown as it was typed. */
export function formatTranscript(note: Pick<VoiceNote, 'transcript' | 'durationSec'>): string {
  const transcript = note.transcript ?? ''
  if (note.durationSec === null) return transcript
  const text = /\p{Ll}/u.test(transcript) ? transcript : transcript.toLowerCase()
  return capitalizeSentences(text.replace(PROPER_WORD, capitalizeSentences))
}
