import { buildImportSummary } from '@test/buildImports'

import { describeUndo } from './importLabels'

it('warns that undoing the import of an account disconnects it', () => {
  const summary = buildImportSummary({ kind: 'addressbook', isAccount: true })

  expect(describeUndo(summary)).toContain('we stop reading it')
})
