import { createFakePhoneContactsService } from '@test/fakes/fakePhoneContactsService'

import { readPhoneContacts } from './readPhoneContacts'

it('gives each contact the names of its groups', async () => {
  const service = createFakePhoneContactsService({
    contacts: [{ id: 'A' }, { id: 'B' }],
    groups: [
      { name: 'Golf', contactIds: ['A'] },
      { name: 'Clients', contactIds: ['A'] },
    ],
  })

  expect(await readPhoneContacts(service)).toEqual([
    { id: 'A', groups: ['Golf', 'Clients'] },
    { id: 'B' },
  ])
})
