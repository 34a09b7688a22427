import { buildErrorResponse } from '@test/fakes/fakeHttp'
import { renderSignedOutApp } from '@test/renderApp'
import { buildShortlistRecords, serveShortlist } from '@test/today/renderToday'
import { fireEvent, screen } from '@testing-library/react-native'

async function submitEmail(email: string) {
  fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }))
  fireEvent.changeText(screen.getByLabelText('Email'), email)
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }))
}

async function signIn(code = '123456') {
  await submitEmail('sam@example.com')
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code)
}

it('opens Today for an account that has contacts', async () => {
  await renderSignedOutApp({ records: buildShortlistRecords([{}]), setUpServer: serveShortlist })

  await signIn()

  expect(await screen.findByText('1 person to go')).toBeOnTheScreen()
})

it('opens Onboarding for an account without contacts', async () => {
  await renderSignedOutApp()

  await signIn()

  expect(await screen.findByText("Let's build your first list")).toBeOnTheScreen()
})

it("sends a pasted code's digits with the device's time zone and phone region", async () => {
  const { server } = await renderSignedOutApp({
    records: buildShortlistRecords([{}]),
    setUpServer: serveShortlist,
  })

  await signIn('123 456')

  await screen.findByText('1 person to go')
  expect(server.getRequests('POST /auth/session').map(({ body }) => body)).toEqual([
    { email: 'sam@example.com', code: '123456', timezone: 'Europe/London', phoneRegion: 'GB' },
  ])
})

it('rejects a malformed email address without a request', async () => {
  const { server } = await renderSignedOutApp()

  await submitEmail('sam@example')

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter an email address, like jo@example.com',
  )
  expect(server.getRequests('POST /auth/codes')).toEqual([])
})

it('keeps the address and shows the cause when the server is unreachable', async () => {
  const { server } = await renderSignedOutApp()
  server.isReachable = false

  await submitEmail('sam@example.com')

  expect(await screen.findByRole('alert')).toHaveTextContent(/connection/)
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example.com')
})

it('shows a wrong code beside the field', async () => {
  await renderSignedOutApp({
    setUpServer: (server) =>
      server.on('POST /auth/session', () => buildErrorResponse(401, 'code_invalid')),
  })

  await signIn()

  expect(await screen.findByRole('alert')).toHaveTextContent(
    "That code isn't right. Check it and try again.",
  )
})

it('requests another code for the same address', async () => {
  const { server } = await renderSignedOutApp()
  await submitEmail(' sam@example.com ')

  fireEvent.press(await screen.findByRole('button', { name: 'Send a new code' }))

  await screen.findByText('A new code is on its way.')
  expect(server.getRequests('POST /auth/codes').map(({ body }) => body.email)).toEqual([
    'sam@example.com',
    'sam@example.com',
  ])
})

it("suggests another network when this network's limit is reached", async () => {
  const { server } = await renderSignedOutApp()
  server.on('POST /auth/codes', () => buildErrorResponse(429, 'rate_limited'))

  await submitEmail('sam@example.com')

  expect(await screen.findByText(/Try another, such as mobile data/)).toBeOnTheScreen()
})

describe('with a backup code', () => {
  const buildMailLimitResponse = () =>
    buildErrorResponse(429, 'rate_limited', { retryAfterSeconds: 1500, hasBackupCode: true })

  async function enterBackupCode(code: string) {
    await submitEmail('sam@example.com')
    fireEvent.press(await screen.findByRole('button', { name: 'Use a backup code' }))
    fireEvent.changeText(screen.getByLabelText('Backup code'), code)
  }

  it('signs in with a pasted code', async () => {
    const { server } = await renderSignedOutApp()

    await enterBackupCode(' 7k2m 9xqd-4hrtb6wn ')

    await screen.findByText("Let's build your first list")
    expect(server.getRequests('POST /auth/session').map(({ body }) => body.code)).toEqual([
      '7K2M-9XQD-4HRT-B6WN',
    ])
  })

  it('asks for the rest of an incomplete code', async () => {
    await renderSignedOutApp()
    await enterBackupCode('7K2M')

    fireEvent.press(screen.getByRole('button', { name: 'Continue' }))

    expect(screen.getByRole('alert')).toHaveTextContent('Enter all 16 letters and digits')
  })

  it('asks for it when the email holds no 6-digit code', async () => {
    await renderSignedOutApp({
      setUpServer: (server) =>
        server.on('POST /auth/codes', () => ({ isBackupCodeRequired: true })),
    })

    await submitEmail('sam@example.com')

    expect(await screen.findByText(/6-digit codes are paused/)).toBeOnTheScreen()
  })

  it('asks for it when the server refuses 6-digit codes', async () => {
    await renderSignedOutApp({
      setUpServer: (server) =>
        server.on('POST /auth/session', () => buildErrorResponse(401, 'backup_code_required')),
    })

    await signIn()

    expect(await screen.findByLabelText('Backup code')).toHaveDisplayValue('')
  })

  it('points to the earlier emails when no more are sent', async () => {
    await renderSignedOutApp({
      setUpServer: (server) => server.on('POST /auth/codes', buildMailLimitResponse),
    })

    await submitEmail('sam@example.com')

    expect(await screen.findByText(/already sent sam@example.com several/)).toBeOnTheScreen()
  })

  it('says when another email can be sent', async () => {
    await renderSignedOutApp({
      setUpServer: (server) => server.on('POST /auth/codes', buildMailLimitResponse),
    })
    await submitEmail('sam@example.com')

    fireEvent.press(await screen.findByRole('button', { name: 'Send a new code' }))

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'We can send another email in 25 min.',
    )
  })
})
