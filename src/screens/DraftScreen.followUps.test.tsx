import { buildFollowUp } from '@test/builders'
import { pressButton } from '@test/pressButton'
import { buildGeneratedDraft, renderDraftScreen, serveCurrentDrafts } from '@test/renderDraftScreen'
import { screen, waitFor } from '@testing-library/react-native'

import type { Draft } from '@/types/drafts'

const DECK = buildFollowUp({ id: 'deck', text: 'Send the deck' })
const QUOTE = buildFollowUp({ id: 'quote', text: 'Send the quote' })
const ORDER = buildFollowUp({ id: 'order', text: 'Sign the order', owner: 'contact' })
const DECK_DRAFT = buildGeneratedDraft({ followUpId: 'deck', body: 'Here is the deck' })

function reopenDraft(draft: Draft) {
  const records = { followUps: [DECK], drafts: [draft] }
  return renderDraftScreen({ records, setUpServer: serveCurrentDrafts })
}

async function sendDraft(body: string) {
  await screen.findByDisplayValue(body)
  await waitFor(() => expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled())
  await pressButton('Send')
}

it('ticks only the follow-up that the draft is about', async () => {
  await renderDraftScreen({ followUpId: 'quote', records: { followUps: [DECK, QUOTE] } })

  await sendDraft('email draft 1')

  expect(await screen.findByRole('checkbox', { name: 'Send the quote' })).toBeChecked()
  expect(screen.getByRole('checkbox', { name: 'Send the deck' })).not.toBeChecked()
})

it('ticks the follow-up that the assistant chose', async () => {
  await reopenDraft(DECK_DRAFT)

  await sendDraft('Here is the deck')

  expect(await screen.findByRole('checkbox', { name: 'Send the deck' })).toBeChecked()
})

it('reminds the user to add what they owe to a reopened draft', async () => {
  await reopenDraft(DECK_DRAFT)

  expect(await screen.findByText(/add it before you send/)).toBeOnTheScreen()
})

it('does not tick a follow-up that the draft only promises', async () => {
  const draft = { ...DECK_DRAFT, body: 'I still owe you the deck', isPromise: true }
  await reopenDraft(draft)

  await sendDraft('I still owe you the deck')

  expect(await screen.findByRole('checkbox', { name: 'Send the deck' })).not.toBeChecked()
})

it('does not tick what the contact owes', async () => {
  await renderDraftScreen({ followUpId: 'order', records: { followUps: [ORDER] } })

  await sendDraft('email draft 1')

  expect(await screen.findByRole('checkbox', { name: /^Sign the order/ })).not.toBeChecked()
})

it('does not reopen a draft about another follow-up', async () => {
  const records = { followUps: [DECK, QUOTE], drafts: [DECK_DRAFT] }

  await renderDraftScreen({ followUpId: 'quote', records })

  expect(await screen.findByDisplayValue('email draft 1')).toBeOnTheScreen()
})

it('takes back the touch and the completion with one Undo', async () => {
  const { server } = await renderDraftScreen({ followUpId: 'deck', records: { followUps: [DECK] } })
  await sendDraft('email draft 1')
  await pressButton('Yes, I sent it')
  await waitFor(() => expect(server.getRecords('followUps')).toMatchObject([{ done: true }]))

  await pressButton('Undo')

  await waitFor(() => expect(server.getRecords('followUps')).toMatchObject([{ done: false }]))
  expect(server.getRecords('touches').filter(({ deletedAt }) => !deletedAt)).toEqual([])
})
