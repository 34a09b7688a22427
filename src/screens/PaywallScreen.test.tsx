import { pressButton } from '@test/pressButton'
import { act, fireEvent, screen } from '@testing-library/react-native'

import { createBillingService } from '@/services/billing/createBillingService'
import { buildUser } from '@test/builders'
import { buildPlanUsage } from '@test/buildPlanUsage'
import { buildErrorResponse } from '@test/fakes/fakeHttp'
import { renderScreen, type RenderOptions } from '@test/render'
import { setUpBillingRoutes } from '@test/setUpBillingRoutes'

import { createFakeBilling } from '../../dev/fakeBilling'
import { PaywallScreen } from './PaywallScreen'

const EXHAUSTED_USAGE = buildPlanUsage({ contactCount: 50, draftCount: 3, voiceExtractionCount: 5 })
const BUY_YEARLY = 'Get Pro for $79.99 a year'

function renderPaywall(limit?: string, usage = EXHAUSTED_USAGE, options: RenderOptions = {}) {
  return renderScreen(PaywallScreen, {
    name: 'Paywall',
    params: { limit },
    user: { plan: 'free' },
    setUpServer: (server) => setUpBillingRoutes(server, usage),
    ...options,
  })
}

describe('the offer', () => {
  it.each([
    ['contacts', 'The free plan holds 50 contacts'],
    ['drafts', "You've used today's 3 free drafts"],
    ['voice_extractions', "You've used this month's 5 voice notes"],
    ['signals', 'Signals are part of Pro'],
    [undefined, 'Keep everyone warm'],
  ])('names the limit %s', async (limit, expectedTitle) => {
    await renderPaywall(limit)

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen()
  })

  it('does not call an allowance used up while some is left', async () => {
    await renderPaywall('drafts', buildPlanUsage({ draftCount: 1 }))

    expect(await screen.findByText('Draft as often as you like')).toBeOnTheScreen()
  })

  it("shows the store's prices and the yearly saving", async () => {
    await renderPaywall()

    expect(
      await screen.findByRole('radio', { name: 'Yearly, $79.99 a year, Save 33%' }),
    ).toBeChecked()
  })

  it('goes back for Write it myself', async () => {
    const { getCurrentRoute } = await renderPaywall('drafts')

    await pressButton('Write it myself')

    expect(getCurrentRoute()?.name).toBe('Tabs')
  })

  it('leads to the swap when contacts are held', async () => {
    const usage = buildPlanUsage({ contactCount: 50, heldCount: 2450 })
    const { getCurrentRoute } = await renderPaywall('contacts', usage)
    await screen.findByText('2,450 more people are waiting')

    await pressButton("Choose who's active")

    expect(getCurrentRoute()?.name).toBe('ActiveContacts')
  })

  it('loads the prices on Retry after the store failed', async () => {
    const billing = createFakeBilling('failure')
    const services = { createBillingService: billing.createBillingService }
    await renderPaywall(undefined, EXHAUSTED_USAGE, { services })
    await screen.findByText("Couldn't get prices from the store.")
    billing.outcome = 'success'

    await pressButton('Retry')

    expect(await screen.findByRole('button', { name: BUY_YEARLY })).toBeEnabled()
  })

  it('says where to upgrade when the store module is absent', async () => {
    await renderPaywall(undefined, EXHAUSTED_USAGE, {
      services: { createBillingService: (account) => createBillingService(null, account) },
    })

    expect(await screen.findByText('Upgrade on your phone')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /Get Pro/ })).toBeNull()
  })

  it('offers nothing to a pro user', async () => {
    await renderPaywall(undefined, EXHAUSTED_USAGE, { user: { plan: 'pro' } })

    expect(await screen.findByText("You're on Pro")).toBeOnTheScreen()
  })
})

describe('purchasing', () => {
  it('submits the receipt of the chosen product and confirms the upgrade', async () => {
    const { account, server } = await renderPaywall()
    fireEvent.press(await screen.findByRole('radio', { name: /Monthly/ }))

    await pressButton('Get Pro for $9.99 a month')

    await screen.findByText("You're on Pro")
    expect(server.getRequests('POST /billing/receipts').map((request) => request.body)).toEqual([
      { store: 'app_store', receipt: `fake:${account.userId}:warmlist.pro.monthly` },
    ])
  })

  it.each([
    ['cancel', "Cancelled. You haven't been charged."],
    ['failure', "The purchase didn't go through. Try again."],
    ['pending', 'Your payment is waiting for approval. Pro switches on when it goes through.'],
  ] as const)('explains the outcome %s', async (outcome, expectedText) => {
    const { services } = await renderPaywall()
    await screen.findByRole('button', { name: BUY_YEARLY })
    services.fakeBilling.outcome = outcome

    await pressButton(BUY_YEARLY)

    expect(await screen.findByText(expectedText)).toBeOnTheScreen()
  })

  it('confirms a paid purchase once the server answers', async () => {
    const { server } = await renderPaywall()
    server.on('POST /billing/receipts', () => buildErrorResponse(503, 'store_unavailable'))
    await pressButton(BUY_YEARLY)
    await screen.findByText(/You've paid, but we couldn't confirm it yet/)
    setUpBillingRoutes(server)

    await pressButton('Confirm my purchase')

    expect(await screen.findByText("You're on Pro")).toBeOnTheScreen()
  })

  it('does not offer a second purchase after a failed confirmation', async () => {
    const { server } = await renderPaywall()
    server.on('POST /billing/receipts', () => buildErrorResponse(503, 'store_unavailable'))
    await pressButton(BUY_YEARLY)

    await pressButton('Confirm my purchase')

    await screen.findByText(/The store isn't answering/)
    expect(screen.queryByRole('button', { name: BUY_YEARLY })).toBeNull()
  })

  it('does not offer a second purchase when it opens on an unconfirmed payment', async () => {
    const billing = createFakeBilling()
    billing.receipts.push('unconfirmed-receipt')
    await renderPaywall(undefined, EXHAUSTED_USAGE, {
      services: { createBillingService: billing.createBillingService },
      setUpServer(server) {
        setUpBillingRoutes(server)
        server.on('POST /billing/receipts', () => buildErrorResponse(503, 'store_unavailable'))
      },
    })

    await screen.findByText(/You've paid, but we couldn't confirm it yet/)

    expect(screen.queryByRole('button', { name: /Get Pro/ })).toBeNull()
  })

  it('confirms an upgrade that was made on another device', async () => {
    const { server } = await renderPaywall()

    act(() => server.putRecords({ users: [buildUser({ plan: 'pro' })] }))

    expect(await screen.findByText("You're on Pro")).toBeOnTheScreen()
  })
})

describe('restoring', () => {
  it('upgrades with an earlier purchase', async () => {
    const { services } = await renderPaywall()
    services.fakeBilling.receipts.push('earlier-receipt')

    await pressButton('Restore purchase')

    expect(await screen.findByText("You're on Pro")).toBeOnTheScreen()
  })

  it('says when there is no purchase', async () => {
    await renderPaywall()

    await pressButton('Restore purchase')

    expect(await screen.findByText('No subscription found to restore.')).toBeOnTheScreen()
  })

  it('says when the purchase belongs to another account', async () => {
    const { server, services } = await renderPaywall()
    services.fakeBilling.receipts.push('earlier-receipt')
    server.on('POST /billing/receipts', () => buildErrorResponse(409, 'purchase_of_other_account'))

    await pressButton('Restore purchase')

    expect(await screen.findByText(/belongs to another Warmlist account/)).toBeOnTheScreen()
  })
})
