import {
  buildContact,
  buildDraft,
  buildShortlist,
  buildShortlistItem,
  buildTouch,
  TEST_DATE,
} from '@test/builders'
import { createTestDevice } from '@test/createTestDevice'
import { createFakeServices } from '@test/fakes/createFakeServices'
import { pressButton } from '@test/pressButton'
import { renderAndSettle } from '@test/render'
import { renderApp } from '@test/renderApp'
import { openDraftFromToday, renderDraftScreen, serveDrafts } from '@test/renderDraftScreen'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import type { TouchChannel } from '@/types/contacts'

import { App } from '../../App'

const PROFILE_URL = 'https://www.linkedin.com/in/maya'
const TODAY_RECORDS = {
  contacts: [buildContact({ id: 'contact-1', phone: '+12025550100' })],
  shortlists: [buildShortlist({ id: 'shortlist-1', date: TEST_DATE })],
  shortlistItems: [buildShortlistItem({ shortlistId: 'shortlist-1' })],
}

/** The first of `channels` is the latest. */
function buildTouches(channels: TouchChannel[]) {
  return channels.map((channel, index) =>
    buildTouch({ channel, note: null, at: `2026-12-${20 - index}T10:00:00.000Z` }),
  )
}

describe('the default channel', () => {
  it.each<[TouchChannel[], string]>([
    [[], 'Email'],
    [['whatsapp', 'email'], 'WhatsApp'],
    [['call', 'meeting', 'linkedin'], 'LinkedIn'],
    [['other', 'sms'], 'SMS'],
  ])('after the touches %j is %s', async (channels, expectedLabel) => {
    await renderDraftScreen({ records: { touches: buildTouches(channels) } })

    await screen.findByLabelText('Message')
    expect(screen.getByRole('radio', { name: expectedLabel })).toBeChecked()
  })

  it('is Copy after a copied draft', async () => {
    const drafts = [buildDraft({ sent: true, updatedAt: '2026-12-20T10:01:00.000Z' })]
    await renderDraftScreen({ records: { touches: buildTouches(['other', 'sms']), drafts } })

    expect(await screen.findByDisplayValue('copy draft 1')).toBeOnTheScreen()
  })

  it('is not one whose address the contact lacks', async () => {
    const records = { touches: buildTouches(['email']) }
    await renderDraftScreen({ contact: { email: null }, records })

    expect(await screen.findByDisplayValue('sms draft 1')).toBeOnTheScreen()
  })
})

describe('sending', () => {
  it('opens WhatsApp and logs a WhatsApp touch', async () => {
    const { server, services } = await renderDraftScreen()
    await screen.findByDisplayValue('email draft 1')
    fireEvent.press(screen.getByRole('radio', { name: 'WhatsApp' }))
    await screen.findByDisplayValue('whatsapp draft 2')

    await pressButton('Send')
    await pressButton('Yes, I sent it')

    expect(services.openUrl).toHaveBeenCalledWith(
      'https://wa.me/12025550100?text=whatsapp%20draft%202',
    )
    await waitFor(() =>
      expect(server.getRecords('touches')).toMatchObject([{ channel: 'whatsapp' }]),
    )
  })

  it('copies and opens the profile of a contact with no email or phone', async () => {
    const contact = { email: null, phone: null, profileUrl: PROFILE_URL }
    const { services } = await renderDraftScreen({ contact })
    await screen.findByDisplayValue('linkedin draft 1')

    await pressButton('Copy and open')

    await screen.findByText('Did you send it?')
    expect(services.copyText).toHaveBeenCalledWith('linkedin draft 1')
    expect(services.openUrl).toHaveBeenCalledWith(PROFILE_URL)
  })

  it('asks again on Today after the app was closed', async () => {
    const device = await createTestDevice({ records: TODAY_RECORDS, setUpServer: serveDrafts })
    await renderAndSettle(<App services={createFakeServices(device.session)} />)
    await openDraftFromToday()
    await screen.findByDisplayValue('sms draft 1')
    await pressButton('Send')
    await screen.findByText('Did you send it?')
    screen.unmount()

    await renderAndSettle(<App services={createFakeServices(device.session)} />)
    await pressButton('Yes, I sent it')

    await waitFor(() => expect(device.server.getRecords('drafts')).toMatchObject([{ sent: true }]))
    expect(device.server.getRecords('touches')).toMatchObject([{ channel: 'sms' }])
  })

  it('stops asking once another device has marked the draft sent', async () => {
    const { server } = await renderDraftScreen()
    await screen.findByDisplayValue('email draft 1')
    await pressButton('Send')
    await screen.findByText('Did you send it?')

    const drafts = server.getRecords('drafts').map((draft) => ({ ...draft, sent: true }))
    await act(async () => server.putRecords({ drafts }))

    await waitFor(() => expect(screen.queryByText('Did you send it?')).toBeNull())
  })
})

describe('Call on the Today card', () => {
  it('dials, then logs a call if the two spoke', async () => {
    const { server, services } = await renderApp({ records: TODAY_RECORDS })

    await pressButton('Call Maya')
    await pressButton('Yes, we spoke')

    expect(services.openUrl).toHaveBeenCalledWith('tel:+12025550100')
    await waitFor(() => expect(server.getRecords('touches')).toMatchObject([{ channel: 'call' }]))
    expect(server.getRecords('shortlistItems')).toMatchObject([{ state: 'done' }])
  })

  it('logs nothing if they did not', async () => {
    const { server, account } = await renderApp({ records: TODAY_RECORDS })

    await pressButton('Call Maya')
    await pressButton('Not this time')

    await act(account.sync.synchronize)
    expect(server.getRecords('touches')).toEqual([])
  })

  it('asks nothing if the device cannot call', async () => {
    const openUrl = () => Promise.reject(new Error('no handler for tel'))
    await renderApp({ records: TODAY_RECORDS, services: { openUrl } })

    await pressButton('Call Maya')

    await screen.findByText("The call didn't start.")
    expect(screen.queryByText('Did you speak?')).toBeNull()
  })

  it('is absent without a phone number', async () => {
    const contacts = [buildContact({ id: 'contact-1', phone: null })]
    await renderApp({ records: { ...TODAY_RECORDS, contacts } })

    await screen.findByRole('button', { name: 'Draft a message' })
    expect(screen.queryByRole('button', { name: 'Call Maya' })).toBeNull()
  })
})
