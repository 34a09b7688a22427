import { buildDraft, buildSignal } from '@test/builders'
import { buildErrorResponse } from '@test/fakes/fakeHttp'
import { pressButton } from '@test/pressButton'
import {
  buildGeneratedDraft,
  listDraftRequests,
  renderDraftScreen,
  serveDrafts,
} from '@test/renderDraftScreen'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }))
const selectChannel = (name: string) => fireEvent.press(screen.getByRole('radio', { name }))
const typeMessage = (text: string) => fireEvent.changeText(screen.getByLabelText('Message'), text)

describe('generating', () => {
  it('shows the subject, the body and the facts used', async () => {
    await renderDraftScreen()

    expect(await screen.findByDisplayValue('email draft 1')).toBeOnTheScreen()
    expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Hello')
    expect(screen.getByText('Marathon')).toBeOnTheScreen()
  })

  it('disables Send while the draft is being written', async () => {
    await renderDraftScreen({
      setUpServer: (server) => server.on('POST /drafts', () => new Promise(() => {})),
    })

    expect(await screen.findByRole('button', { name: 'Send' })).toBeDisabled()
    expect(screen.getByLabelText('Writing your draft')).toBeOnTheScreen()
  })

  it('asks for the signal that it was opened with', async () => {
    const { server } = await renderDraftScreen({
      signalId: 'signal-1',
      records: { signals: [buildSignal({ id: 'signal-1' })] },
    })

    await screen.findByDisplayValue('email draft 1')
    expect(listDraftRequests(server)).toMatchObject([{ signalId: 'signal-1' }])
  })

  it('regenerates with the current draft as the parent', async () => {
    const { server } = await renderDraftScreen()
    await screen.findByDisplayValue('email draft 1')

    press('Regenerate')

    await screen.findByDisplayValue('email draft 2')
    const [first, second] = listDraftRequests(server)
    expect(second?.parentDraftId).toBe(first?.id)
  })

  it('asks before regenerating over edits', async () => {
    const { server } = await renderDraftScreen()
    await screen.findByDisplayValue('email draft 1')
    typeMessage('My own words')

    press('Regenerate')
    fireEvent.press(await screen.findByRole('button', { name: 'Keep mine' }))

    expect(await screen.findByDisplayValue('My own words')).toBeOnTheScreen()
    expect(listDraftRequests(server)).toHaveLength(1)
  })

  it('says so when the contact does not exist', async () => {
    await renderDraftScreen({ records: { contacts: [] } })

    expect(await screen.findByText('Contact not found')).toBeOnTheScreen()
  })
})

describe('channels', () => {
  it('fetches the SMS form once and switches back without a request', async () => {
    const { server } = await renderDraftScreen()
    await screen.findByDisplayValue('email draft 1')

    selectChannel('SMS')
    await screen.findByDisplayValue('sms draft 2')
    selectChannel('Email')

    expect(screen.getByDisplayValue('email draft 1')).toBeOnTheScreen()
    expect(listDraftRequests(server)).toHaveLength(2)
  })

  it('keeps edited text when the channel changes', async () => {
    await renderDraftScreen()
    await screen.findByDisplayValue('email draft 1')
    typeMessage('My own words')

    selectChannel('SMS')

    expect(screen.getByDisplayValue('My own words')).toBeOnTheScreen()
    expect(screen.queryByLabelText('Subject')).toBeNull()
  })

  it('points out a missing phone number', async () => {
    await renderDraftScreen({ contact: { phone: null } })
    await screen.findByDisplayValue('email draft 1')

    selectChannel('SMS')

    await screen.findByDisplayValue('sms draft 2')
    expect(screen.getByText('No phone number for Maya yet')).toBeOnTheScreen()
  })
})

