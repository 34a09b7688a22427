import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import {
  buildContact,
  buildExtraction,
  buildFollowUp,
  buildSignal,
  buildTouch,
  TEST_TIME,
} from '@test/builders'
import { HttpResponse } from '@test/fakes/fakeHttp'
import type { RecordLists } from '@test/fakes/fakeServer'
import { pressButton } from '@test/pressButton'
import { pressByRole } from '@test/pressByRole'
import { type RenderOptions, renderScreen } from '@test/render'

import { ContactDetailScreen } from './ContactDetailScreen'

const contact = buildContact({
  id: 'contact-1',
  name: 'Maya Okafor',
  email: 'maya@example.com',
  phone: '+14155550134',
  profileUrl: 'https://www.linkedin.com/in/maya',
  nextDueAt: '2027-01-09',
})
const touches = [buildTouch({ at: '2027-01-02T10:00:00.000Z', note: 'Coffee at her office' })]
const followUps = [buildFollowUp({ text: 'Call about pricing', dueDate: '2027-01-15' })]

function renderDetail(records: RecordLists = {}, options: RenderOptions = {}) {
  return renderScreen(ContactDetailScreen, {
    name: 'ContactDetail',
    params: { contactId: 'contact-1' },
    records: { contacts: [contact], ...records },
    ...options,
  })
}

describe('the brief', () => {
  it('says that a deferred cadence has not started', async () => {
    await renderDetail({ contacts: [{ ...contact, tier: 'other', isCadenceDeferred: true }] })

    expect(await screen.findByText(/and quarterly once you log a touch$/)).toBeOnTheScreen()
  })

  it('says that a missing contact is gone', async () => {
    await renderDetail({ contacts: [] })
    expect(await screen.findByText('This contact is gone')).toBeOnTheScreen()
  })

  it('explains an empty timeline', async () => {
    await renderDetail()
    expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen()
  })

  it('shows the last conversation', async () => {
    await renderDetail({ touches })
    expect(await screen.findByText('Last conversation · 2 Jan')).toBeOnTheScreen()
  })

  it('shows what is worth remembering', async () => {
    await renderDetail({
      extractions: [buildExtraction({ kind: 'interest', text: 'Sailing', accepted: true })],
    })
    expect(await screen.findByText('Sailing')).toBeOnTheScreen()
  })

  it('shows earlier timeline entries on request', async () => {
    await renderDetail({
      touches: Array.from({ length: 7 }, () => buildTouch({ channel: 'meeting' })),
    })
    await pressButton('Show earlier')
    expect(screen.getAllByText('Meeting')).toHaveLength(7)
  })

  it('drafts about a signal', async () => {
    const { getCurrentRoute } = await renderDetail({ signals: [buildSignal({ id: 'signal-1' })] })
    await pressButton(/^Promoted to Director/)
    expect(getCurrentRoute()).toMatchObject({ name: 'Draft', params: { signalId: 'signal-1' } })
  })

  it('ends a snooze', async () => {
    const { server } = await renderDetail({
      contacts: [{ ...contact, snoozedUntil: '2027-01-15' }],
    })
    await pressButton('End snooze')
    await waitFor(() =>
      expect(server.getRecords('contacts')).toMatchObject([{ snoozedUntil: null }]),
    )
  })
})

describe('actions', () => {
  it.each([
    ['Draft', 'Draft'],
    ['Record note', 'RecordNote'],
    ['Edit', 'ContactEdit'],
  ])('%s opens the route %s', async (label, name) => {
    const { getCurrentRoute } = await renderDetail()
    await pressButton(label)
    expect(getCurrentRoute()).toMatchObject({ name, params: { contactId: 'contact-1' } })
  })

  it.each([
    ['Phone: (415) 555-0134', 'tel:+14155550134'],
    ['Email: maya@example.com', 'mailto:maya@example.com'],
  ])('the link "%s" opens %s', async (name, expectedUrl) => {
    const { services } = await renderDetail()
    await pressByRole('link', name)
    expect(services.openUrl).toHaveBeenCalledWith(expectedUrl)
  })

  it('opens the profile in the browser', async () => {
    const { services } = await renderDetail()
    await pressByRole('link', /^Profile/)
    expect(services.openWebPage).toHaveBeenCalledWith('https://www.linkedin.com/in/maya')
  })

  it('says when the device cannot call', async () => {
    await renderDetail({}, { services: { openUrl: () => Promise.reject(new Error('no handler')) } })
    await pressButton('Call')
    expect(await screen.findByText("The call didn't start.")).toBeOnTheScreen()
  })

  it('deletes the contact after confirmation', async () => {
    const { server } = await renderDetail()
    await pressButton('More actions')
    await pressButton('Delete contact')
    await pressButton('Yes, delete')
    await waitFor(() => expect(server.getRecords('contacts')).toEqual([]))
  })
})

