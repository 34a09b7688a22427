import { buildContact } from '@test/builders'

import type { DraftFact } from '@/types/drafts'

import { omitPersonalSentences } from './omitPersonalSentences'

const buildFact = (kind: DraftFact['kind'], label: string): DraftFact => ({
  id: label,
  kind,
  label,
  isUsed: true,
})

const details = {
  contact: buildContact({
    email: 'maya@example.com',
    alternatePhones: ['+12025550101'],
    profileUrl: 'https://www.linkedin.com/in/maya-o',
  }),
  otherContact: buildContact({
    name: 'Luis Ortega',
    company: 'Globex Inc.',
    title: 'Head of Finance',
    location: 'Lyon, France',
  }),
  facts: [
    buildFact('note', 'Plays the cello'),
    buildFact('owed', 'Send the kitchen quote by Friday'),
    buildFact('last_touch', 'Last in touch in March 2026'),
  ],
}

it.each([
  'Is Maya@example.com still right?',
  "I'll ring (202) 555-0101.",
  'I saw linkedin.com/in/maya-o today.',
  'They run the books at Globex.',
  'They are head of finance.',
  'They live in Lyon.',
  'How is the cello going?',
  "Here's the kitchen quote.",
])('leaves out %j', (sentence) => {
  expect(omitPersonalSentences(`Hello! ${sentence} Lunch?`, details)).toBe('Hello! Lunch?')
})

it.each(['Are you free on Friday?', 'Good to be in touch in March.', 'How is {company}?'])(
  'keeps %j',
  (sentence) => {
    expect(omitPersonalSentences(sentence, details)).toBe(sentence)
  },
)

it('keeps the greeting of a sentence that it leaves out', () => {
  expect(omitPersonalSentences('Hi {first name}, how is the cello? Lunch?', details)).toBe(
    'Hi {first name}, Lunch?',
  )
})

it('closes the gap of a paragraph that it leaves out', () => {
  expect(omitPersonalSentences('Hi,\n\nHow is the cello?\n\nBest', details)).toBe('Hi,\n\nBest')
})
