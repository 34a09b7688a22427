import { pressButton } from '@test/pressButton'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { followUps } from '@/services/database/tables'
import type { VoiceNote } from '@/types/notes'
import { buildContact, buildExtraction, buildFollowUp, buildVoiceNote } from '@test/builders'
import { type RenderOptions, renderScreen } from '@test/render'

import { NoteReviewScreen } from './NoteReviewScreen'

const ITEM = buildExtraction({ id: 'item-1', text: 'Send the deck', sourceText: 'send the deck' })
const SAVED_RECORDS = {
  extractions: [{ ...ITEM, accepted: true }],
  followUps: [buildFollowUp({ id: 'item-1', text: 'Send the new deck', dueDate: '2027-01-20' })],
}

async function renderReview(
  fields: Partial<VoiceNote> = {},
  records: RenderOptions['records'] = {},
) {
  const note = buildVoiceNote({
    id: 'voice-note-1',
    durationSec: null,
    transcript: 'send the deck. the lease thing',
    ...fields,
  })
  const contacts = [buildContact({ id: 'contact-1' })]
  const { account, server } = await renderScreen(NoteReviewScreen, {
    name: 'NoteReview',
    params: { voiceNoteId: note.id },
    records: { contacts, voiceNotes: [note], extractions: [ITEM], ...records },
  })
  return { server, readFollowUps: () => account.database.select().from(followUps) }
}

it('makes an unused sentence a follow-up in one tap', async () => {
  await renderReview()

  await pressButton('Make a follow-up: the lease thing')

  expect(await screen.findByRole('checkbox', { name: 'Follow-up: The lease thing' })).toBeChecked()
  expect(screen.queryByText('Also in the note')).toBeNull()
})

it('saves the follow-up at once when the note is already reviewed', async () => {
  const { server } = await renderReview({ isReviewed: true })

  await pressButton('Make a follow-up: the lease thing')

  await waitFor(() =>
    expect(server.getRecords('followUps')).toMatchObject([{ text: 'The lease thing' }]),
  )
})

it('ranks an added item after every rank that the extractor can give', async () => {
  const { server } = await renderReview({}, { extractions: [] })

  await pressButton('Make a follow-up: the lease thing')

  await waitFor(() => expect(server.getRecords('extractions')).toMatchObject([{ rank: 1000 }]))
})

it('makes context a follow-up in one tap', async () => {
  await renderReview({}, { extractions: [{ ...ITEM, kind: 'context' }] })

  await pressButton('Make a follow-up: Send the deck')

  expect(await screen.findByRole('checkbox', { name: 'Follow-up: Send the deck' })).toBeChecked()
})

it('dates an item with a quick choice', async () => {
  await renderReview()
  await pressButton('Change the date: Send the deck, No date')

  await pressButton(/^Tomorrow/)

  expect(await screen.findByLabelText(/^Change the date: .*Wed 13 Jan/)).toBeOnTheScreen()
})

it('changes the owner of a saved follow-up, and keeps its other values', async () => {
  const { readFollowUps } = await renderReview({ isReviewed: true }, SAVED_RECORDS)

  await pressButton('Change who does it: Send the new deck, I owe this')

  await screen.findByText('Waiting on them')
  expect(await readFollowUps()).toMatchObject([
    { text: 'Send the new deck', dueDate: '2027-01-20', owner: 'contact' },
  ])
})

it('deletes the follow-up of a saved item that becomes context', async () => {
  const { readFollowUps } = await renderReview({ isReviewed: true }, SAVED_RECORDS)
  await pressButton('Edit: Send the new deck')
  fireEvent.press(await screen.findByRole('radio', { name: 'Context' }))

  await pressButton('Update item')

  await screen.findByLabelText('Make a follow-up: Send the new deck')
  expect(await readFollowUps()).toEqual([])
})

it('gives the contact the location that the note mentions', async () => {
  const { server } = await renderReview({ mentionedLocation: 'Denver' })

  await pressButton('Add location')

  await waitFor(() => expect(server.getRecords('contacts')).toMatchObject([{ location: 'Denver' }]))
})

it('does not offer a birthday that the contact holds with its year', async () => {
  const contacts = [buildContact({ id: 'contact-1', birthday: '1985-03-09' })]

  await renderReview({ mentionedBirthday: '--03-09' }, { contacts })

  await screen.findByText('Send the deck')
  expect(screen.queryByText('9 March')).toBeNull()
})

it('logs a typed note that reports a call', async () => {
  const { server } = await renderReview({ transcript: 'Good call. send the deck' })

  await pressButton('Save 1 item')

  await waitFor(() => expect(server.getRecords('touches')).toMatchObject([{ channel: 'call' }]))
})

it('does not offer to log the text of a touch again', async () => {
  await renderReview({ transcript: 'Good call. send the deck', isTouchNote: true })

  await screen.findByText('Send the deck')
  expect(screen.queryByText(/^Log it as/)).toBeNull()
})
