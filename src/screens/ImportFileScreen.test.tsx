import { buildColumnPreview, buildImportPreview, serveImport } from '@test/buildImports'
import { createFakeFileService } from '@test/fakes/fakeFileService'
import { buildErrorResponse } from '@test/fakes/fakeHttp'
import { pressButton } from '@test/pressButton'
import { renderScreen } from '@test/render'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { strToU8, zipSync } from 'fflate'

import { useDroppedFileStore } from '@/stores/droppedFileStore'
import type { ColumnPreview, ImportPreview, ImportSummary } from '@/types/generated'
import type { FileOrigin } from '@/types/sources'

import { ImportFileScreen } from './ImportFileScreen'

const CSV_TEXT = 'Name,Firm\nMaya Chen,Northwind\nOmar Haddad,Halden'
const WORKBOOK_BYTES = zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') })
const NAME_COLUMN = buildColumnPreview()
const FIRM_COLUMN = buildColumnPreview({
  index: 1,
  header: 'Firm',
  sampleValues: ['Northwind', 'Halden'],
  field: null,
})

type WizardOptions = {
  bytes?: Uint8Array
  preview?: Partial<ImportPreview>
  sizeBytes?: number
  isDropped?: boolean
  columns?: ColumnPreview[]
  summary?: Partial<ImportSummary>
}

async function renderWizard(origin: FileOrigin, options: WizardOptions = {}) {
  const { bytes = Buffer.from(CSV_TEXT), sizeBytes, columns = [NAME_COLUMN, FIRM_COLUMN] } = options
  const files = createFakeFileService()
  const file = files.selectFile({ name: 'people', bytes, sizeBytes })
  if (options.isDropped) useDroppedFileStore.setState({ file })
  const device = await renderScreen(ImportFileScreen, {
    params: { origin },
    services: { files },
    setUpServer(server) {
      serveImport(server, options.summary)
      const preview = buildImportPreview({ columns, ...options.preview })
      server.on('POST /imports/{kind}/preview', () => preview)
      server.on('POST /imports/{kind}/file/preview', ({ body }) => ({
        ...preview,
        encoding: body.encoding ?? preview.encoding,
        sheetName: body.sheetName ?? preview.sheetName,
      }))
    },
  })
  async function submitImport(buttonName = 'Import 2 contacts') {
    await pressButton(buttonName)
    await screen.findByText('2 people added')
    return device.server.getRequests('POST /imports/{kind}').at(-1)
  }
  async function submitUpload() {
    await submitImport()
    return device.server.getRequests('POST /imports/{kind}/file').at(-1)
  }
  return { ...device, files, submitImport, submitUpload }
}

async function chooseOption(label: string) {
  await pressButton(label)
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull())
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
    fileName: 'people',
    rows: [
      ['Name', 'Firm'],
      ['Maya Chen', 'Northwind'],
      ['Omar Haddad', 'Halden'],
    ],
  })
})

it('uploads a vCard file without reading it', async () => {
  const { files, submitUpload } = await renderWizard('vcard')
  const readFileBytes = jest.spyOn(files, 'readFileBytes')
  await pressButton('Choose file')

  expect(await submitUpload()).toMatchObject({
    path: '/imports/addressbook/file',
    body: { file: 'file:///picked/0', fileName: 'people', tier: 'other' },
  })
  expect(readFileBytes).not.toHaveBeenCalled()
})

describe('encoding', () => {
  const preview = { accentedNames: ['Ma³gorzata'], encoding: 'windows-1252' }

  it('decodes a CSV file again with the chosen encoding', async () => {
    const bytes = Buffer.from('Name\nMa³gorzata', 'latin1')
    const { submitImport } = await renderWizard('crm', { isDropped: true, bytes, preview })
    await pressButton(/Ma³gorzata/)
    await chooseOption('Central European')

    expect((await submitImport())?.body.rows).toEqual([['Name'], ['Małgorzata']])
  })

  it('sends the chosen encoding with a vCard file', async () => {
    const { submitUpload } = await renderWizard('vcard', { isDropped: true, preview })
    await pressButton(/Ma³gorzata/)
    await chooseOption('Central European')

    expect((await submitUpload())?.body.encoding).toBe('windows-1250')
  })

  it('stays on the review when reading again fails', async () => {
    const { server } = await renderWizard('vcard', { isDropped: true, preview })
    await pressButton(/Ma³gorzata/)
    server.isReachable = false

    await pressButton('Central European')

    expect(await screen.findByText(/Can't reach Warmlist/)).toBeOnTheScreen()
    expect(screen.getByText('Ready to import')).toBeOnTheScreen()
  })
})

describe('workbook', () => {
  const preview = { sheetName: 'Leads', sheetNames: ['Leads', 'Clients'] }
  const options = { isDropped: true, bytes: WORKBOOK_BYTES, preview }

  it('uploads the file with the changed mapping', async () => {
    const { submitUpload } = await renderWizard('crm', options)
    await pressButton('Name: Full name')
    await pressButton('First name')

    expect((await submitUpload())?.body.columnMapping).toBe('[{"index":0,"field":"firstName"}]')
  })

  it('sends the chosen sheet without the mapping of the previous one', async () => {
    const { submitUpload } = await renderWizard('crm', options)
    await pressButton('Name: Full name')
    await pressButton('First name')
    await pressButton(/One of 2 sheets/)
    await chooseOption('Clients')

    const request = await submitUpload()

    expect(request?.body).toEqual({
      file: 'file:///picked/0',
      fileName: 'people',
      sheetName: 'Clients',
      tier: 'other',
    })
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

it('says how many contacts are waiting when the import passes the free limit', async () => {
  await renderWizard('linkedin', {
    isDropped: true,
    summary: { overLimitContactCount: 1 },
  })

  await pressButton('Import 2 contacts')

  expect(await screen.findByText('1 contact is waiting')).toBeOnTheScreen()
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
    const { server } = await renderWizard('vcard')
    server.on('POST /imports/addressbook/file/preview', () => buildErrorResponse(422, 'not_vcard'))

    await pressButton('Choose file')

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
