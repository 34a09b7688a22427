/** Finds, in the English text of a note, work that the user has already won. */
import type { Money } from '@/utils/money'

import { findAmounts, removeAmounts } from './findAmounts'

export type DetectedWin = {
  /** The clause that tells of the win, without its amount. */
  text: string
  money: Money | null
  referrerName: string | null
}

type NoteContext = {
  /** The contact's name and company. Signing with anyone else is not the user's win. */
  partyNames: string[]
  defaultCurrency: string
}

const WORK =
  '(?:contract|deal|agreement|retainer|sow|statement of work|engagement(?: letter)?|proposal|' +
  'quote|project|pitch|tender|bid|account|mandate|renewal|order|po|work|business|phase(?: \\w+)?)'
/** "the rebrand contract". */
const NAMED_WORK = `(?:(?!(?:off|up|with|for|to|at|on|in|his|her|book|record)\\b)[^\\s]+ ){0,4}?${WORK}(?: for(?: \\S+){1,5})?`
const AUXILIARIES = "(?:(?:has|have|had|just|finally|officially|also|now|all) |'ve |'s )*"
const USER = `(?:(?:i|we) ?)?${AUXILIARIES}`
/** No subject, a pronoun, or the contact, whose name `detectWin` replaces with "they". */
const ANY_PARTY = `(?:(?:i|we|he|she|they|(?:the )?client) ?)*${AUXILIARIES}`
const TIME = '(?:today|yesterday|this|last|at last|after|on (?:\\w+day|(?:the )?\\d+))'
const TERM = 'for (?:\\S+ ){0,3}(?:years?|months?|weeks?|phase|project)'
/** What may follow a form. "Signed for the parcel" and "won at tennis" go on otherwise. */
const CLAUSE_END = `(?=$| (?:${TIME}|${TERM}|with|through|via)\\b)`

/** Each form matches from the start of a clause, so that "hope to sign" and "not signed" fail. */
const WIN_FORMS = [
  // "Signed!", "They signed the contract"
  `${ANY_PARTY}(?:counter)?signed(?: ${NAMED_WORK})?`,
  // "Contract signed", "The deal is closed"
  `${NAMED_WORK} (?:(?:is|was|has been|got|finally|now) )*(?:signed|won)`,
  '(?:the )?deal (?:(?:is|was) )?(?:closed|done)',
  'closed[ -]won',
  // "We won the pitch". A contact who wins a pitch has news of their own.
  `${USER}(?:won|landed|secured) (?:it|${NAMED_WORK})`,
  `${USER}closed (?:\\S+ ){0,3}deal`,
  `${USER}got the (?:contract|deal|gig|project|go-ahead)`,
  'we won',
  // "She accepted our proposal"
  `${ANY_PARTY}(?:accepted|approved|said yes to) (?:our|my|the) (?:\\S+ )?(?:proposal|quote|bid)`,
  `${ANY_PARTY}renewed ${NAMED_WORK}`,
  // "They hired us", "They're going with us"
  `${ANY_PARTY}(?:hired|chose|picked|retained|went with|(?:are |is |'re )?going with) (?:us|me)(?: (?:for|to) .+)?`,
]
const WIN_PATTERN = new RegExp(`^(?:${WIN_FORMS.join('|')})${CLAUSE_END}`, 'i')

/** Words that make a win a wish, a condition or untrue, if they come before the end of its clause. */
const DOUBT_PATTERN = new RegExp(
  "n't\\b|\\b(?:if|once|when|until|unless|whether|hop(?:e|es|ing|efully)|expect\\w*|maybe|" +
    'probably|almost|nearly|will|should|would|could|might|not|never|no|nothing|wants?|needs?|' +
    'get|have the|be|wait\\w*|chase|ask|check)\\b',
  'i',
)
/** Words that make a whole sentence a question, a loss or old news. */
const DENIAL_PATTERN = new RegExp(
  '\\?|\\b(?:yet|competitors?|rivals?|another (?:firm|agency|vendor|supplier)|elsewhere|' +
    '(?:someone|somebody) else|instead|lost|cancell?ed|pulled out|fell through|last year|' +
    'years ago)\\b',
  'i',
)
/** "with Globex" or "with her old agency", as opposed to "with us" or with the contact. */
const THIRD_PARTY_PATTERN = /\b(?:with|by) (?!(?:us|me|them|him|they)\b|her$)/i

