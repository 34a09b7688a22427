import { buildContact } from '@test/builders'

import { buildContactFormValues, createContactFormSchema } from './contactForm'

function parseForm(values: object, phoneRegion = 'US') {
  const emptyValues = buildContactFormValues(null, [], phoneRegion)
  return createContactFormSchema(phoneRegion).safeParse({ ...emptyValues, name: 'Maya', ...values })
}

it('stores blank optional fields as null', () => {
  expect(parseForm({ company: '  ' }).data).toEqual({
    name: 'Maya',
    company: null,
    title: null,
    email: null,
    phone: null,
    profileUrl: null,
    birthday: null,
    tier: 'warm',
    cadenceDays: null,
    tagIds: [],
  })
})

it.each([
  ['email', " Maya.O'Neil+crm@Example.co.uk ", "maya.o'neil+crm@example.co.uk"],
  ['email', 'zoë@münchen.de', 'zoë@münchen.de'],
  ['phone', '(415) 555-0134', '+14155550134'],
  ['phone', '+44 20 7946 0958', '+442079460958'],
  ['profileUrl', 'linkedin.com/in/maya', 'https://linkedin.com/in/maya'],
  ['profileUrl', 'http://my-site.example.org/about?x=1', 'http://my-site.example.org/about?x=1'],
  ['cadenceDays', '7', 7],
  ['cadenceDays', '365', 365],
])('normalizes %s "%s"', (field, text, expectedValue) => {
  expect(parseForm({ [field]: text }).data).toHaveProperty(field, expectedValue)
})

it('reads a national phone number in the phone region', () => {
  expect(parseForm({ phone: '020 7946 0958' }, 'GB').data?.phone).toBe('+442079460958')
})

it.each([
  ['name', '   '],
  ['name', 'x'.repeat(121)],
  ['email', 'maya@example'],
  ['email', 'maya..okafor@example.com'],
  ['email', 'a@example.com, b@example.com'],
  ['phone', '555-0134'],
  ['phone', 'call me'],
  ['profileUrl', 'javascript:alert(1)'],
  ['profileUrl', 'maya okafor'],
  ['profileUrl', 'https://user@example.com'],
  ['birthday', '31 April'],
  ['cadenceDays', '6'],
  ['cadenceDays', '366'],
  ['cadenceDays', '7.5'],
])('refuses %s "%s"', (field, text) => {
  expect(parseForm({ [field]: text }).error?.issues.map((issue) => issue.path)).toEqual([[field]])
})

it('parses the values of an unchanged form back to the stored fields', () => {
  const fields = { phone: '+14155550134', birthday: '--02-29', cadenceDays: 21 }
  expect(parseForm(buildContactFormValues(buildContact(fields), [], 'US')).data).toMatchObject(
    fields,
  )
})
