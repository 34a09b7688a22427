import { create as createAxios, type AxiosAdapter, type AxiosInstance } from 'axios'

import { WarmlistApi } from '@/types/generated'
import { createClient } from '@/types/generated/client'

import { ApiError, toApiError } from './ApiError'

export const REQUEST_TIMEOUT_MS = 15_000

export type ApiClientOptions = {
  apiBaseUrl: string
  /** Replaces the network transport; axios chooses the platform's own by default. */
  httpAdapter?: AxiosAdapter
  token?: string
  /** Observes every failed call before its caller does. */
  onError?: (error: ApiError) => void
}

export type ApiClient = {
  /** One typed method per route, generated from server/openapi.json. */
  api: WarmlistApi
  /** The underlying axios instance, for multipart and binary transfers. */
  http: AxiosInstance
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { apiBaseUrl, httpAdapter, token, onError } = options
  const http = createAxios({
    baseURL: apiBaseUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  })
  http.interceptors.response.use(undefined, (cause: unknown) => {
    const error = toApiError(cause)
    if (error instanceof ApiError) onError?.(error)
    throw error
  })
  const client = createClient({ axios: http, baseURL: apiBaseUrl, throwOnError: true })
  return { api: new WarmlistApi({ client }), http }
}
