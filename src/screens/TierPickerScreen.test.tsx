import { buildContact, TEST_TIME } from '@test/builders'
import { pressButton } from '@test/pressButton'
import { pressByRole } from '@test/pressByRole'
import { type RenderOptions, renderScreen } from '@test/render'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import type { TierSuggestion } from '@/types/generated'

import { TierPickerScreen } from './TierPickerScreen'

const MAYA = buildContact({ id: 'contact-1', name: 'Maya Chen', tier: 'other' })
const OMAR = buildContact({ id: 'contact-2', name: 'Omar Haddad', tier: 'warm' })
const MAYA_SUGGESTION: TierSuggestion = {
  contactId: 'contact-1',
  name: 'Maya Chen',
  title: null,
  company: null,
  isCadenceDeferred: true,
  isOverPlanLimit: false,
  evidence: ['mail'],
  tier: 'top',
  reason: 'frequent_mail',
  sentMailCount: 24,
  lastTouchAt: TEST_TIME,
}

async function renderPicker(suggestions: TierSuggestion[] = [], options: RenderOptions = {}) {
  const { server } = await renderScreen(TierPickerScreen, {
    records: { contacts: [MAYA, OMAR] },
    setUpServer: (fakeServer) =>
      fakeServer.on('GET /imports/tier-suggestions', () => ({ suggestions })),
    ...options,
  })
  const getSavedTier = (contactId: string) =>
    server.getRecords('contacts').find(({ id }) => id === contactId)?.tier
  return { getSavedTier }
}

it('saves the tier that is pressed', async () => {
  const { getSavedTier } = await renderPicker()

  await pressByRole('checkbox', 'Top: Maya Chen')

  await waitFor(() => expect(getSavedTier('contact-1')).toBe('top'))
})

it('returns a contact to the other tier when its tier is pressed again', async () => {
  const { getSavedTier } = await renderPicker()

  await pressByRole('checkbox', 'Warm: Omar Haddad')

  await waitFor(() => expect(getSavedTier('contact-2')).toBe('other'))
})

it('gives the reason of a suggestion', async () => {
  await renderPicker([MAYA_SUGGESTION])

  expect(await screen.findByText('You sent 24 emails')).toBeOnTheScreen()
})

it('accepts the suggestions of a tier with one press', async () => {
  const { getSavedTier } = await renderPicker([MAYA_SUGGESTION])

  await pressButton('Make 1 person top')

  await waitFor(() => expect(getSavedTier('contact-1')).toBe('top'))
})

it('picks tiers offline, without suggestions', async () => {
  await renderPicker([], { isOffline: true })
  await screen.findByText(/Couldn't load suggestions/)

  await pressByRole('checkbox', 'Top: Maya Chen')

  expect(await screen.findByRole('button', { name: 'Done · 1 top, 1 warm' })).toBeOnTheScreen()
})

it('filters the contacts by the search text', async () => {
  await renderPicker()
  await screen.findByText('Maya Chen')

  fireEvent.changeText(screen.getByLabelText('Search name or company'), 'omar')

  await waitFor(() => expect(screen.queryByText('Maya Chen')).toBeNull())
  expect(screen.getByText('Omar Haddad')).toBeOnTheScreen()
})

it('shows the empty state without contacts', async () => {
  await renderPicker([], { records: {} })

  expect(await screen.findByText('No contacts yet')).toBeOnTheScreen()
})
