import { buildContact, buildTouch, buildWin, TEST_DATE, TEST_TIME } from '@test/builders'
import type { RecordLists } from '@test/fakes/fakeServer'
import { pressButton } from '@test/pressButton'
import { type RenderOptions, renderScreen } from '@test/render'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { wins } from '@/services/database/tables'
import { readRecord } from '@/services/sync/recordRows'

import { ContactDetailScreen } from './ContactDetailScreen'

const ANN = buildContact({ id: 'contact-1', name: 'Ann Lee' })
const MARCUS = buildContact({ id: 'marcus', name: 'Marcus Webb' })
const REFERRED_ANN = { ...ANN, referredByContactId: 'marcus' }
const WIN = buildWin({ amount: '1200.5', currency: 'EUR', createdAt: TEST_TIME })
const SIGNED = buildTouch({ at: TEST_TIME, note: 'Signed! 60k, thank Marcus for the referral' })
const THANK_YOU_ROUTE = {
  name: 'Draft',
  params: { contactId: 'marcus', purpose: 'thanks', otherContactId: 'contact-1' },
}

async function renderDetail(
  records: RecordLists = {},
  options: RenderOptions & { params?: object } = {},
) {
  const device = await renderScreen(ContactDetailScreen, {
    name: 'ContactDetail',
    params: { contactId: 'contact-1' },
    records: { contacts: [ANN, MARCUS], ...records },
    isOffline: true,
    ...options,
  })
  const { database } = device.account
  return {
    ...device,
    readWins: async () => database.select().from(wins),
    readReferrerId: async () =>
      (await readRecord(database, 'contacts', 'contact-1'))?.referredByContactId,
  }
}

async function submitWin(amountText: string) {
  await pressButton('Log a win')
  fireEvent.changeText(await screen.findByLabelText('What you won'), 'Workshop')
  fireEvent.changeText(screen.getByLabelText('Amount'), amountText)
  await pressButton('Save win')
}

describe('logging a win', () => {
  it("uses the currency of the user's region", async () => {
    const { readWins } = await renderDetail({}, { user: { phoneRegion: 'DE' } })

    await submitWin('1.200,50')

    await screen.findByText('Today · Won €1,200.50')
    expect(await readWins()).toMatchObject([
      { text: 'Workshop', wonOn: TEST_DATE, amount: '1200.5', currency: 'EUR' },
    ])
  })

  it('prefers the currency that was used last', async () => {
    await renderDetail({ wins: [{ ...WIN, contactId: 'marcus', currency: 'GBP' }] })

    await submitWin('60k')

    expect(await screen.findByText('Today · Won £60,000')).toBeOnTheScreen()
  })

  it('stores no currency without an amount', async () => {
    const { readWins } = await renderDetail()

    await submitWin('')

    await screen.findByText('Win logged')
    expect(await readWins()).toMatchObject([{ amount: null, currency: null }])
  })

  it('explains an amount that it cannot read', async () => {
    const { readWins } = await renderDetail()

    await submitWin('lots')

    expect(await screen.findByText(/^Enter an amount like 60k/)).toBeOnTheScreen()
    expect(await readWins()).toEqual([])
  })

  it('offers a thank-you draft to the referrer', async () => {
    const { getCurrentRoute } = await renderDetail({ contacts: [REFERRED_ANN, MARCUS] })
    await submitWin('60k')

    await pressButton('Thank Marcus')

    expect(getCurrentRoute()).toMatchObject(THANK_YOU_ROUTE)
  })
})

