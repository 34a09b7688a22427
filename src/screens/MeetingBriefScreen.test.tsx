import { buildExtraction, buildFollowUp, buildSignal, buildTouch } from '@test/builders'
import { buildMeetingAt, DANIEL, MAYA } from '@test/buildMeetings'
import type { RecordLists } from '@test/fakes/fakeServer'
import { pressButton } from '@test/pressButton'
import { pressByRole } from '@test/pressByRole'
import { renderScreen } from '@test/render'
import { screen } from '@testing-library/react-native'

import { MeetingBriefScreen } from './MeetingBriefScreen'

const MEETING = buildMeetingAt('2027-01-12T14:00Z', { id: 'review' })

function renderBrief(records: RecordLists = {}) {
  return renderScreen(MeetingBriefScreen, {
    params: { meetingId: MEETING.id },
    user: { timezone: 'UTC', plan: 'pro' },
    records: { contacts: [MAYA, DANIEL], meetings: [MEETING], ...records },
    isOffline: true,
  })
}

it('shows the last conversation and what to remember', async () => {
  await renderBrief({
    touches: [buildTouch({ contactId: MAYA.id, note: 'Wants a quote' })],
    extractions: [
      buildExtraction({ contactId: MAYA.id, kind: 'interest', text: 'Sailing', accepted: true }),
    ],
  })

  expect(await screen.findByText('Wants a quote')).toBeOnTheScreen()
  expect(screen.getByText('Sailing')).toBeOnTheScreen()
})

it('separates what the user owes from what they wait for', async () => {
  await renderBrief({
    followUps: [
      buildFollowUp({ contactId: MAYA.id, text: 'Sign the order', owner: 'contact' }),
      buildFollowUp({ contactId: MAYA.id, text: 'Send the deck', owner: 'user' }),
    ],
  })

  const texts = await screen.findAllByText(/You owe|Waiting on|the order|the deck/)

  expect(texts.map((text) => text.props.children)).toEqual([
    'You owe',
    'Send the deck',
    'Waiting on Maya',
    'Sign the order',
  ])
})

it('shows only recent signals as news', async () => {
  await renderBrief({
    signals: [
      buildSignal({ contactId: MAYA.id, summary: 'New', detectedAt: '2027-01-05T09:00:00.000Z' }),
      buildSignal({ contactId: MAYA.id, summary: 'Old', detectedAt: '2026-06-05T09:00:00.000Z' }),
    ],
  })

  expect(await screen.findByText('New')).toBeOnTheScreen()
  expect(screen.queryByText('Old')).toBeNull()
})

it('does not count the meeting itself as the last touch', async () => {
  await renderBrief({
    touches: [
      buildTouch({ contactId: MAYA.id, at: MEETING.startsAt, meetingId: MEETING.id }),
      buildTouch({ contactId: MAYA.id, at: '2027-01-02T09:00:00.000Z' }),
    ],
  })

  expect(await screen.findByText('Last touch: 2 Jan')).toBeOnTheScreen()
})

it('records the note for the selected attendee', async () => {
  const { getCurrentRoute } = await renderBrief({
    meetings: [{ ...MEETING, contactIds: [MAYA.id, DANIEL.id] }],
  })

  await pressByRole('radio', 'Maya Chen')
  await pressButton('Record note')

  expect(getCurrentRoute()?.params).toEqual({ contactId: 'maya', meetingId: 'review' })
})

it('says that a cancelled meeting is gone', async () => {
  await renderBrief({ meetings: [] })

  expect(await screen.findByText('This meeting is gone')).toBeOnTheScreen()
})
