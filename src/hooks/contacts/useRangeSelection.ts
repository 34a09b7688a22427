import { useRef } from 'react'

import { useAccount } from '@/hooks/session/useAccount'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { type ContactCriteria, listContacts } from '@/services/contacts/listContacts'

import type { ContactSelection } from './useContactSelection'

/** Where a range starts, and what was selected before it. */
type Anchor = { criteriaKey: string; rowIndex: number; baseIds: ReadonlySet<string> | null }

type RangeSelection = {
  /** Selects the rows up to `toIndex`. While a range is open, its start replaces `fromIndex`. */
  extendRange: (fromIndex: number, toIndex: number) => void
  endRange: () => void
}

export function useRangeSelection(
  criteria: ContactCriteria,
  { selectedIds, setSelectedIds }: ContactSelection,
): RangeSelection {
  const { database } = useAccount()
  const { showError } = useSnackbar()
  const anchorRef = useRef<Anchor>(null)

  function extendRange(fromIndex: number, toIndex: number) {
    const criteriaKey = JSON.stringify(criteria)
    if (anchorRef.current?.criteriaKey !== criteriaKey) {
      anchorRef.current = { criteriaKey, rowIndex: fromIndex, baseIds: selectedIds }
    }
    // A bulk action has cleared the selection.
    if (selectedIds === null) anchorRef.current.baseIds = null
    const { rowIndex, baseIds } = anchorRef.current
    const rowCount = Math.abs(toIndex - rowIndex) + 1
    // From the database, because the range can include rows that were never on screen.
    listContacts(database, criteria, rowCount, Math.min(rowIndex, toIndex)).then(
      (contacts) => setSelectedIds(new Set([...(baseIds ?? []), ...contacts.map(({ id }) => id)])),
      showError,
    )
  }

  function endRange() {
    anchorRef.current = null
  }

  return { extendRange, endRange }
}