describe('a logged win', () => {
  it('keeps its amount when only its text is edited', async () => {
    const { readWins } = await renderDetail({ wins: [{ ...WIN, amount: '1.125' }] })
    await pressButton(/Brand refresh/)

    fireEvent.changeText(await screen.findByLabelText('What you won'), 'Rebrand')
    await pressButton('Save win')

    await waitFor(async () =>
      expect(await readWins()).toMatchObject([{ text: 'Rebrand', amount: '1.125' }]),
    )
  })

  it('is deleted with Undo', async () => {
    await renderDetail({ wins: [WIN] })
    await pressButton(/Brand refresh/)
    await pressButton('Delete win')
    await screen.findByText('Nothing here yet')

    await pressButton('Undo')

    expect(await screen.findByText('Today · Won €1,200.50')).toBeOnTheScreen()
  })

  it('is totalled with those of its own currency only', async () => {
    await renderDetail({ wins: [WIN, buildWin({ amount: '500', currency: 'USD' })] })

    expect(await screen.findByText('€1,200.50 and $500')).toBeOnTheScreen()
  })

  it("shows on the referrer's timeline, with the referral", async () => {
    const records = { contacts: [REFERRED_ANN, MARCUS], wins: [WIN] }
    await renderDetail(records, { params: { contactId: 'marcus' } })

    expect(await screen.findByText('Today · Won €1,200.50 with Ann Lee')).toBeOnTheScreen()
    expect(screen.getByText('Referred Ann Lee')).toBeOnTheScreen()
  })

  it('keeps offering the thank-you', async () => {
    const { getCurrentRoute } = await renderDetail({
      contacts: [REFERRED_ANN, MARCUS],
      wins: [WIN],
    })

    await pressButton('Draft a thank-you')

    expect(getCurrentRoute()).toMatchObject(THANK_YOU_ROUTE)
  })

  it.each([
    ['after a later touch with the referrer', { lastTouchAt: '2027-01-12T15:01:00.000Z' }, {}],
    ['after 30 days', {}, { wonOn: '2026-12-12' }],
  ])('offers no thank-you %s', async (_, referrerFields, winFields) => {
    await renderDetail({
      contacts: [REFERRED_ANN, { ...MARCUS, ...referrerFields }],
      wins: [{ ...WIN, ...winFields }],
    })

    await screen.findByText('1 win')
    expect(screen.queryByText('Draft a thank-you')).toBeNull()
  })
})

describe('the referrer', () => {
  it('is picked from the other contacts', async () => {
    await renderDetail()
    await pressButton('Referred by')
    await screen.findByText('Marcus Webb')
    expect(screen.queryByRole('button', { name: /Ann Lee/ })).toBeNull()

    await pressButton(/Marcus Webb/)

    expect(await screen.findByText('Referred by Marcus Webb')).toBeOnTheScreen()
  })

  it('can be removed', async () => {
    const { readReferrerId } = await renderDetail({ contacts: [REFERRED_ANN, MARCUS] })

    await pressButton('Referrer actions')
    await pressButton('Remove referrer')

    await waitFor(async () => expect(await readReferrerId()).toBeNull())
  })

  it('survives a new win while it is over the plan limit', async () => {
    const { readReferrerId } = await renderDetail({ contacts: [REFERRED_ANN] })

    await submitWin('60k')

    await screen.findByText('Win logged')
    expect(await readReferrerId()).toBe('marcus')
  })
})

describe('a note that tells of a win', () => {
  it('offers to log it once, with its amount and referrer', async () => {
    const { readWins, readReferrerId } = await renderDetail({ touches: [SIGNED] })

    await pressButton('Log this win')
    await pressButton('Save win')

    await waitFor(() => expect(screen.queryByText('Log this win')).toBeNull())
    expect(await readWins()).toMatchObject([{ text: 'Signed', amount: '60000', currency: 'USD' }])
    expect(await readReferrerId()).toBe('marcus')
  })

  it.each([
    ['two contacts have the name', [ANN, MARCUS, buildContact({ name: 'Marcus Hill' })]],
    ['the contact has one', [{ ...ANN, referredByContactId: 'jo' }, MARCUS]],
  ])('suggests no referrer when %s', async (_, contacts) => {
    await renderDetail({ contacts, touches: [SIGNED] })

    expect(await screen.findByText('Sounds like a win: $60,000.')).toBeOnTheScreen()
  })
})
