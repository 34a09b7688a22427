import { buildDraftTemplate } from '@test/builders'
import { pressButton } from '@test/pressButton'
import { renderScreen } from '@test/render'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { TemplatesScreen } from './TemplatesScreen'

async function editTemplate() {
  const records = { draftTemplates: [buildDraftTemplate({ body: 'Hi , lunch?' })] }
  const device = await renderScreen(TemplatesScreen, { records })
  fireEvent.press(await screen.findByText('Check in'))
  await screen.findByLabelText('Template text')
  return device
}

it('writes the first template', async () => {
  await renderScreen(TemplatesScreen, { isOffline: true })

  await pressButton('Write a template')
  fireEvent.changeText(await screen.findByLabelText('Template name'), 'Lunch')
  fireEvent.changeText(screen.getByLabelText('Template text'), 'Lunch soon?')
  await pressButton('Save template')

  expect(await screen.findByRole('button', { name: 'Delete Lunch' })).toBeOnTheScreen()
})

it('sends only the name when a template is renamed', async () => {
  const { server } = await editTemplate()

  fireEvent.changeText(screen.getByLabelText('Template name'), 'Lunch')
  await pressButton('Save template')

  await waitFor(() => expect(server.receivedEdits[0]?.record).toMatchObject({ name: 'Lunch' }))
  expect(server.receivedEdits[0]?.record).not.toHaveProperty('body')
})

it('inserts a field at the cursor', async () => {
  await editTemplate()
  const nativeEvent = { selection: { start: 3, end: 3 } }
  fireEvent(screen.getByLabelText('Template text'), 'selectionChange', { nativeEvent })

  await pressButton('Insert first name')

  expect(screen.getByLabelText('Template text')).toHaveDisplayValue('Hi {first name}, lunch?')
})

it('refuses a misspelt field', async () => {
  await editTemplate()

  fireEvent.changeText(screen.getByLabelText('Template text'), 'Hi {firstname}')
  await pressButton('Save template')

  expect(await screen.findByText(/^\{firstname\} isn't a field/)).toBeOnTheScreen()
})

it('deletes a template, with Undo', async () => {
  await renderScreen(TemplatesScreen, { records: { draftTemplates: [buildDraftTemplate()] } })
  await pressButton('Delete Check in')
  await screen.findByText('No templates yet')

  await pressButton('Undo')

  expect(await screen.findByText('Check in')).toBeOnTheScreen()
})
