import { buildFollowUp } from '@test/builders'
import { buildErrorResponse } from '@test/fakes/fakeHttp'
import type { FakeServer } from '@test/fakes/fakeServer'
import { pressButton } from '@test/pressButton'
import { pressByRole } from '@test/pressByRole'
import {
  buildGeneratedDraft,
  listDraftRequests,
  renderDraftScreen,
  serveDrafts,
} from '@test/renderDraftScreen'
import { returnToForeground } from '@test/returnToForeground'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

const DECEMBER_TIME = '2026-12-22T10:00:00.000Z'
const DECEMBER_TIMES = { createdAt: DECEMBER_TIME, updatedAt: DECEMBER_TIME }

const getRadio = (name: string) => screen.getByRole('radio', { name })
const typeMessage = (text: string) => fireEvent.changeText(screen.getByLabelText('Message'), text)

async function openDraft(options?: Parameters<typeof renderDraftScreen>[0]) {
  const device = await renderDraftScreen(options)
  await screen.findByDisplayValue('email draft 1')
  return device
}

describe('purpose', () => {
  it("shows the assistant's choice", async () => {
    await openDraft()

    expect(getRadio('Catch up')).toBeChecked()
  })

  it('rewrites the same draft for another purpose', async () => {
    const { server } = await openDraft()

    fireEvent.press(getRadio('Thanks'))

    await screen.findByDisplayValue('email draft 2')
    const [first, second] = listDraftRequests(server)
    expect(second).toMatchObject({ purpose: 'thanks', parentDraftId: first?.id })
    expect(getRadio('Thanks')).toBeChecked()
  })

  it('asks for the purpose that it was opened with, over an untouched draft', async () => {
    const records = { drafts: [buildGeneratedDraft()] }
    const { server } = await openDraft({ purpose: 'thanks', otherContactId: 'daniel', records })

    expect(listDraftRequests(server)).toMatchObject([
      { purpose: 'thanks', otherContactId: 'daniel' },
    ])
  })

  it('ignores an introduction in a link that names no second contact', async () => {
    const { server } = await openDraft({ purpose: 'introduction' })

    expect(listDraftRequests(server)[0]).not.toHaveProperty('purpose')
  })
})

it('switches a fact off', async () => {
  const { server } = await openDraft()

  fireEvent.press(screen.getByRole('checkbox', { name: 'Marathon' }))

  await screen.findByDisplayValue('email draft 2')
  expect(listDraftRequests(server)[1]?.factChoices).toEqual({ marathon: false })
  expect(screen.getByRole('checkbox', { name: 'Marathon' })).not.toBeChecked()
})

describe.each([
  ['radio', 'Thanks'],
  ['checkbox', 'Marathon'],
] as const)('the %s %s over edited text', (role, name) => {
  it.each([
    ['Keep mine', 'My own words'],
    ['Replace', 'email draft 2'],
  ])('after %s shows "%s"', async (answer, expectedText) => {
    await openDraft()
    typeMessage('My own words')

    await pressByRole(role, name)
    await pressButton(answer)

    expect(await screen.findByDisplayValue(expectedText)).toBeOnTheScreen()
  })
})

describe('an introduction', () => {
  async function pickDaniel() {
    const device = await openDraft()
    fireEvent.press(getRadio('Introduce'))
    fireEvent.press(await screen.findByText('Daniel Reyes'))
    await screen.findByDisplayValue('email draft 2')
    return device
  }

  it('logs the ask on the first contact only', async () => {
    const { server } = await pickDaniel()

    await pressButton('Send')
    await pressButton('Yes, I sent it')

    await waitFor(() =>
      expect(server.getRecords('touches')).toMatchObject([
        { contactId: 'contact-1', introductionStep: 'ask', otherContactId: 'daniel' },
      ]),
    )
  })

  it('addresses the second message to both, and logs it on both', async () => {
    const { server, services } = await pickDaniel()
    fireEvent.press(await screen.findByRole('radio', { name: '2. Write to both' }))
    await screen.findByDisplayValue('email draft 3')

    await pressButton('Send')
    await pressButton('Yes, I sent it')

    expect(services.openUrl).toHaveBeenCalledWith(
      'mailto:maya@example.com,daniel@example.com?subject=Hello&body=email%20draft%203',
    )
    await waitFor(() =>
      expect(server.getRecords('touches')).toMatchObject([
        { contactId: 'contact-1', introductionStep: 'connect', otherContactId: 'daniel' },
        { contactId: 'daniel', introductionStep: 'connect', otherContactId: 'contact-1' },
      ]),
    )
  })

  const SENT_ASK = buildGeneratedDraft({
    purpose: 'introduction',
    introductionStep: 'ask',
    otherContactId: 'daniel',
    sent: true,
  })

  it('continues with the message to both after the ask was sent', async () => {
    const { server } = await openDraft({ records: { drafts: [SENT_ASK] } })

    expect(listDraftRequests(server)).toMatchObject([
      { parentDraftId: SENT_ASK.id, introductionStep: 'connect' },
    ])
  })

  it('is not continued three weeks after the ask', async () => {
    await openDraft({ records: { drafts: [{ ...SENT_ASK, ...DECEMBER_TIMES }] } })

    expect(getRadio('Catch up')).toBeChecked()
  })
})

