/** Finds, in the English text of a note, work that the user has already won. */
import type { Money } from '@/utils/money'

import { findAmounts, removeAmounts } from './findAmounts'
import { AMBIGUOUS_WIN_PATTERN, SUBJECTLESS_PATTERN, WIN_PATTERN, WORK_PATTERN } from './winForms'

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

/** Words that make a win a wish, a condition or untrue, if they come before the end of its clause. */
const DOUBT_PATTERN = new RegExp(
  "n't\\b|\\b(?:if|once|when|until|unless|whether|hop(?:e|es|ing|efully)|expect\\w*|maybe|" +
    'probably|almost|nearly|will|should|would|could|might|not|never|nothing|wants?|needs?|' +
    'get|(?<!\\b(?:i|we) )have the|be|wait\\w*|chase|ask|check)\\b',
  'i',
)
/** An opening that has a word of doubt and only expresses surprise. */
const SURPRISE_PATTERN =
  /^\s*(?:i |we )?(?:can't believe(?: it)?|(?:didn't|never) (?:expect|think) .*?\bbut)\b[,:]?/i
/** Words that make a whole sentence a question, a loss, a private matter or old news. */
const DENIAL_PATTERN = new RegExp(
  '\\?|\\b(?:yet|(?<!beat (?:\\S+ ){0,2})(?:competitor|rival)s?|elsewhere|' +
    'another (?:firm|agency|vendor|supplier)|(?:his|her|their|an?) (?:new )?(?:house|flat|apartment)|' +
    '(?:someone|somebody) else|instead|lost|cancell?ed|pulled out|fell through|last year|' +
    'years ago)\\b',
  'i',
)
/** "with Globex" or "with her old agency", as opposed to "with us" or with the contact. */
const THIRD_PARTY_PATTERN =
  /\b(?:with|by) (?!(?:us|me|them|him|they)\b|(?:our|my) (?:\S+ )?(?:proposal|quote|bid|estimate)\b|her$|\S+ (?:months?|years?)\b)/i
const CONTACT_SUBJECT_PATTERN = /^(?:he|she|they|his|her|their)\b/i

const SENTENCE_BOUNDARY = /[.!;]+(?:\s+|$)|\n/
const CLAUSE_BOUNDARY =
  /[,:]\s+(?:(?:and|but|so)\s+)?|\s+[-–—]\s+|\s+(?:and|but|so)\s+|\s+(?=thanks?\b)/i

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
  new RegExp(
    `${NAME}(?:'s ${REFERRAL}| (?:referred|introduced|recommended) (?:him|her|them|us|me)\\b(?! to ))`,
    'gu',
  ),
]
const PRONOUN_PATTERN = /^(?:he|she|him|her|them|they|you)$/i

function replaceParties(text: string, partyNames: string[]): string {
  const partyWords = new Set(partyNames.flatMap((name) => name.toLowerCase().split(/\s+/)))
  for (const word of ['the', 'and', 'of', 'for', 'with']) partyWords.delete(word)
  // Keeps the "'s" of "Ann's board" and "Ann's hiring us".
  return text.replace(/[^ ]+?(?=(?:'s)?(?: |$))/g, (word) =>
    partyWords.has(word.toLowerCase()) ? 'they' : word,
  )
}

/** `isAboutWork` admits the forms of `AMBIGUOUS_WIN_PATTERN`. */
function findWinClause(sentence: string, partyNames: string[], isAboutWork: boolean) {
  if (DENIAL_PATTERN.test(sentence)) return undefined
  let isContactSubject = false
  for (const part of sentence.replace(SURPRISE_PATTERN, '').split(CLAUSE_BOUNDARY)) {
    if (DOUBT_PATTERN.test(part)) return undefined
    const clause = removeAmounts(part).replace(/^[^\p{L}]+|[^\p{L}\d]+$/gu, '')
    let words = replaceParties(clause, partyNames)
    // In "She had a good year and won the Nike account", the second clause keeps the subject.
    if (isContactSubject && SUBJECTLESS_PATTERN.test(words)) words = `they ${words}`
    isContactSubject = CONTACT_SUBJECT_PATTERN.test(words)
    const isWin = WIN_PATTERN.test(words) || (isAboutWork && AMBIGUOUS_WIN_PATTERN.test(words))
    if (isWin && !THIRD_PARTY_PATTERN.test(words)) return clause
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
  const isAboutWork =
    WORK_PATTERN.test(text) || findAmounts(sentences, context.defaultCurrency).some(Boolean)
  for (const [index, sentence] of sentences.entries()) {
    const clause = findWinClause(sentence, context.partyNames, isAboutWork)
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
