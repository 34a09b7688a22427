// The server repeats this: see test/fixtures/rule-cases/templates.json.
import type { TemplateField, TemplateFieldValues } from '@/types/drafts'

/** "{company}", or "{company|your team}" with the text for a contact who has no company. */
const FIELD = /\{(first name|full name|company|title|city)(?:\|([^{}\n]{0,60}))?\}/gi
const SENTENCE_BREAK = /(?<=[.!?]) (?![^{}]{0,60}\})/

// A missing field is marked "\0name\0" while its sentence is rewritten. No stored text holds NUL.
const NAME = '\0(?:first|full) name\0'
const REWRITES: [pattern: string, replacement: string][] = [
  // "Dear {first name}," gives "Hello,".
  [`^dear ${NAME}`, 'Hello'],
  // "{company}'s launch" gives "your launch".
  ["\0(?:first name|full name|company)\0['’]s", 'your'],
  // "{first name}, are you free?" gives "are you free?".
  [`^${NAME}[ ,:!–—-]*`, ''],
  // "Thanks, {first name}!" gives "Thanks!", and "An idea for {first name}" gives "An idea".
  [`(?:,| for| to| with| and)? ?${NAME}`, ''],
  // "the {company} team" gives "the team".
  ['\\b(the|your|our|my) \0(?:company|city)\0(?= [a-z])', '$1'],
  ['\0company\0', 'your company'],
  ['\0city\0', 'your area'],
  // "life as {title}" gives "life".
  [' as (?:an? |the )?\0title\0', ''],
]

const toField = (name: string): TemplateField => name.toLowerCase() as TemplateField

function findValue(values: TemplateFieldValues, name: string, fallback = ''): string {
  return values[toField(name)] || fallback.trim()
}

function rewriteSentence(sentence: string, values: TemplateFieldValues): string {
  const markedSentence = sentence.replace(FIELD, (field, name, fallback) =>
    findValue(values, name, fallback) ? field : `\0${toField(name)}\0`,
  )
  const rewritten = REWRITES.reduce(
    (text, [pattern, replacement]) => text.replace(new RegExp(pattern, 'gi'), replacement),
    markedSentence,
  )
  if (rewritten.includes('\0')) return ''
  return markedSentence.startsWith('\0')
    ? rewritten.charAt(0).toUpperCase() + rewritten.slice(1)
    : rewritten
}

function rewriteLine(line: string, values: TemplateFieldValues): string {
  return line
    .split(SENTENCE_BREAK)
    .map((sentence) => rewriteSentence(sentence, values))
    .filter(Boolean)
    .join(' ')
}

/** Rewords each sentence that has a missing field, or leaves it out if no rewrite applies. */
export function renderTemplate(text: string, values: TemplateFieldValues): string {
  const tidyText = text
    .split('\n')
    .flatMap((line) => (line ? rewriteLine(line, values) || [] : line))
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim()
  return tidyText.replace(FIELD, (field, name, fallback, index) => {
    const value = findValue(values, name, fallback)
    // The full stop of "Acme Inc." is dropped at the end of a sentence, which has its own.
    return tidyText[index + field.length] === '.' ? value.replace(/\.$/, '') : value
  })
}

/** The fields of `text` that have neither a value nor a fallback. */
export function listMissingFields(text: string, values: TemplateFieldValues): TemplateField[] {
  const missingFields = [...text.matchAll(FIELD)].flatMap(([, name = '', fallback]) =>
    findValue(values, name, fallback) ? [] : toField(name),
  )
  return [...new Set(missingFields)]
}

/** The text in braces that is no field, such as a misspelt one, which would be sent as it is. */
export function findUnknownField(text: string): string | undefined {
  return /\{[^{}\n]*\}/.exec(text.replace(FIELD, ''))?.[0]
}
