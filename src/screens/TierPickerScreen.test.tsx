import { buildContact } from '@test/builders'
import { buildPlanUsage } from '@test/buildPlanUsage'
import { pressButton } from '@test/pressButton'
import { pressByRole } from '@test/pressByRole'
import { type RenderOptions, renderScreen } from '@test/render'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { readRecord } from '@/services/sync/recordRows'
import type { KeyPerson, TierSuggestion } from '@/types/generated'

import { TierPickerScreen } from './TierPickerScreen'

const MAYA = buildContact({ id: 'contact-1', name: 'Maya Chen', tier: 'other' })
const OMAR = buildContact({ id: 'contact-2', name: 'Omar Haddad', tier: 'warm' })

const OVER_PLAN_LIMIT_PERSON: KeyPerson = {
  contactId: 'contact-3',
  name: 'Wanda Lee',
  title: 'Director of Operations',
  company: 'Northwind',
  tier: 'other',
  isCadenceDeferred: true,
  isOverPlanLimit: true,
  evidence: ['crm_customer', 'mail'],
  sentMailCount: 24,
  messageCount: 0,
  meetingCount: 0,
  lastTouchAt: '2025-02-10T10:00:00.000Z',
}
const MAYA_SUGGESTION: TierSuggestion = {
  ...OVER_PLAN_LIMIT_PERSON,
  contactId: MAYA.id,
  name: MAYA.name,
  isOverPlanLimit: false,
  tier: 'top',
  reason: 'crm_customer',
}

async function renderPicker(suggestions: TierSuggestion[] = [], options: RenderOptions = {}) {
  const device = await renderScreen(TierPickerScreen, {
    records: { contacts: [MAYA, OMAR] },
    setUpServer(server) {
      server.on('GET /imports/tier-suggestions', () => ({ suggestions }))
      server.on('GET /billing/usage', () => buildPlanUsage({ contactCount: 50, heldCount: 1 }))
      server.on('GET /key-people', ({ query: { query = '' } }) => ({
        people: [OVER_PLAN_LIMIT_PERSON].filter(({ name }) => name.includes(query)),
        nextOffset: null,
      }))
      server.on('POST /key-people', () => ({ activatedCount: 1, overPlanLimitPickCount: 0 }))
    },
    ...options,
  })
  const getSavedTier = (contactId: string) =>
    device.server.getRecords('contacts').find(({ id }) => id === contactId)?.tier
  return { ...device, getSavedTier }
}

function search(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search name or company'), text)
}

it('saves the picked tiers on Done', async () => {
  const { getSavedTier } = await renderPicker()
  await pressByRole('checkbox', 'Top: Maya Chen')

  await pressButton('Done · 1 top, 1 warm')

  await waitFor(() => expect(getSavedTier('contact-1')).toBe('top'))
})

it('returns a contact to the other tier when its tier is pressed again', async () => {
  const { getSavedTier } = await renderPicker()
  await pressByRole('checkbox', 'Warm: Omar Haddad')

  await pressButton('Done')

  await waitFor(() => expect(getSavedTier('contact-2')).toBe('other'))
})

it('shows a deferred contact as unpicked, whatever tier its import assigned', async () => {
  await renderPicker([], { records: { contacts: [{ ...OMAR, isCadenceDeferred: true }] } })

  expect(await screen.findByRole('checkbox', { name: 'Warm: Omar Haddad' })).not.toBeChecked()
})

it('gives the title, company and whole reason of a suggestion', async () => {
  await renderPicker([MAYA_SUGGESTION])

  expect(await screen.findByText('Director of Operations, Northwind')).toBeOnTheScreen()
  expect(
    screen.getByText('Customer in your CRM · You sent 24 emails · Last in touch Feb 2025'),
  ).toBeOnTheScreen()
})

