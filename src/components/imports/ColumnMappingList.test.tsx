import { buildColumnPreview } from '@test/buildImports'
import { renderComponent } from '@test/render'
import { screen } from '@testing-library/react-native'

import { ColumnMappingList } from './ColumnMappingList'

it('asks for the name column when only the emails are recognised', async () => {
  const columns = [
    buildColumnPreview({ index: 0, header: 'Email', field: 'email' }),
    buildColumnPreview({ index: 1, header: 'Record', field: null }),
  ]

  await renderComponent(<ColumnMappingList columns={columns} onAssign={jest.fn()} />)

  expect(screen.getByText(/Which column has the names/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Record: Leave out' })).toBeOnTheScreen()
})
