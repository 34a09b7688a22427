import { DANIEL, MAYA } from '@test/buildMeetings'
import { pressButton } from '@test/pressButton'
import { renderComponent } from '@test/render'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { touches } from '@/services/database/tables'

import { LogTouchSheet } from './LogTouchSheet'

async function saveGroupTouch() {
  const { account } = await renderComponent(
    <LogTouchSheet contactId={MAYA.id} isVisible onClose={() => {}} />,
    { records: { contacts: [MAYA, DANIEL] }, isOffline: true },
  )
  fireEvent.changeText(screen.getByLabelText('Note'), 'Lunch')
  await pressButton('Add someone')
  fireEvent.changeText(screen.getByLabelText('Who else?'), 'dan')
  await pressButton(/Daniel Reyes/)
  await pressButton('Save touch')
  await screen.findByText('Maya and 1 other marked as contacted')
  return () => account.database.select().from(touches)
}

it('logs the touch for everyone who was added', async () => {
  const readTouches = await saveGroupTouch()

  expect(await readTouches()).toMatchObject([
    { contactId: 'maya', note: 'Lunch' },
    { contactId: 'daniel', note: 'Lunch' },
  ])
})

it("links the other touches to the note of the first one's text", async () => {
  const readTouches = await saveGroupTouch()

  const [firstTouch, otherTouch] = await readTouches()
  expect(otherTouch?.voiceNoteId).toBe(firstTouch?.id)
})

it('undoes all of the touches at once', async () => {
  const readTouches = await saveGroupTouch()

  await pressButton('Undo')

  await waitFor(async () => expect(await readTouches()).toEqual([]))
})
