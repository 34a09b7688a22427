import { buildColumnPreview, serveImport } from '@test/buildImports'
import { createFakeFileService } from '@test/fakes/fakeFileService'
import { buildErrorResponse } from '@test/fakes/fakeHttp'
import { pressButton } from '@test/pressButton'
import { renderScreen } from '@test/render'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { useDroppedFileStore } from '@/stores/droppedFileStore'
import type { ColumnPreview, ImportSummary } from '@/types/generated'
import type { FileOrigin } from '@/types/sources'

import { ImportFileScreen } from './ImportFileScreen'

const CSV_TEXT = 'Name,Firm\nMaya Chen,Northwind\nOmar Haddad,Halden'
const VCARD_TEXT = 'BEGIN:VCARD\nVERSION:3.0\nFN:Maya Chen\nEND:VCARD\n'
const NAME_COLUMN = buildColumnPreview()
const FIRM_COLUMN = buildColumnPreview({
  index: 1,
  header: 'Firm',
  sampleValues: ['Northwind', 'Halden'],
  field: null,
})

type WizardOptions = {
  text?: string
  sizeBytes?: number
  isDropped?: boolean
  columns?: ColumnPreview[]
  summary?: Partial<ImportSummary>
}

async function renderWizard(origin: FileOrigin, options: WizardOptions = {}) {
  const { text = CSV_TEXT, sizeBytes, columns = [NAME_COLUMN, FIRM_COLUMN] } = options
  const files = createFakeFileService()
  const file = files.selectFile({ name: 'people', bytes: Buffer.from(text), sizeBytes })
  if (options.isDropped) useDroppedFileStore.setState({ file })
  const device = await renderScreen(ImportFileScreen, {
    params: { origin },
    services: { files },
    setUpServer(server) {
      serveImport(server, options.summary)
      server.on('POST /imports/{kind}/preview', () => ({
        headerRowIndex: 0,
        dataRowCount: 2,
        columns,
      }))
    },
  })
  async function submitImport(buttonName = 'Import 2 contacts') {
    await pressButton(buttonName)
    await screen.findByText('2 people added')
    return device.server.getRequests('POST /imports/{kind}').at(-1)
  }
  return { ...device, submitImport }
}

it('sends the rows of a LinkedIn export with the chosen tier', async () => {
  const { submitImport } = await renderWizard('linkedin')
  await pressButton('Choose file')
  fireEvent.press(await screen.findByRole('radio', { name: 'Monthly' }))
  await screen.findByRole('radio', { name: 'Monthly', checked: true })

  const request = await submitImport()

  expect(request?.path).toBe('/imports/network')
  expect(request?.body).toEqual({
    tier: 'warm',
    rows: [
      ['Name', 'Firm'],
      ['Maya Chen', 'Northwind'],
      ['Omar Haddad', 'Halden'],
    ],
  })
})

it('sends a vCard file to the address book source', async () => {
  const { submitImport } = await renderWizard('vcard', { text: VCARD_TEXT })
  await pressButton('Choose file')

  expect(await submitImport('Import 1 contact')).toMatchObject({
    path: '/imports/addressbook',
    body: { vcardText: expect.stringContaining('FN:Maya Chen') },
  })
})

it('reviews a dropped file without opening the picker', async () => {
  await renderWizard('linkedin', { isDropped: true })

  expect(await screen.findByText('Ready to import')).toBeOnTheScreen()
})

it('returns from the review to the instructions on Back', async () => {
  await renderWizard('linkedin', { isDropped: true })
  await screen.findByText('Ready to import')

  await pressButton('Back')

  expect(await screen.findByText('Get your connections from LinkedIn')).toBeOnTheScreen()
})

it('opens the paywall when the import passes the free limit', async () => {
  const { getCurrentRoute } = await renderWizard('linkedin', {
    isDropped: true,
    summary: { overLimitContactCount: 1 },
  })

  await pressButton('Import 2 contacts')

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { limit: 'contacts' } }),
  )
})

describe('column mapping', () => {
  it('shows the sample values of a column', async () => {
    await renderWizard('crm', { isDropped: true })

    expect(await screen.findByText('Maya Chen · Omar Haddad')).toBeOnTheScreen()
  })

  it('sends the mapping that the user changed', async () => {
    const { submitImport } = await renderWizard('crm', { isDropped: true })
    await pressButton('Show 1 column left out')
    await pressButton('Firm: Leave out')
    await pressButton('Company')

    expect((await submitImport())?.body.columnMapping).toEqual([
      { index: 0, field: 'name' },
      { index: 1, field: 'company' },
    ])
  })

  it('disables the import until a name or email column is mapped', async () => {
    await renderWizard('crm', { isDropped: true, columns: [FIRM_COLUMN] })

    expect(await screen.findByRole('button', { name: 'Import 2 contacts' })).toBeDisabled()
  })

  it('sends the chosen order of ambiguous dates', async () => {
    const dateColumn = buildColumnPreview({
      index: 1,
      field: 'birthday',
      isDateOrderAmbiguous: true,
    })
    const { submitImport } = await renderWizard('crm', {
      isDropped: true,
      columns: [NAME_COLUMN, dateColumn],
    })

    fireEvent.press(await screen.findByRole('radio', { name: 'Day first' }))

    expect((await submitImport())?.body.dateOrder).toBe('dayFirst')
  })
})

describe('errors', () => {
  it('names the cause when the server refuses the file', async () => {
    const { server } = await renderWizard('linkedin')
    server.on('POST /imports/network/preview', () =>
      buildErrorResponse(422, 'not_connections_export'),
    )

    await pressButton('Choose file')

    expect(await screen.findByText(/isn't a LinkedIn connections file/)).toBeOnTheScreen()
  })

  it('names the limit for a file that is too large', async () => {
    await renderWizard('crm', { isDropped: true, sizeBytes: 60_000_000 })

    expect(await screen.findByText(/50 MB limit/)).toBeOnTheScreen()
  })

  it('refuses a CSV file that is picked as a vCard', async () => {
    await renderWizard('vcard', { isDropped: true })

    expect(await screen.findByText(/isn't a vCard/)).toBeOnTheScreen()
  })

  it('retries the preview of the same file after a network failure', async () => {
    const { server } = await renderWizard('linkedin')
    server.isReachable = false
    await pressButton('Choose file')
    await screen.findByText(/Can't reach Warmlist/)
    server.isReachable = true

    await pressButton('Retry')

    expect(await screen.findByText('Ready to import')).toBeOnTheScreen()
  })

  it('keeps the changed mapping when a failed import is reviewed again', async () => {
    await renderWizard('crm', {
      isDropped: true,
      summary: { status: 'failed', error: 'import_interrupted' },
    })
    await pressButton('Name: Full name')
    await pressButton('First name')
    await pressButton('Import 2 contacts')

    await pressButton('Change details')

    expect(await screen.findByRole('button', { name: 'Name: First name' })).toBeOnTheScreen()
  })
})
