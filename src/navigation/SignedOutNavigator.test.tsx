import { buildContact } from '@test/builders'
import { pressButton } from '@test/pressButton'
import { renderSignedOutApp } from '@test/renderApp'
import { serveShortlist } from '@test/today/renderToday'
import { act, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

const CONTACT_URL = 'warmlist://contacts/contact-1'
const records = { contacts: [buildContact({ id: 'contact-1', name: 'Maya Chen' })] }

async function renderSignIn(options: Parameters<typeof renderSignedOutApp>[0] = { records }) {
  const { session } = await renderSignedOutApp({ ...options, setUpServer: serveShortlist })
  await screen.findByRole('button', { name: 'Sign in' })
  return { session, signIn: () => act(() => session.signInWithToken('test-token')) }
}

afterEach(() => jest.mocked(Linking.getInitialURL).mockReset())

it('opens the link that launched the app after sign-in', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(CONTACT_URL)
  const { signIn } = await renderSignIn()

  await signIn()

  expect(await screen.findByRole('heading', { name: 'Maya Chen' })).toBeOnTheScreen()
})

it('opens a link that arrives on the sign-in screen after sign-in', async () => {
  const { signIn } = await renderSignIn()
  const [, reportUrl] = jest.mocked(Linking.addEventListener).mock.lastCall ?? []
  await act(async () => reportUrl?.({ url: CONTACT_URL }))

  await signIn()

  expect(await screen.findByRole('heading', { name: 'Maya Chen' })).toBeOnTheScreen()
})

it('does not open the link again after a sign-out', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(CONTACT_URL)
  const { session, signIn } = await renderSignIn()
  await signIn()
  await act(() => session.signOut())

  await signIn()

  expect(await screen.findByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen()
})

describe('an account without contacts', () => {
  it('opens the link, and returns from it to Onboarding', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue('warmlist://settings')
    const { signIn } = await renderSignIn({})
    await signIn()
    await screen.findByRole('heading', { name: 'Settings' })

    await pressButton('Back')

    expect(await screen.findByRole('button', { name: /^Skip/ })).toBeOnTheScreen()
  })

  it('starts on Onboarding despite a link to a tab', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue('warmlist://today')
    const { signIn } = await renderSignIn({})

    await signIn()

    expect(await screen.findByRole('button', { name: /^Skip/ })).toBeOnTheScreen()
  })
})
