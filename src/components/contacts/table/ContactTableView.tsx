import { useRef } from 'react'
import { type ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { ContactsViewProps } from '@/components/contacts/list/contactsViewProps'
import { NoMatchesState } from '@/components/contacts/list/NoMatchesState'
import { SelectionBar } from '@/components/contacts/list/SelectionBar'
import { ShortcutHints } from '@/components/shared/content/ShortcutHints'
import { ErrorState } from '@/components/shared/feedback/ErrorState'
import { layout, radii, spacing } from '@/constants/theme'
import { useContactRows } from '@/hooks/contacts/useContactRows'
import { useSearchSelection } from '@/hooks/shared/useSearchSelection'
import { useTheme } from '@/hooks/shared/useTheme'
import { pickWebProps } from '@/utils/webProps'

import { ContactSidePanel, SIDE_PANEL_WIDTH } from './ContactSidePanel'
import { ContactTable } from './ContactTable'
import { TableSkeleton } from './TableSkeleton'
import { TableToolbar } from './TableToolbar'
import { useTableFocus } from './useTableFocus'
import { useTableViewport } from './useTableViewport'

const GUTTER = spacing.lg
const PANEL_GAP = spacing.md
/** The arrow keys in the search field reach this many rows, which are on screen without scrolling. */
const PICKABLE_ROW_COUNT = 10

const KEY_HINTS = (
  <ShortcutHints
    hints={[
      { keys: 'Arrows', label: 'Move' },
      { keys: 'Enter', label: 'Open or edit' },
      { keys: 'Space', label: 'Select' },
      { keys: 'Shift', label: 'Select a range' },
      { keys: 'Esc', label: 'Close' },
      { keys: 'Z', label: 'Undo' },
    ]}
  />
)

/** Contacts in a wide window: the table, its toolbar and the side panel. */
export function ContactTableView(props: ContactsViewProps) {
  const { state, selection, openContactId } = props
  const { criteria } = state
  const { selectedIds, setSelectedIds } = selection
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const scrollRef = useRef<ScrollView>(null)
  const { handleKeyDown, bulkActionsRef } = useTableFocus(scrollRef, props)
  const viewport = useTableViewport(scrollRef, JSON.stringify(criteria))
  const rows = useContactRows(criteria, viewport.firstRowIndex, viewport.visibleRowCount)
  const search = useSearchSelection({
    searchText: criteria.searchText,
    results: Array.from({ length: PICKABLE_ROW_COUNT }).flatMap(
      (_, rowIndex) => rows.getContact(rowIndex) ?? [],
    ),
    isStale: rows.isStale,
    onPick: ({ id }) => props.onOpenContact(id),
  })
  // Computed, because a measured width would arrive a frame after the panel.
  const contentWidth = useWindowDimensions().width - layout.sidebarWidth - 2 * GUTTER
  const tableWidth = contentWidth - (openContactId ? SIDE_PANEL_WIDTH + PANEL_GAP : 0)

  function renderTable() {
    if (rows.error) return <ErrorState error={rows.error} onRetry={rows.reload} />
    if (rows.rowCount === undefined) return <TableSkeleton />
    if (rows.rowCount === 0) return <NoMatchesState state={state} />
    return (
      <ContactTable
        {...props}
        width={tableWidth}
        rows={rows}
        viewport={viewport}
        scrollRef={scrollRef}
        searchRowIndex={criteria.searchText.trim() ? search.selectedIndex : undefined}
      />
    )
  }

  return (
    <View
      {...pickWebProps({ onKeyDown: handleKeyDown })}
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top + spacing.md,
          paddingBottom: insets.bottom + spacing.sm,
        },
      ]}
    >
      <TableToolbar state={state} rowCount={rows.rowCount} searchFieldProps={search.fieldProps} />
      <View style={styles.body}>
        <View
          style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outline }]}
        >
          {renderTable()}
        </View>
        {openContactId && (
          <ContactSidePanel
            contactId={openContactId}
            onOpenContact={props.onOpenContact}
            onClose={props.onCloseContact}
          />
        )}
      </View>
      {/* Below the table, so that no row moves between the two clicks of a range. */}
      {selectedIds?.size ? (
        <View ref={bulkActionsRef}>
          <SelectionBar
            selectedIds={selectedIds}
            criteria={criteria}
            isSingleLine
            onChange={setSelectedIds}
          />
        </View>
      ) : (
        KEY_HINTS
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.sm, paddingHorizontal: GUTTER },
  body: { flex: 1, flexDirection: 'row', gap: PANEL_GAP },
  card: { flex: 1, overflow: 'hidden', borderWidth: 1, borderRadius: radii.card },
})
