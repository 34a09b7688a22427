import { Platform, StyleSheet, type ViewStyle } from 'react-native'

import { layout } from '@/constants/theme'
import { SORT_LABELS, type SortKey } from '@/services/contacts/contactOrder'

export type ColumnKey = SortKey | 'selection' | 'tags'

export type Column = {
  key: ColumnKey
  label: string
  minWidth: number
  /** The column's share of the spare width. */
  flexGrow: number
}

const POINTER_ROW_HEIGHT = 30

export const COLUMNS: readonly Column[] = [
  { key: 'selection', label: 'Select', minWidth: Platform.OS === 'web' ? 34 : 44, flexGrow: 0 },
  { key: 'name', label: SORT_LABELS.name, minWidth: 156, flexGrow: 3 },
  { key: 'company', label: SORT_LABELS.company, minWidth: 98, flexGrow: 3 },
  { key: 'title', label: SORT_LABELS.title, minWidth: 86, flexGrow: 3 },
  { key: 'location', label: SORT_LABELS.location, minWidth: 96, flexGrow: 2 },
  { key: 'tier', label: SORT_LABELS.tier, minWidth: 68, flexGrow: 0 },
  { key: 'tags', label: 'Tags', minWidth: 88, flexGrow: 2 },
  { key: 'lastTouch', label: SORT_LABELS.lastTouch, minWidth: 108, flexGrow: 0 },
  { key: 'dueDate', label: SORT_LABELS.dueDate, minWidth: 118, flexGrow: 0 },
]

const HIDING_ORDER: ColumnKey[] = ['location', 'title', 'lastTouch', 'tags', 'company', 'dueDate']

/** Returns the columns that fit in `width`. The column of `sortKey` is never hidden. */
export function fitColumns(width: number, sortKey: SortKey): readonly Column[] {
  let columns = COLUMNS
  for (const hiddenKey of HIDING_ORDER.filter((key) => key !== sortKey)) {
    if (columns.reduce((sum, { minWidth }) => sum + minWidth, 0) <= width) break
    columns = columns.filter(({ key }) => key !== hiddenKey)
  }
  return columns
}

const COLUMN_STYLES = StyleSheet.create(
  Object.fromEntries(
    COLUMNS.map(({ key, minWidth, flexGrow }) => [
      key,
      { flexBasis: minWidth, flexGrow, flexShrink: flexGrow },
    ]),
  ),
)

export function getColumnStyle({ key }: Column): ViewStyle | undefined {
  return COLUMN_STYLES[key]
}

/** A tablet's rows are touch targets. */
export function getRowHeight(fontScale: number): number {
  if (Platform.OS === 'web') return POINTER_ROW_HEIGHT
  return Math.round(layout.touchTarget * Math.max(1, fontScale))
}

export function getCellId(rowIndex: number, columnKey: ColumnKey): string {
  return `contact-cell-${rowIndex}-${columnKey}`
}
