import { COLUMNS } from './columns'
import { findNextCell } from './tableKeys'

const size = { columns: COLUMNS, rowCount: 30, pageRowCount: 20 }

it.each([
  { key: 'ArrowDown', rowIndex: 5, expected: 6 },
  { key: 'ArrowDown', rowIndex: 29, expected: 29 },
  { key: 'ArrowUp', rowIndex: 0, expected: 0 },
  { key: 'PageDown', rowIndex: 5, expected: 25 },
  { key: 'PageUp', rowIndex: 5, expected: 0 },
  { key: 'Home', rowIndex: 25, expected: 0 },
  { key: 'End', rowIndex: 5, expected: 29 },
])('$key moves from row $rowIndex to $expected', ({ key, rowIndex, expected }) => {
  expect(findNextCell(key, { rowIndex, columnKey: 'name' }, size)?.rowIndex).toBe(expected)
})

it.each([
  { key: 'ArrowRight', columnKey: 'tier', expected: 'tags' },
  { key: 'ArrowRight', columnKey: 'dueDate', expected: 'dueDate' },
  { key: 'ArrowLeft', columnKey: 'selection', expected: 'selection' },
] as const)('$key moves from $columnKey to $expected', ({ key, columnKey, expected }) => {
  expect(findNextCell(key, { rowIndex: 0, columnKey }, size)?.columnKey).toBe(expected)
})

it('leaves other keys alone', () => {
  expect(findNextCell('Tab', { rowIndex: 0, columnKey: 'name' }, size)).toBeNull()
})
