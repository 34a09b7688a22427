import { buildContact, buildDuplicatePair, buildTouch, TEST_TIME } from '@test/builders'
import { buildErrorResponse, HttpResponse } from '@test/fakes/fakeHttp'
import type { FakeServer } from '@test/fakes/fakeServer'
import { pressButton } from '@test/pressButton'
import { pressByRole } from '@test/pressByRole'
import { type RenderOptions, renderScreen } from '@test/render'
import { screen, waitFor } from '@testing-library/react-native'

import { DuplicateReviewScreen } from './DuplicateReviewScreen'

const BULK_ROUTE = 'POST /duplicates/merge'
const contacts = [
  buildContact({ id: 'contact-1', name: 'Ann Lee', title: 'Owner', sources: ['network'] }),
  buildContact({ id: 'contact-2', name: 'Annie Lee', title: 'CEO', sources: [] }),
  buildContact({ id: 'contact-3', name: 'Dan Moss' }),
  buildContact({ id: 'contact-4', name: 'Daniel Moss' }),
]
const surePair = buildDuplicatePair({ id: 'sure', reason: 'same_email', confidence: 'high' })
const unsurePair = buildDuplicatePair({
  id: 'unsure',
  contactId: 'contact-3',
  otherContactId: 'contact-4',
  confidence: 'medium',
})
const records = {
  contacts,
  duplicatePairs: [surePair, unsurePair],
  touches: [buildTouch({ contactId: 'contact-2' })],
}

function renderReview(options: RenderOptions = {}) {
  return renderScreen(DuplicateReviewScreen, { name: 'DuplicateReview', records, ...options })
}

function serveBulkMerge(server: FakeServer) {
  server.on(BULK_ROUTE, ({ body }) => {
    const { pairIds } = body as { pairIds: string[] }
    const pairs = server.getRecords('duplicatePairs').filter(({ id }) => pairIds.includes(id))
    server.putRecords({ duplicatePairs: pairs.map((pair) => ({ ...pair, deletedAt: TEST_TIME })) })
    return { mergedCount: pairs.length, refusedCount: 0 }
  })
}

function listDismissedIds(server: FakeServer) {
  return server.getRecords('duplicatePairs').flatMap((pair) => (pair.isDismissed ? [pair.id] : []))
}

describe('the list', () => {
  it('checks only the pairs of high confidence', async () => {
    await renderReview()
    expect(await screen.findByRole('checkbox', { name: 'Ann Lee and Annie Lee' })).toBeChecked()
    expect(screen.getByRole('checkbox', { name: 'Dan Moss and Daniel Moss' })).not.toBeChecked()
  })

  it('merges the checked pairs after a confirmation', async () => {
    const { server } = await renderReview({ setUpServer: serveBulkMerge })
    await pressByRole('checkbox', 'Ann Lee and Annie Lee')
    await pressByRole('checkbox', 'Dan Moss and Daniel Moss')
    await pressButton('Merge 1')
    await pressButton('Yes, merge')
    expect(await screen.findByText('1 pair merged')).toBeOnTheScreen()
    expect(server.getRequests(BULK_ROUTE).map(({ body }) => body)).toEqual([
      { pairIds: ['unsure'] },
    ])
  })

  it('merges a long list in several requests', async () => {
    const duplicatePairs = Array.from({ length: 164 }, () =>
      buildDuplicatePair({ confidence: 'high' }),
    )
    const { server } = await renderReview({
      records: { contacts, duplicatePairs },
      setUpServer: serveBulkMerge,
    })
    await pressButton('Merge 164')
    await pressButton('Yes, merge')
    expect(await screen.findByText('164 pairs merged')).toBeOnTheScreen()
    expect(server.getRequests(BULK_ROUTE)).toHaveLength(2)
  })

  it('says how many pairs were too large to merge', async () => {
    const { server } = await renderReview()
    server.on(BULK_ROUTE, () => ({ mergedCount: 0, refusedCount: 1 }))
    await pressButton('Merge 1')
    await pressButton('Yes, merge')
    expect(await screen.findByText(/1 held too much to fit in one contact/)).toBeOnTheScreen()
  })

  it('checks a whole group', async () => {
    await renderReview()
    await pressButton('Tick all: Possibly the same')
    expect(screen.getByRole('button', { name: 'Merge 2' })).toBeEnabled()
  })

  it('hides the rows of a collapsed group', async () => {
    await renderReview()
    await pressButton(/^Almost certainly the same/)
    expect(screen.queryByText('Annie Lee')).toBeNull()
  })

  it('dismisses the unchecked pairs of a group', async () => {
    const { server } = await renderReview()
    await pressButton(/^Keep 1 apart/)
    await waitFor(() => expect(listDismissedIds(server)).toEqual(['unsure']))
  })

  it('brings dismissed pairs back on Undo', async () => {
    await renderReview()
    await pressButton(/^Keep 1 apart/)
    await screen.findByText('1 pair to check')
    await pressButton('Undo')
    expect(await screen.findByText('2 pairs to check')).toBeOnTheScreen()
  })

  it('cannot merge while offline', async () => {
    await renderReview({ isOffline: true })
    expect(await screen.findByText("You're offline. Merging needs a connection.")).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Merge 1' })).toBeDisabled()
  })
})

