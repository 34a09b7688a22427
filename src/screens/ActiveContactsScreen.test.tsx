import { buildPlanUsage } from '@test/buildPlanUsage'
import { buildErrorResponse } from '@test/fakes/fakeHttp'
import { pressButton } from '@test/pressButton'
import { renderScreen } from '@test/render'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { ActiveContactsScreen } from './ActiveContactsScreen'

function buildSlotContact(idSuffix: number, name: string) {
  const id = `00000000-0000-4000-8000-00000000000${idSuffix}`
  return { id, name, company: null, title: null, tier: 'other' }
}

const MAYA = buildSlotContact(1, 'Maya Okafor')
const BEN = buildSlotContact(2, 'Ben Carter')
const ACTIVE_CONTACT = buildSlotContact(3, 'Anders Holm')

function renderActiveContacts({ contactCount = 50, heldCount = 2, isOffline = false } = {}) {
  const usage = buildPlanUsage({ contactCount, heldCount })
  return renderScreen(ActiveContactsScreen, {
    name: 'ActiveContacts',
    user: { plan: 'free' },
    isOffline,
    setUpServer(server) {
      server.on('GET /billing/usage', () => usage)
      server.on('POST /billing/contact-swaps', () => usage)
      server.on('POST /contacts/delete-over-plan-limit', () => ({ deletedCount: 1 }))
      server.on('GET /billing/contacts', ({ query: { isHeld, query = '' } }) => {
        const contacts = isHeld === 'true' ? [MAYA, BEN] : [ACTIVE_CONTACT]
        return { contacts: contacts.filter(({ name }) => name.includes(query)), nextOffset: null }
      })
    },
  })
}

async function toggleContact(name: string) {
  fireEvent.press(await screen.findByRole('checkbox', { name }))
}

it('swaps a contact over the plan limit for an active one', async () => {
  const { server, getCurrentRoute } = await renderActiveContacts()

  await toggleContact('Maya Okafor')
  await pressButton('Choose 1 to swap out')
  await toggleContact('Anders Holm')
  await pressButton('Save')

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Tabs'))
  expect(server.getRequests('POST /billing/contact-swaps')[0]?.body).toEqual({
    activatedIds: [MAYA.id],
    heldIds: [ACTIVE_CONTACT.id],
  })
})

it('cannot save more contacts than the plan allows', async () => {
  await renderActiveContacts()

  await toggleContact('Maya Okafor')
  await pressButton('Choose 1 to swap out')

  expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled()
})

it('needs no swap while a slot is free', async () => {
  await renderActiveContacts({ contactCount: 49 })

  await toggleContact('Maya Okafor')

  expect(await screen.findByRole('button', { name: 'Save' })).toBeEnabled()
})

it('keeps the choices when saving fails', async () => {
  const { server } = await renderActiveContacts({ contactCount: 49 })
  server.on('POST /billing/contact-swaps', () => buildErrorResponse(404, 'not_found'))
  await toggleContact('Maya Okafor')

  await pressButton('Save')

  await screen.findByText("This isn't in your account any more.")
  expect(screen.getByRole('checkbox', { name: 'Maya Okafor' })).toBeChecked()
})

it('asks before discarding choices', async () => {
  await renderActiveContacts()
  await toggleContact('Maya Okafor')

  await pressButton('Back')

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen()
})

it.each([
  ['Delete Maya Okafor', { contactIds: [MAYA.id] }],
  ['Delete everyone waiting', {}],
])('deletes on the server after %s is confirmed', async (buttonName, expectedBody) => {
  const { server } = await renderActiveContacts()

  await pressButton(buttonName)
  await pressButton('Yes, delete')

  await screen.findByText('1 contact deleted')
  expect(server.getRequests('POST /contacts/delete-over-plan-limit')[0]?.body).toEqual(expectedBody)
})

it('searches on the server', async () => {
  await renderActiveContacts()
  await screen.findByText('Maya Okafor')

  fireEvent.changeText(screen.getByLabelText('Search names, companies'), 'Ben')

  await waitFor(() => expect(screen.queryByText('Maya Okafor')).toBeNull())
  expect(screen.getByText('Ben Carter')).toBeOnTheScreen()
})

it('says when nobody matches', async () => {
  await renderActiveContacts()

  fireEvent.changeText(await screen.findByLabelText('Search names, companies'), 'Zoe')

  expect(await screen.findByText('Nobody matches')).toBeOnTheScreen()
})

it('has nothing to choose when nobody is over the plan limit', async () => {
  await renderActiveContacts({ heldCount: 0 })

  expect(await screen.findByText('Everyone is active')).toBeOnTheScreen()
})

it('shows the cause when offline', async () => {
  await renderActiveContacts({ isOffline: true })

  expect(await screen.findByText(/Can't reach Warmlist/)).toBeOnTheScreen()
})
