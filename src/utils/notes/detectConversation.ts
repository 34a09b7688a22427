/** Tells a report of a conversation ("Good call", "spoke to her") from a plan for one. */
import type { TouchChannel } from '@/types/contacts'

type ChannelWords = { channel: TouchChannel; nouns?: string; verbs: string }

const CHANNEL_WORDS: ChannelWords[] = [
  {
    channel: 'call',
    nouns: '(?:phone |video )?call|zoom',
    verbs:
      '(?:s?he |they )?(?:called|rang|phoned)|(?:got )?off (?:the phone|a call)|(?:spoke|talked)\\b.*\\bphone',
  },
  {
    channel: 'meeting',
    nouns: 'meeting|mtg|coffee|breakfast|lunch|dinner|drinks|beers?|visit|demo|walk-?through',
    verbs:
      'met|visited|(?:ran|bumped) into|(?:saw|seeing) (?:him|her|them)|(?:s?he |they )?(?:stopped|dropped|came) by',
  },
  { channel: 'email', verbs: '(?:s?he |they )?e-?mailed' },
  { channel: 'sms', verbs: '(?:s?he |they )?texted' },
  {
    channel: 'other',
    nouns: 'chat|conversation|convo|talk|catch[ -]?up|check[ -]?in',
    verbs:
      'spoke|talked|chatted|discussed|caught up|(?:s?he|they) (?:said|mentioned|told me|asked)',
  },
]

const OPENING = '^(?:(?:just|finally|today|yesterday|i|we) )*'
const PRAISE =
  '(?:(?:very|really) )?(?:good|great|nice|lovely|productive|useful|positive|tough|awkward|long)'
const DETAIL = '(?:(?:quick|short|brief|first|intro|discovery|site|\\d+ ?min\\w*) )*'
const PLANNED_TIME =
  /\b(?:tomorrow|tmrw?|tonight|next|soon|sometime|later|asap|tbd|in may|sat|sun|mon|tues?|wed|thu(?:rs?)?|fri|(?:mon|tues|wednes|thurs|fri|satur|sun)day|jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec|january|february|march|april|june|july|august|september|october|november|december|\d+(?:st|nd|rd|th)|\d+\/\d+|in (?:\d|an? |two|three)\w*)\b|\?/
const DISTANT_PAST = /\b(?:ago|last (?:month|year)|in (?:19|20)\d\d)\b/

function isConversation(clause: string, { nouns, verbs }: ChannelWords): boolean {
  const startsWith = (pattern: string) => new RegExp(`${OPENING}(?:${pattern})`).test(clause)
  if (startsWith(`(?:${PRAISE} )?(?:${verbs})\\b`)) return true
  if (!nouns) return false
  const event = `${DETAIL}(?:${nouns})\\b`
  const hadEvent = `(?:had|grabbed) (?:an? )?(?:${PRAISE} )?${event}`
  if (startsWith(`${hadEvent}|${PRAISE} ${event}|${event}.* went\\b`)) return true
  // "Coffee w/ her" has no tense, so it is a report unless it says when it will be.
  return startsWith(`${event} (?:with\\b|w\\b)`) && !PLANNED_TIME.test(clause)
}

/** Returns the channel of the conversation that `text` reports, or null if it reports none. */
export function detectConversation(text: string): TouchChannel | null {
  const clauses = text
    .toLowerCase()
    .split(/[.!,;:\n–—]| - /)
    .map((clause) => clause.trim())
    .filter((clause) => clause && !DISTANT_PAST.test(clause))
  const match = CHANNEL_WORDS.find((words) =>
    clauses.some((clause) => isConversation(clause, words)),
  )
  return match?.channel ?? null
}
