import { buildContact } from '@test/builders'

import { insertFields } from './insertFields'

const MAYA = {
  name: 'Maya Okafor',
  company: 'Acme Inc.',
  title: 'Director',
  location: 'Boston, MA',
}

it.each([
  ['Hi Maya, how is Boston?', 'Hi {first name}, how is {city}?'],
  ['Dear Maya Okafor,', 'Dear {full name},'],
  ['Dear Dr. Okafor,', 'Dear {first name},'],
  ['hey maya - lunch?', 'hey {first name} - lunch?'],
  ["Director at Acme Inc. now? Acme's lucky.", "{title} at {company} now? {company}'s lucky."],
  ['Say hi to all at Acme Inc. Bye', 'Say hi to all at {company}. Bye'],
  ['Mayan ruins near Bostonia', 'Mayan ruins near Bostonia'],
  ['Hi Maya,\n\nBest,\nMaya', 'Hi {first name},\n\nBest,\nMaya'],
])('turns %j into %j', (text, expectedText) => {
  expect(insertFields(text, buildContact(MAYA))).toBe(expectedText)
})

it('keeps a word that only looks like the name', () => {
  const contact = buildContact({ name: 'Will Hart' })

  expect(insertFields('Hi Will, I will call. Will you be in?', contact)).toBe(
    'Hi {first name}, I will call. Will you be in?',
  )
})

it("treats a company's punctuation as text", () => {
  const contact = buildContact({ company: 'A+B [Studio] *' })

  expect(insertFields('How is A+B [Studio] * doing?', contact)).toBe('How is {company} doing?')
})

it('replaces a nickname', () => {
  const contact = buildContact({ name: 'Robert Hart', nickname: 'Bob' })

  expect(insertFields('Hi Bob, lunch?', contact)).toBe('Hi {first name}, lunch?')
})

it.each([
  ['Hi Maya, meet Luis Ortega (CFO at Acme).', 'Hi {first name}, meet someone I know.'],
  ['Hi Maya and Luis,', 'Hi {first name},'],
  ['Thanks for referring Mr. Ortega.', 'Thanks for referring someone I know.'],
  ['Good news! Luis is keen to talk.', 'Good news! Someone I know is keen to talk.'],
])('keeps nothing of the second contact in %j', (text, expectedText) => {
  const luis = buildContact({ name: 'Luis Ortega' })

  expect(insertFields(text, buildContact(MAYA), luis)).toBe(expectedText)
})
