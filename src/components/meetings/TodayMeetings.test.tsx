import { buildContact } from '@test/builders'
import { buildMeetingAt, DANIEL, MAYA } from '@test/buildMeetings'
import { pressButton } from '@test/pressButton'
import { renderComponent, type RenderOptions } from '@test/render'
import { returnToForeground } from '@test/returnToForeground'
import { screen, waitFor } from '@testing-library/react-native'

import type { RecordOf } from '@/types/records'

import { TodayMeetings } from './TodayMeetings'

// The time is 15:00 on 12 January.
function renderMeetings(meetings: RecordOf<'meetings'>[], options: RenderOptions = {}) {
  return renderComponent(<TodayMeetings />, {
    user: { timezone: 'UTC' },
    records: { contacts: [MAYA, DANIEL], meetings },
    ...options,
  })
}

it('opens the brief of a meeting', async () => {
  const { getCurrentRoute } = await renderMeetings([
    buildMeetingAt('2027-01-12T16:30Z', { id: 'review' }),
  ])

  await pressButton(/4:30 pm · Quarterly review/)

  expect(getCurrentRoute()).toMatchObject({ name: 'MeetingBrief', params: { meetingId: 'review' } })
})

it('shows only the next two meetings until it is expanded', async () => {
  await renderMeetings(['16', '17', '18'].map((hour) => buildMeetingAt(`2027-01-12T${hour}:00Z`)))
  await screen.findByText('3 meetings today')
  expect(screen.queryByText(/^6 pm/)).toBeNull()

  await pressButton('Show all meetings')

  expect(screen.getByText(/^6 pm/)).toBeOnTheScreen()
})

it.each([
  ['2027-01-12T15:20Z', 'In 20 min'],
  ['2027-01-12T14:45Z', 'Now'],
])('labels a meeting at %s "%s"', async (startsAt, expectedLabel) => {
  await renderMeetings([buildMeetingAt(startsAt)])

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen()
})

it("takes today from the user's time zone", async () => {
  const meetings = [buildMeetingAt('2027-01-13T01:00Z'), buildMeetingAt('2027-01-13T09:00Z')]

  await renderMeetings(meetings, { user: { timezone: 'America/Los_Angeles' } })

  expect(await screen.findByText('1 meeting today')).toBeOnTheScreen()
  expect(screen.getByText(/^5 pm/)).toBeOnTheScreen()
})

it('leaves out a meeting whose contacts are not on the device', async () => {
  await renderMeetings([
    buildMeetingAt('2027-01-12T16:00Z', { contactIds: ['over-plan-limit'] }),
    buildMeetingAt('2027-01-12T17:00Z'),
  ])

  expect(await screen.findByText('1 meeting today')).toBeOnTheScreen()
})

it('opens Record note for a meeting that has ended', async () => {
  const { getCurrentRoute } = await renderMeetings([
    buildMeetingAt('2027-01-12T10:00Z', { id: 'review', contactIds: [MAYA.id, DANIEL.id] }),
  ])

  await pressButton('How did it go with Daniel and Maya? Record a note')

  expect(getCurrentRoute()).toMatchObject({
    name: 'RecordNote',
    params: { contactId: 'daniel', meetingId: 'review' },
  })
})

it('stores a dismissed prompt on the meeting', async () => {
  const { server } = await renderMeetings([buildMeetingAt('2027-01-12T10:00Z')])

  await pressButton('No note about Maya Chen')

  await waitFor(() => expect(server.getRecords('meetings')).toMatchObject([{ isReviewed: true }]))
  expect(screen.queryByText('How did it go?')).toBeNull()
})

it('does not ask about an archived contact', async () => {
  const contacts = [buildContact({ id: MAYA.id, isArchived: true })]

  await renderMeetings([], {
    records: { contacts, meetings: [buildMeetingAt('2027-01-12T10:00Z')] },
  })

  await screen.findByText('1 meeting today')
  expect(screen.queryByText('How did it go?')).toBeNull()
})

it('moves to the next day while offline', async () => {
  const { server } = await renderMeetings(
    [
      buildMeetingAt('2027-01-11T10:00Z'),
      buildMeetingAt('2027-01-12T18:00Z', { contactIds: [DANIEL.id] }),
      buildMeetingAt('2027-01-13T09:00Z', { title: 'Breakfast' }),
    ],
    { isOffline: true },
  )
  await screen.findByText('Maya Chen · Yesterday')

  server.now = '2027-01-13T00:01:00.000Z'
  await returnToForeground()

  expect(await screen.findByText('9 am · Breakfast')).toBeOnTheScreen()
  expect(screen.getByText('Daniel Reyes · Yesterday')).toBeOnTheScreen()
  await pressButton('No note about Daniel Reyes')
  await waitFor(() => expect(screen.queryByText('How did it go?')).toBeNull())
})
