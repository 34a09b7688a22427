import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios'

export const FAKE_API_URL = 'https://api.warmlist.test'

export type FakeRequest = {
  method: string
  path: string
  query: Record<string, string>
  /** Parsed JSON, or the fields of a multipart form, where a file is its blob key. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  body: any
  token: string | undefined
}

/** Returns the response body, or an HttpResponse for another status. */
export type RouteHandler = (request: FakeRequest) => unknown

export class HttpResponse {
  constructor(
    readonly status: number,
    readonly body?: unknown,
  ) {}
}

export function buildErrorResponse(status: number, code: string, details = {}): HttpResponse {
  return new HttpResponse(status, { code, message: code, details })
}

export type FakeHttp = {
  httpAdapter: AxiosAdapter
  /** While false, every request fails without a response. */
  isReachable: boolean
  /** Sets the handler of a route such as `GET /imports/{id}`; the latest one wins. */
  on: (route: string, handler: RouteHandler) => void
  getRequests: (route: string) => FakeRequest[]
}

function matchesRoute(route: string, request: FakeRequest): boolean {
  const pattern = new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`)
  return pattern.test(`${request.method} ${request.path}`)
}

function parseBody(data: unknown): unknown {
  if (data instanceof FormData) return Object.fromEntries(data.entries())
  return typeof data === 'string' ? JSON.parse(data) : data
}

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const url = new URL(config.url ?? '', FAKE_API_URL)
  return {
    method: (config.method ?? '').toUpperCase(),
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    body: parseBody(config.data),
    token: config.headers.Authorization?.toString().replace('Bearer ', ''),
  }
}

export function createFakeHttp(): FakeHttp {
  const routes: { route: string; handler: RouteHandler }[] = []
  const requests: FakeRequest[] = []

  const fakeHttp: FakeHttp = {
    isReachable: true,
    on: (route, handler) => void routes.unshift({ route, handler }),
    getRequests: (route) => requests.filter((request) => matchesRoute(route, request)),
    async httpAdapter(config) {
      if (!fakeHttp.isReachable) throw new AxiosError('Network Error', 'ERR_NETWORK', config)
      const request = parseRequest(config)
      requests.push(request)
      const match = routes.find(({ route }) => matchesRoute(route, request))
      const result = match ? await match.handler(request) : buildErrorResponse(404, 'not_found')
      const { status, body } =
        result instanceof HttpResponse ? result : new HttpResponse(200, result)
      const response = { status, statusText: '', data: body, headers: {}, config }
      if (status < 400) return response
      throw new AxiosError(`status ${status}`, 'ERR_BAD_RESPONSE', config, null, response)
    },
  }
  return fakeHttp
}
