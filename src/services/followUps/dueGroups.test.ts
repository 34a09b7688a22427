import { getDueGroup } from './dueGroups'

it.each([
  ['2027-01-14', 'overdue'],
  ['2027-01-15', 'thisWeek'],
  ['2027-01-21', 'thisWeek'],
  ['2027-01-22', 'later'],
  [null, 'undated'],
])('on Friday 15 January puts %s in %s', (dueDate, expectedGroup) => {
  expect(getDueGroup(dueDate, '2027-01-15')).toBe(expectedGroup)
})
