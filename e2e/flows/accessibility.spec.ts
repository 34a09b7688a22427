import { randomUUID } from 'node:crypto'

import { AxeBuilder } from '@axe-core/playwright'

import { addCalendarDays } from '@/utils/time/dates'

import type { AppPage } from '../support/appPage'
import { expect, test } from '../support/fixtures'
import { importRows, pushRecord } from '../support/networks'

/** Each screen's path, and a text that shows when it has loaded. */
const SCREENS: Record<string, string | RegExp> = {
  '/today': 'Maya Chen',
  '/signals': 'Unlock signals',
  '/contacts': 'Zoë Müller',
  '/briefcase': 'No files yet',
  '/contacts/:contactId': 'Timeline',
  '/edit-contact/:contactId': 'Save contact',
  '/contacts/:contactId/draft': /^\d free drafts left today$/,
  '/contacts/:contactId/record': 'How did it go?',
  '/contacts/:contactId/note': 'Save note',
  '/follow-ups': "You don't owe anyone",
  '/week': 'A fresh week',
  '/templates': 'No templates yet',
  '/tags': 'No tags yet',
  '/duplicates': 'Duplicates',
  '/key-people': 'Pick your key people',
  '/active-contacts': 'Everyone is active',
  '/welcome': "Let's build your first list",
  '/sources': 'LinkedIn export',
  '/sources/file/linkedin': 'Choose file',
  '/settings': 'Time zone',
  '/unsent-changes': 'Everything is synced',
  '/upgrade': 'Upgrade on your phone',
}