const SENTENCE_BOUNDARY = /[.!;]+(?:\s+|$)|\n/
const CLAUSE_BOUNDARY = /[,:]\s+|\s+[-–—]\s+|\s+(?:and|but|so)\s+|\s+(?=thanks?\b)/i

const NAME = "(\\p{Lu}[\\p{L}'-]*\\p{L}(?: \\p{Lu}[\\p{L}'-]+)?)"
/** A name that no second one follows. */
const ONLY_NAME = `${NAME}(?!\\p{L}| (?:and |or |& )?\\p{Lu})`
const REFERRAL = '(?:referral|intro|introduction|recommendation)'
const REFERRER_PATTERNS = [
  // A transcript may have no capitals, which this form does not need.
  new RegExp(
    `\\bthanks?(?: to)? ([\\p{L}'-]+(?: [\\p{L}'-]+)?) for (?:the|his|her|their) ${REFERRAL}`,
    'giu',
  ),
  new RegExp(`(?:[Rr]eferred|[Ii]ntroduced|[Rr]ecommended) by ${ONLY_NAME}`, 'gu'),
  new RegExp(`(?:[Rr]eferral|[Ii]ntro|[Ii]ntroduction) (?:from|by|via) ${ONLY_NAME}`, 'gu'),
  new RegExp(`[Cc]ame (?:through|via) ${ONLY_NAME}`, 'gu'),
  new RegExp(`${NAME}(?:'s ${REFERRAL}| referred (?:him|her|them|us|me))`, 'gu'),
]
const PRONOUN_PATTERN = /^(?:he|she|him|her|them|they|you)$/i

function replaceParties(text: string, partyNames: string[]): string {
  const partyWords = new Set(partyNames.flatMap((name) => name.toLowerCase().split(/\s+/)))
  for (const word of ['the', 'and', 'of', 'for', 'with']) partyWords.delete(word)
  return text
    .split(' ')
    .map((word) => (partyWords.has(word.toLowerCase()) ? 'they' : word))
    .join(' ')
}

function findWinClause(sentence: string, partyNames: string[]): string | undefined {
  if (DENIAL_PATTERN.test(sentence)) return undefined
  for (const part of sentence.split(CLAUSE_BOUNDARY)) {
    if (DOUBT_PATTERN.test(part)) return undefined
    const clause = removeAmounts(part).replace(/^[^\p{L}]+|[^\p{L}\d]+$/gu, '')
    const words = replaceParties(clause, partyNames)
    if (WIN_PATTERN.test(words) && !THIRD_PARTY_PATTERN.test(words)) return clause
  }
  return undefined
}

function findReferrerName(text: string): string | null {
  const names = REFERRER_PATTERNS.flatMap((pattern) =>
    [...text.matchAll(pattern)].map(([, name = '']) => name.replace(/'s$/, '')),
  ).filter((name) => !PRONOUN_PATTERN.test(name))
  return new Set(names.map((name) => name.toLowerCase())).size === 1 ? (names[0] ?? null) : null
}

/** The amount and the referrer are null unless the note names exactly one. */
export function detectWin(noteText: string, context: NoteContext): DetectedWin | null {
  const text = noteText.replace(/’/g, "'").replace(/\?/g, '?\n')
  const sentences = text.split(SENTENCE_BOUNDARY)
  for (const [index, sentence] of sentences.entries()) {
    const clause = findWinClause(sentence, context.partyNames)
    if (!clause) continue
    const amounts = findAmounts(sentences.slice(index, index + 2), context.defaultCurrency)
    return {
      text: clause.charAt(0).toUpperCase() + clause.slice(1),
      money: amounts.length === 1 ? (amounts[0] ?? null) : null,
      referrerName: findReferrerName(text),
    }
  }
  return null
}
