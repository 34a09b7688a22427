import { addDays, addMinutes, startOfMinute } from 'date-fns'

import type { AppPage, PickedFile } from '../support/appPage'
import { expect, OFFLINE_ERROR, test } from '../support/fixtures'

const MAYA = 'CN=Maya Chen:mailto:maya@example.com'
const DANIEL = 'CN=Daniel Okafor:mailto:daniel@example.com'
const NOOR = 'CN=Noor Haddad:mailto:noor@example.com'

function buildEventLines(title: string, start: Date, attendees: string[]): string[] {
  const formatInstant = (date: Date) =>
    startOfMinute(date)
      .toISOString()
      .replace(/[-:]|\.000/g, '')
  return [
    'BEGIN:VEVENT',
    `UID:${title}`,
    `SUMMARY:${title}`,
    `DTSTART:${formatInstant(start)}`,
    `DTEND:${formatInstant(addMinutes(start, 30))}`,
    ...attendees.map((attendee) => `ATTENDEE;${attendee}`),
    'END:VEVENT',
  ]
}

/** One meeting has just ended, one is in progress, and three earlier ones were with a stranger. */
function buildCalendarFile(): PickedFile {
  const now = new Date()
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    ...buildEventLines('Kickoff', addMinutes(now, -60), [MAYA, DANIEL]),
    ...buildEventLines('Pricing', addMinutes(now, -5), ['CN=Anita Rao:mailto:anita@example.com']),
    ...[7, 14, 21].flatMap((dayCount) =>
      buildEventLines(`Coffee ${dayCount}`, addDays(now, -dayCount), [NOOR]),
    ),
    'END:VCALENDAR',
  ]
  return { name: 'work.ics', mimeType: 'text/calendar', buffer: Buffer.from(lines.join('\r\n')) }
}

async function importCalendar(app: AppPage): Promise<void> {
  await app.openPath('/sources')
  await app.pressButton('Connect: Calendar')
  await app.pressButton(/^Calendar file/)
  await app.pickFile('Choose file', buildCalendarFile())
  await expect(app.getText(/meetings found$/)).toBeVisible()
}

async function typeNote(app: AppPage, text: string): Promise<void> {
  await app.pressButton('Type a note instead')
  await app.getField('Note').fill(text)
  await app.pressButton('Save note')
  await expect(app.getButton('Remove Maya Chen')).toBeVisible()
}

test('a note written offline covers a meeting without logging it twice @phone', async ({
  app,
  user,
  expectedErrors,
}) => {
  expectedErrors.push(OFFLINE_ERROR)
  await importCalendar(app)
  await app.openPath('/')
  await app.pressButton(/^How did it go with Daniel and Maya/)
  await app.page.context().setOffline(true)
  await typeNote(app, 'Send the proposal on Friday')

  await app.page.context().setOffline(false)

  await app.pressButton(/^Save \d/)
  await expect(app.getButton(/^How did it go with Daniel/)).toBeHidden()
  await expect.poll(() => user.fetchRecords('noteContacts')).toHaveLength(2)
  const meetingTouch = { meetingId: expect.any(String) }
  expect(await user.fetchRecords('touches')).toMatchObject([meetingTouch, meetingTouch])
})

test('two devices that answer one prompt give each attendee one touch and both notes', async ({
  app,
  user,
  openDevice,
  expectedErrors,
}) => {
  expectedErrors.push(OFFLINE_ERROR)
  await importCalendar(app)
  await app.openPath('/')
  const offlineApp = await openDevice()
  await offlineApp.signIn(user.email)
  await offlineApp.pressButton(/^How did it go with Daniel and Maya/)
  await offlineApp.page.context().setOffline(true)
  await typeNote(offlineApp, 'They liked the demo')
  await app.pressButton(/^How did it go with Daniel and Maya/)
  await typeNote(app, 'Budget is approved')
  await expect.poll(() => user.fetchRecords('noteContacts')).toHaveLength(2)

  await offlineApp.page.context().setOffline(false)

  await expect.poll(() => user.fetchRecords('noteContacts')).toHaveLength(4)
  expect(await user.fetchRecords('touches')).toHaveLength(2)
  await offlineApp.openPath(`/contacts/${user.contactId}`)
  await expect(offlineApp.getButton(/They liked the demo/)).toBeVisible()
  await expect(offlineApp.getButton(/Budget is approved/)).toBeVisible()
})

test("today's meeting opens its brief", async ({ app }) => {
  await importCalendar(app)
  await app.openPath('/')

  await app.pressButton(/· Pricing/)

  await expect(app.getText(/^No notes about Anita yet/)).toBeVisible()
})

test('a suggested person is added with their meetings', async ({ app, user }) => {
  await importCalendar(app)

  await app.pressButton('Add Noor Haddad')

  await expect
    .poll(() => user.fetchRecords('contacts'))
    .toContainEqual(expect.objectContaining({ name: 'Noor Haddad', meetingCount: 3 }))
})

test('undoing a calendar import removes its touches', async ({ app, user }) => {
  await importCalendar(app)

  await app.pressButton(/^Undo this import/)
  await app.pressButton('Undo import')

  await expect(app.getText('Import undone')).toBeVisible()
  expect(await user.fetchRecords('touches')).toEqual([])
})
