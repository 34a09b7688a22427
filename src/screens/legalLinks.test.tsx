import { pressButton } from '@test/pressButton'
import { renderScreen } from '@test/render'
import { setUpBillingRoutes } from '@test/setUpBillingRoutes'
import { waitFor } from '@testing-library/react-native'

import { PaywallScreen } from './PaywallScreen'
import { SettingsScreen } from './SettingsScreen'
import { SignInScreen } from './SignInScreen'

beforeAll(() => {
  Object.assign(process.env, {
    EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
    EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
  })
})

const OPTIONS = { user: { plan: 'free' }, setUpServer: setUpBillingRoutes } as const

describe.each([
  ['Sign-in', () => renderScreen(() => <SignInScreen />, OPTIONS)],
  ['Settings', () => renderScreen(SettingsScreen, OPTIONS)],
  ['the paywall', () => renderScreen(PaywallScreen, OPTIONS)],
])('%s', (_name, renderPage) => {
  it.each([
    ['Privacy policy', 'https://example.com/privacy'],
    ['Terms of use', 'https://example.com/terms'],
  ])('opens the %s', async (label, expectedUrl) => {
    const { services } = await renderPage()

    await pressButton(label)

    await waitFor(() => expect(services.openWebPage).toHaveBeenCalledWith(expectedUrl))
  })
})
