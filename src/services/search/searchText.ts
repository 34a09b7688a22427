/** The forms in which text is stored for search and sorting. A query goes through the same ones. */
import { foldSearchText } from '@/utils/foldSearchText'

/** Punctuation and invisible characters that people leave out: O'Brien, J.P., AT&T. */
const OMITTED_CHARACTERS = /['‘’ʼʻ`´.&\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g
const HYPHENS = /[-\u2010-\u2015]/g
const WORD = /[\p{L}\p{M}\p{N}]+/gu
const MAX_SORTED_DIGIT_COUNT = 12

const DIGRAPHS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' }

function foldPunctuation(text: string): string {
  // Folding would turn an acute accent that stands for an apostrophe into a space.
  return foldSearchText(text.replace(OMITTED_CHARACTERS, '')).replace(OMITTED_CHARACTERS, '')
}

/** "Anne-Marie O'Brien" is stored as "annemarie obrien". */
export function buildSearchText(text: string): string {
  return foldPunctuation(text).replace(HYPHENS, '')
}

/** A hyphen separates terms, so "anne-marie" finds "Anne Marie" too. */
export function splitSearchTerms(query: string): string[] {
  return foldPunctuation(query)
    .replace(HYPHENS, ' ')
    .split(/[\s,]+/)
    .filter(Boolean)
}

/** Returns the items whose text contains every term of `query`. */
export function filterByText<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  const terms = splitSearchTerms(query)
  return items.filter((item) => {
    const text = buildSearchText(getText(item))
    return terms.every((term) => text.includes(term))
  })
}

/** The folded words of `text`, without quotation marks, brackets or emoji. */
export function splitFoldedWords(text: string): string[] {
  return foldPunctuation(text).match(WORD) ?? []
}

/** "Müller" gives "mueller", as it is spelled on a keyboard without the letter. */
export function expandDigraphs(text: string): string {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[äöüøå]/g, (letter) => DIGRAPHS[letter] ?? letter)
}

/** "Studio 9" sorts before "studio 10", and "Ärzte" before "Bau". */
export function buildSortKey(text: string): string {
  return splitFoldedWords(text)
    .join(' ')
    .replace(/\d+/g, (digits) => digits.padStart(MAX_SORTED_DIGIT_COUNT, '0'))
}

/**
 * Sorts regardless of case, accents and punctuation, and numbers by value. Unlike Intl.Collator,
 * which Hermes delegates to each operating system, it agrees with the order of the contact list.
 */
export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, key: `${buildSortKey(item.name)}\n${item.name}` }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item)
}
