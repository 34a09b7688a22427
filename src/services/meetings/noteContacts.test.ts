import {
  buildExtraction,
  buildNoteContact,
  buildTouch,
  buildVoiceNote,
  TEST_TIME,
} from '@test/builders'
import { buildMeetingAt, DANIEL, MAYA } from '@test/buildMeetings'
import { createTestDevice } from '@test/createTestDevice'
import type { RecordLists } from '@test/fakes/fakeServer'

import { readContactBrief } from '@/services/contacts/readContactBrief'
import { touches } from '@/services/database/tables'
import type { Meeting } from '@/types/meetings'

import { readMeeting } from './meetings'
import { buildLinkedContactsQuery, linkNoteToMeeting, removeContactFromNote } from './noteContacts'

const RECORD = buildMeetingAt('2027-01-12T14:00Z', { contactIds: [MAYA.id, DANIEL.id] })
const MEETING: Meeting = { ...RECORD, attendees: [MAYA] }
const CALENDAR_TOUCH = buildTouch({
  contactId: MAYA.id,
  channel: 'meeting',
  at: MEETING.startsAt,
  meetingId: MEETING.id,
})

async function setUpAccount(records: RecordLists = {}) {
  const { account } = await createTestDevice({
    records: { contacts: [MAYA, DANIEL], meetings: [RECORD], ...records },
    isOffline: true,
  })
  return { account, readTouches: () => account.database.select().from(touches) }
}

it("logs no touch beside the calendar's", async () => {
  const { account, readTouches } = await setUpAccount({ touches: [CALENDAR_TOUCH] })

  await linkNoteToMeeting(account, 'note', MEETING)

  expect(await readTouches()).toMatchObject([{ id: CALENDAR_TOUCH.id }])
})

it("logs the touch at the meeting's start if the calendar's has not arrived", async () => {
  const { account, readTouches } = await setUpAccount()

  await linkNoteToMeeting(account, 'note', MEETING)

  expect(await readTouches()).toMatchObject([
    { contactId: 'maya', channel: 'meeting', at: '2027-01-12T14:00:00.000Z', voiceNoteId: 'note' },
  ])
})

it('logs no touch beside a meeting that the user logged that day', async () => {
  const touch = buildTouch({ contactId: MAYA.id, channel: 'meeting', at: TEST_TIME })
  const { account, readTouches } = await setUpAccount({ touches: [touch] })

  await linkNoteToMeeting(account, 'note', MEETING)

  expect(await readTouches()).toMatchObject([{ id: touch.id }])
})

it("leaves the touch of that day's other meeting alone", async () => {
  const otherTouch = { ...CALENDAR_TOUCH, at: '2027-01-12T13:00:00.000Z', meetingId: 'other' }
  const { account, readTouches } = await setUpAccount({ touches: [otherTouch] })

  await linkNoteToMeeting(account, 'note', MEETING)

  expect(await readTouches()).toMatchObject([{ voiceNoteId: null }, { voiceNoteId: 'note' }])
})

it('marks the meeting reviewed', async () => {
  const { account } = await setUpAccount()

  await linkNoteToMeeting(account, 'note', MEETING)

  expect(await readMeeting(account.database, MEETING.id)).toMatchObject({ isReviewed: true })
})

it("shows the note to the other attendees, but not the first one's facts", async () => {
  const { account } = await setUpAccount({
    voiceNotes: [buildVoiceNote({ id: 'note', contactId: MAYA.id, durationSec: 20 })],
    extractions: [
      buildExtraction({
        voiceNoteId: 'note',
        contactId: MAYA.id,
        kind: 'context',
        text: 'Launch is in May',
        accepted: true,
      }),
    ],
  })

  await linkNoteToMeeting(account, 'note', { ...MEETING, attendees: [MAYA, DANIEL] })

  expect(await readContactBrief(account.database, DANIEL.id)).toMatchObject({
    lastConversation: { text: 'Launch is in May' },
    facts: [],
  })
})

it("shows two notes about one meeting on another attendee's timeline, with one touch", async () => {
  const { account } = await setUpAccount({
    voiceNotes: ['first', 'second'].map((id) => buildVoiceNote({ id, contactId: MAYA.id })),
  })

  await linkNoteToMeeting(account, 'first', { ...MEETING, attendees: [MAYA, DANIEL] })
  await linkNoteToMeeting(account, 'second', { ...MEETING, attendees: [MAYA, DANIEL] })

  const brief = await readContactBrief(account.database, DANIEL.id)
  expect(brief?.timeline.map(({ kind }) => kind)).toEqual(['voiceNote', 'voiceNote', 'touch'])
})

describe('a contact who is linked twice', () => {
  const noteContacts = ['first', 'second'].map((id) =>
    buildNoteContact({ id, voiceNoteId: 'note', contactId: DANIEL.id }),
  )
  const query = buildLinkedContactsQuery('note')

  it('is listed once', async () => {
    const { account } = await setUpAccount({ noteContacts })

    expect(await query.read(account.database)).toMatchObject([{ id: DANIEL.id }])
  })

  it('is removed in one step', async () => {
    const { account } = await setUpAccount({ noteContacts })

    await removeContactFromNote(account, 'note', DANIEL.id)

    expect(await query.read(account.database)).toEqual([])
  })
})

it.each([
  ['keeps', 'meeting-1', [{ meetingId: 'meeting-1' }]],
  ['deletes', null, []],
])("%s a removed contact's touch whose meetingId is %s", async (_, meetingId, expectedTouches) => {
  const touch = { ...CALENDAR_TOUCH, meetingId, voiceNoteId: 'note' }
  const { account, readTouches } = await setUpAccount({
    touches: [touch],
    noteContacts: [buildNoteContact({ voiceNoteId: 'note', contactId: MAYA.id })],
  })

  await removeContactFromNote(account, 'note', MAYA.id)

  expect(await readTouches()).toMatchObject(expectedTouches)
})

describe('the touch of a contact whom two notes cover', () => {
  async function setUpTwoNotes() {
    const setup = await setUpAccount()
    await linkNoteToMeeting(setup.account, 'first', MEETING)
    await linkNoteToMeeting(setup.account, 'second', MEETING)
    return setup
  }

  it('stays when the contact leaves the note that logged it', async () => {
    const { account, readTouches } = await setUpTwoNotes()

    await removeContactFromNote(account, 'first', MAYA.id)

    expect(await readTouches()).toHaveLength(1)
  })

  it('is deleted when the contact has left both', async () => {
    const { account, readTouches } = await setUpTwoNotes()
    await removeContactFromNote(account, 'first', MAYA.id)

    await removeContactFromNote(account, 'second', MAYA.id)

    expect(await readTouches()).toEqual([])
  })
})
