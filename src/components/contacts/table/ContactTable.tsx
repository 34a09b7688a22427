import { type FocusEvent, type RefObject, useEffect, useMemo, useRef, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import type { ContactsViewProps } from '@/components/contacts/list/contactsViewProps'
import type { ContactRows } from '@/hooks/contacts/useContactRows'
import { useTags } from '@/hooks/contacts/useTags'
import { useStableCallback } from '@/hooks/shared/useStableCallback'
import { useTimezone, useToday } from '@/hooks/shared/useToday'
import type { SortKey } from '@/services/contacts/contactOrder'
import { pickWebProps } from '@/utils/webProps'

import { fitColumns, getCellId } from './columns'
import { TableHeaderRow } from './TableHeaderRow'
import { type RowContext, TableRow } from './TableRow'
import { TagsEditor } from './TagsEditor'
import { TierEditor } from './TierEditor'
import { focusGrid } from './useTableFocus'
import { type CellPressHandler, useTableNavigation } from './useTableNavigation'
import type { TableViewport } from './useTableViewport'

type ContactTableProps = ContactsViewProps & {
  width: number
  rows: ContactRows
  viewport: TableViewport
  scrollRef: RefObject<ScrollView | null>
  /** The row that Enter in the search field opens. */
  searchRowIndex: number | undefined
}

/** Rows that are rendered above the visible ones. `visibleRowCount` includes some below. */
const OVERSCAN_ROW_COUNT = 5
const MIN_WIDTH_FOR_TWO_PILLS = 1300

function useColumns(width: number, sortKey: SortKey) {
  return useMemo(() => fitColumns(width, sortKey), [width, sortKey])
}

/**
 * A WAI-ARIA grid. The focus stays on the grid, which names its active cell, because a row leaves
 * the page when it scrolls out of view.
 */
export function ContactTable({ width, scrollRef, searchRowIndex, ...props }: ContactTableProps) {
  const { state, selection, rows, viewport, openContactId } = props
  const { criteria } = state
  const { rowHeight, firstRowIndex, visibleRowCount, scrollToTop } = viewport
  const rowCount = rows.rowCount ?? 0
  const columns = useColumns(width, criteria.sortKey)
  const navigation = useTableNavigation({ ...props, columns })
  const { activeCell, editedCell } = navigation
  const [hasFocus, setHasFocus] = useState(false)
  const activeCellRef = useRef<View>(null)
  const tags = useTags().data
  const today = useToday()
  const timezone = useTimezone()
  const maxPillCount = width >= MIN_WIDTH_FOR_TWO_PILLS ? 2 : 1
  const toggleAll = useStableCallback(navigation.toggleAll)
  const onPressCell: CellPressHandler = useStableCallback((cell, event) => {
    focusGrid(scrollRef)
    navigation.pressCell(cell, event)
  })
  const context: RowContext = useMemo(
    () => ({
      columns,
      rowHeight,
      tags: tags ?? [],
      maxPillCount,
      today,
      timezone,
      activeCellRef,
      onPressCell,
    }),
    [columns, rowHeight, tags, maxPillCount, today, timezone, onPressCell],
  )

  // An empty state replaces the table, whose next scroll view starts at the top.
  useEffect(() => scrollToTop, [scrollToTop])

  useEffect(() => {
    if (editedCell) return () => focusGrid(scrollRef)
  }, [editedCell, scrollRef])

  const startIndex = Math.max(0, firstRowIndex - OVERSCAN_ROW_COUNT)
  const renderedRows = Array.from(
    { length: firstRowIndex + visibleRowCount - startIndex },
    (_, index) => startIndex + index,
  ).flatMap((rowIndex) => {
    const contact = rows.getContact(rowIndex)
    if (!contact) return []
    return { rowIndex, contact, isSelected: selection.selectedIds?.has(contact.id) ?? false }
  })
  const selectedCount = selection.selectedIds?.size ?? 0
  const isAllSelected = selectedCount >= rowCount && renderedRows.every((row) => row.isSelected)
  const isActiveCellRendered = renderedRows.some((row) => row.rowIndex === activeCell.rowIndex)
  const searchCell = { rowIndex: searchRowIndex, columnKey: 'name' } as const
  const highlightedCell = hasFocus || editedCell ? activeCell : searchCell
  const Editor = editedCell?.columnKey === 'tier' ? TierEditor : TagsEditor

  return (
    <>
      <ScrollView
        ref={scrollRef}
        role="grid"
        aria-label="Contacts"
        stickyHeaderIndices={[0]}
        scrollEventThrottle={16}
        keyboardShouldPersistTaps="handled"
        style={styles.grid}
        {...viewport.scrollProps}
        {...pickWebProps({
          tabIndex: 0,
          'aria-multiselectable': true,
          'aria-rowcount': rowCount + 1,
          'aria-activedescendant': isActiveCellRendered
            ? getCellId(activeCell.rowIndex, activeCell.columnKey)
            : undefined,
          onKeyDown: navigation.handleKeyDown,
          onFocus: (event: FocusEvent) => setHasFocus(event.target === event.currentTarget),
          onBlur: () => setHasFocus(false),
        })}
      >
        <TableHeaderRow
          columns={columns}
          height={rowHeight}
          sortKey={criteria.sortKey}
          isDescending={criteria.isDescending}
          isAllSelected={selectedCount > 0 && (isAllSelected || 'mixed')}
          onToggleAll={toggleAll}
          onSort={state.updateCriteria}
        />
        <View role="rowgroup" style={{ height: rowCount * rowHeight }}>
          {renderedRows.map((row) => (
            // By index, so that a sort or a search updates the rows instead of mounting new ones.
            <TableRow
              key={row.rowIndex}
              {...row}
              context={context}
              isOpen={row.contact.id === openContactId}
              activeColumnKey={
                row.rowIndex === highlightedCell.rowIndex ? highlightedCell.columnKey : undefined
              }
            />
          ))}
        </View>
      </ScrollView>
      {editedCell && (
        <Editor
          contact={editedCell.contact}
          anchorRef={activeCellRef}
          onClose={navigation.closeEditor}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  // The active cell shows the focus instead of the browser's ring.
  grid: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
})
