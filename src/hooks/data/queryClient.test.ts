import { buildContact } from '@test/builders'
import { createTestDevice } from '@test/createTestDevice'
import { interruptLongFirstSync } from '@test/interruptLongFirstSync'
import { QueryObserver } from '@tanstack/react-query'

import { createQueryClient, reloadQueries, subscribeQueries } from './queryClient'

function observeContactsQuery(queryFn: () => Promise<string>) {
  const queryClient = createQueryClient()
  const options = { queryKey: ['contacts'], queryFn, meta: { tables: ['contacts' as const] } }
  new QueryObserver(queryClient, options).subscribe(() => {})
  return queryClient
}

it('restarts a first fetch that was running during the change', async () => {
  const queryFn = jest.fn().mockResolvedValueOnce('old').mockResolvedValueOnce('new')
  const queryClient = observeContactsQuery(queryFn)

  await reloadQueries(queryClient, new Set(['contacts']))

  expect(queryClient.getQueryData(['contacts'])).toBe('new')
})

it('leaves a query on another table alone', async () => {
  const queryFn = jest.fn().mockResolvedValue('rows')
  const queryClient = observeContactsQuery(queryFn)

  await reloadQueries(queryClient, new Set(['tags']))

  expect(queryFn).toHaveBeenCalledTimes(1)
})

it.each([
  { hasCompletedFirstSync: false, expected: undefined },
  { hasCompletedFirstSync: true, expected: 'old' },
])(
  'shows $expected during a reload when hasCompletedFirstSync is $hasCompletedFirstSync',
  async ({ hasCompletedFirstSync, expected }) => {
    const { account } = await createTestDevice()
    account.sync.status.setState({ hasCompletedFirstSync })
    const queryClient = observeContactsQuery(() => new Promise(() => {}))
    queryClient.setQueryData(['contacts'], 'old')
    subscribeQueries(queryClient, account)

    account.database.notifyChanged(['contacts'])

    expect(queryClient.getQueryData(['contacts'])).toBe(expected)
  },
)

it('keeps the results on screen when an interrupted first sync resumes', async () => {
  const { account, server } = await interruptLongFirstSync(
    { contacts: [buildContact({ id: 'maya' })] },
    { contacts: [buildContact({ id: 'ben' }), buildContact({ id: 'cleo' })] },
    1,
  )
  const queryClient = observeContactsQuery(() => new Promise(() => {}))
  queryClient.setQueryData(['contacts'], 'old')
  subscribeQueries(queryClient, account)
  server.isReachable = true

  await account.sync.synchronize()

  expect(queryClient.getQueryData(['contacts'])).toBe('old')
})
