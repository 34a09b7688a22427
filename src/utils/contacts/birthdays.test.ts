import { formatBirthday, parseBirthday } from './birthdays'

it.each([
  ['3 March', '--03-03'],
  ['mar 3', '--03-03'],
  ['29 February', '--02-29'],
  ['March 3rd, 1985', '1985-03-03'],
  ['21 Dec 1970', '1970-12-21'],
  ['1985-03-03', '1985-03-03'],
])('parses "%s" as %s', (text, expectedBirthday) => {
  expect(parseBirthday(text)).toBe(expectedBirthday)
})

it.each(['3/4', '31 April', '29 February 1985', '3 March 85', 'March', '3 J', 'soon'])(
  'refuses "%s"',
  (text) => {
    expect(parseBirthday(text)).toBeNull()
  },
)

it.each([
  ['--02-29', '29 February'],
  ['1985-03-03', '3 March 1985'],
])('formats %s as "%s"', (birthday, expectedText) => {
  expect(formatBirthday(birthday)).toBe(expectedText)
})
