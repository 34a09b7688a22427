import { pressButton } from '@test/pressButton'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { buildBriefcaseFile } from '@test/builders'
import { buildErrorResponse } from '@test/fakes/fakeHttp'
import type { FakeServer } from '@test/fakes/fakeServer'
import { renderScreen, type RenderOptions } from '@test/render'

import { BriefcaseScreen } from './BriefcaseScreen'

const MEGABYTE = 1024 * 1024
const PDF = buildBriefcaseFile({ id: 'file-1', name: 'Deck.pdf', sizeBytes: 2 * MEGABYTE })
const PICKED_PDF = { name: 'Rates.pdf', mimeType: 'application/pdf', sizeBytes: MEGABYTE }
const CONTENT_ROUTE = 'GET /briefcase/{id}/content'

function setUpServer(server: FakeServer) {
  server.on(CONTENT_ROUTE, () => new ArrayBuffer(2 * MEGABYTE))
  server.on('POST /briefcase', ({ body }) => {
    const record = buildBriefcaseFile({ id: body.id, name: body.name })
    server.putRecords({ briefcaseFiles: [record] })
    return record
  })
}

function renderBriefcase(options: RenderOptions = {}) {
  return renderScreen(BriefcaseScreen, {
    records: { briefcaseFiles: [PDF] },
    setUpServer,
    ...options,
  })
}

async function chooseAction(fileName: string, action: string) {
  fireEvent.press(await screen.findByText(fileName))
  fireEvent.press(await screen.findByText(action))
}

describe('the list', () => {
  it('shows the empty state without files', async () => {
    await renderBriefcase({ records: {} })

    expect(await screen.findByText('No files yet')).toBeOnTheScreen()
  })

  it('shows the name, type and size of a file', async () => {
    await renderBriefcase()

    expect(await screen.findByText('Deck.pdf')).toBeOnTheScreen()
    expect(screen.getByText('PDF · 2 MB')).toBeOnTheScreen()
  })

  it('filters a long list by name, ignoring accents', async () => {
    const otherFiles = [1, 2, 3, 4, 5, 6, 7].map((number) =>
      buildBriefcaseFile({ id: `study-${number}`, name: `Étude ${number}.pdf` }),
    )
    await renderBriefcase({ records: { briefcaseFiles: [PDF, ...otherFiles] } })

    fireEvent.changeText(await screen.findByLabelText('Search files'), 'etude 3')

    expect(await screen.findByText('Étude 3.pdf')).toBeOnTheScreen()
    expect(screen.queryByText('Deck.pdf')).toBeNull()
  })
})

