import { act, waitFor } from '@testing-library/react-native'

import { createRecord } from '@/services/sync/changes'
import { buildUser } from '@test/builders'
import { renderComponent } from '@test/render'

import { useWatchPurchases } from './useBillingService'

function PurchaseWatcher() {
  useWatchPurchases()
  return null
}

it('saves the contact that the free limit rejected once the user upgrades', async () => {
  const { account, server } = await renderComponent(<PurchaseWatcher />, { user: { plan: 'free' } })
  server.getRejectionCode = () => 'plan_limit_reached'
  await act(async () => {
    const change = createRecord(
      'contacts',
      'contact-51',
      { name: 'Maya' },
      { nextDueAt: '2027-04-12' },
    )
    await account.records.write([change])
    await account.sync.synchronize()
  })
  server.getRejectionCode = () => undefined

  act(() => server.putRecords({ users: [buildUser({ plan: 'pro' })] }))

  await waitFor(() => expect(server.getRecords('contacts')).toMatchObject([{ name: 'Maya' }]))
})