async function expectNoSeriousViolations({ page }: AppPage, screenName: string) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' })
    // Contrast is wrong while a colour is in transition, so the check repeats until it settles.
    await expect.soft
      .poll(
        async () =>
          (await new AxeBuilder({ page }).analyze()).violations
            .filter(({ impact }) => impact === 'serious' || impact === 'critical')
            .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`)),
        { message: `${screenName}, ${colorScheme}`, timeout: 15_000 },
      )
      .toEqual([])
  }
}

/** `screens` maps each path to a text that shows when it has loaded. */
async function expectAccessibleScreens(app: AppPage, screens: Record<string, string>) {
  for (const [path, loadedText] of Object.entries(screens)) {
    await app.openPath(path)
    await expect(app.getText(loadedText)).toBeVisible()

    await expectNoSeriousViolations(app, path)
  }
}

test('sign-in has no serious axe violation in either theme @phone', async ({ openDevice }) => {
  const app = await openDevice()
  await app.openPath('/')
  await expect(app.getButton('Sign in')).toBeVisible()

  await expectNoSeriousViolations(app, 'sign-in')
})

test('no screen has a serious axe violation in either theme @phone', async ({ app, user }) => {
  test.slow()
  for (const [path, loadedText] of Object.entries(SCREENS)) {
    await app.openPath(path.replace(':contactId', user.contactId))
    await expect(app.getText(loadedText)).toBeVisible()

    await expectNoSeriousViolations(app, path)
  }
})

test('the screens after an import have no serious axe violation @phone', async ({ app, user }) => {
  const importId = await importRows(user.api, 'crm_csv', [
    ['Name', 'Company', 'Email', 'Owner'],
    ['Maya Chen', 'Northwind', 'not an email', 'Sam'],
  ])
  const screens = {
    '/imports': 'Undo',
    [`/imports/${importId}`]: 'Undo this import',
    '/duplicates': '1 pair to check',
  }

  await expectAccessibleScreens(app, screens)
})

test('the triage screens have no serious axe violation @phone', async ({ app, user }) => {
  const contactId = randomUUID()
  await pushRecord(user.api, 'contacts', { name: 'Pizza Place' })
  await pushRecord(user.api, 'contacts', { id: contactId, name: 'Voicemail', isArchived: true })
  const screens = {
    '/sort': 'Quick sort · 1 left',
    '/archive-groups': 'Archive 1 contact',
    [`/contacts/${contactId}`]: 'Unarchive',
  }

  await expectAccessibleScreens(app, screens)
})

test('Your week and its sheet have no serious axe violation @phone', async ({ app, user }) => {
  const { api, contactId } = user
  const at = new Date().toISOString()
  await pushRecord(api, 'touches', { contactId, at, channel: 'call' })
  await pushRecord(api, 'followUps', { contactId, text: 'Call', dueDate: '2020-01-01' })
  const wonOn = addCalendarDays(at.slice(0, 10), -2)
  const win = { text: 'Rebrand', wonOn, amount: '60000', currency: 'USD' }
  await pushRecord(api, 'wins', { contactId, ...win })
  await expectAccessibleScreens(app, { '/week': 'Latest win' })

  await app.pressButton(/^1 person reached/)
  await expect(app.getText('1 person reached')).toBeVisible()

  await expectNoSeriousViolations(app, 'People reached')
})

test('a sheet has no serious axe violation in either theme @phone', async ({ app }) => {
  await app.pressButton('Mark contacted')
  await expect(app.getButton('Save touch')).toBeVisible()

  await expectNoSeriousViolations(app, 'Mark contacted')
})

test('the follow-up list has no serious axe violation @phone', async ({ app, user }) => {
  const today = new Date().toISOString().slice(0, 10)
  for (const dueDate of ['2020-01-01', today, '2099-01-01', null]) {
    await pushRecord(user.api, 'followUps', { contactId: user.contactId, text: 'Call', dueDate })
  }
  await app.openPath('/follow-ups')
  await expect(app.getText('No date · 1')).toBeVisible()

  await expectNoSeriousViolations(app, 'Follow-ups')
})

test('wins and time away have no serious axe violation @phone', async ({ app, user }) => {
  const contactId = randomUUID()
  const win = { text: 'Brand refresh', wonOn: '2020-01-01', amount: '60000', currency: 'USD' }
  await pushRecord(user.api, 'contacts', {
    id: contactId,
    name: 'Ann Lee',
    referredByContactId: user.contactId,
  })
  await pushRecord(user.api, 'wins', { contactId, ...win })
  await expectAccessibleScreens(app, { [`/contacts/${contactId}`]: '1 win' })
  await app.pressButton(/^Brand refresh/)
  await expect(app.getText('Saves as $60,000')).toBeVisible()
  await expectNoSeriousViolations(app, 'the win form')

  const { id } = (await user.api.getAccount()).data
  await pushRecord(user.api, 'users', { id, pausedSince: '2020-01-01', pausedUntil: '2199-01-01' })
  await expectAccessibleScreens(app, { '/today': "I'm back" })
  await app.pressButton('Change date')
  await expect(app.getText('End the pause now')).toBeVisible()
  await expectNoSeriousViolations(app, 'the pause sheet')
  await app.pressButton('End the pause now')
  await expect(app.getText('Top clients')).toBeVisible()
  await expectNoSeriousViolations(app, 'the return summary')
})

test("a note's win offer has no serious axe violation @phone", async ({ app, user }) => {
  await app.openPath(`/contacts/${user.contactId}/note`)
  await app.getField('Note').fill('Signed! 60k, thank Anita for the referral')
  await app.pressButton('Save note')
  await expect(app.getButton('Log this win')).toBeVisible()

  await expectNoSeriousViolations(app, 'the win offer')
})

test('the table, its editors and the side panel have no serious axe violation', async ({ app }) => {
  await app.openTab('Contacts')
  await app.pressButton('Maya Chen')
  await app.getField('Select Anita Rao').click()
  await expect(app.getButton('Log touch')).toBeVisible()
  await expectNoSeriousViolations(app, 'Side panel and selection')

  for (const buttonName of [
    /Change the tier of Luis/,
    /Change the tags of Luis/,
    'Saved filters',
  ]) {
    await app.pressButton(buttonName)
    await expect(app.page.getByRole('dialog')).toBeVisible()
    await expectNoSeriousViolations(app, String(buttonName))
    await app.page.keyboard.press('Escape')
    await expect(app.page.getByRole('dialog')).toBeHidden()
  }
})

test("a draft's choices and sheets have no serious axe violation @phone", async ({ app, user }) => {
  await pushRecord(user.api, 'followUps', { contactId: user.contactId, text: 'Send the deck' })
  await app.pressButton('Draft a message')
  await expect(app.getText('Based on')).toBeVisible()
  await expectNoSeriousViolations(app, 'Draft with facts')

  await app.selectRadio('Introduce')
  await app.getText('Luis Ortega').click()
  await expect(app.getButton('Change who to introduce')).toBeVisible()
  await expectNoSeriousViolations(app, 'Introduction')

  await app.pressButton('Templates')
  await app.getText('Save this draft as a template').click()
  await expect(app.getButton('Save template')).toBeVisible()
  await expectNoSeriousViolations(app, 'New template')
})
