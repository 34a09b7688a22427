import { buildColumnPreview, buildImportPreview, serveImport } from '@test/buildImports'
import { createFakeFileService } from '@test/fakes/fakeFileService'
import { pressButton } from '@test/pressButton'
import { renderScreen } from '@test/render'
import { fireEvent, screen } from '@testing-library/react-native'
import { strToU8, zipSync } from 'fflate'

import { ImportFileScreen } from './ImportFileScreen'

const MAYA_URL = 'https://www.linkedin.com/in/maya'
const ARCHIVE_BYTES = zipSync({
  'Connections.csv': strToU8(`Name,URL\nMaya Chen,${MAYA_URL}`),
  'messages.csv': strToU8(
    'CONVERSATION ID,SENDER PROFILE URL,RECIPIENT PROFILE URLS,DATE,CONTENT\n' +
      `1,https://www.linkedin.com/in/sam,${MAYA_URL},2026-10-02 13:40:00 UTC,Lunch?`,
  ),
})

async function renderWizard() {
  const files = createFakeFileService()
  files.selectFile({ name: 'export.zip', bytes: ARCHIVE_BYTES })
  const { server } = await renderScreen(ImportFileScreen, {
    params: { origin: 'linkedin' },
    services: { files },
    setUpServer(fakeServer) {
      serveImport(fakeServer)
      fakeServer.on('POST /imports/{kind}/preview', () =>
        buildImportPreview({ columns: [buildColumnPreview()] }),
      )
    },
  })
  return async function submitImport() {
    await pressButton('Import 2 contacts')
    await screen.findByText('2 people added')
    return server.getRequests('POST /imports/{kind}').at(-1)
  }
}

it('sends the messages without their text, and says so', async () => {
  const submitImport = await renderWizard()
  await pressButton('Choose file')
  await screen.findByText(/^The text of your messages never leaves this device/)

  expect((await submitImport())?.body.messages).toEqual([
    { profileUrl: MAYA_URL, at: '2026-10-02T13:40:00.000Z', isOutgoing: true },
  ])
})

it('sends no messages once they are switched off', async () => {
  const submitImport = await renderWizard()
  await pressButton('Choose file')

  fireEvent(await screen.findByLabelText('Use them to find who matters'), 'valueChange', false)

  expect((await submitImport())?.body.messages).toBeUndefined()
})
