import { detectConversation } from './detectConversation'

it.each([
  ['Good call. Send the deck Friday', 'call'],
  ['great 30 min call on friday', 'call'],
  ['She called about the renewal', 'call'],
  ['just got off the phone with Raj', 'call'],
  ['coffee w/ her', 'meeting'],
  ['Had lunch, she is hiring', 'meeting'],
  ['ran into him at the expo', 'meeting'],
  ['demo went well', 'meeting'],
  ['Emailed the quote', 'email'],
  ['spoke to Dana re pricing', 'other'],
])('reads %j as a conversation by %s', (text, expectedChannel) => {
  expect(detectConversation(text)).toBe(expectedChannel)
})

it.each([
  'Call back Friday about pricing',
  'coffee w/ her next week',
  'lunch with him on the 25th',
  'dinner w/ him sat',
  'call w/ her asap',
  'Set up a quick call with her',
  'We met in 2019 at a conference',
  'He met his quota',
  'Loves coffee',
  '',
])('reads no conversation in %j', (text) => {
  expect(detectConversation(text)).toBeNull()
})
