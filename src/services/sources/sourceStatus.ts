import { ACCOUNT_GUIDES } from '@/constants/accountProviders'
import type { ColorName } from '@/constants/theme'
import type { AccountKind, SourceConnection } from '@/types/sources'
import { formatNumber } from '@/utils/text'

/** Repeating the request cannot fix these; the user must change the account's details. */
const ACCOUNT_DETAIL_ERROR_CODES = [
  'authentication_failed',
  'calendar_address_refused',
  'calendar_not_found',
  'credentials_unreadable',
  'host_not_allowed',
  'no_attendees_found',
  'no_events_found',
  'not_a_calendar',
  'unsafe_redirect',
]

export function needsNewAccountDetails(errorCode: string | null): boolean {
  return errorCode !== null && ACCOUNT_DETAIL_ERROR_CODES.includes(errorCode)
}

export function isAccountKind(kind: string): kind is AccountKind {
  return Object.keys(ACCOUNT_GUIDES).includes(kind)
}

/** Returns the kind of a connection that has a stored account, and null for any other. */
export function getAccountKind(connection: SourceConnection | undefined): AccountKind | null {
  if (!connection?.accountLabel) return null
  return isAccountKind(connection.kind) ? connection.kind : null
}

type ImportCounts = Pick<SourceConnection, 'processedCount' | 'totalCount'>

export function getImportProgress({ processedCount, totalCount }: ImportCounts): number {
  return totalCount ? processedCount / totalCount : 0
}

export function formatImportProgress({ processedCount, totalCount }: ImportCounts): string {
  if (!totalCount) return 'Importing…'
  return `Importing ${formatNumber(processedCount)} of ${formatNumber(totalCount)}`
}

export function describeSourceStatus(connection: SourceConnection | undefined): {
  text: string
  color: ColorName
} {
  switch (connection?.status) {
    case undefined:
      return { text: 'Not connected', color: 'textSecondary' }
    case 'importing':
      return { text: formatImportProgress(connection), color: 'textSecondary' }
    case 'failed':
      return { text: 'Failed', color: 'error' }
    case 'connected':
      return { text: 'Connected', color: 'success' }
    case 'done': {
      const { createdCount } = connection
      const detail = createdCount > 0 ? `${formatNumber(createdCount)} added` : 'up to date'
      return { text: `Done · ${detail}`, color: 'success' }
    }
  }
}
