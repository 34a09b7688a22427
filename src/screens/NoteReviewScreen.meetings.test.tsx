import {
  buildContact,
  buildExtraction,
  buildNoteContact,
  buildTouch,
  buildVoiceNote,
} from '@test/builders'
import { buildMeetingAt, DANIEL, MAYA } from '@test/buildMeetings'
import type { RecordLists } from '@test/fakes/fakeServer'
import { pressButton } from '@test/pressButton'
import { pressByRole } from '@test/pressByRole'
import { renderScreen } from '@test/render'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { NoteReviewScreen } from './NoteReviewScreen'

const { startsAt: YESTERDAY } = buildMeetingAt('2027-01-11T10:00Z')
const NOTE = buildVoiceNote({ id: 'note', contactId: MAYA.id, durationSec: 20 })
const NOTE_TOUCHES = [MAYA, DANIEL].map(({ id }) =>
  buildTouch({ contactId: id, channel: 'meeting', at: YESTERDAY, voiceNoteId: NOTE.id }),
)
const NOTE_CONTACTS = [MAYA, DANIEL].map(({ id }) =>
  buildNoteContact({ contactId: id, metAt: YESTERDAY, voiceNoteId: NOTE.id }),
)

function renderReview(records: RecordLists = {}) {
  return renderScreen(NoteReviewScreen, {
    params: { voiceNoteId: NOTE.id },
    records: {
      contacts: [MAYA, DANIEL],
      voiceNotes: [NOTE],
      touches: NOTE_TOUCHES,
      noteContacts: NOTE_CONTACTS,
      ...records,
    },
  })
}

it("does not offer to log yesterday's meeting again", async () => {
  await renderReview()

  await screen.findByLabelText('Remove Daniel Reyes')

  expect(screen.queryByText('Log it as a meeting')).toBeNull()
})

it("logs an added person's touch at the time of the meeting", async () => {
  const { server } = await renderReview({
    contacts: [MAYA, DANIEL, buildContact({ id: 'zoe', name: 'Zoë Müller' })],
  })

  await pressButton('Add someone')
  fireEvent.changeText(screen.getByLabelText('Who else?'), 'zoe')
  await pressButton(/Zoë Müller/)

  await waitFor(() =>
    expect(server.getRecords('touches')).toContainEqual(
      expect.objectContaining({ contactId: 'zoe', at: YESTERDAY, voiceNoteId: 'note' }),
    ),
  )
})

it('moves an item to another person in the note', async () => {
  const item = buildExtraction({ voiceNoteId: NOTE.id, contactId: MAYA.id, text: 'Sailing' })
  await renderReview({ extractions: [{ ...item, kind: 'interest' }] })

  await pressButton('Edit: Sailing')
  await pressByRole('radio', 'Daniel Reyes')
  await pressButton('Update item')

  expect(await screen.findByText('Interest · Daniel Reyes')).toBeOnTheScreen()
  expect(screen.getAllByText('Sailing')).toHaveLength(1)
})
