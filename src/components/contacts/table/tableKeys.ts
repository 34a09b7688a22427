import type { Column, ColumnKey } from './columns'

export type CellPosition = { rowIndex: number; columnKey: ColumnKey }

type TableSize = { columns: readonly Column[]; rowCount: number; pageRowCount: number }

/** Returns the cell that `key` moves to from `cell`, or null if it is not a movement key. */
export function findNextCell(
  key: string,
  cell: CellPosition,
  size: TableSize,
): CellPosition | null {
  const { columns, rowCount, pageRowCount } = size
  const moveByRows = (distance: number) => ({
    ...cell,
    rowIndex: Math.max(0, Math.min(rowCount - 1, cell.rowIndex + distance)),
  })
  const moveByColumns = (distance: number) => {
    const columnIndex = columns.findIndex((column) => column.key === cell.columnKey)
    return { ...cell, columnKey: columns[columnIndex + distance]?.key ?? cell.columnKey }
  }

  switch (key) {
    case 'ArrowUp':
      return moveByRows(-1)
    case 'ArrowDown':
      return moveByRows(1)
    case 'PageUp':
      return moveByRows(-pageRowCount)
    case 'PageDown':
      return moveByRows(pageRowCount)
    case 'Home':
      return moveByRows(-rowCount)
    case 'End':
      return moveByRows(rowCount)
    case 'ArrowLeft':
      return moveByColumns(-1)
    case 'ArrowRight':
      return moveByColumns(1)
    default:
      return null
  }
}
