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
    location: null,
    nickname: null,
    connectedOn: null,
    about: null,
    alternateEmails: [],
    alternatePhones: [],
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
  ['connectedOn', '3 March 2021', '2021-03-03'],
  ['about', ' Two\nlines ', 'Two\nlines'],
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
  ['connectedOn', '3 March'],
  ['nickname', 'x'.repeat(121)],
  ['about', 'x'.repeat(10_001)],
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

it('keeps stored values that the parsers would change or refuse', () => {
  const fields = {
    profileUrl: 'http://www.example.org/maya',
    birthday: '1890-05-01',
    phone: '+1234',
  }
  const contact = buildContact(fields)
  const values = buildContactFormValues(contact, [], 'US')
  expect(createContactFormSchema('US', contact).parse(values)).toMatchObject(fields)
})

describe('further emails and phones', () => {
  it('drops blanks and repeats', () => {
    const alternateEmails = [{ text: '' }, { text: 'MAYA@acme.com' }, { text: 'm@home.org' }]
    expect(parseForm({ email: 'maya@acme.com', alternateEmails }).data).toMatchObject({
      email: 'maya@acme.com',
      alternateEmails: ['m@home.org'],
    })
  })

  it('promotes the first alternate when the main value is cleared', () => {
    const alternatePhones = [{ text: '415 555 0134' }, { text: '415 555 0199' }]
    expect(parseForm({ phone: '', alternatePhones }).data).toMatchObject({
      phone: '+14155550134',
      alternatePhones: ['+14155550199'],
    })
  })

  it('reports an invalid alternate at its index', () => {
    const alternateEmails = [{ text: 'm@home.org' }, { text: 'nope' }]
    expect(parseForm({ alternateEmails }).error?.issues.map(({ path }) => path)).toEqual([
      ['alternateEmails', 1, 'text'],
    ])
  })
})
