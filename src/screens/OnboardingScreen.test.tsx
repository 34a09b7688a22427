import { buildContact, buildSourceConnection } from '@test/builders'
import { createFakePhoneContactsService } from '@test/fakes/fakePhoneContactsService'
import { pressButton } from '@test/pressButton'
import { type RenderOptions, renderScreen } from '@test/render'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { AppState, Linking } from 'react-native'

import { OnboardingScreen } from './OnboardingScreen'

function renderOnboarding(options: RenderOptions = {}) {
  return renderScreen(OnboardingScreen, { name: 'Onboarding', ...options })
}

it('lists six sources that are not connected', async () => {
  await renderOnboarding()

  expect(await screen.findAllByText('Not connected')).toHaveLength(6)
})

it.each(['Skip', 'Continue'])('opens the tabs on %s', async (buttonName) => {
  const { getCurrentRoute } = await renderOnboarding()

  await pressButton(buttonName)

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Tabs'))
})

it.each(['Skip', 'Continue'])('saves the typed name on %s', async (buttonName) => {
  const { server } = await renderOnboarding({ user: { displayName: '' } })
  fireEvent.changeText(await screen.findByLabelText('Your name'), ' Jo Park ')

  await pressButton(buttonName)

  await waitFor(() =>
    expect(server.getRecords('users')).toMatchObject([{ displayName: 'Jo Park' }]),
  )
})

it('continues to the picker while an import runs', async () => {
  const sourceConnections = [buildSourceConnection({ status: 'importing' })]
  const { getCurrentRoute } = await renderOnboarding({ records: { sourceConnections } })
  await screen.findByText(/^Importing/)

  await pressButton('Continue')

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('TierPicker'))
})

it('continues to the picker when the imported contacts have not been pulled yet', async () => {
  const { server, getCurrentRoute } = await renderOnboarding({ user: { displayName: 'Jo Park' } })
  await screen.findAllByText('Not connected')
  server.putRecords({ contacts: [buildContact()] })

  await pressButton('Continue')

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('TierPicker'))
})

it('preselects the quarterly tier', async () => {
  await renderOnboarding()

  expect(await screen.findByRole('radio', { name: 'Quarterly' })).toBeChecked()
})

it.each([
  ['LinkedIn export', { name: 'ImportFile', params: { origin: 'linkedin' } }],
  ['CRM spreadsheet', { name: 'ImportFile', params: { origin: 'crm' } }],
  ['Mail account', { name: 'ConnectAccount', params: { kind: 'mail' } }],
  ['Address book', { name: 'ConnectAccount', params: { kind: 'addressbook' } }],
  ['Phone contacts', { name: 'ImportPhone' }],
])('opens the wizard of %s', async (label, expectedRoute) => {
  const { getCurrentRoute } = await renderOnboarding()

  await pressButton(`Connect: ${label}`)

  await waitFor(() => expect(getCurrentRoute()).toMatchObject(expectedRoute))
})

it('updates a source from importing to done as the server reports it', async () => {
  const connection = buildSourceConnection({
    status: 'importing',
    processedCount: 18,
    totalCount: 42,
  })
  const { server, account } = await renderOnboarding({
    records: { sourceConnections: [connection] },
  })
  expect(await screen.findByText('Importing 18 of 42')).toBeOnTheScreen()

  server.putRecords({ sourceConnections: [{ ...connection, status: 'done', createdCount: 42 }] })
  await act(account.sync.synchronize)

  expect(await screen.findByText('Done · 42 added')).toBeOnTheScreen()
})

it('refers to the phone app where contacts are unavailable', async () => {
  const phoneContacts = createFakePhoneContactsService({ permission: 'unavailable' })

  await renderOnboarding({ services: { phoneContacts } })

  expect(await screen.findByText('Connect these in Warmlist on your phone')).toBeOnTheScreen()
})

it('opens the phone contacts wizard before the system asks for permission', async () => {
  const phoneContacts = createFakePhoneContactsService()
  const { getCurrentRoute } = await renderOnboarding({ services: { phoneContacts } })

  await pressButton('Connect: Phone contacts')

  expect(getCurrentRoute()?.name).toBe('ImportPhone')
  expect(phoneContacts.permission).toBe('undetermined')
})

describe('phone contacts refused', () => {
  async function refusePermission() {
    const phoneContacts = createFakePhoneContactsService({ permission: 'denied' })
    const device = await renderOnboarding({
      services: { phoneContacts },
      records: { sourceConnections: [buildSourceConnection({ createdCount: 42 })] },
    })
    await screen.findByText('Permission needed')
    return { ...device, phoneContacts }
  }

  it('shows "Permission needed" with a link to the system settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue()
    await refusePermission()

    await pressButton('Settings: Phone contacts')

    expect(openSettings).toHaveBeenCalledTimes(1)
  })

  it('leaves the status of the other sources unchanged', async () => {
    await refusePermission()

    expect(screen.getByText('Done · 42 added')).toBeOnTheScreen()
    expect(screen.getAllByText('Not connected')).toHaveLength(4)
  })

  it('still connects another source', async () => {
    const { getCurrentRoute } = await refusePermission()

    await pressButton('Connect: CRM spreadsheet')

    expect(getCurrentRoute()?.name).toBe('ImportFile')
  })

  it('offers Connect again after the permission is granted in the system settings', async () => {
    const addEventListener = jest.spyOn(AppState, 'addEventListener')
    const { phoneContacts } = await refusePermission()

    phoneContacts.permission = 'granted'
    await act(async () => addEventListener.mock.calls.forEach(([, listener]) => listener('active')))

    expect(await screen.findByRole('button', { name: 'Connect: Phone contacts' })).toBeOnTheScreen()
  })
})
