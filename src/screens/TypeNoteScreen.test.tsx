import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { buildContact, TEST_TIME } from '@test/builders'
import { buildMeetingAt, DANIEL, MAYA } from '@test/buildMeetings'
import { pressButton } from '@test/pressButton'
import { renderScreen } from '@test/render'

import { TypeNoteScreen } from './TypeNoteScreen'

async function renderWithText(text: string) {
  const view = await renderScreen(TypeNoteScreen, {
    name: 'TypeNote',
    params: { contactId: 'contact-1' },
    records: { contacts: [buildContact({ id: 'contact-1' })] },
  })
  fireEvent.changeText(await screen.findByLabelText('Note'), text)
  return view
}

describe('TypeNoteScreen', () => {
  it('syncs the note and opens its review', async () => {
    const { server, getCurrentRoute } = await renderWithText(' Call back Friday ')

    fireEvent.press(screen.getByRole('button', { name: 'Save note' }))

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('NoteReview'))
    await waitFor(() =>
      expect(server.getRecords('voiceNotes')).toMatchObject([
        { contactId: 'contact-1', recordedAt: TEST_TIME, transcript: 'Call back Friday' },
      ]),
    )
  })

  it.each([
    ['blank', '  ', 'Write a few words first'],
    ['overlong', 'a'.repeat(4001), 'Use at most 4,000 characters'],
  ])('refuses a %s note', async (_name, text, expectedError) => {
    await renderWithText(text)

    fireEvent.press(screen.getByRole('button', { name: 'Save note' }))

    expect(await screen.findByText(expectedError)).toBeOnTheScreen()
  })

  it('asks before discarding typed text', async () => {
    await renderWithText('Call back')

    fireEvent.press(screen.getByRole('button', { name: 'Back' }))

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen()
  })
})

it("covers everyone at the contact's unreviewed meeting", async () => {
  const meeting = buildMeetingAt('2027-01-11T10:00Z', { contactIds: [MAYA.id, DANIEL.id] })
  const { server } = await renderScreen(TypeNoteScreen, {
    params: { contactId: MAYA.id },
    records: { contacts: [MAYA, DANIEL], meetings: [meeting] },
  })
  await screen.findByText(/Daniel and Maya · Yesterday/)
  fireEvent.changeText(screen.getByLabelText('Note'), 'Launch is in May')

  await pressButton('Save note')

  await waitFor(() => expect(server.getRecords('touches')).toHaveLength(2))
  const voiceNoteId = server.getRecords('voiceNotes')[0]?.id
  expect(server.getRecords('touches')).toMatchObject([
    { contactId: 'daniel', voiceNoteId },
    { contactId: 'maya', voiceNoteId },
  ])
})
