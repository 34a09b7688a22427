import { fitColumns } from './columns'

const listKeys = (...options: Parameters<typeof fitColumns>) =>
  fitColumns(...options).map(({ key }) => key)

it('shows every column in a wide table', () => {
  expect(listKeys(1038, 'name')).toHaveLength(9)
})

it('hides the least needed columns beside the side panel', () => {
  expect(listKeys(586, 'name')).toEqual(['selection', 'name', 'company', 'tier', 'tags', 'dueDate'])
})

it('never hides the sorted column', () => {
  expect(listKeys(406, 'location')).toEqual(['selection', 'name', 'location', 'tier'])
})
