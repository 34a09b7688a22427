import { expect, test } from '../support/fixtures'
import { pushRecord } from '../support/networks'

test('Today lists the most overdue contact first @phone', async ({ app }) => {
  await expect(app.cards).toContainText([
    'Maya Chen',
    'Daniel Okafor',
    'Zoë Müller',
    'Anita Rao',
    'Luis Ortega',
  ])
  await expect(app.cards.first()).toContainText('13 days overdue')
})

test('Mark contacted logs a touch and moves to the next card @phone', async ({ app, user }) => {
  await app.pressButton('Mark contacted')
  await app.getField('Note').fill('Wants a quote')
  await app.pressButton('Save touch')

  await expect(app.cards.first()).toContainText('Daniel Okafor')
  await expect
    .poll(() => user.fetchRecords('touches'))
    .toMatchObject([{ contactId: user.contactId, note: 'Wants a quote' }])
})

test('Snooze sets the contact aside on the server', async ({ app, user }) => {
  await app.pressButton('Snooze')
  await app.pressButton(/^Snooze until/)

  await expect
    .poll(() => user.fetchRecords('contacts'))
    .toContainEqual(
      expect.objectContaining({ name: 'Maya Chen', snoozedUntil: expect.any(String) }),
    )
})

test('Undo brings a skipped card back', async ({ app }) => {
  await app.pressButton('Skip')
  await expect(app.cards).toHaveCount(4)

  await app.pressButton('Undo')

  await expect(app.cards).toHaveCount(5)
})

test('a skipped card is put back from the collapsed row @phone', async ({ app }) => {
  await app.pressButton('Skip')
  await app.pressButton('1 skipped')

  await app.pressButton('Put back Maya Chen')

  await expect(app.cards.first()).toContainText('Maya Chen')
})

test('Rebuild lists a contact who became overdue, and keeps a skip', async ({ app, user }) => {
  await app.pressButton('Skip')
  const createdAt = '2020-01-01T00:00:00Z'
  await pushRecord(user.api, 'contacts', { name: 'Nora Late', tier: 'top', createdAt })

  await app.pressButton('Rebuild list')

  await expect(app.cards.first()).toContainText('Nora Late')
  await expect(app.getButton('1 skipped')).toBeVisible()
})

test('a card ticks after the time zone moves back a day', async ({ app, user }) => {
  const [{ id }] = (await user.fetchRecords('users')) as [{ id: string }]
  const expectListOfToday = async (timeZone: string) => {
    await pushRecord(user.api, 'users', { id, timezone: timeZone, shortlistHour: 0 })
    const weekday = new Date().toLocaleDateString('en-US', { timeZone, weekday: 'long' })
    await expect(app.getText(new RegExp(`^${weekday} \\d+ `))).toBeVisible()
  }
  // These zones are 25 hours apart, so their dates always differ.
  await expectListOfToday('Pacific/Kiritimati')
  await expectListOfToday('Pacific/Pago_Pago')

  await app.pressButton('Mark contacted')
  await app.pressButton('Save touch')

  await expect(app.getText('1 of 5 done')).toBeVisible()
})
