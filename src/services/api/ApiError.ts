import { isAxiosError } from 'axios'
import { z } from 'zod'

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).nullish(),
})

export type ErrorBody = z.infer<typeof errorBodySchema>

/** The code of a 401 for any token of a deleted account. */
export const ACCOUNT_DELETED_ERROR_CODE = 'account_deleted'

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429]

/** A failed API call. `status` is null when no response arrived. */
export class ApiError extends Error {
  readonly status: number | null
  readonly code: string
  readonly details: Record<string, unknown>

  constructor(status: number | null, body: ErrorBody) {
    super(body.message)
    this.name = 'ApiError'
    this.status = status
    this.code = body.code
    this.details = body.details ?? {}
  }

  /** The server is unreachable, too slow or failing. */
  get isUnavailable(): boolean {
    return this.status === null || this.status >= 500
  }

  /** The server refused the request itself, so repeating it gives the same result. */
  get isRefusal(): boolean {
    if (this.status === null || this.status >= 500) return false
    return !RETRYABLE_CLIENT_STATUSES.includes(this.status)
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, details: this.details }
  }
}

/** Converts an axios failure to an ApiError and returns any other error unchanged. */
export function toApiError(error: unknown): unknown {
  if (!isAxiosError(error)) return error
  if (!error.response) {
    const code = error.code === 'ERR_CANCELED' ? 'request_cancelled' : 'network_unreachable'
    return new ApiError(null, { code, message: error.message })
  }
  const { status, data } = error.response
  const parsedBody = errorBodySchema.safeParse(data)
  const fallbackBody = { code: `http_${status}`, message: error.message }
  return new ApiError(status, parsedBody.success ? parsedBody.data : fallbackBody)
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code
}
