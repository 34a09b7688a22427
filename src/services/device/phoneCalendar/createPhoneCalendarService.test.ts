import { createPhoneCalendarService } from './createPhoneCalendarService'

const mockRequireModule = jest.fn()
const mockGetCalendars = jest.fn()
const mockGetPermissions = jest.fn()

jest.mock('expo', () => ({
  isRunningInExpoGo: () => false,
  requireOptionalNativeModule: () => mockRequireModule(),
}))
jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  getCalendars: () => mockGetCalendars(),
  getCalendarPermissions: () => mockGetPermissions(),
}))

const RANGE = { start: new Date('2026-01-12'), end: new Date('2027-01-26') }
const IOS_CALENDAR = { id: 'work', source: { name: 'iCloud' }, allowsModifications: true }
const ANDROID_CALENDAR = {
  id: 'work',
  source: { name: 'Jo@example.com' },
  ownerAccount: 'Jo@example.com',
  accessLevel: 'owner',
  isVisible: true,
}
const GUEST = { name: 'Maya Chen', email: 'maya@example.com' }

function buildNativeEvent(attendees: object[], fields: object = {}) {
  return {
    id: '7',
    title: 'Review',
    startDate: '2027-01-12T10:00:00.000Z',
    endDate: '2027-01-12T11:00:00.000Z',
    getAttendees: jest.fn(async () => attendees),
    ...fields,
  }
}

function readEvents(calendar: object, events: object[], calendarIds = ['work']) {
  mockGetCalendars.mockResolvedValue([{ ...calendar, listEvents: async () => events }])
  return createPhoneCalendarService().readEvents(calendarIds, RANGE)
}

beforeEach(() => mockRequireModule.mockReturnValue({}))

it('is unavailable without the native module', async () => {
  mockRequireModule.mockReturnValue(null)

  expect(await createPhoneCalendarService().getPermission()).toBe('unavailable')
})

it.each([
  [{ granted: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission response %j', async (response, expectedPermission) => {
  mockGetPermissions.mockResolvedValue(response)

  expect(await createPhoneCalendarService().getPermission()).toBe(expectedPermission)
})

it('reads iOS attendees, whose email is in their URL', async () => {
  const [event] = await readEvents(IOS_CALENDAR, [
    buildNativeEvent([
      { url: 'mailto:jo@example.com', isCurrentUser: true, status: 'declined' },
      { url: 'MAILTO:Maya@example.com', isCurrentUser: false },
      { name: 'Daniel Reyes', url: '/aNzc/principal/', isCurrentUser: false },
      { name: 'Board room', url: 'mailto:room@example.com', isCurrentUser: false, type: 'room' },
    ]),
  ])

  expect(event?.attendees).toMatchObject([
    { isCurrentUser: true, isDeclined: true },
    { email: 'maya@example.com' },
    { name: 'Daniel Reyes', email: undefined },
    { isResource: true },
  ])
})

it("recognises the user on Android by the calendar's account", async () => {
  const [event] = await readEvents(ANDROID_CALENDAR, [
    buildNativeEvent([{ email: 'jo@example.com' }, GUEST], { organizerEmail: 'jo@example.com' }),
  ])

  expect(event?.attendees).toMatchObject([{ isCurrentUser: true }, { isCurrentUser: false }])
})

it('adds an organizer who is not among the attendees', async () => {
  const [event] = await readEvents(ANDROID_CALENDAR, [
    buildNativeEvent([{ email: 'jo@example.com' }], { organizerEmail: 'maya@example.com' }),
  ])

  expect(event?.attendees?.[1]).toMatchObject({ email: 'maya@example.com' })
})

it.each(['cancelled', 'canceled'])('reads the status %s', async (status) => {
  const events = await readEvents(IOS_CALENDAR, [buildNativeEvent([GUEST], { status })])

  expect(events).toMatchObject([{ isCancelled: true }])
})

it('identifies a moved occurrence by its original start', async () => {
  const fields = { isDetached: true, originalStartDate: '2027-01-11T10:00:00.000Z' }

  const events = await readEvents(IOS_CALENDAR, [buildNativeEvent([GUEST], fields)])

  expect(events).toMatchObject([{ occurrenceStartsAt: '2027-01-11T10:00:00.000Z' }])
})

it('reads the attendees of a series once', async () => {
  const occurrence = buildNativeEvent([GUEST], { recurrenceRule: { frequency: 'weekly' } })

  await readEvents(ANDROID_CALENDAR, [occurrence, occurrence])

  expect(occurrence.getAttendees).toHaveBeenCalledTimes(1)
})

it('leaves out all-day events and those without guests', async () => {
  const events = await readEvents(ANDROID_CALENDAR, [
    buildNativeEvent([GUEST], { id: '1', allDay: true }),
    buildNativeEvent([], { id: '2', organizerEmail: 'team@example.com' }),
    buildNativeEvent([{ email: 'jo@example.com' }], { id: '3' }),
  ])

  expect(events).toEqual([])
})

it('reads nothing when no calendar has a given id', async () => {
  expect(await readEvents(IOS_CALENDAR, [buildNativeEvent([GUEST])], ['removed'])).toEqual([])
})

it('names an Android calendar that has no title or account', async () => {
  mockGetCalendars.mockResolvedValue([{ ...ANDROID_CALENDAR, title: null, source: null }])

  expect(await createPhoneCalendarService().listCalendars()).toMatchObject([
    { title: 'Calendar', accountName: 'This phone' },
  ])
})
