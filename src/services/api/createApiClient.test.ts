import { createTestDevice } from '@test/createTestDevice'
import {
  buildErrorResponse,
  createFakeHttp,
  FAKE_API_URL,
  HttpResponse,
} from '@test/fakes/fakeHttp'

import { ApiError } from './ApiError'
import { createApiClient } from './createApiClient'

function getAccountWith(response: HttpResponse) {
  const { on, httpAdapter } = createFakeHttp()
  on('GET /account', () => response)
  return createApiClient({ apiBaseUrl: FAKE_API_URL, httpAdapter }).api.getAccount()
}

it('gives a request a 15 s timeout', async () => {
  const body = { id: 'user-1', email: 'sam@example.com', contactCount: 0 }

  const response = await getAccountWith(new HttpResponse(200, body))

  expect(response.config.timeout).toBe(15_000)
})

it("throws the server's code and details", async () => {
  const response = buildErrorResponse(422, 'too_many_rows', { limit: 50_000 })

  await expect(getAccountWith(response)).rejects.toMatchObject({
    status: 422,
    code: 'too_many_rows',
    details: { limit: 50_000 },
  })
})

it("derives a code from the status of a proxy's error page", async () => {
  const response = new HttpResponse(502, '<html>Bad Gateway</html>')

  await expect(getAccountWith(response)).rejects.toMatchObject({ code: 'http_502' })
})

it('reports the limit of a 402 response', async () => {
  const { account, server } = await createTestDevice()
  server.on('GET /account', () =>
    buildErrorResponse(402, 'plan_limit_reached', { limit: 'drafts' }),
  )
  const listener = jest.fn()
  account.subscribeToPlanLimits(listener)

  await expect(account.api.getAccount()).rejects.toMatchObject({ status: 402 })

  expect(listener.mock.calls).toEqual([['drafts']])
})

it.each([
  [404, true],
  [402, true],
  [401, false],
  [429, false],
  [503, false],
  [null, false],
])('treats status %s as a refusal: %s', (status, expected) => {
  expect(new ApiError(status, { code: 'code', message: 'message' }).isRefusal).toBe(expected)
})