describe('touches', () => {
  it('moves the due date when a touch is logged offline', async () => {
    await renderDetail({}, { isOffline: true })
    await pressButton('Log touch')
    await pressButton('Save touch')
    expect(await screen.findByText('11 Feb')).toBeOnTheScreen()
  })

  it('saves the channel and the note', async () => {
    const { server } = await renderDetail()
    await pressButton('Log touch')
    await pressByRole('radio', 'Meeting')
    fireEvent.changeText(screen.getByLabelText('Note'), 'Lunch')
    await pressButton('Save touch')
    await waitFor(() =>
      expect(server.getRecords('touches')).toMatchObject([{ channel: 'meeting', note: 'Lunch' }]),
    )
  })

  it('keeps the note when saving fails', async () => {
    const { account } = await renderDetail()
    jest.spyOn(account.records, 'write').mockRejectedValue(new Error('disk is full'))
    await pressButton('Log touch')
    fireEvent.changeText(screen.getByLabelText('Note'), 'Lunch')
    await pressButton('Save touch')
    expect(await screen.findByText("Couldn't save. Please try again.")).toBeOnTheScreen()
    expect(screen.getByDisplayValue('Lunch')).toBeOnTheScreen()
  })

  it('backdates a touch', async () => {
    const { server } = await renderDetail({ touches })
    await pressButton(/Coffee at her office/)
    await pressButton(/^When/)
    fireEvent(screen.getByTestId('calendar-When'), 'valueChange', {}, new Date(2026, 11, 28))
    await pressButton('Save changes')
    await waitFor(() =>
      expect(server.getRecords('touches')).toMatchObject([{ at: '2026-12-28T10:00:00.000Z' }]),
    )
  })

  it('restores a deleted touch with Undo', async () => {
    await renderDetail({ touches })
    await pressButton(/Coffee at her office/)
    await pressButton('Delete touch')
    await screen.findByText('Nothing here yet')
    await pressButton('Undo')
    expect(await screen.findByText('2 Jan · Coffee at her office')).toBeOnTheScreen()
  })
})

describe('follow-ups', () => {
  it('adds one', async () => {
    await renderDetail()
    await pressButton('Add a follow-up')
    fireEvent.changeText(screen.getByLabelText('What to do'), 'Send the deck')
    await pressButton('Save follow-up')
    expect(await screen.findByRole('checkbox', { name: 'Done: Send the deck' })).toBeOnTheScreen()
  })

  it('refuses empty text', async () => {
    await renderDetail()
    await pressButton('Add a follow-up')
    await pressButton('Save follow-up')
    expect(await screen.findByText('Say what you need to do')).toBeOnTheScreen()
  })

  it('edits the text', async () => {
    const { server } = await renderDetail({ followUps })
    fireEvent.press(await screen.findByText('Call about pricing'))
    fireEvent.changeText(screen.getByLabelText('What to do'), 'Email the pricing')
    await pressButton('Save follow-up')
    await waitFor(() =>
      expect(server.getRecords('followUps')).toMatchObject([{ text: 'Email the pricing' }]),
    )
  })

  it('reschedules one', async () => {
    await renderDetail({ followUps })
    await pressButton(/^Reschedule/)
    await pressButton(/^In a week/)
    expect(
      await screen.findByLabelText('Reschedule: Call about pricing, Tue 19 Jan'),
    ).toBeOnTheScreen()
  })

  it('moves a completed one out of the open list', async () => {
    await renderDetail({ followUps })
    await pressByRole('checkbox', 'Done: Call about pricing')
    await screen.findByText('Show 1 done')
    expect(screen.queryByText('Call about pricing')).toBeNull()
  })
})

describe('the whole person', () => {
  it('shows the nickname beside the name', async () => {
    await renderDetail({ contacts: [{ ...contact, nickname: 'May' }] })
    expect(await screen.findByRole('heading', { name: 'Maya Okafor (May)' })).toBeOnTheScreen()
  })

  it('links to every email', async () => {
    await renderDetail({ contacts: [{ ...contact, alternateEmails: ['may@home.org'] }] })
    expect(await screen.findAllByRole('link', { name: /^Email/ })).toHaveLength(2)
  })

  it('shortens a long About until Read all', async () => {
    const about = 'Met at the fair. '.repeat(30).trim()
    await renderDetail({ contacts: [{ ...contact, about }] })
    expect(await screen.findByText(about)).toHaveProp('numberOfLines', 5)
    await pressButton('Read all')
    expect(screen.getByText(about)).not.toHaveProp('numberOfLines')
  })

  it('opens the profile from the main actions', async () => {
    const { services } = await renderDetail()
    await pressButton('Open LinkedIn')
    expect(services.openWebPage).toHaveBeenCalledWith('https://www.linkedin.com/in/maya')
  })

  it('opens a colleague', async () => {
    const colleague = buildContact({ id: 'ben', name: 'Ben Carter', company: 'NORTHWIND, Inc.' })
    const { getCurrentRoute } = await renderDetail({
      contacts: [{ ...contact, company: 'Northwind' }, colleague],
    })
    await pressButton(/Ben Carter/)
    expect(getCurrentRoute()).toMatchObject({ name: 'ContactDetail', params: { contactId: 'ben' } })
  })

  it('shows the contact that stays after a merge', async () => {
    const otherContact = buildContact({ id: 'contact-2', name: 'Maya O.' })
    const { server, getCurrentRoute } = await renderDetail({ contacts: [contact, otherContact] })
    server.on('POST /contacts/contact-1/merge', () => {
      server.putRecords({ contacts: [{ ...contact, deletedAt: TEST_TIME }] })
      return new HttpResponse(204, '')
    })
    await pressButton('More actions')
    await pressButton('Merge with another contact')
    await pressButton(/Maya O\./)
    await pressByRole('radio', /^Maya O\./)
    await pressButton('Merge into Maya O.')
    await waitFor(() => expect(getCurrentRoute()?.params).toEqual({ contactId: 'contact-2' }))
  })
})