describe('a reopened draft', () => {
  const OLD_DRAFT = buildGeneratedDraft({ body: 'See you tomorrow', ...DECEMBER_TIMES })

  it('is refreshed if it is untouched', async () => {
    const { server } = await openDraft({ records: { drafts: [OLD_DRAFT] } })

    expect(listDraftRequests(server)).toMatchObject([
      { parentDraftId: OLD_DRAFT.id, isRefresh: true },
    ])
  })

  it('is refreshed after "Yes, I sent it" was undone', async () => {
    const draft = { ...OLD_DRAFT, updatedAt: '2026-12-22T11:00:00.000Z' }
    const { server } = await openDraft({ records: { drafts: [draft] } })

    expect(listDraftRequests(server)).toMatchObject([{ isRefresh: true }])
  })

  it('stays as the user edited it, however old', async () => {
    const draft = { ...OLD_DRAFT, isEdited: true }
    const { server } = await renderDraftScreen({ records: { drafts: [draft] } })

    expect(await screen.findByDisplayValue('See you tomorrow')).toBeOnTheScreen()
    expect(listDraftRequests(server)).toEqual([])
  })

  it('is not shown offline if it is from an earlier day', async () => {
    await renderDraftScreen({ isOffline: true, records: { drafts: [OLD_DRAFT] } })

    await screen.findByText("Couldn't draft, try again")
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('')
  })

  it.each([
    [false, 'I owe you the deck'],
    [true, ''],
  ])('of today, offline, whose follow-up has done %s, shows "%s"', async (done, expectedText) => {
    const facts = [{ id: 'deck', kind: 'owed' as const, label: 'Send the deck', isUsed: true }]
    const drafts = [buildGeneratedDraft({ body: 'I owe you the deck', facts })]
    const followUps = [buildFollowUp({ id: 'deck', done })]

    await renderDraftScreen({ isOffline: true, records: { drafts, followUps } })

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue(expectedText)
  })
})

it('drops untouched text when the screen stays open overnight, even if the request fails', async () => {
  const { server, account } = await openDraft()
  server.on('POST /drafts', () => buildErrorResponse(503, 'assistant_unavailable'))
  server.now = '2027-01-13T08:00:00.000Z'
  await act(account.sync.synchronize)

  await returnToForeground()

  await screen.findByText("Couldn't draft, try again")
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('')
})

describe('a draft that was handed over before midnight', () => {
  async function sendAndReturnNextDay() {
    const device = await openDraft()
    await pressButton('Send')
    await screen.findByText('Did you send it?')
    device.server.now = '2027-01-13T08:00:00.000Z'
    await act(device.account.sync.synchronize)
    await returnToForeground()
    return device
  }

  it('is not rewritten if it was sent', async () => {
    const { server } = await sendAndReturnNextDay()

    await pressButton('Yes, I sent it')

    await waitFor(() => expect(server.getRecords('drafts')).toMatchObject([{ sent: true }]))
    expect(listDraftRequests(server)).toHaveLength(1)
  })

  it('is rewritten if it was not sent', async () => {
    await sendAndReturnNextDay()

    await pressButton('Not yet')

    expect(await screen.findByDisplayValue('email draft 2')).toBeOnTheScreen()
  })
})

describe('saving a tone sample', () => {
  async function saveToneSample() {
    fireEvent.press(screen.getByText('Make it sound like you'))
    fireEvent.changeText(await screen.findByLabelText('A message you wrote'), 'hey!')
    await pressButton('Save')
  }

  it('rewrites untouched text, once the server has the sample', async () => {
    const { server } = await openDraft()

    await saveToneSample()

    await screen.findByDisplayValue('email draft 2')
    expect(server.getRecords('users')).toMatchObject([{ voiceSample: 'hey!' }])
    expect(listDraftRequests(server)[1]).toMatchObject({ isRefresh: true })
  })

  it('leaves edited text alone', async () => {
    const { server, account } = await openDraft()
    typeMessage('My own words')

    await saveToneSample()

    await waitFor(() => expect(screen.queryByText('Make it sound like you')).toBeNull())
    await act(account.sync.synchronize)
    expect(listDraftRequests(server)).toHaveLength(1)
  })
})

describe("a third party's language model", () => {
  function setUpServer(server: FakeServer) {
    serveDrafts(server)
    server.on('GET /assistant', () => ({ thirdPartyHost: 'ai.example.com' }))
  }

  it('rewrites the draft after the user allows it', async () => {
    const { server } = await openDraft({ setUpServer })

    fireEvent.press(await screen.findByText('Write with an outside AI'))
    await pressButton('Allow')

    await screen.findByDisplayValue('email draft 2')
    expect(server.getRecords('users')).toMatchObject([{ allowedAssistantHost: 'ai.example.com' }])
  })

  it('asks again when the operator has changed the host', async () => {
    await openDraft({ setUpServer, user: { allowedAssistantHost: 'old.example.com' } })

    expect(await screen.findByText(/Nothing goes to ai.example.com/)).toBeOnTheScreen()
  })
})
