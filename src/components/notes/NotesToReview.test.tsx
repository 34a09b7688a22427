import { screen } from '@testing-library/react-native'

import { buildContact, buildExtraction, buildVoiceNote } from '@test/builders'
import { renderComponent } from '@test/render'

import { NotesToReview } from './NotesToReview'

it('lists a note by the follow-ups that wait for a decision', async () => {
  await renderComponent(<NotesToReview />, {
    records: {
      contacts: [buildContact({ id: 'contact-1', name: 'Maya Chen' })],
      voiceNotes: [buildVoiceNote({ id: 'voice-note-1' })],
      extractions: [
        buildExtraction({ id: 'item-1', text: 'Book the room', accepted: true }),
        buildExtraction({ id: 'item-2', text: 'Loves sailing', kind: 'interest', rank: 1 }),
        buildExtraction({ id: 'item-3', text: 'Call Sam', rank: 3 }),
        buildExtraction({ id: 'item-4', text: 'Send the deck', rank: 2 }),
      ],
    },
  })

  expect(await screen.findByText('Send the deck')).toBeOnTheScreen()
  expect(screen.getByText('Maya Chen · 1 more')).toBeOnTheScreen()
})
