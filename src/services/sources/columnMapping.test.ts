import { buildColumnPreview } from '@test/buildImports'

import { assignField } from './columnMapping'

it.each([
  ['company', [null, 'company']],
  ['email', ['email', 'email']],
] as const)('assigns %s to a second column', (field, expectedFields) => {
  const columns = [buildColumnPreview({ field }), buildColumnPreview({ index: 1, field: null })]

  expect(assignField(columns, 1, field).map((column) => column.field)).toEqual(expectedFields)
})