describe('reopening', () => {
  it('restores edits made just before leaving, without another request', async () => {
    const { server, navigation } = await renderDraftScreen()
    await screen.findByDisplayValue('email draft 1')
    typeMessage('My own words')

    await act(async () => navigation.goBack())
    await waitFor(() => expect(server.getRecords('drafts')[0]?.body).toBe('My own words'))
    await act(async () => navigation.navigate('Draft', { contactId: 'contact-1' }))

    expect(await screen.findByDisplayValue('My own words')).toBeOnTheScreen()
    expect(listDraftRequests(server)).toHaveLength(1)
  })

  it('starts afresh after a touch that is newer than the draft', async () => {
    await renderDraftScreen({
      contact: { lastTouchAt: '2027-01-05T10:00:00.000Z' },
      records: { drafts: [buildDraft({ isGenerated: true })] },
    })

    expect(await screen.findByDisplayValue('email draft 1')).toBeOnTheScreen()
  })

  it('starts afresh for a signal that is newer than the draft', async () => {
    await renderDraftScreen({
      signalId: 'signal-1',
      records: { signals: [buildSignal({ id: 'signal-1' })], drafts: [buildDraft()] },
    })

    expect(await screen.findByDisplayValue('email draft 1')).toBeOnTheScreen()
  })
})

describe('unsent text that a touch has overtaken', () => {
  const contact = { lastTouchAt: '2027-01-05T10:00:00.000Z' }
  const unsentDraft = buildDraft({ body: 'My own words', updatedAt: '2027-01-04T10:00:00.000Z' })

  it('can take the place of the new draft', async () => {
    await renderDraftScreen({ contact, records: { drafts: [unsentDraft] } })
    await screen.findByDisplayValue('email draft 1')

    await pressButton('Use what you wrote earlier')

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('My own words')
  })

  it('is still offered after a newer draft was generated', async () => {
    await renderDraftScreen({ contact, records: { drafts: [unsentDraft, buildGeneratedDraft()] } })
    await screen.findByDisplayValue('email draft 1')

    expect(screen.getByText('You wrote earlier: My own words')).toBeOnTheScreen()
  })

  it('is not offered after a later draft was sent', async () => {
    const drafts = [unsentDraft, buildGeneratedDraft({ sent: true })]
    await renderDraftScreen({ contact, records: { drafts } })
    await screen.findByDisplayValue('email draft 1')

    expect(screen.queryByText(/You wrote earlier/)).toBeNull()
  })
})

it.each([
  ['The signed contract', 'Waiting on: The signed contract'],
  ['Waiting for the signed contract', 'Waiting for the signed contract'],
])('labels the awaited follow-up "%s"', async (label, expected) => {
  const facts = [{ id: 'contract', kind: 'awaited' as const, label, isUsed: true }]
  await renderDraftScreen({ records: { drafts: [buildGeneratedDraft({ isEdited: true, facts })] } })

  expect(await screen.findByRole('checkbox', { name: expected })).toBeOnTheScreen()
})

describe('without the assistant', () => {
  it('shows the error and a blank editor that can send', async () => {
    await renderDraftScreen({ isOffline: true })

    expect(await screen.findByText("Couldn't draft, try again")).toBeOnTheScreen()
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('')
    typeMessage('My own words')
    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled()
  })

  it("falls back on the signal's opener", async () => {
    await renderDraftScreen({
      isOffline: true,
      signalId: 'signal-1',
      records: { signals: [buildSignal({ id: 'signal-1', opener: 'Congratulations!' })] },
    })

    expect(await screen.findByDisplayValue('Congratulations!')).toBeOnTheScreen()
  })

  it('retries with the same id', async () => {
    const { server } = await renderDraftScreen({
      setUpServer: (server) =>
        server.on('POST /drafts', () => buildErrorResponse(503, 'assistant_unavailable')),
    })
    await screen.findByText("Couldn't draft, try again")
    serveDrafts(server)

    press('Retry')

    await screen.findByDisplayValue('email draft 2')
    expect(new Set(listDraftRequests(server).map(({ id }) => id)).size).toBe(1)
  })
})

it.each([
  ['Add your name', 'Name', 'displayName'],
  ['Make it sound like you', 'A message you wrote', 'voiceSample'],
])('saves the setting of "%s" without leaving the draft', async (title, label, fieldName) => {
  const { server } = await renderDraftScreen({ user: { [fieldName]: '' } })
  fireEvent.press(await screen.findByText(title))
  fireEvent.changeText(await screen.findByLabelText(label), 'Jo')

  fireEvent.press(screen.getByRole('button', { name: 'Save' }))

  await waitFor(() => expect(server.getRecords('users')).toMatchObject([{ [fieldName]: 'Jo' }]))
})
