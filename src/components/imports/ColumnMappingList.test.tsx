import { buildColumnPreview } from '@test/buildImports'
import { renderComponent } from '@test/render'
import { fireEvent, screen } from '@testing-library/react-native'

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

it('lists the columns of a wide table 50 at a time', async () => {
  const columns = Array.from({ length: 2000 }, (_, index) =>
    buildColumnPreview({ index, header: `Custom ${index}`, field: index === 0 ? 'name' : null }),
  )
  await renderComponent(<ColumnMappingList columns={columns} onAssign={jest.fn()} />)

  fireEvent.press(screen.getByText('Show 50 of 1,999 columns left out'))

  expect(screen.getAllByText('Leave out')).toHaveLength(50)
  expect(screen.getByText('Show 50 of 1,949 columns left out')).toBeOnTheScreen()
})
