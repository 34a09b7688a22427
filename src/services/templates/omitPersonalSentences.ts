import { splitFoldedWords } from '@/services/search/searchText'
import type { Contact } from '@/types/contacts'
import type { DraftFact } from '@/types/drafts'

import { getFieldValues } from './fieldValues'
import { LEGAL_SUFFIX } from './insertFields'

type DraftDetails = {
  contact: Contact
  otherContact?: Contact | null
  facts: readonly DraftFact[]
}

/** The kinds whose label is the text of a note or a follow-up. */
const QUOTED_FACT_KINDS: readonly DraftFact['kind'][] = ['note', 'owed', 'awaited']
const MIN_KEYWORD_LENGTH = 4
const COMMON_WORDS = new Set(
  'about from have into next that their them they this will with your'.split(' '),
)
/** A number is written with or without its country and area codes. */
const LOCAL_PHONE_DIGIT_COUNT = 7

const FIELD = /\{[^{}]*\}/g
const SENTENCE_BREAK = /(?<=[.!?]) /
const GREETING = /^\p{L}+,? \{first name\}(?:,| [-–—])/u

/** Padded with spaces, so that `includes` matches whole words. */
const toPhrase = (text: string): string => ` ${splitFoldedWords(text).join(' ')} `

function listAddresses(contact: Contact): (string | null)[] {
  const profilePath = contact.profileUrl?.replace(/^https?:\/\/(?:www\.)?/, '') ?? null
  return [contact.email, ...contact.alternateEmails, profilePath]
}

/** The second contact's values have no field, and neither has a title that reads as a slogan. */
function listPhrases({ contact, otherContact }: DraftDetails): string[] {
  const values = [...listAddresses(contact), contact.title]
  if (otherContact) {
    const { company, title, city } = getFieldValues(otherContact)
    const shortCompany = company?.replace(LEGAL_SUFFIX, '') ?? null
    values.push(...listAddresses(otherContact), shortCompany, title ?? otherContact.title, city)
  }
  return values.map((value) => toPhrase(value ?? '')).filter((phrase) => phrase.trim() !== '')
}

function listLocalPhoneNumbers({ contact, otherContact }: DraftDetails): string[] {
  return [contact, otherContact]
    .flatMap((person) => (person ? [person.phone, ...person.alternatePhones] : []))
    .flatMap((phone) => (phone ? [phone.slice(-LOCAL_PHONE_DIGIT_COUNT)] : []))
}

/** A draft rewords a fact, so two of its keywords are enough, or one if it has at most two. */
function quotesFact(sentenceWords: string[], fact: DraftFact): boolean {
  const keywords = new Set(
    splitFoldedWords(fact.label).filter(
      (word) => word.length >= MIN_KEYWORD_LENGTH && !COMMON_WORDS.has(word),
    ),
  )
  const sharedCount = [...keywords].filter((word) => sentenceWords.includes(word)).length
  return sharedCount >= (keywords.size <= 2 ? 1 : 2)
}

/**
 * Leaves out each sentence that is still about one person after `insertFields`. A template goes to
 * other people, and outlives the deletion of the contact whom it was first written to.
 */
export function omitPersonalSentences(templateText: string, details: DraftDetails): string {
  const phrases = listPhrases(details)
  const phoneNumbers = listLocalPhoneNumbers(details)
  const facts = details.facts.filter(({ kind }) => QUOTED_FACT_KINDS.includes(kind))

  function isPersonal(sentence: string): boolean {
    const text = sentence.replace(FIELD, '')
    const digits = text.replace(/\D/g, '')
    return (
      phrases.some((phrase) => toPhrase(text).includes(phrase)) ||
      phoneNumbers.some((phoneNumber) => digits.includes(phoneNumber)) ||
      facts.some((fact) => quotesFact(splitFoldedWords(text), fact))
    )
  }

  const keepGeneralText = (sentence: string): string =>
    isPersonal(sentence) ? (GREETING.exec(sentence)?.[0] ?? '') : sentence

  return templateText
    .split('\n')
    .map((line) => line.split(SENTENCE_BREAK).map(keepGeneralText).filter(Boolean).join(' '))
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim()
}