describe('sharing', () => {
  it('opens the share sheet with a 2 MB PDF', async () => {
    const { services } = await renderBriefcase()

    await pressButton('Share Deck.pdf')

    await waitFor(() =>
      expect(services.files.sharedFiles).toEqual([
        { name: 'Deck.pdf', mimeType: 'application/pdf', content: { uri: 'file:///blobs/file-1' } },
      ]),
    )
  })

  it('shares a file that is kept offline without the server', async () => {
    const { server, services } = await renderBriefcase()
    await chooseAction('Deck.pdf', 'Keep offline')
    await screen.findByText('Kept offline')
    server.isReachable = false

    await pressButton('Share Deck.pdf')

    await waitFor(() => expect(services.files.sharedFiles).toHaveLength(1))
  })

  it('cannot share an uncached file offline', async () => {
    await renderBriefcase({ isOffline: true })

    expect(await screen.findByText('Available when online')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Share Deck.pdf' })).toBeDisabled()
  })

  it('shows why a download failed', async () => {
    const { server } = await renderBriefcase()
    server.on(CONTENT_ROUTE, () => buildErrorResponse(404, 'not_found'))

    await pressButton('Share Deck.pdf')

    expect(await screen.findByText("This isn't in your account any more.")).toBeOnTheScreen()
  })

  it('opens no share sheet after the download is cancelled', async () => {
    const { server, services } = await renderBriefcase()
    let finishDownload = (_content: ArrayBuffer) => {}
    server.on(CONTENT_ROUTE, () => new Promise((resolve) => (finishDownload = resolve)))
    await pressButton('Share Deck.pdf')
    await screen.findByText('Downloading 0%')

    await pressButton('Cancel downloading Deck.pdf')
    await act(async () => finishDownload(new ArrayBuffer(1)))

    await screen.findByRole('button', { name: 'Share Deck.pdf' })
    expect(services.files.sharedFiles).toEqual([])
  })
})

describe('adding', () => {
  it('uploads a picked file under its name', async () => {
    const { server, services } = await renderBriefcase({ records: {} })
    services.files.selectFile(PICKED_PDF)

    await pressButton('Add a file')

    await screen.findByText('Kept offline')
    expect(server.getRecords('briefcaseFiles').map((file) => file.name)).toEqual(['Rates.pdf'])
  })

  it('shows the progress of an upload', async () => {
    const { server, services } = await renderBriefcase()
    let finishUpload = (_response: object) => {}
    server.on('POST /briefcase', () => new Promise((resolve) => (finishUpload = resolve)))
    services.files.selectFile(PICKED_PDF)

    await pressButton('Add files')

    expect(
      await screen.findByRole('progressbar', { name: 'Uploading Rates.pdf' }),
    ).toBeOnTheScreen()
    await act(async () => finishUpload({}))
  })

  it('refuses a file over 25 MB and adds the others', async () => {
    const { server, services } = await renderBriefcase({ records: {} })
    services.files.selectFile({ name: 'Showreel.mp4', sizeBytes: 25 * MEGABYTE + 1 })
    services.files.selectFile({ name: 'Limit.mp4', sizeBytes: 25 * MEGABYTE })

    await pressButton('Add files')

    await screen.findByText('Showreel.mp4 is 25.1 MB. Files can be up to 25 MB.')
    await screen.findByText('Kept offline')
    expect(server.getRecords('briefcaseFiles').map((file) => file.name)).toEqual(['Limit.mp4'])
  })

  it('uploads a file that was added offline after reconnecting', async () => {
    const { account, server, services } = await renderBriefcase({ records: {}, isOffline: true })
    services.files.selectFile(PICKED_PDF)
    await pressButton('Add files')
    await screen.findByText('Uploads when online')

    server.isReachable = true
    await act(() => account.sync.synchronize())

    await screen.findByText('Kept offline')
    expect(server.getRecords('briefcaseFiles')).toHaveLength(1)
  })

  it('keeps a refused file and uploads it on Retry', async () => {
    const { server, services } = await renderBriefcase({ records: {} })
    server.on('POST /briefcase', () => buildErrorResponse(409, 'briefcase_full'))
    services.files.selectFile(PICKED_PDF)
    await pressButton('Add files')
    await screen.findByText(/Not uploaded. Your briefcase is full/)
    setUpServer(server)

    await chooseAction('Rates.pdf', 'Retry upload')

    await screen.findByText('Kept offline')
    expect(server.getRecords('briefcaseFiles')).toHaveLength(1)
  })
})

describe('renaming', () => {
  it.each(['Pitch', 'Pitch.pdf'])('keeps one extension for the name %s', async (typedName) => {
    const { server } = await renderBriefcase()
    await chooseAction('Deck.pdf', 'Rename')

    fireEvent.changeText(await screen.findByLabelText('Name'), typedName)
    await pressButton('Save')

    await waitFor(() => expect(server.getRecords('briefcaseFiles')[0]?.name).toBe('Pitch.pdf'))
  })

  it('requires a name', async () => {
    await renderBriefcase()
    await chooseAction('Deck.pdf', 'Rename')

    fireEvent.changeText(await screen.findByLabelText('Name'), '  ')
    await pressButton('Save')

    expect(await screen.findByText('Give the file a name')).toBeOnTheScreen()
  })
})

describe('deleting', () => {
  async function confirmDeletion() {
    await screen.findByText('Delete this file?')
    fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1)!)
    await screen.findByText('No files yet')
  }

  it('removes the record and the cached content', async () => {
    const { account, server } = await renderBriefcase()
    await account.blobs.importFile('file-1', 'file:///Deck.pdf')

    await chooseAction('Deck.pdf', 'Delete')
    await confirmDeletion()

    await waitFor(() => expect(server.getRecords('briefcaseFiles')).toEqual([]))
    expect(await account.blobs.listKeys()).toEqual([])
  })

  it('never uploads a file that was deleted while offline', async () => {
    const { account, server, services } = await renderBriefcase({ records: {}, isOffline: true })
    services.files.selectFile(PICKED_PDF)
    await pressButton('Add files')
    await chooseAction('Rates.pdf', 'Delete')
    await confirmDeletion()

    server.isReachable = true
    await act(() => account.uploads.sendPending())

    expect(server.getRequests('POST /briefcase')).toEqual([])
  })
})
