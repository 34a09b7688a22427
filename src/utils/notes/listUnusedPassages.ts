const SENTENCE_END = /[.!?](?=\s)|\n/
const LEADING_JOINER = /^(?:[\s,;:.&+*•>–—-]|\d+\)|(?:and|but|also|then|so|plus)\b)+/i
const TRAILING_PUNCTUATION = /[\s.!?,;:&–—-]/

function trimPassage(passage: string): string {
  const characters = [...passage.replace(LEADING_JOINER, '')]
  const lastIndex = characters.findLastIndex((character) => !TRAILING_PUNCTUATION.test(character))
  return characters.slice(0, lastIndex + 1).join('')
}

/** Returns the sentences of `text`, or their parts, that lie outside all of `usedPassages`. */
export function listUnusedPassages(text: string, usedPassages: string[]): string[] {
  const codeUnits = text.split('')
  let previousStart = 0
  for (const passage of usedPassages) {
    // A passage can occur twice, and the passages are mostly in the order of the text.
    const laterStart = text.indexOf(passage, previousStart)
    const start = laterStart >= 0 ? laterStart : text.indexOf(passage)
    if (start < 0) continue
    codeUnits.fill('\n', start, start + passage.length)
    previousStart = start
  }
  const passages = codeUnits.join('').split(SENTENCE_END).map(trimPassage)
  return [...new Set(passages.filter((passage) => /[\p{L}\p{N}]/u.test(passage)))]
}
