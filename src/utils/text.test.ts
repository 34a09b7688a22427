import { formatBadgeCount, formatCount, getFirstName, getInitials } from './text'

it.each([
  ['Maya Okafor', 'MO'],
  ['maya', 'M'],
  ['Ludwig van Beethoven', 'LB'],
  ['Priya Nair, MBA', 'PN'],
  ['Priya Nair (she/her) 🚀', 'PN'],
  ['Dr. Sam Lee', 'SL'],
  ['Élodie Østergaard', 'ÉØ'],
  ['山田太郎', '山'],
  ['🚀', '?'],
])('abbreviates "%s" as "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials)
})

it.each([
  ['Maya Okafor, MBA', 'Maya'],
  ['🚀 Dr. Sam Lee', 'Sam'],
  ['Drew Barry', 'Drew'],
  ['🚀', '🚀'],
  ['Plumber Mike', 'Mike'],
  ['Okafor, Maya', 'Maya'],
])('takes the first name of "%s" as "%s"', (name, expectedFirstName) => {
  expect(getFirstName(name)).toBe(expectedFirstName)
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
