import { type KeyboardEvent, useState } from 'react'
import type { GestureResponderEvent } from 'react-native'

import type { ContactsViewProps } from '@/components/contacts/list/contactsViewProps'
import type { ContactRows } from '@/hooks/contacts/useContactRows'
import { useRangeSelection } from '@/hooks/contacts/useRangeSelection'
import { useSelectAllContacts } from '@/hooks/contacts/useSelectAllContacts'
import { useKeyedState } from '@/hooks/shared/useKeyedState'
import type { ContactSummary } from '@/services/contacts/listContacts'

import type { Column } from './columns'
import { type CellPosition, findNextCell } from './tableKeys'
import type { TableViewport } from './useTableViewport'

export type CellPressHandler = (cell: CellPosition, event?: GestureResponderEvent) => void

/** Holds the contact, because an edit can move its row or filter it out. */
export type EditedCell = { columnKey: 'tier' | 'tags'; contact: ContactSummary }

type TableNavigationOptions = ContactsViewProps & {
  columns: readonly Column[]
  rows: ContactRows
  viewport: TableViewport
}

type ModifierKeys = Partial<Pick<KeyboardEvent, 'shiftKey' | 'ctrlKey' | 'metaKey'>>

const FIRST_CELL: CellPosition = { rowIndex: 0, columnKey: 'name' }

/** What clicks and keys do in the table. */
export function useTableNavigation(options: TableNavigationOptions) {
  const { state, selection, columns, rows, viewport } = options
  const rowCount = rows.rowCount ?? 0
  const [chosenCell, setChosenCell] = useKeyedState(JSON.stringify(state.criteria), FIRST_CELL)
  const [editedCell, setEditedCell] = useState<EditedCell | null>(null)
  const { extendRange, endRange } = useRangeSelection(state.criteria, selection)
  const selectAll = useSelectAllContacts(state.criteria, selection.setSelectedIds)
  const hasSelection = Boolean(selection.selectedIds?.size)
  // The chosen row can be deleted, and the side panel can hide the chosen column.
  const activeCell: CellPosition = {
    rowIndex: Math.min(chosenCell.rowIndex, rowCount - 1),
    columnKey: columns.find(({ key }) => key === chosenCell.columnKey)?.key ?? 'name',
  }

  function activateCell({ rowIndex, columnKey }: CellPosition) {
    const contact = rows.getContact(rowIndex)
    endRange()
    if (!contact) return
    if (columnKey === 'selection') selection.toggleContact(contact.id)
    else if (columnKey === 'tier' || columnKey === 'tags') setEditedCell({ columnKey, contact })
    else options.onOpenContact(contact.id)
  }

  function pressCell(cell: CellPosition, event?: GestureResponderEvent) {
    const { shiftKey, ctrlKey, metaKey } = (event?.nativeEvent ?? {}) as ModifierKeys
    // Before any click or key, a range has no earlier row to start from.
    const startIndex = chosenCell === FIRST_CELL ? cell.rowIndex : activeCell.rowIndex
    setChosenCell(cell)
    if (shiftKey) extendRange(startIndex, cell.rowIndex)
    else activateCell(ctrlKey || metaKey ? { ...cell, columnKey: 'selection' } : cell)
  }

  function moveToCell(cell: CellPosition, isExtending: boolean) {
    setChosenCell(cell)
    viewport.revealRow(cell.rowIndex)
    if (cell.rowIndex === activeCell.rowIndex) return
    if (isExtending) extendRange(activeCell.rowIndex, cell.rowIndex)
    else endRange()
  }

  function setAllSelected(isSelected: boolean) {
    endRange()
    if (isSelected) selectAll()
    else selection.setSelectedIds(null)
  }

  /** Returns false for a key that the table leaves to the browser. */
  function handleKey({ key, shiftKey, ctrlKey, metaKey, altKey }: KeyboardEvent): boolean {
    if (altKey) return false
    const size = { columns, rowCount, pageRowCount: viewport.countPageRows() }
    const nextCell = findNextCell(key, activeCell, size)
    if (nextCell) moveToCell(nextCell, shiftKey)
    else if (key.toLowerCase() === 'a' && (ctrlKey || metaKey)) setAllSelected(true)
    else if (key === 'Escape' && hasSelection) setAllSelected(false)
    else if (key === 'Enter' || key === ' ') {
      moveToCell(activeCell, false)
      activateCell(key === ' ' ? { ...activeCell, columnKey: 'selection' } : activeCell)
    } else return false
    return true
  }

  return {
    activeCell,
    editedCell,
    closeEditor: () => setEditedCell(null),
    pressCell,
    toggleAll: () => setAllSelected(!hasSelection),
    handleKeyDown(event: KeyboardEvent) {
      // The header's buttons handle their own keys.
      if (event.target === event.currentTarget && handleKey(event)) event.preventDefault()
    },
  }
}
