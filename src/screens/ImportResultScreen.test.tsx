import { buildDuplicatePair } from '@test/builders'
import { buildImportSummary, serveImport } from '@test/buildImports'
import { buildErrorResponse } from '@test/fakes/fakeHttp'
import type { FakeServer } from '@test/fakes/fakeServer'
import { pressButton } from '@test/pressButton'
import { renderScreen } from '@test/render'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import type { ImportMergeEntry, ImportSummary } from '@/types/generated'

import { ImportResultScreen } from './ImportResultScreen'

function renderResult(summary: Partial<ImportSummary> = {}, isOffline = false) {
  return renderScreen(ImportResultScreen, {
    params: { importId: 'import-1' },
    isOffline,
    records: { duplicatePairs: [buildDuplicatePair()] },
    setUpServer: (server) => serveImport(server, summary),
  })
}

/** Returns the changed summary, and serves it from now on. */
function respondWithSummary(server: FakeServer, summary: Partial<ImportSummary>) {
  serveImport(server, summary)
  return buildImportSummary(summary)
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

it('names the columns that were left out on one line', async () => {
  const examples = ['Fax', 'Owner'].map((value) => ({ rowNumber: null, value }))

  await renderResult({
    issues: [{ code: 'unused_column', count: 2, isRowSkipped: false, examples }],
  })

  expect(await screen.findByText('Fax, Owner')).toBeOnTheScreen()
})

it('starts the cadence with the switch', async () => {
  const { server } = await renderResult({ deferredContactCount: 300, isCadenceDeferred: true })
  server.on('PUT /imports/import-1/deferred-cadence', ({ body }) =>
    respondWithSummary(server, { deferredContactCount: 300, ...body }),
  )

  fireEvent(
    await screen.findByRole('switch', { name: 'Start their cadence now' }),
    'valueChange',
    true,
  )

  expect(await screen.findByText(/^On: 300 people can fall due together/)).toBeOnTheScreen()
  await waitFor(() =>
    expect(server.getRequests('PUT /imports/import-1/deferred-cadence')[0]?.body).toEqual({
      isCadenceDeferred: false,
    }),
  )
})

it.each([
  ['See Pro', 'Paywall'],
  ["Choose who's active", 'ActiveContacts'],
  [/1 possible duplicate/, 'DuplicateReview'],
  ['Pick your key people', 'TierPicker'],
  [/Import history/, 'ImportHistory'],
])('opens the next screen on %s', async (buttonName, expectedRouteName) => {
  const { getCurrentRoute } = await renderResult({
    overLimitContactCount: 9,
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

describe('merged contacts', () => {
  const buildMerge = (index: number): ImportMergeEntry => ({
    contactId: `contact-${index}`,
    contactName: `Robert King ${index}`,
    importedName: `Bob King ${index}`,
    matchedBy: 'email',
    isOverPlanLimit: false,
  })

  function renderMerges(mergeCount: number) {
    const merges = Array.from({ length: mergeCount }, (_, index) => buildMerge(index))
    return renderScreen(ImportResultScreen, {
      params: { importId: 'import-1' },
      setUpServer(server) {
        serveImport(server, { mergedCount: mergeCount })
        server.on('GET /imports/{id}/merges', ({ query }) => ({
          totalCount: mergeCount,
          merges: merges.slice(Number(query.offset)).slice(0, Number(query.limit)),
        }))
      },
    })
  }

  it('opens the contact that a row was merged into', async () => {
    const { getCurrentRoute } = await renderMerges(1)

    await pressButton(/Bob King 0 into Robert King 0/)

    expect(getCurrentRoute()?.params).toEqual({ contactId: 'contact-0' })
  })

  it('lists the rest on Show more', async () => {
    await renderMerges(8)

    await pressButton(/Show more/)

    await waitFor(() => expect(screen.getAllByText('Same email')).toHaveLength(8))
  })
})

describe('undo', () => {
  const UNDO_ROUTE = 'POST /imports/import-1/undo'

  async function confirmUndo() {
    await pressButton(/Undo this import/)
    await pressButton('Undo import')
  }

  it('says what was removed and what was kept', async () => {
    const { server } = await renderResult({ undoStatus: 'available' })
    server.on(UNDO_ROUTE, () =>
      respondWithSummary(server, {
        undoStatus: 'done',
        removedContactCount: 40,
        keptContactCount: 2,
      }),
    )

    await confirmUndo()

    expect(await screen.findByText(/^40 people removed. 2 kept/)).toBeOnTheScreen()
  })

  it('follows a large undo until it ends', async () => {
    const { server } = await renderResult({ undoStatus: 'running' })
    await screen.findByText('Undoing the import…')

    serveImport(server, { undoStatus: 'done' })

    expect(await screen.findByText('Import undone', {}, { timeout: 5000 })).toBeOnTheScreen()
  })

  it('shows why it was refused', async () => {
    const { server } = await renderResult({ undoStatus: 'available' })
    server.on(UNDO_ROUTE, () => buildErrorResponse(409, 'import_not_undoable'))

    await confirmUndo()

    expect(await screen.findByText("This import can't be undone any more.")).toBeOnTheScreen()
  })

  it('is not offered once it has expired', async () => {
    await renderResult({ undoStatus: 'unavailable' })
    await screen.findByText('2 people added')

    expect(screen.queryByText('Undo this import')).toBeNull()
  })
})

it('applies an older export on Use it anyway', async () => {
  const { server } = await renderResult({ isOlderExport: true })
  server.on('POST /imports/import-1/use-anyway', () => respondWithSummary(server, {}))

  await pressButton('Use it anyway')

  expect(await screen.findByText('Jobs now follow this export')).toBeOnTheScreen()
})

it('adds deleted contacts on Add them back', async () => {
  const { server } = await renderResult({ restorableContactCount: 3 })
  server.on('POST /imports/import-1/restore-deleted', () =>
    respondWithSummary(server, { createdCount: 5 }),
  )

  await pressButton('Add them back')

  expect(await screen.findByText('5 people added')).toBeOnTheScreen()
})
