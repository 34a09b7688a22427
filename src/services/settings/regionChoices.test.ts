import { isTimezoneSupported } from '@/utils/time/dates'

import { PHONE_REGION_CHOICES, searchChoices, TIMEZONE_CHOICES } from './regionChoices'

it.each([
  ['sao paulo', 'America/Sao_Paulo'],
  ['Mumbai', 'Asia/Kolkata'],
  ['germany', 'Europe/Berlin'],
])('finds a time zone by "%s"', (searchText, expectedValue) => {
  expect(searchChoices(TIMEZONE_CHOICES, searchText).map(({ value }) => value)).toEqual([
    expectedValue,
  ])
})

it('finds a phone region by its calling code', () => {
  expect(searchChoices(PHONE_REGION_CHOICES, '+353')).toMatchObject([
    { value: 'IE', label: 'Ireland' },
  ])
})

it('omits a country that has no phone numbers', () => {
  expect(searchChoices(PHONE_REGION_CHOICES, 'Antarctica')).toEqual([])
})

it('reports a time zone that the device does not know', () => {
  expect(isTimezoneSupported('Mars/Olympus_Mons')).toBe(false)
})