it('picks the suggestions of a tier with one press', async () => {
  await renderPicker([MAYA_SUGGESTION])

  await pressButton('Make 1 person top')

  expect(screen.getByRole('checkbox', { name: 'Top: Maya Chen' })).toBeChecked()
})

it('saves picks offline', async () => {
  const { account, getCurrentRoute } = await renderPicker([], { isOffline: true })
  await pressByRole('checkbox', 'Top: Maya Chen')

  await pressButton(/^Done/)

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Tabs'))
  expect(await readRecord(account.database, 'contacts', MAYA.id)).toMatchObject({ tier: 'top' })
})

it('asks before discarding picks', async () => {
  await renderPicker()
  await pressByRole('checkbox', 'Top: Maya Chen')

  await pressButton('Back')

  expect(await screen.findByText('Discard your picks?')).toBeOnTheScreen()
})

it('filters the contacts by the search text', async () => {
  await renderPicker()
  await screen.findByText('Maya Chen')

  search('omar')

  await waitFor(() => expect(screen.queryByText('Maya Chen')).toBeNull())
  expect(screen.getByText('Omar Haddad')).toBeOnTheScreen()
})

it('shows the empty state without contacts', async () => {
  await renderPicker([], { records: {} })

  expect(await screen.findByText('No contacts yet')).toBeOnTheScreen()
})

it('ends onboarding on Done', async () => {
  const { session } = await renderPicker()
  await act(async () => session.store.setState({ needsOnboarding: true }))

  await pressButton(/^Done/)

  await waitFor(() => expect(session.store.getState().needsOnboarding).toBe(false))
})

describe('on the free plan', () => {
  const user = { plan: 'free' } as const

  it('finds a waiting contact, and has the server activate the pick', async () => {
    const { server } = await renderPicker([], { user })
    search('Wanda')
    await pressByRole('checkbox', 'Top: Wanda Lee')

    await pressButton(/^Done/)

    await waitFor(() =>
      expect(server.getRequests('POST /key-people')[0]?.body).toEqual({
        picks: [{ contactId: 'contact-3', tier: 'top' }],
      }),
    )
  })

  it('opens the paywall after Done', async () => {
    const { getCurrentRoute } = await renderPicker([], { user })
    await pressByRole('checkbox', 'Top: Wanda Lee')

    await pressButton(/^Done/)

    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { limit: 'contacts' } }),
    )
  })

  it('opens no paywall if the server no longer has waiting contacts at Done', async () => {
    const { server, session, getCurrentRoute } = await renderPicker([], { user })
    await act(async () => session.store.setState({ needsOnboarding: true }))
    await screen.findByText('Wanda Lee')
    server.on('GET /billing/usage', () => buildPlanUsage({ contactCount: 50, heldCount: 0 }))

    await pressButton(/^Done/)

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Tabs'))
  })

  it('keeps the picks when saving fails', async () => {
    const { server } = await renderPicker([], { user })
    await pressByRole('checkbox', 'Top: Wanda Lee')
    server.isReachable = false

    await pressButton(/^Done/)

    await screen.findByText(/Can't reach Warmlist/)
    expect(screen.getByRole('checkbox', { name: 'Top: Wanda Lee' })).toBeChecked()
  })

  it('lists the active contacts offline', async () => {
    await renderPicker([], { user, isOffline: true })

    expect(await screen.findByText('Maya Chen')).toBeOnTheScreen()
    expect(screen.getByText('Only your active contacts are shown.')).toBeOnTheScreen()
  })
})

it('accepts the suggestions of both tiers at once', async () => {
  const warmSuggestions = Array.from({ length: 20 }, (_, index): TierSuggestion => ({
    ...MAYA_SUGGESTION,
    contactId: `suggested-${index}`,
    tier: 'warm',
  }))
  await renderPicker([MAYA_SUGGESTION, ...warmSuggestions])

  await pressButton('Accept 21 suggestions')

  expect(await screen.findByText('Done · 1 top, 21 warm')).toBeOnTheScreen()
})
