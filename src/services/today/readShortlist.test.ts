import {
  buildExtraction,
  buildFollowUp,
  buildShortlist,
  buildShortlistItem,
  buildSignal,
  buildTouch,
  buildVoiceNote,
  TEST_DATE,
} from '@test/builders'
import { createTestDevice } from '@test/createTestDevice'
import type { RecordLists } from '@test/fakes/fakeServer'
import { buildShortlistRecords } from '@test/today/renderToday'

import { readShortlist } from './readShortlist'

async function readFirstEntry(records: RecordLists) {
  const { account } = await createTestDevice({
    records: { ...buildShortlistRecords([{}]), ...records },
  })
  return (await readShortlist(account.database, TEST_DATE))?.entries[0]
}

const VOICE_NOTE_RECORDS = {
  voiceNotes: [buildVoiceNote({ id: 'voice-note-1', recordedAt: '2027-01-05T10:00:00.000Z' })],
  extractions: [
    buildExtraction({ text: 'Budget is approved', accepted: true, rank: 2 }),
    buildExtraction({ text: 'Training for a marathon!', accepted: true, rank: 1 }),
    buildExtraction({ text: 'Misheard words', accepted: false, rank: 3 }),
  ],
}

it('ignores a shortlist that is dated after today', async () => {
  const shortlists = [
    ...buildShortlistRecords([]).shortlists,
    buildShortlist({ date: '2027-01-13' }),
  ]

  expect((await readFirstEntry({ shortlists }))?.item.id).toBe('item-1')
})

it('takes the open follow-up that is due first for an item that it listed', async () => {
  const shortlistItems = [
    buildShortlistItem({ shortlistId: `shortlist-${TEST_DATE}`, reason: 'followup' }),
  ]
  const followUps = [
    buildFollowUp({ text: 'Later', dueDate: '2027-01-13' }),
    buildFollowUp({ text: 'First', dueDate: '2027-01-11' }),
    buildFollowUp({ text: 'Done', dueDate: '2027-01-10', done: true }),
  ]

  expect((await readFirstEntry({ shortlistItems, followUps }))?.followUp?.text).toBe('First')
})

it('omits an item whose contact has not synced', async () => {
  expect(await readFirstEntry({ contacts: [] })).toBeUndefined()
})

it('takes the last note from the latest touch that has one', async () => {
  const touches = [
    buildTouch({ at: '2027-01-03T10:00:00.000Z', note: 'Newer' }),
    buildTouch({ at: '2027-01-01T10:00:00.000Z', note: 'Older' }),
    buildTouch({ at: '2027-01-09T10:00:00.000Z' }),
  ]

  expect((await readFirstEntry({ touches }))?.lastNote).toBe('Newer')
})

it("joins a newer voice note's accepted items into the last note", async () => {
  const touches = [buildTouch({ at: '2027-01-03T10:00:00.000Z', note: 'Touch note' })]

  const entry = await readFirstEntry({ ...VOICE_NOTE_RECORDS, touches })

  expect(entry?.lastNote).toBe('Training for a marathon! Budget is approved.')
})

it('prefers a touch note that is newer than the voice note', async () => {
  const touches = [buildTouch({ at: '2027-01-06T10:00:00.000Z', note: 'Touch note' })]

  expect((await readFirstEntry({ ...VOICE_NOTE_RECORDS, touches }))?.lastNote).toBe('Touch note')
})

it('takes the latest signal that is not dismissed', async () => {
  const signals = [
    buildSignal({ summary: 'Older', detectedAt: '2027-01-01T10:00:00.000Z' }),
    buildSignal({ summary: 'Newer', detectedAt: '2027-01-05T10:00:00.000Z' }),
    buildSignal({ summary: 'Dismissed', dismissed: true }),
  ]

  expect((await readFirstEntry({ signals }))?.signal?.summary).toBe('Newer')
})

it('omits a read signal that is more than 30 days old', async () => {
  const signals = [buildSignal({ read: true, detectedAt: '2026-12-12T10:00:00.000Z' })]

  expect((await readFirstEntry({ signals }))?.signal).toBeNull()
})
