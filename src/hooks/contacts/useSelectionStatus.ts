import { keepPreviousData } from '@tanstack/react-query'
import { useEffect } from 'react'

import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import type { ContactCriteria } from '@/services/contacts/listContacts'
import {
  buildSelectionStatusQuery,
  type SelectionStatus,
} from '@/services/contacts/selectionStatus'

/** Compares a selection with the stored contacts, and drops the deleted ones through `onChange`. */
export function useSelectionStatus(
  selectedIds: ReadonlySet<string>,
  criteria: ContactCriteria,
  onChange: (ids: ReadonlySet<string> | null) => void,
): Omit<SelectionStatus, 'missingIds'> {
  const status = useLocalQuery(buildSelectionStatusQuery([...selectedIds], criteria), {
    placeholderData: keepPreviousData,
    gcTime: 0,
  }).data

  useEffect(() => {
    const missingIds = new Set(status?.missingIds)
    const storedIds = [...selectedIds].filter((id) => !missingIds.has(id))
    if (storedIds.length === selectedIds.size) return
    onChange(storedIds.length > 0 ? new Set(storedIds) : null)
  }, [status, selectedIds, onChange])

  return status ?? { hiddenCount: 0, isAllArchived: criteria.isArchived === true }
}
