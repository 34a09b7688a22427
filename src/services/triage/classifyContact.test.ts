import { classifyContact } from './classifyContact'

const BLANK_CONTACT = { company: null, title: null, email: null, phone: null }

it.each([
  [{ name: 'Pizza Place' }, 'business'],
  [{ name: 'Café Lumière' }, 'business'],
  [{ name: 'Halden', company: 'Halden' }, 'business'],
  [{ name: 'Voice Mail' }, 'serviceNumber'],
  [{ name: 'Delta', phone: '+18005550100' }, 'serviceNumber'],
  [{ name: 'Halden Team', email: 'hello@halden.example' }, 'mailbox'],
  [{ name: 'Halden Updates', email: 'no-reply@halden.example' }, 'mailbox'],
  [{ name: '+14155550100', phone: '+14155550100' }, 'unnamed'],
  [{ name: 'jk12@example.com', email: 'jk12@example.com' }, 'unnamed'],
  [{ name: 'Tyra Banks' }, null],
  [{ name: 'Vince Spader' }, null],
  [{ name: '王伟' }, null],
  [{ name: 'Dad office' }, null],
  [{ name: 'Sarah (office)' }, null],
  [{ name: 'Priya (support)' }, null],
  [{ name: 'Tom from the gym' }, null],
  [{ name: 'Pizza Place (downtown)' }, 'business'],
  [{ name: 'Maya Chen', email: 'info@chen.example' }, null],
  [{ name: 'Maya Chen', company: 'Maya Chen', title: 'Photographer' }, null],
])('classifies %j as %s', (fields, expectedKind) => {
  expect(classifyContact({ ...BLANK_CONTACT, ...fields })).toBe(expectedKind)
})
