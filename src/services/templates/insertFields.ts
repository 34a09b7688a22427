import type { Contact } from '@/types/contacts'
import type { TemplateField } from '@/types/drafts'

import { getFieldValues } from './fieldValues'

const LEGAL_SUFFIX = /,? (?:inc|llc|llp|ltd|plc|gmbh|corp|co)\.?$/i

const escapePattern = (text: string): string => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')

/** Each way in which a draft may name the contact, longest first where one contains another. */
function listFieldPatterns(contact: Contact): [TemplateField, string][] {
  const values = getFieldValues(contact)
  const patterns: [TemplateField, string][] = []
  function addPattern(field: TemplateField, text?: string | null, prefix = '', suffix = '') {
    if (text) patterns.push([field, `${prefix}${escapePattern(text)}${suffix}`])
  }

  const firstName = values['first name']
  const fullName = values['full name']
  addPattern('company', values.company?.replace(/\.$/, ''), '', '(?:\\.(?![\\n ]+\\p{Lu}|$))?')
  addPattern('company', values.company?.replace(LEGAL_SUFFIX, ''))
  addPattern('first name', fullName?.split(' ').at(-1), '(?:Dr|Prof|Professor|Mrs?|Ms|Mx)\\.? ')
  if (fullName !== firstName) addPattern('full name', fullName)
  // "Will you" and "May I" are no names, and a name alone on the last line is the user's own.
  addPattern('first name', firstName, `(?!(?<=\\n)\\S+$)`, '(?! (?:I|we|you)\\b)')
  // In a message without capitals, only the greeting tells "mark" the name from the verb.
  addPattern('first name', firstName?.toLowerCase(), '(?<=^\\p{L}+,? )', '(?= ?[,!.:–—-]|\\n|$)')
  addPattern('title', values.title)
  addPattern('city', values.city)
  return patterns
}

/** Turns a message to `contact` into a template's text, with fields in place of their details. */
export function insertFields(text: string, contact: Contact): string {
  const patterns = listFieldPatterns(contact)
  if (patterns.length === 0) return text
  const alternatives = patterns.map(([, pattern]) => `(${pattern})`).join('|')
  const wholeWords = new RegExp(`(?<![\\p{L}\\p{N}])(?:${alternatives})(?![\\p{L}\\p{N}])`, 'gu')
  return text.replace(wholeWords, (_match, ...groups) => {
    const [field] = patterns.find((_pattern, index) => groups[index] !== undefined) ?? []
    return `{${field}}`
  })
}
