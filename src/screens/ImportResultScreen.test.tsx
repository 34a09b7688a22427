import { buildImportSummary, serveImport } from '@test/buildImports'
import { pressButton } from '@test/pressButton'
import { renderScreen } from '@test/render'
import { fireEvent, screen } from '@testing-library/react-native'

import type { ImportSummary } from '@/types/generated'

import { ImportResultScreen } from './ImportResultScreen'

function renderResult(summary: Partial<ImportSummary> = {}, isOffline = false) {
  return renderScreen(ImportResultScreen, {
    params: { importId: 'import-1' },
    isOffline,
    setUpServer: (server) => serveImport(server, summary),
  })
}

it('shows the progress, then the summary when the import ends', async () => {
  const { server } = await renderResult({
    status: 'importing',
    processedCount: 2000,
    totalCount: 2500,
  })
  expect(await screen.findByText('Importing 2,000 of 2,500')).toBeOnTheScreen()

  serveImport(server, { createdCount: 2500 })

  expect(await screen.findByText('2,500 people added', {}, { timeout: 5000 })).toBeOnTheScreen()
})

it('says that nobody is new after a repeated import', async () => {
  await renderResult({ createdCount: 0, mergedCount: 2 })

  expect(await screen.findByText('Nobody new')).toBeOnTheScreen()
})

it('lists the reason and the row of a skipped contact', async () => {
  const examples = [{ rowNumber: 7, value: 'Book club' }]

  await renderResult({ issues: [{ code: 'group_card', count: 1, isRowSkipped: true, examples }] })

  expect(await screen.findByText('A group, not a person')).toBeOnTheScreen()
  expect(screen.getByText('Row 7: Book club')).toBeOnTheScreen()
})

it('clears the deferred cadence with the switch', async () => {
  const { server } = await renderResult({ deferredContactCount: 300, isCadenceDeferred: true })
  server.on('PUT /imports/import-1/deferred-cadence', ({ body }) =>
    buildImportSummary({ deferredContactCount: 300, ...body }),
  )

  fireEvent(await screen.findByRole('switch', { name: /a few at a time/ }), 'valueChange', false)

  expect(await screen.findByText('Off: 300 people will fall due together.')).toBeOnTheScreen()
  expect(server.getRequests('PUT /imports/import-1/deferred-cadence')[0]?.body).toEqual({
    isCadenceDeferred: false,
  })
})

it.each([
  ['See Pro', 'Paywall'],
  ["Choose who's active", 'ActiveContacts'],
  [/3 possible duplicates/, 'DuplicateReview'],
  ['Pick your key people', 'TierPicker'],
])('opens the next screen on %s', async (buttonName, expectedRouteName) => {
  const { getCurrentRoute } = await renderResult({
    overLimitContactCount: 9,
    duplicatePairCount: 3,
  })

  await pressButton(buttonName)

  expect(getCurrentRoute()?.name).toBe(expectedRouteName)
})

it('names the cause of a failed import', async () => {
  await renderResult({ status: 'failed', error: 'import_interrupted' })

  expect(await screen.findByText(/The import was interrupted/)).toBeOnTheScreen()
})

it('opens the wizard when a failed file import is retried', async () => {
  const { getCurrentRoute } = await renderResult({ status: 'failed', error: 'import_interrupted' })

  await pressButton('Retry')

  expect(getCurrentRoute()).toMatchObject({ name: 'ImportFile', params: { origin: 'linkedin' } })
})

it('loads the summary on Retry after reconnecting', async () => {
  const { server } = await renderResult({}, true)
  await screen.findByText(/Can't reach Warmlist/)
  server.isReachable = true

  await pressButton('Retry')

  expect(await screen.findByText('2 people added')).toBeOnTheScreen()
})
