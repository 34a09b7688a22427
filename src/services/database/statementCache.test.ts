import { createStatementCache } from './statementCache'

async function runQueries(sources: string[]) {
  const calls: string[] = []
  const cache = createStatementCache(async (source) => {
    calls.push(`prepare ${source}`)
    return {
      query: () => (source === 'failing' ? Promise.reject(new Error('full')) : Promise.resolve([])),
      finalize: async () => void calls.push(`finalize ${source}`),
    }
  }, 2)
  for (const source of sources) await cache.query(source, []).catch(() => calls.push('error'))
  return { cache, calls }
}

it('prepares a repeated statement once', async () => {
  const { calls } = await runQueries(['a', 'a'])

  expect(calls).toEqual(['prepare a'])
})

it('finalizes the least recently used statement when it is full', async () => {
  const { calls } = await runQueries(['a', 'b', 'a', 'c'])

  expect(calls).toEqual(['prepare a', 'prepare b', 'prepare c', 'finalize b'])
})

it('finalizes a statement that fails', async () => {
  const { calls } = await runQueries(['failing'])

  expect(calls).toEqual(['prepare failing', 'finalize failing', 'error'])
})

it('finalizes every statement on clear', async () => {
  const { cache, calls } = await runQueries(['a', 'b'])

  await cache.clear()

  expect(calls).toEqual(['prepare a', 'prepare b', 'finalize a', 'finalize b'])
})
