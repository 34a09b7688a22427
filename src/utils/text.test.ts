import { formatBadgeCount, formatCount, getInitials } from './text'

it.each([
  ['Maya Okafor', 'MO'],
  ['maya', 'M'],
  ['Ludwig van Beethoven', 'LB'],
  ['Priya Nair, MBA', 'PN'],
  ['Priya Nair (she/her) 🚀', 'PN'],
  ['Élodie Østergaard', 'ÉØ'],
  ['山田太郎', '山'],
  ['🚀', '?'],
])('abbreviates "%s" as "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials)
})

it.each([
  [0, '0 people'],
  [1, '1 person'],
  [1284, '1,284 people'],
])('formats a count of %i as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'person', 'people')).toBe(expectedText)
})

it('caps a badge at 99', () => {
  expect(formatBadgeCount(100)).toBe('99+')
})
