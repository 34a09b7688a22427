import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { buildContact } from '@test/builders'
import { createFakeFileService } from '@test/fakes/fakeFileService'
import type { FakeServer } from '@test/fakes/fakeServer'
import { pressButton } from '@test/pressButton'
import { pressByRole } from '@test/pressByRole'
import { type RenderOptions, renderScreen } from '@test/render'

import { SettingsScreen } from './SettingsScreen'

function renderSettings(options: RenderOptions = {}) {
  return renderScreen(SettingsScreen, { name: 'Settings', ...options })
}

function expectSavedUser(server: FakeServer, fields: object) {
  return waitFor(() => expect(server.getRecords('users')).toMatchObject([fields]))
}

describe('the daily shortlist', () => {
  it('saves the size', async () => {
    const { server } = await renderSettings()
    await pressByRole('radio', '8')
    await expectSavedUser(server, { shortlistSize: 8 })
  })

  it('saves the hour', async () => {
    const { server } = await renderSettings()
    await pressButton(/^Shortlist time/)
    fireEvent(screen.getByTestId('picker-Hour'), 'valueChange', 6, 6)
    await pressButton('Save')
    await expectSavedUser(server, { shortlistHour: 6 })
  })

  it('turns on the morning email', async () => {
    const { server } = await renderSettings()
    fireEvent(await screen.findByLabelText('Morning email'), 'valueChange', true)
    await expectSavedUser(server, { isMorningEmailEnabled: true })
  })

  it('says how many touches a day the cadences ask for, without deferred contacts', async () => {
    const contacts = [
      ...Array.from({ length: 14 }, () => buildContact({ tier: 'top' })),
      ...Array.from({ length: 10 }, () => buildContact({ cadenceDays: 10 })),
      ...Array.from({ length: 90 }, () => buildContact({ tier: 'other', isCadenceDeferred: true })),
    ]
    await renderSettings({ records: { contacts } })
    expect(
      await screen.findByText('Your cadences ask for about 3 touches a day.'),
    ).toBeOnTheScreen()
  })

  it('warns when the cadences ask for more than the list holds', async () => {
    const contacts = Array.from({ length: 49 }, () => buildContact({ tier: 'top' }))
    await renderSettings({ records: { contacts } })
    expect(await screen.findByText(/about 7 touches a day\. That's more than/)).toBeOnTheScreen()
  })
})

describe('the profile and preferences', () => {
  it('saves the display name', async () => {
    const { server } = await renderSettings()
    await pressButton(/Sam Rivera/)
    fireEvent.changeText(screen.getByLabelText('Name'), 'Sam R.')
    await pressButton('Save')
    await expectSavedUser(server, { displayName: 'Sam R.' })
  })

  it('saves the tone sample', async () => {
    const { server } = await renderSettings()
    await pressButton(/^Tone sample/)
    fireEvent.changeText(screen.getByLabelText('A message you wrote'), 'Hey Jo, cheers!')
    await pressButton('Save')
    await expectSavedUser(server, { voiceSample: 'Hey Jo, cheers!' })
  })

  it('refuses a tone sample over 2,000 characters', async () => {
    await renderSettings()
    await pressButton(/^Tone sample/)
    fireEvent.changeText(screen.getByLabelText('A message you wrote'), 'x'.repeat(2005))
    expect(screen.getByText('Use at most 2,000 characters (5 over)')).toBeOnTheScreen()
  })

  it('saves a time zone found by city', async () => {
    const { server } = await renderSettings()
    await pressButton(/^Time zone/)
    fireEvent.changeText(screen.getByLabelText('Search cities or countries'), 'munich')
    await pressButton(/^Berlin/)
    await expectSavedUser(server, { timezone: 'Europe/Berlin' })
  })

  it('saves a phone region', async () => {
    const { server } = await renderSettings()
    await pressButton(/^Phone region/)
    fireEvent.changeText(screen.getByLabelText('Search countries'), 'kingdom')
    await pressButton(/^United Kingdom/)
    await expectSavedUser(server, { phoneRegion: 'GB' })
  })

  it('stores the appearance on the device', async () => {
    const { services } = await renderSettings()
    await pressByRole('radio', 'Dark')
    await waitFor(async () => expect(await services.preferences.getItem('appearance')).toBe('dark'))
  })
})

describe('export', () => {
  it.each([
    ['Contacts as CSV', 'contacts.csv'],
    ['Wins as CSV', 'wins.csv'],
    ['Contacts as vCard', 'contacts.vcf'],
    ['All records as JSON', 'records.json'],
  ])('shares %s', async (label, fileName) => {
    const files = createFakeFileService()
    await renderSettings({ services: { files } })
    await pressButton('Export')
    fireEvent.press(await screen.findByText(label))
    await waitFor(() =>
      expect(files.sharedFiles).toMatchObject([
        { name: `warmlist-${fileName}`, content: { apiPath: `/exports/${fileName}` } },
      ]),
    )
  })

  it('explains that it needs a connection', async () => {
    await renderSettings({ isOffline: true })
    await pressButton('Export')
    await pressButton(/^Contacts as CSV/)
    expect(await screen.findByText(/^Can't reach Warmlist/)).toBeOnTheScreen()
  })
})

describe('the account', () => {
  it('signs out after confirmation', async () => {
    const { session } = await renderSettings()
    await pressButton('Sign out')
    await pressButton('Yes, sign out')
    await waitFor(() => expect(session.store.getState().status).toBe('signedOut'))
  })

  it('warns about unsent changes before signing out', async () => {
    await renderSettings({ isOffline: true })
    await pressByRole('radio', '8')
    await screen.findByText('1 waiting')
    await pressButton('Sign out')
    expect(await screen.findByText("1 change hasn't been sent")).toBeOnTheScreen()
  })

  it('deletes the account after confirmation', async () => {
    const { server } = await renderSettings()
    await pressButton('Delete account')
    await pressButton('Delete everything')
    await waitFor(() => expect(server.getRequests('DELETE /account')).toHaveLength(1))
  })

  it('stays signed in when the deletion cannot reach the server', async () => {
    const { session } = await renderSettings({ isOffline: true })
    await pressButton('Delete account')
    await pressButton('Delete everything')
    await screen.findByText(/^Can't reach Warmlist/)
    expect(session.store.getState().status).toBe('signedIn')
  })
})
