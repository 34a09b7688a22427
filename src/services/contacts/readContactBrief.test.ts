import {
  buildContact,
  buildExtraction,
  buildNoteContact,
  buildFollowUp,
  buildSignal,
  buildTouch,
  buildVoiceNote,
} from '@test/builders'
import { createTestDevice } from '@test/createTestDevice'
import type { RecordLists } from '@test/fakes/fakeServer'

import { readContactBrief } from './readContactBrief'

async function readBrief(records: RecordLists) {
  const contacts = [buildContact({ id: 'contact-1' })]
  const { account } = await createTestDevice({ records: { contacts, ...records } })
  return readContactBrief(account.database, 'contact-1')
}

it('merges touches, notes and signals into one timeline, newest first', async () => {
  const brief = await readBrief({
    touches: [buildTouch({ at: '2027-01-05T09:00:00.000Z' })],
    voiceNotes: [buildVoiceNote({ recordedAt: '2027-01-02T09:00:00.000Z' })],
    signals: [buildSignal({ detectedAt: '2027-01-11T09:00:00.000Z' })],
  })
  expect(brief?.timeline.map(({ kind }) => kind)).toEqual(['signal', 'touch', 'voiceNote'])
})

it("shows a group touch's text once after its note has passed to this contact", async () => {
  const brief = await readBrief({
    touches: [buildTouch({ note: 'Lunch', voiceNoteId: 'note' })],
    voiceNotes: [buildVoiceNote({ id: 'note', transcript: 'Lunch', durationSec: null })],
  })
  expect(brief?.timeline.map(({ kind }) => kind)).toEqual(['touch'])
})

it('shows a touch in place of the note of its text', async () => {
  const brief = await readBrief({
    touches: [buildTouch({ id: 'touch-1', note: 'Send the deck' })],
    voiceNotes: [buildVoiceNote({ id: 'touch-1', isTouchNote: true })],
  })
  expect(brief?.timeline.map(({ kind }) => kind)).toEqual(['touch'])
})

it('takes the last conversation from the newest touch that has a note', async () => {
  const brief = await readBrief({
    touches: [
      buildTouch({ at: '2027-01-02T09:00:00.000Z', note: 'Wants pricing' }),
      buildTouch({ at: '2027-01-05T09:00:00.000Z' }),
    ],
  })
  expect(brief?.lastConversation).toEqual({
    at: '2027-01-02T09:00:00.000Z',
    text: 'Wants pricing',
    isLogged: true,
  })
})

it('does not count a note long after the last touch as a logged conversation', async () => {
  const brief = await readBrief({
    touches: [buildTouch({ at: '2026-01-02T09:00:00.000Z' })],
    voiceNotes: [buildVoiceNote({ durationSec: null, transcript: 'Look up her new firm' })],
  })
  expect(brief?.lastConversation?.isLogged).toBe(false)
})

it("dates the last conversation by the note's meeting", async () => {
  const metAt = '2027-01-11T20:00:00.000Z'
  const recordedAt = '2027-01-12T00:10:00.000Z'
  const brief = await readBrief({
    touches: [buildTouch({ at: metAt })],
    voiceNotes: [buildVoiceNote({ id: 'note', recordedAt, durationSec: null, transcript: 'Fine' })],
    noteContacts: [buildNoteContact({ voiceNoteId: 'note', metAt })],
  })
  expect(brief?.lastConversation).toEqual({ at: metAt, text: 'Fine', isLogged: true })
})

it('sums up a recording by its accepted items', async () => {
  const brief = await readBrief({
    voiceNotes: [buildVoiceNote({ id: 'voice-note-1', transcript: 'call bag fry day' })],
    extractions: [
      buildExtraction({ text: 'Call back', accepted: true }),
      buildExtraction({ text: 'Misheard item' }),
    ],
  })
  expect(brief?.lastConversation?.text).toBe('Call back')
})

it('lists each accepted interest or context once', async () => {
  const brief = await readBrief({
    extractions: [
      buildExtraction({ kind: 'interest', text: 'Sailing', accepted: true }),
      buildExtraction({ kind: 'interest', text: 'Sailing', accepted: true }),
      buildExtraction({ kind: 'context', text: 'Not accepted' }),
      buildExtraction({ kind: 'followup', text: 'Call back', accepted: true }),
    ],
  })
  expect(brief?.facts.map(({ text }) => text)).toEqual(['Sailing'])
})

it('orders follow-ups by due date, with undated ones last', async () => {
  const brief = await readBrief({
    followUps: [null, '2027-02-01', '2027-01-15'].map((dueDate) => buildFollowUp({ dueDate })),
  })
  expect(brief?.followUps.map(({ dueDate }) => dueDate)).toEqual(['2027-01-15', '2027-02-01', null])
})

it("sums up a recording in the order of its items' ranks", async () => {
  const item = { voiceNoteId: 'note', accepted: true }
  const brief = await readBrief({
    voiceNotes: [buildVoiceNote({ id: 'note', durationSec: 30 })],
    extractions: [
      buildExtraction({ ...item, text: 'First', rank: 0, createdAt: '2027-01-05T09:00:00.001Z' }),
      buildExtraction({ ...item, text: 'Second', rank: 1, createdAt: '2027-01-05T09:00:00.002Z' }),
    ],
  })
  expect(brief?.lastConversation?.text).toBe('First · Second')
})
