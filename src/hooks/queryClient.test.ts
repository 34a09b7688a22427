import { QueryObserver } from '@tanstack/react-query'

import { createQueryClient, reloadQueries } from './queryClient'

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
