import type { ColumnPreview, ContactField, MappedColumn } from '@/types/generated'

const MULTI_COLUMN_FIELDS: ContactField[] = [
  'email',
  'phone',
  'website',
  'tags',
  'stage',
  'about',
  'location',
  'city',
  'region',
  'country',
]
const NAME_FIELDS: ContactField[] = ['name', 'firstName', 'lastName']
const IDENTIFYING_FIELDS: ContactField[] = [...NAME_FIELDS, 'email', 'phone']

/** Maps a column to `field`. A single-valued field is removed from its previous column. */
export function assignField(
  columns: ColumnPreview[],
  columnIndex: number,
  field: ContactField | null,
): ColumnPreview[] {
  const isExclusive = field !== null && !MULTI_COLUMN_FIELDS.includes(field)
  return columns.map((column) => {
    if (column.index === columnIndex) return { ...column, field }
    return isExclusive && column.field === field ? { ...column, field: null } : column
  })
}

export function toColumnMapping(columns: ColumnPreview[]): MappedColumn[] {
  return columns.flatMap(({ index, field }) => (field ? { index, field } : []))
}

/** Returns `columns` with the user's mapping, or as suggested if the user changed nothing. */
export function applyColumnMapping(
  columns: ColumnPreview[],
  mapping: MappedColumn[] | undefined,
): ColumnPreview[] {
  if (!mapping) return columns
  const fields = new Map(mapping.map(({ index, field }) => [index, field]))
  return columns.map((column) => ({ ...column, field: fields.get(column.index) ?? null }))
}

export function hasNameColumn(columns: ColumnPreview[]): boolean {
  return columns.some(({ field }) => field !== null && NAME_FIELDS.includes(field))
}

export function hasIdentifyingColumn(columns: ColumnPreview[]): boolean {
  return columns.some(({ field }) => field !== null && IDENTIFYING_FIELDS.includes(field))
}

/** Returns a mapped date column whose values read as both day-first and month-first. */
export function findAmbiguousDateColumn(columns: ColumnPreview[]): ColumnPreview | undefined {
  const dateFields: (ContactField | null)[] = ['birthday', 'connectedOn', 'lastContacted']
  return columns.find((column) => column.isDateOrderAmbiguous && dateFields.includes(column.field))
}
