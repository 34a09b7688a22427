import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { buildContact, buildContactTag, buildTag, TEST_TIME } from '@test/builders'
import type { FakeServer } from '@test/fakes/fakeServer'
import { pressButton } from '@test/pressButton'
import { pressByRole } from '@test/pressByRole'
import { type RenderOptions, renderScreen } from '@test/render'

import { readRecord } from '@/services/sync/recordRows'

import { ContactEditScreen } from './ContactEditScreen'

const contact = buildContact({ id: 'contact-1', phone: '+14155550134', company: 'Northwind' })
const fiftyContacts = [contact, ...Array.from({ length: 49 }, () => buildContact())]

function renderNewContact(options: RenderOptions = {}) {
  return renderScreen(ContactEditScreen, { name: 'ContactEdit', ...options })
}

function renderExistingContact(options: RenderOptions = {}) {
  return renderScreen(ContactEditScreen, {
    name: 'ContactEdit',
    params: { contactId: 'contact-1' },
    records: { contacts: [contact] },
    ...options,
  })
}

async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text)
}

describe('a new contact', () => {
  it('is saved with normalized fields', async () => {
    const { server } = await renderNewContact()
    await fillField('Name', ' Ben Carter ')
    await fillField('Phone', '415 555 0134')
    await fillField('Birthday', '3 March')
    await pressButton('Save contact')
    await waitFor(() =>
      expect(server.getRecords('contacts')).toMatchObject([
        { name: 'Ben Carter', phone: '+14155550134', birthday: '--03-03', tier: 'warm' },
      ]),
    )
  })

  it('opens after saving, offline too', async () => {
    const { getCurrentRoute } = await renderNewContact({ isOffline: true })
    await fillField('Name', 'Ben Carter')
    await pressButton('Save contact')
    await waitFor(() => expect(getCurrentRoute()?.name).toBe('ContactDetail'))
  })

  it('shows an error for each invalid field', async () => {
    await renderNewContact()
    await fillField('Days between touches', '400')
    await pressButton('Save contact')
    expect(await screen.findByText('Enter a name')).toBeOnTheScreen()
    expect(screen.getByText('Choose between 7 and 365 days')).toBeOnTheScreen()
  })

  it('takes a tag that is created in the form', async () => {
    const { server } = await renderNewContact()
    await fillField('Name', 'Ben Carter')
    await pressButton('New tag')
    await fillField('Tag name', 'Referrer')
    await pressButton('Save tag')
    await screen.findByRole('checkbox', { name: 'Referrer', checked: true })
    await pressButton('Save contact')
    await waitFor(() => expect(server.getRecords('contactTags')).toHaveLength(1))
  })

  it('opens the paywall at 50 contacts on the free plan', async () => {
    const { getCurrentRoute } = await renderNewContact({
      user: { plan: 'free' },
      records: { contacts: fiftyContacts },
    })
    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { limit: 'contacts' } }),
    )
  })

  it('saves the 50th contact on the free plan', async () => {
    const { getCurrentRoute } = await renderNewContact({
      user: { plan: 'free' },
      records: { contacts: fiftyContacts.slice(1) },
    })
    await fillField('Name', 'Ben Carter')
    await pressButton('Save contact')
    await waitFor(() => expect(getCurrentRoute()?.name).toBe('ContactDetail'))
  })
})

