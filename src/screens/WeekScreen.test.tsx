import { buildContact, buildFollowUp, buildTouch, buildWin, TEST_TIME } from '@test/builders'
import type { RecordLists } from '@test/fakes/fakeServer'
import { pressButton } from '@test/pressButton'
import { type RenderOptions, renderScreen } from '@test/render'
import { returnToForeground } from '@test/returnToForeground'
import { buildNamedContacts } from '@test/setUpWeek'
import { act, fireEvent, screen } from '@testing-library/react-native'

import { createRecord } from '@/services/sync/changes'

import { WeekScreen } from './WeekScreen'

const MAYA = buildContact({ id: 'contact-1', name: 'Maya Chen', tier: 'other' })
const OVERDUE_MAYA = {
  ...MAYA,
  tier: 'top' as const,
  lastTouchAt: '2027-01-01T09:00:00.000Z',
  nextDueAt: '2027-01-08',
}

/** Today is Tuesday 12 January 2027, and the week starts on Monday. */
function renderWeek(records: RecordLists, options: RenderOptions = {}) {
  return renderScreen(WeekScreen, {
    user: { phoneRegion: 'GB' },
    records: { contacts: [MAYA], ...records },
    isOffline: true,
    ...options,
  })
}

const findButton = (name: string | RegExp) => screen.findByRole('button', { name })

it('offers an import to an account without contacts', async () => {
  const { getCurrentRoute } = await renderWeek({ contacts: [] })

  await pressButton('Import')

  expect(getCurrentRoute()?.name).toBe('Sources')
})

it('shows no percentage while nobody is on cadence', async () => {
  await renderWeek({ contacts: [{ ...MAYA, tier: 'top' }] })

  await findButton('Not contacted yet: 1')

  expect(screen.queryByText(/%/, { includeHiddenElements: true })).toBeNull()
})

it('leads with last week while this week has nobody', async () => {
  await renderWeek({ touches: [buildTouch({ at: '2027-01-10T09:00:00.000Z' })] })

  expect(await findButton('1 person reached last week')).toBeOnTheScreen()
})

it('counts Sunday in this week for an account in the United States', async () => {
  const touches = [buildTouch({ at: '2027-01-10T09:00:00.000Z' })]

  await renderWeek({ touches }, { user: { phoneRegion: 'US' } })

  expect(await findButton('This week: 1 person')).toBeOnTheScreen()
})

it('counts a touch as soon as it is logged', async () => {
  const { account } = await renderWeek({})
  await screen.findByText('A fresh week')
  const touch = { contactId: MAYA.id, at: TEST_TIME, channel: 'call' } as const

  await act(() => account.records.write([createRecord('touches', 'touch-1', touch)]))

  expect(await findButton('This week: 1 person')).toBeOnTheScreen()
})

it("starts a new week at the user's midnight", async () => {
  const user = { phoneRegion: 'NZ', timezone: 'Pacific/Auckland' }
  const { server } = await renderWeek(
    { touches: [buildTouch({ at: TEST_TIME })] },
    { user, now: '2027-01-17T10:59:00.000Z' },
  )
  await findButton('This week: 1 person')

  server.now = '2027-01-17T11:01:00.000Z'
  await returnToForeground()

  expect(await findButton('Last week: 1 person')).toBeOnTheScreen()
})

it('opens a contact from the people behind a bar', async () => {
  const touches = [buildTouch({ at: '2026-12-22T09:00:00.000Z' })]
  const { getCurrentRoute } = await renderWeek({ touches })
  await pressButton('Week of 21 Dec 2026: 1 person')

  await pressButton(/Call · Tue 22 Dec 2026/)

  expect(getCurrentRoute()).toMatchObject({ name: 'ContactDetail', params: { contactId: MAYA.id } })
})

it('steps to the earlier week in the sheet', async () => {
  await renderWeek({ touches: [buildTouch({ at: '2027-01-05T09:00:00.000Z' })] })
  await pressButton('This week: 0 people')

  await pressButton('Earlier week')

  expect(await screen.findByText('Call · Tue 5 Jan')).toBeOnTheScreen()
})

it('drafts to someone who is going cold', async () => {
  const { getCurrentRoute } = await renderWeek({ contacts: [OVERDUE_MAYA] })

  await pressButton('Draft to Maya Chen')

  expect(getCurrentRoute()).toMatchObject({ name: 'Draft', params: { contactId: MAYA.id } })
})

it('names the share on cadence for a screen reader', async () => {
  const onCadence = { ...OVERDUE_MAYA, id: 'contact-2', nextDueAt: '2027-01-15' }

  await renderWeek({ contacts: [OVERDUE_MAYA, onCadence] })

  expect(await findButton('1 of 2 top and warm contacts on cadence, 50%')).toBeOnTheScreen()
})

it('lists the follow-ups that slipped', async () => {
  const followUp = buildFollowUp({ dueDate: '2027-01-08', done: true, completedAt: TEST_TIME })
  await renderWeek({ followUps: [followUp] })

  await pressButton('Slipped, then done: 1')

  expect(await screen.findByText('Due 8 Jan · Done 12 Jan')).toBeOnTheScreen()
})

it('shows no share while no follow-up is kept', async () => {
  await renderWeek({ followUps: [buildFollowUp({ dueDate: '2027-01-08' })] })

  await findButton('Slipped, still open: 1')

  expect(screen.queryByText('0 of 1')).toBeNull()
})

it('opens only the wins of the chosen currency', async () => {
  await renderWeek({
    wins: [
      buildWin({ wonOn: '2027-01-08', amount: '60000', currency: 'USD' }),
      buildWin({ wonOn: '2027-01-07', amount: '4000', currency: 'EUR' }),
    ],
  })

  await pressButton('€4,000 from 1 win')

  expect(await screen.findByText('1 win · €4,000')).toBeOnTheScreen()
})

it('shows a win that is logged from the card', async () => {
  await renderWeek({})
  await pressButton('Log a win')
  await pressButton(/Maya Chen/)
  fireEvent.changeText(await screen.findByLabelText('What you won'), 'Rebrand')

  await pressButton('Save win')

  expect(await findButton('1 win with no amount')).toBeOnTheScreen()
})

it('lists the people of a group meeting', async () => {
  const contacts = buildNamedContacts('Ann', 'Ben')
  const touches = contacts.map(({ id }) => buildTouch({ contactId: id, at: TEST_TIME }))
  const { getCurrentRoute } = await renderWeek({ contacts, touches })
  await pressButton(/Ann and Ben/)

  await pressButton('Ben')

  expect(getCurrentRoute()?.params).toEqual({ contactId: 'Ben' })
})

it('shows a change to a card below the first three', async () => {
  const { account } = await renderWeek({})
  await screen.findByText('Recent activity')
  const followUp = { contactId: MAYA.id, text: 'Send the quote', dueDate: '2027-01-08' }

  await act(() => account.records.write([createRecord('followUps', 'follow-up-1', followUp)]))

  expect(await findButton('Slipped, still open: 1')).toBeOnTheScreen()
})
