import { keepPreviousData } from '@tanstack/react-query'

import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import {
  buildContactCountQuery,
  buildContactPageQuery,
  type ContactCriteria,
  type ContactSummary,
} from '@/services/contacts/listContacts'

/** A page starts at a multiple of this, and extends at least this far past the visible rows. */
const PAGE_STEP = 10

export type ContactRows = {
  /** The number of matching contacts. Undefined while the first page loads. */
  rowCount: number | undefined
  /** Undefined for a row that is not read yet. */
  getContact: (rowIndex: number) => ContactSummary | undefined
  /** True while the rows still belong to earlier criteria or another scroll position. */
  isStale: boolean
  error: Error | null
  reload: () => void
}

/** Reads the matching contacts around the visible rows only, however far the table is scrolled. */
export function useContactRows(
  criteria: ContactCriteria,
  firstRowIndex: number,
  visibleRowCount: number,
): ContactRows {
  const offset = Math.max(0, (Math.floor(firstRowIndex / PAGE_STEP) - 1) * PAGE_STEP)
  const limit = visibleRowCount + 3 * PAGE_STEP
  const options = { placeholderData: keepPreviousData, gcTime: 0 }
  const pageQuery = useLocalQuery(buildContactPageQuery(criteria, limit, offset), options)
  const page = pageQuery.data
  // A count scans every contact, so it waits for the rows, and a last page makes it unnecessary.
  const matchCount = useLocalQuery(buildContactCountQuery(criteria), {
    ...options,
    enabled: page?.isLast === false && !pageQuery.isPlaceholderData,
  }).data

  function countRows(): number | undefined {
    if (!page) return undefined
    const endIndex = page.offset + page.contacts.length
    if (page.isLast) return endIndex
    return page.contacts.length > 0 ? Math.max(matchCount ?? 0, endIndex) : matchCount
  }

  return {
    rowCount: countRows(),
    getContact: (rowIndex) => page?.contacts[rowIndex - page.offset],
    isStale: pageQuery.isPlaceholderData,
    error: pageQuery.error,
    reload: () => void pageQuery.refetch(),
  }
}