describe('an existing contact', () => {
  it('sends only the changed field', async () => {
    const { server } = await renderExistingContact()
    await fillField('Title', 'Director')
    await pressButton('Save contact')
    await waitFor(() =>
      expect(server.receivedEdits.map(({ record }) => record)).toEqual([
        { id: 'contact-1', title: 'Director', updatedAt: '2027-01-12T15:00:00.000Z' },
      ]),
    )
  })

  it('keeps a field that another device changed while the form was open', async () => {
    const { server, account } = await renderExistingContact()
    await fillField('Title', 'Director')
    server.putRecords({ contacts: [{ ...contact, company: 'Copperleaf' }] })
    await waitFor(async () =>
      expect(await readRecord(account.database, 'contacts', 'contact-1')).toMatchObject({
        company: 'Copperleaf',
      }),
    )
    await pressButton('Save contact')
    await waitFor(() =>
      expect(server.getRecords('contacts')).toMatchObject([
        { title: 'Director', company: 'Copperleaf' },
      ]),
    )
  })

  it('removes a tag', async () => {
    const { server } = await renderExistingContact({
      records: {
        contacts: [contact],
        tags: [buildTag({ id: 'tag-1' })],
        contactTags: [buildContactTag()],
      },
    })
    await pressByRole('checkbox', 'Client')
    await pressButton('Save contact')
    await waitFor(() => expect(server.getRecords('contactTags')).toEqual([]))
  })

  it('asks before discarding changes', async () => {
    await renderExistingContact()
    await fillField('Title', 'Director')
    await pressButton('Close')
    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen()
  })

  it('stays editable at the limit of the free plan', async () => {
    await renderExistingContact({ user: { plan: 'free' }, records: { contacts: fiftyContacts } })
    expect(await screen.findByDisplayValue('(415) 555-0134')).toBeOnTheScreen()
  })

  it('is reported as gone if it was deleted', async () => {
    await renderExistingContact({ records: {} })
    expect(await screen.findByText('This contact is gone')).toBeOnTheScreen()
  })
})

describe('further fields', () => {
  const fullContact = buildContact({
    id: 'contact-1',
    email: 'maya@acme.com',
    alternateEmails: ['maya@home.org'],
    location: 'Boston, MA',
  })

  async function expectSentFields(server: FakeServer, expectedFields: object) {
    await pressButton('Save contact')
    await waitFor(() =>
      expect(server.receivedEdits.map(({ record }) => record)).toEqual([
        { id: 'contact-1', updatedAt: TEST_TIME, ...expectedFields },
      ]),
    )
  }

  const renderFullContact = () => renderExistingContact({ records: { contacts: [fullContact] } })

  it('shows an empty extra field only on request', async () => {
    const { server } = await renderFullContact()
    await screen.findByLabelText('Location')
    expect(screen.queryByLabelText('Nickname')).toBeNull()
    await pressButton('Add nickname')
    await fillField('Nickname', 'May')
    await expectSentFields(server, { nickname: 'May' })
  })

  it('removes a value that is cleared', async () => {
    const { server } = await renderFullContact()
    await fillField('Location', '')
    await expectSentFields(server, { location: null })
  })

  it('replaces a corrected email', async () => {
    const { server } = await renderFullContact()
    await fillField('Email', 'maya@acme.org')
    await expectSentFields(server, { email: 'maya@acme.org' })
  })

  it('adds an email', async () => {
    const { server } = await renderFullContact()
    await pressButton('Add another email')
    await fillField('Email 3', 'maya@club.org')
    await expectSentFields(server, { alternateEmails: ['maya@home.org', 'maya@club.org'] })
  })

  it('removes an email', async () => {
    const { server } = await renderFullContact()
    await pressButton('Email 2 actions')
    await pressButton('Remove')
    await expectSentFields(server, { alternateEmails: [] })
  })

  it('swaps an email with the main one in one edit', async () => {
    const { server } = await renderFullContact()
    await pressButton('Email 2 actions')
    await pressButton(/^Make this the main email/)
    await expectSentFields(server, { email: 'maya@home.org', alternateEmails: ['maya@acme.com'] })
  })

  it('restores half-typed text, and shows its field', async () => {
    const { account, navigation } = await renderNewContact()
    await screen.findByLabelText('Name')
    act(() => navigation.goBack())
    account.unsavedInputs.set({ formName: 'contact', values: { about: 'Met at the fair' } })
    act(() => navigation.navigate('ContactEdit'))
    expect(await screen.findByDisplayValue('Met at the fair')).toBeOnTheScreen()
  })
})
