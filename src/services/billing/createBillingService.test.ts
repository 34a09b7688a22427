import { waitFor } from '@testing-library/react-native'
import { AppState } from 'react-native'

import { buildUser } from '@test/builders'
import { addCleanup } from '@test/cleanups'
import { createTestDevice } from '@test/createTestDevice'
import { buildErrorResponse } from '@test/fakes/fakeHttp'
import { setUpBillingRoutes } from '@test/setUpBillingRoutes'

import { createFakeBilling } from '../../../dev/fakeBilling'

const PRODUCT_ID = 'warmlist.pro.monthly'

async function createBillingDevice() {
  const device = await createTestDevice({ user: { plan: 'free' }, setUpServer: setUpBillingRoutes })
  const store = createFakeBilling()
  return { ...device, store, billing: store.createBillingService(device.account) }
}

it('finishes a purchase after the server has recorded it', async () => {
  const { account, billing, store } = await createBillingDevice()

  expect(await billing.purchase(PRODUCT_ID)).toBe('purchased')
  expect(store.finishedReceipts).toEqual([`fake:${account.userId}:warmlist.pro.monthly`])
})

it('leaves a purchase unfinished while the server cannot verify it', async () => {
  const { billing, server, store } = await createBillingDevice()
  server.on('POST /billing/receipts', () => buildErrorResponse(503, 'store_unavailable'))

  expect(await billing.purchase(PRODUCT_ID)).toBe('unconfirmed')
  expect(store.finishedReceipts).toEqual([])
})

it('finishes a purchase that the server reports as refunded', async () => {
  const { billing, server, store } = await createBillingDevice()
  store.receipts.push('refunded-receipt')
  server.on('POST /billing/receipts', () => buildErrorResponse(422, 'purchase_refunded'))

  await expect(billing.restore()).rejects.toMatchObject({ code: 'purchase_refunded' })
  expect(store.finishedReceipts).toEqual(['refunded-receipt'])
})

it('starts no purchase while the server is unreachable', async () => {
  const { billing, server, store } = await createBillingDevice()
  server.isReachable = false

  await expect(billing.purchase(PRODUCT_ID)).rejects.toMatchObject({ code: 'network_unreachable' })
  expect(store.receipts).toEqual([])
})

it('starts no purchase for an account that is already pro', async () => {
  const { billing, server, store } = await createBillingDevice()
  server.putRecords({ users: [buildUser({ plan: 'pro' })] })

  expect(await billing.purchase(PRODUCT_ID)).toBe('purchased')
  expect(store.receipts).toEqual([])
})

it('sells nothing while an earlier payment is unconfirmed', async () => {
  const { billing, server, store } = await createBillingDevice()
  server.on('POST /billing/receipts', () => buildErrorResponse(503, 'store_unavailable'))
  await billing.purchase(PRODUCT_ID)

  expect(await billing.purchase('warmlist.pro.yearly')).toBe('unconfirmed')
  expect(store.receipts).toHaveLength(1)
})

it('upgrades with the subscription that the store holds, and sells no other', async () => {
  const { billing, store } = await createBillingDevice()
  store.receipts.push('earlier-receipt')

  expect(await billing.purchase(PRODUCT_ID)).toBe('purchased')
  expect(store.receipts).toEqual(['earlier-receipt'])
})

it('sells nothing while an earlier payment awaits approval', async () => {
  const { billing, server, store } = await createBillingDevice()
  store.receipts.push('pending-token')
  server.on('POST /billing/receipts', () => buildErrorResponse(422, 'purchase_pending'))

  expect(await billing.purchase(PRODUCT_ID)).toBe('pending')
  expect(store.receipts).toEqual(['pending-token'])
})

it('sells a subscription when the held one has expired', async () => {
  const { billing, server, store } = await createBillingDevice()
  store.receipts.push('expired-receipt')
  store.outcome = 'cancel'
  server.on('POST /billing/receipts', () => buildErrorResponse(422, 'purchase_expired'))

  expect(await billing.purchase(PRODUCT_ID)).toBe('cancelled')
})

it('reports a plan change and no other change of the user', async () => {
  const { account, billing, server } = await createBillingDevice()
  const listener = jest.fn()
  addCleanup(billing.onPlanChange(listener))

  server.putRecords({ users: [buildUser({ plan: 'free', displayName: 'Renamed' })] })
  await account.sync.synchronize()
  server.putRecords({ users: [buildUser({ plan: 'pro' })] })

  await waitFor(() => expect(listener.mock.calls).toEqual([['pro']]))
})

describe('watchPurchases', () => {
  it('upgrades when a pending purchase is approved', async () => {
    const { billing, store } = await createBillingDevice()
    addCleanup(billing.watchPurchases())
    store.outcome = 'pending'
    await billing.purchase(PRODUCT_ID)

    store.approvePendingPurchase()

    await waitFor(async () => expect(await billing.getPlan()).toBe('pro'))
  })

  it('submits a purchase that an earlier launch left unconfirmed', async () => {
    const { billing, store } = await createBillingDevice()
    store.receipts.push('interrupted-receipt')

    addCleanup(billing.watchPurchases())

    await waitFor(async () => expect(await billing.getPlan()).toBe('pro'))
  })

  it('keeps retrying a payment that the server could not verify', async () => {
    const { billing, server } = await createBillingDevice()
    addCleanup(billing.watchPurchases())
    server.on('POST /billing/receipts', () => buildErrorResponse(503, 'store_unavailable'))
    await billing.purchase(PRODUCT_ID)
    await waitFor(() =>
      expect(server.getRequests('POST /billing/receipts').length).toBeGreaterThan(1),
    )

    setUpBillingRoutes(server)

    await waitFor(async () => expect(await billing.getPlan()).toBe('pro'))
  })

  it('retries a payment that the store does not list', async () => {
    const { billing, server, store } = await createBillingDevice()
    server.on('POST /billing/receipts', () => buildErrorResponse(503, 'store_unavailable'))
    await billing.purchase(PRODUCT_ID)
    store.receipts = []
    setUpBillingRoutes(server)

    addCleanup(billing.watchPurchases())

    await waitFor(async () => expect(await billing.getPlan()).toBe('pro'))
  })

  it('submits a purchase that was made while the app was in the background', async () => {
    const addEventListener = jest.spyOn(AppState, 'addEventListener')
    const { billing, store } = await createBillingDevice()
    addCleanup(billing.watchPurchases())
    await billing.restore()
    store.receipts.push('resubscription-token')

    addEventListener.mock.calls.forEach(([, listener]) => listener('active'))

    await waitFor(async () => expect(await billing.getPlan()).toBe('pro'))
  })

  it('submits again after reconnecting', async () => {
    const { account, billing, server, store } = await createBillingDevice()
    store.receipts.push('interrupted-receipt')
    server.isReachable = false
    addCleanup(billing.watchPurchases())
    await expect(account.sync.synchronize()).rejects.toThrow()

    server.isReachable = true
    await account.sync.synchronize()

    await waitFor(async () => expect(await billing.getPlan()).toBe('pro'))
  })
})
