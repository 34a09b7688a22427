import { formatPercentage } from './weekLabels'

it.each([
  [0, 5, '0%'],
  [1, 1000, '1%'],
  [2, 3, '67%'],
  [999, 1000, '99%'],
  [5, 5, '100%'],
])('formats %i of %i as %s', (count, totalCount, expectedText) => {
  expect(formatPercentage(count, totalCount)).toBe(expectedText)
})
