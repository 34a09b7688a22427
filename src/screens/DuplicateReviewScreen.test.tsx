import { pressButton } from '@test/pressButton'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { buildContact, buildDuplicatePair, buildTouch, TEST_TIME } from '@test/builders'
import { buildErrorResponse, HttpResponse } from '@test/fakes/fakeHttp'
import { renderScreen } from '@test/render'

import { DuplicateReviewScreen } from './DuplicateReviewScreen'

const MERGE_ROUTE = 'POST /duplicates/pair-1/merge'
const pair = buildDuplicatePair({ id: 'pair-1', reason: 'same_email' })
const contacts = [
  buildContact({ id: 'contact-1', name: 'Ann Lee', title: 'Owner', sources: ['network'] }),
  buildContact({ id: 'contact-2', name: 'Annie Lee', title: 'CEO', sources: [] }),
]
const records = {
  contacts,
  duplicatePairs: [pair],
  touches: [buildTouch({ contactId: 'contact-2' })],
}

function renderReview(options: Partial<Parameters<typeof renderScreen>[1]> = {}) {
  return renderScreen(DuplicateReviewScreen, { name: 'DuplicateReview', records, ...options })
}

it('says why the pair is listed and selects the contact with more history', async () => {
  await renderReview()

  expect(await screen.findByText('They have the same email address.')).toBeOnTheScreen()
  expect(screen.getByRole('radio', { name: 'Annie Lee, Added by you' })).toBeChecked()
})

it('marks the value that a merge would drop', async () => {
  await renderReview()

  expect(await screen.findByLabelText('Owner, not kept in a merge')).toBeOnTheScreen()
})

it('merges into the selected contact after a confirmation', async () => {
  const { server } = await renderReview()
  server.on(MERGE_ROUTE, () => {
    server.putRecords({ duplicatePairs: [{ ...pair, deletedAt: TEST_TIME }] })
    return new HttpResponse(204, '')
  })

  fireEvent.press(await screen.findByRole('radio', { name: 'Ann Lee, LinkedIn export' }))
  await pressButton('Merge')
  await pressButton('Merge contacts')

  expect(await screen.findByText('No duplicates to review')).toBeOnTheScreen()
  expect(server.getRequests(MERGE_ROUTE).map(({ body }) => body)).toEqual([
    { targetContactId: 'contact-1' },
  ])
})

it('shows why a merge failed and keeps the pair', async () => {
  const { server } = await renderReview()
  server.on(MERGE_ROUTE, () => buildErrorResponse(404, 'not_found'))

  await pressButton('Merge')
  await pressButton('Merge contacts')

  expect(await screen.findByText("This isn't in your account any more.")).toBeOnTheScreen()
  expect(screen.getByText('Same person?')).toBeOnTheScreen()
})

it('dismisses the pair on Keep both', async () => {
  const { server } = await renderReview()

  await pressButton('Keep both')

  await waitFor(() => expect(server.getRecords('duplicatePairs')[0]?.isDismissed).toBe(true))
})

it('brings the pair back on Undo', async () => {
  await renderReview()
  await pressButton('Keep both')
  await screen.findByText('No duplicates to review')

  await pressButton('Undo')

  expect(await screen.findByText('Same person?')).toBeOnTheScreen()
})

it('shows the next pair on Skip', async () => {
  const secondPair = buildDuplicatePair({ id: 'pair-2', otherContactId: 'contact-3' })
  const thirdContact = buildContact({ id: 'contact-3', name: 'A. Lee' })
  await renderReview({
    records: { contacts: [...contacts, thirdContact], duplicatePairs: [pair, secondPair] },
  })

  await pressButton('Skip')

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen()
  expect(screen.getByText('A. Lee')).toBeOnTheScreen()
})

it('offers only Keep both while offline', async () => {
  await renderReview({ isOffline: true })

  expect(await screen.findByText("You're offline. Merging needs a connection.")).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Merge' })).toBeDisabled()
  expect(screen.getByRole('button', { name: 'Keep both' })).toBeEnabled()
})

it('shows the pairs that Check now finds', async () => {
  const { server } = await renderReview({ records: { contacts } })
  server.on('POST /duplicates/scan', () => {
    server.putRecords({ duplicatePairs: [pair] })
    return { newPairCount: 1 }
  })

  await pressButton('Check now')

  expect(await screen.findByText('Same person?')).toBeOnTheScreen()
})
