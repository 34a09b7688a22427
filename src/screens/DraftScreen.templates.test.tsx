import { buildDraftTemplate } from '@test/builders'
import { pressButton } from '@test/pressButton'
import { listDraftRequests, refuseDrafts, renderDraftScreen } from '@test/renderDraftScreen'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'

const records = { draftTemplates: [buildDraftTemplate()] }
const contact = { company: 'Northwind' }
const FILLED_TEXT = 'Hi Maya, how are things at Northwind?'

async function pickTemplate() {
  await pressButton('Templates')
  await pressButton(/^Check in/)
}

it("saves a draft as a template, with fields for the contact's details", async () => {
  const { server } = await renderDraftScreen({ contact })
  fireEvent.changeText(await screen.findByDisplayValue('email draft 1'), FILLED_TEXT)

  await pressButton('Templates')
  fireEvent.press(await screen.findByText('Save this draft as a template'))
  fireEvent.changeText(await screen.findByLabelText('Template name'), 'Check in')
  await pressButton('Save template')

  await waitFor(() =>
    expect(server.getRecords('draftTemplates')).toMatchObject([
      { name: 'Check in', subject: 'Hello', body: 'Hi {first name}, how are things at {company}?' },
    ]),
  )
})

it("leaves the contact's address out of a new template", async () => {
  await renderDraftScreen({ contact: { email: 'maya@example.com' } })
  const text = 'Hi Maya! Is maya@example.com right? Lunch?'
  fireEvent.changeText(await screen.findByDisplayValue('email draft 1'), text)

  await pressButton('Templates')
  fireEvent.press(await screen.findByText('Save this draft as a template'))

  expect(await screen.findByDisplayValue('Hi {first name}! Lunch?')).toBeOnTheScreen()
})

it.each([
  ['Hi Maya! Is maya@example.com right?', true],
  ['Hi Maya!\n\n\nLunch? ', false],
])('says whether a new template omits part of %j', async (text, isHintExpected) => {
  await renderDraftScreen({ contact: { email: 'maya@example.com' } })
  fireEvent.changeText(await screen.findByDisplayValue('email draft 1'), text)

  await pressButton('Templates')
  fireEvent.press(await screen.findByText('Save this draft as a template'))

  await screen.findByLabelText('Template name')
  expect(screen.queryByText(/^We left out/) !== null).toBe(isHintExpected)
})

it('fills a template without a request', async () => {
  const { server } = await renderDraftScreen({ contact, records })
  await screen.findByDisplayValue('email draft 1')

  await pickTemplate()

  expect(await screen.findByDisplayValue(FILLED_TEXT)).toBeOnTheScreen()
  expect(listDraftRequests(server)).toHaveLength(1)
})

it.each([
  ['offline', { isOffline: true }],
  ['after the free drafts', { setUpServer: refuseDrafts }],
])('offers a template %s', async (_situation, options) => {
  await renderDraftScreen({ contact, records, ...options })

  await pressButton('Check in')

  expect(await screen.findByDisplayValue(FILLED_TEXT)).toBeOnTheScreen()
  expect(screen.queryByText("Couldn't draft, try again")).toBeNull()
})

it('says which field it wrote around', async () => {
  await renderDraftScreen({ contact: { company: null }, records })
  await screen.findByDisplayValue('email draft 1')

  await pickTemplate()

  await screen.findByDisplayValue('Hi Maya, how are things at your company?')
  expect(screen.getByText(/no company to fill in/)).toBeOnTheScreen()
})

it('asks before a template replaces edits', async () => {
  await renderDraftScreen({ contact, records })
  fireEvent.changeText(await screen.findByDisplayValue('email draft 1'), 'My own words')

  await pickTemplate()
  await pressButton('Keep mine')

  expect(screen.getByDisplayValue('My own words')).toBeOnTheScreen()
})

it("keeps a template's text when the channel changes", async () => {
  await renderDraftScreen({ contact, records })
  await screen.findByDisplayValue('email draft 1')
  await pickTemplate()
  await screen.findByDisplayValue(FILLED_TEXT)

  fireEvent.press(screen.getByRole('radio', { name: 'SMS' }))

  expect(screen.getByDisplayValue(FILLED_TEXT)).toBeOnTheScreen()
})

it('continues the generated draft when a purpose is chosen after a template', async () => {
  const { server } = await renderDraftScreen({ contact, records })
  await screen.findByDisplayValue('email draft 1')
  await pickTemplate()
  await screen.findByDisplayValue(FILLED_TEXT)

  fireEvent.press(screen.getByRole('radio', { name: 'Thanks' }))

  await screen.findByDisplayValue('email draft 2')
  const [first, second] = listDraftRequests(server)
  expect(second?.parentDraftId).toBe(first?.id)
})
