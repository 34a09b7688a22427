import { ApiError } from '@/services/api/ApiError'

/** Why the server asks for a backup code instead of the 6-digit one. */
export type BackupCodeReason = 'guessingBlocked' | 'mailLimited'

export function getBackupCodeReason(error: unknown): BackupCodeReason | undefined {
  if (!(error instanceof ApiError)) return undefined
  if (error.code === 'backup_code_required') return 'guessingBlocked'
  return error.details.hasBackupCode === true ? 'mailLimited' : undefined
}

/** Returns undefined unless `error` is a rate limit. */
export function getRetryDelayMinutes(error: unknown): number | undefined {
  const seconds = error instanceof ApiError ? error.details.retryAfterSeconds : undefined
  return typeof seconds === 'number' ? Math.ceil(seconds / 60) : undefined
}
