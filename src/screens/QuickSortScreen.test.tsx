import { buildContact } from '@test/builders'
import { buildPlanUsage } from '@test/buildPlanUsage'
import { pressButton } from '@test/pressButton'
import { type RenderOptions, renderScreen } from '@test/render'
import { act, screen, waitFor } from '@testing-library/react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { readRecord } from '@/services/sync/recordRows'
import type { Contact } from '@/types/contacts'

import { QuickSortScreen } from './QuickSortScreen'

const buildUnsorted = (id: string, name: string, fields: Partial<Contact> = {}) =>
  buildContact({ id, name, tier: 'other', isCadenceDeferred: true, ...fields })

const ANN = buildUnsorted('contact-1', 'Ann Lee')
const MAYA = buildUnsorted('contact-2', 'Maya Chen', {
  relevance: 90,
  evidence: ['messages'],
  messageCount: 14,
})

async function renderQuickSort(contacts = [ANN, MAYA], options: RenderOptions = {}) {
  const device = await renderScreen(QuickSortScreen, { records: { contacts }, ...options })
  return { ...device, readMaya: () => readRecord(device.account.database, 'contacts', MAYA.id) }
}

async function swipeCard(translationX: number, translationY: number) {
  await screen.findByText('Maya Chen')
  await act(async () =>
    fireGestureHandler(getByGestureTestId('sort-swipe'), [{}, { translationX, translationY }]),
  )
}

it('starts with the most relevant contact and names the evidence', async () => {
  await renderQuickSort()

  expect(await screen.findByText('Maya Chen')).toBeOnTheScreen()
  expect(screen.getByText('You exchanged 14 LinkedIn messages')).toBeOnTheScreen()
})

it('leaves out contacts that are tiered, kept, archived or on their own cadence', async () => {
  await renderQuickSort([
    buildContact({ id: 'contact-1', tier: 'warm' }),
    buildUnsorted('contact-2', 'Kept', { isTierConfirmed: true }),
    buildUnsorted('contact-3', 'Archived', { isArchived: true }),
    buildUnsorted('contact-4', 'Own cadence', { cadenceDays: 14 }),
  ])

  expect(await screen.findByText('Nobody to sort')).toBeOnTheScreen()
})

it.each([
  ['Top', { tier: 'top', isCadenceDeferred: false }],
  ['Warm', { tier: 'warm', isCadenceDeferred: false }],
  ['Keep', { tier: 'other', isCadenceDeferred: true, isTierConfirmed: true }],
  ['Archive', { tier: 'other', isArchived: true }],
])('saves %s offline and shows the next contact', async (label, expectedFields) => {
  const { readMaya } = await renderQuickSort(undefined, { isOffline: true })

  await pressButton(label)

  await screen.findByText('Ann Lee')
  expect(await readMaya()).toMatchObject(expectedFields)
})

it.each([
  [0, -120, 'Maya Chen is top'],
  [120, 20, 'Maya Chen is warm'],
  [20, 120, 'Maya Chen kept'],
  [-120, 0, 'Maya Chen archived'],
])('takes a swipe by (%d, %d) as "%s"', async (x, y, expectedText) => {
  await renderQuickSort()

  await swipeCard(x, y)

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

it('sends Keep to the server, for the other devices', async () => {
  const { server } = await renderQuickSort([MAYA])

  await pressButton('Keep')

  await waitFor(() =>
    expect(server.getRecords('contacts')).toMatchObject([{ isTierConfirmed: true }]),
  )
})

it('undoes the last choice after everyone is sorted', async () => {
  const { readMaya } = await renderQuickSort([MAYA])
  await pressButton('Top')
  await screen.findByText('Everyone is sorted')

  await pressButton('Undo')

  await screen.findByText('Maya Chen')
  expect(await readMaya()).toMatchObject({ tier: 'other', isCadenceDeferred: true })
})

it('leads to the waiting contacts once the active ones are sorted', async () => {
  const { getCurrentRoute } = await renderQuickSort([], {
    user: { plan: 'free' },
    setUpServer: (server) =>
      server.on('GET /billing/usage', () => buildPlanUsage({ heldCount: 12 })),
  })
  await screen.findByText('12 more people are waiting on the free plan.')

  await pressButton("Choose who's active")

  expect(getCurrentRoute()?.name).toBe('ActiveContacts')
})
