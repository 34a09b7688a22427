import { buildContact, buildFollowUp } from '@test/builders'
import { pressButton } from '@test/pressButton'
import { pressByRole } from '@test/pressByRole'
import { renderScreen } from '@test/render'
import { fireEvent, screen } from '@testing-library/react-native'

import type { FollowUp } from '@/types/contacts'

import { FollowUpsScreen } from './FollowUpsScreen'

/** Today is Tuesday 12 January 2027. */
function renderFollowUps(...followUps: Partial<FollowUp>[]) {
  return renderScreen(FollowUpsScreen, {
    user: { timezone: 'UTC' },
    records: {
      contacts: [buildContact({ id: 'contact-1', name: 'Maya Chen' })],
      followUps: followUps.map((fields) => buildFollowUp(fields)),
    },
    isOffline: true,
  })
}

it('groups the open follow-ups by due date', async () => {
  await renderFollowUps(
    { text: 'Task undated', dueDate: null },
    { text: 'Task later', dueDate: '2027-03-01' },
    { text: 'Task today', dueDate: '2027-01-12' },
    { text: 'Task late', dueDate: '2027-01-11' },
    { text: 'Task done', dueDate: '2027-01-11', done: true },
  )

  const texts = await screen.findAllByText(/^(Task|Overdue|This week|Later|No date)/)

  expect(texts.map((text) => text.props.children)).toEqual([
    'Overdue · 1',
    'Task late',
    'This week · 1',
    'Task today',
    'Later · 1',
    'Task later',
    'No date · 1',
    'Task undated',
  ])
})

it('keeps what the user waits for apart from what they owe', async () => {
  await renderFollowUps({ text: 'Send the deck' }, { text: 'Sign the order', owner: 'contact' })

  await pressByRole('radio', 'Waiting on them · 1')

  expect(screen.getByText('Sign the order')).toBeOnTheScreen()
  expect(screen.queryByText('Send the deck')).toBeNull()
})

it('returns a completed follow-up on Undo', async () => {
  await renderFollowUps({ text: 'Send the deck' })
  await pressByRole('checkbox', 'Done: Send the deck')
  await screen.findByText("You don't owe anyone")

  await pressButton('Undo')

  expect(await screen.findByText('Send the deck')).toBeOnTheScreen()
})

it('moves a rescheduled follow-up to its new group', async () => {
  await renderFollowUps({ dueDate: '2027-01-04' })
  await pressButton(/^Reschedule/)

  await pressButton(/Tomorrow/)

  expect(await screen.findByText('This week · 1')).toBeOnTheScreen()
})

it('shows an edited follow-up under its new owner', async () => {
  await renderFollowUps({ text: 'Send the deck' })
  await pressButton('Edit: Send the deck')
  fireEvent.press(screen.getAllByRole('radio', { name: 'Waiting on them' }).at(-1)!)

  await pressButton('Save follow-up')

  expect(await screen.findByRole('radio', { name: 'Waiting on them · 1' })).toBeChecked()
})

it('adds a follow-up for the chosen contact and the selected owner', async () => {
  await renderFollowUps()
  await pressByRole('radio', 'Waiting on them')
  await pressButton('Add a follow-up')
  await pressButton(/Maya Chen/)
  fireEvent.changeText(await screen.findByLabelText('What to do'), 'Sign the order')

  await pressButton('Save follow-up')

  expect(await screen.findByRole('radio', { name: 'Waiting on them · 1' })).toBeChecked()
})

it('opens a draft about the follow-up', async () => {
  const app = await renderFollowUps({ id: 'follow-up-1' })

  await pressButton(/^Draft to Maya Chen/)

  expect(app.getCurrentRoute()).toMatchObject({
    name: 'Draft',
    params: { contactId: 'contact-1', followUpId: 'follow-up-1' },
  })
})
