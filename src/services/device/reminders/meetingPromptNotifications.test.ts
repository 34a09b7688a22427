import { onMeetingPromptOpened, scheduleMeetingPrompts } from './meetingPromptNotifications'

const mockScheduledIds = new Set<string>()
let mockLastResponse: object | null = null

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  setNotificationChannelAsync: async () => null,
  getAllScheduledNotificationsAsync: async () =>
    [...mockScheduledIds].map((identifier) => ({ identifier })),
  cancelScheduledNotificationAsync: async (id: string) => mockScheduledIds.delete(id),
  scheduleNotificationAsync: async (request: { identifier: string }) =>
    mockScheduledIds.add(request.identifier),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
  addNotificationResponseReceivedListener: () => ({ remove: () => {} }),
}))

function buildPrompt(meetingId: string, at = '2100-01-01T10:00:00.000Z') {
  return { meetingId, at, body: 'Record a note' }
}

beforeEach(() => mockScheduledIds.clear())

it('keeps the morning reminder and only the latest of overlapping updates', async () => {
  mockScheduledIds.add('morning-reminder')

  await Promise.all([
    scheduleMeetingPrompts([buildPrompt('first')]),
    scheduleMeetingPrompts([buildPrompt('second')]),
  ])

  expect([...mockScheduledIds]).toEqual(['morning-reminder', 'meeting-prompt:second'])
})

it('skips a prompt whose time has passed', async () => {
  await scheduleMeetingPrompts([buildPrompt('past', '2020-01-01T10:00:00.000Z')])

  expect([...mockScheduledIds]).toEqual([])
})

it('reports the tap that launched the app once', () => {
  mockLastResponse = { notification: { request: { identifier: 'meeting-prompt:review' } } }
  const listener = jest.fn()

  onMeetingPromptOpened(listener)
  onMeetingPromptOpened(listener)

  expect(listener.mock.calls).toEqual([['review']])
})
