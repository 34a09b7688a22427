import type { Contact } from '@/types/contacts'

import { getFieldValues } from './fieldValues'

type Substitution = { pattern: string; replacement: string }

export const LEGAL_SUFFIX = /,? (?:inc|llc|llp|ltd|plc|gmbh|corp|co)\.?$/i
const HONORIFIC = '(?:Dr|Prof|Professor|Mrs?|Ms|Mx)\\.? '
/** The "(Director at Acme)" after a name. */
const DESCRIPTION = '(?: \\([^()\\n]*\\))?'
const ANONYMOUS_PERSON = 'someone I know'

const escapePattern = (text: string): string => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')

function substitute(
  replacement: string,
  text?: string | null,
  prefix = '',
  suffix = '',
): Substitution[] {
  return text ? [{ pattern: `${prefix}${escapePattern(text)}${suffix}`, replacement }] : []
}

/** Each way in which a draft may name the contact, longest first where one contains another. */
function listFieldSubstitutions(contact: Contact): Substitution[] {
  const values = getFieldValues(contact)
  const { 'first name': firstName, 'full name': fullName, company } = values
  return [
    ...substitute('{company}', company?.replace(/\.$/, ''), '', '(?:\\.(?![\\n ]+\\p{Lu}|$))?'),
    ...substitute('{company}', company?.replace(LEGAL_SUFFIX, '')),
    ...substitute('{first name}', fullName?.split(' ').at(-1), HONORIFIC),
    ...substitute('{full name}', fullName === firstName ? null : fullName),
    ...[firstName, contact.nickname].flatMap((name) => [
      // "Will you" and "May I" are no names, and a name alone on the last line is the user's own.
      ...substitute('{first name}', name, `(?!(?<=\\n)\\S+$)`, '(?! (?:I|we|you)\\b)'),
      // In a message without capitals, only the greeting tells "mark" the name from the verb.
      ...substitute(
        '{first name}',
        name?.toLowerCase(),
        '(?<=^\\p{L}+,? )',
        '(?= ?[,!.:–—-]|\\n|$)',
      ),
    ]),
    ...substitute('{title}', values.title),
    ...substitute('{city}', values.city),
  ]
}

/** A template is for anyone, so it keeps nothing of the person who was introduced or referred. */
function listAnonymizingSubstitutions(otherContact: Contact, contact: Contact): Substitution[] {
  const { 'first name': firstName, 'full name': fullName } = getFieldValues(otherContact)
  const contactFirstName = getFieldValues(contact)['first name']
  const shortNames = [firstName, otherContact.nickname].filter((name) => name !== contactFirstName)
  return [
    ...[otherContact.name, fullName, ...shortNames].flatMap((name) =>
      substitute(ANONYMOUS_PERSON, name, `(?:${HONORIFIC})?`, DESCRIPTION),
    ),
    ...substitute(ANONYMOUS_PERSON, fullName?.split(' ').at(-1), HONORIFIC, DESCRIPTION),
  ]
}

/** Turns a message to `contact` into a template's text, with fields in place of their details. */
export function insertFields(
  text: string,
  contact: Contact,
  otherContact?: Contact | null,
): string {
  const substitutions = [
    ...(otherContact ? listAnonymizingSubstitutions(otherContact, contact) : []),
    ...listFieldSubstitutions(contact),
  ]
  if (substitutions.length === 0) return text
  const alternatives = substitutions.map(({ pattern }) => `(${pattern})`).join('|')
  const wholeWords = new RegExp(`(?<![\\p{L}\\p{N}])(?:${alternatives})(?![\\p{L}\\p{N}])`, 'gu')
  const templateText = text.replace(wholeWords, (match, ...groups) => {
    const substitution = substitutions.find((_substitution, index) => groups[index] !== undefined)
    return substitution?.replacement ?? match
  })
  return (
    templateText
      // The greeting of a message to both.
      .replace(`{first name} and ${ANONYMOUS_PERSON}`, '{first name}')
      .replace(new RegExp(`(?<=^|[.!?] )${ANONYMOUS_PERSON}`, 'gm'), 'Someone I know')
  )
}
