import { fireEvent, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import type { PlanUsage } from '@/types/generated'
import { buildPlanUsage, buildProPlanUsage } from '@test/buildPlanUsage'
import { renderComponent } from '@test/render'

import { PlanUsageSection } from './PlanUsageSection'

const PLAY_USAGE = buildProPlanUsage({
  store: 'play',
  productId: 'warmlist.pro.monthly',
  expiresAt: '2027-02-11T09:00:00Z',
})

function renderSection(usage: PlanUsage, isOffline = false) {
  return renderComponent(<PlanUsageSection />, {
    user: { plan: usage.plan },
    isOffline,
    setUpServer: (server) => server.on('GET /billing/usage', () => usage),
  })
}

it('shows how much of each free allowance is used', async () => {
  await renderSection(buildPlanUsage({ contactCount: 42, draftCount: 1, voiceExtractionCount: 5 }))

  await screen.findByText('42 of 50')
  expect(screen.getByText('1 of 3')).toBeOnTheScreen()
  expect(screen.getByText('5 of 5')).toBeOnTheScreen()
})

it('opens the paywall from Upgrade', async () => {
  const { getCurrentRoute } = await renderSection(buildPlanUsage())

  fireEvent.press(await screen.findByRole('button', { name: 'Upgrade' }))

  expect(getCurrentRoute()?.name).toBe('Paywall')
})

it('leads to the held contacts', async () => {
  const { getCurrentRoute } = await renderSection(buildPlanUsage({ heldCount: 3 }))

  fireEvent.press(await screen.findByText('3 people are waiting'))

  expect(getCurrentRoute()?.name).toBe('ActiveContacts')
})

it('loads the usage on Retry after being offline', async () => {
  const { server } = await renderSection(buildPlanUsage({ contactCount: 42 }), true)
  await screen.findByText("Couldn't load your usage")
  server.isReachable = true

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }))

  expect(await screen.findByText('42 of 50')).toBeOnTheScreen()
})

it('shows when the paid period ends', async () => {
  await renderSection(PLAY_USAGE)

  expect(await screen.findByText('Paid until 11 Feb')).toBeOnTheScreen()
})

it('shows no past date while a renewal is unconfirmed', async () => {
  const expiresAt = '2027-01-10T09:00:00.000Z'
  await renderSection(
    buildProPlanUsage({ store: 'app_store', productId: 'warmlist.pro.monthly', expiresAt }),
  )

  await screen.findByText('Manage subscription')

  expect(screen.queryByText(/Paid until/)).toBeNull()
})

it('manages a subscription in the store that sold it', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
  await renderSection(PLAY_USAGE)

  fireEvent.press(await screen.findByText('Manage subscription'))

  expect(openUrl).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions')
})
