import { buildImportSummary } from '@test/buildImports'
import { pressButton } from '@test/pressButton'
import { renderScreen } from '@test/render'
import { screen } from '@testing-library/react-native'

import type { ImportSummary } from '@/types/generated'

import { ImportHistoryScreen } from './ImportHistoryScreen'

const summary = buildImportSummary({
  label: 'Connections.csv',
  startedAt: '2027-01-11T09:00:00Z',
  createdCount: 2500,
  mergedCount: 74,
  undoStatus: 'available',
})

function renderHistory(imports: ImportSummary[], isOffline = false) {
  return renderScreen(ImportHistoryScreen, {
    name: 'ImportHistory',
    isOffline,
    setUpServer: (server) => server.on('GET /imports', () => ({ imports })),
  })
}

it('lists an import under its day, with its counts', async () => {
  await renderHistory([summary])

  expect(await screen.findByText('2,500 added, 74 merged')).toBeOnTheScreen()
  expect(screen.getByText('Yesterday')).toBeOnTheScreen()
})

it('opens the result of an import', async () => {
  const { getCurrentRoute } = await renderHistory([summary])

  await pressButton(/2,500 added/)

  expect(getCurrentRoute()).toMatchObject({
    name: 'ImportResult',
    params: { importId: 'import-1' },
  })
})

it('undoes an import after a confirmation', async () => {
  const { server } = await renderHistory([summary])
  server.on('POST /imports/import-1/undo', () => {
    const undoneSummary = { ...summary, undoStatus: 'done' }
    server.on('GET /imports', () => ({ imports: [undoneSummary] }))
    return undoneSummary
  })

  await pressButton('Undo Connections.csv')
  await pressButton('Undo import')

  expect(await screen.findByText('Undone')).toBeOnTheScreen()
})

it('leads to Sources when there are no imports', async () => {
  const { getCurrentRoute } = await renderHistory([])

  await pressButton('Import contacts')

  expect(getCurrentRoute()?.name).toBe('Sources')
})

it('loads on Retry after reconnecting', async () => {
  const { server } = await renderHistory([summary], true)
  await screen.findByText(/Can't reach Warmlist/)
  server.isReachable = true

  await pressButton('Retry')

  expect(await screen.findByText('Connections.csv')).toBeOnTheScreen()
})