describe('the comparison', () => {
  const MERGE_ROUTE = 'POST /contacts/contact-2/merge'

  async function openComparison() {
    const device = await renderReview()
    await pressButton(/^Compare Ann Lee/)
    return device
  }

  it('selects the contact that the user added', async () => {
    await openComparison()
    expect(await screen.findByRole('radio', { name: 'Annie Lee, Added by you' })).toBeChecked()
  })

  it("selects the network's contact over a CRM's with more history", async () => {
    const crmContact = buildContact({ id: 'contact-2', name: 'Annie Lee', sources: ['crm_csv'] })
    await renderReview({ records: { ...records, contacts: [...contacts, crmContact] } })
    await pressButton(/^Compare Ann Lee/)
    expect(await screen.findByRole('radio', { name: 'Ann Lee, LinkedIn export' })).toBeChecked()
  })

  it('marks the value that a merge would drop', async () => {
    await openComparison()
    expect(await screen.findByLabelText('Owner, not kept in a merge')).toBeOnTheScreen()
  })

  it('merges into the selected contact', async () => {
    const { server } = await openComparison()
    server.on(MERGE_ROUTE, () => new HttpResponse(204, ''))
    await pressByRole('radio', 'Ann Lee, LinkedIn export')
    await pressButton('Merge into Ann Lee')
    expect(await screen.findByText('Merged into Ann Lee')).toBeOnTheScreen()
    expect(server.getRequests(MERGE_ROUTE)[0]?.body).toEqual({ targetContactId: 'contact-1' })
  })

  it('shows why a merge failed', async () => {
    const { server } = await openComparison()
    server.on('POST /contacts/contact-1/merge', () => buildErrorResponse(409, 'about_too_long'))
    await pressButton('Merge into Annie Lee')
    expect(await screen.findByText(/too long to join/)).toBeOnTheScreen()
  })

  it('dismisses the pair on Keep both', async () => {
    const { server } = await openComparison()
    await pressButton('Keep both')
    await waitFor(() => expect(listDismissedIds(server)).toEqual(['sure']))
  })
})

describe('without pairs', () => {
  it('shows the pairs that Check now finds', async () => {
    const { server } = await renderReview({ records: { contacts } })
    server.on('POST /duplicates/scan', () => {
      server.putRecords({ duplicatePairs: [surePair] })
      return { newPairCount: 1 }
    })
    await pressButton('Check now')
    expect(await screen.findByText('1 pair to check')).toBeOnTheScreen()
  })

  it('compares any two contacts that the user picks', async () => {
    await renderReview({ records: { contacts } })
    await pressButton('Merge two contacts')
    await pressButton(/Dan Moss/)
    await pressButton(/Daniel Moss/)
    expect(await screen.findAllByRole('radio', { name: /Moss/ })).toHaveLength(2)
  })
})
