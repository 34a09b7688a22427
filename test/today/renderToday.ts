import { screen, within } from '@testing-library/react-native'

import { TodayScreen } from '@/screens/TodayScreen'
import type { Contact } from '@/types/contacts'

import { buildContact, buildShortlist, buildShortlistItem, TEST_DATE } from '../builders'
import type { FakeServer, RecordLists } from '../fakes/fakeServer'
import { type RenderOptions, renderScreen } from '../render'

/** A shortlist of the contacts in order. Ids run from contact-1 and item-1. */
export function buildShortlistRecords(contacts: Partial<Contact>[], date = TEST_DATE) {
  return {
    contacts: contacts.map((contact, index) =>
      buildContact({ id: `contact-${index + 1}`, ...contact }),
    ),
    shortlists: [buildShortlist({ id: `shortlist-${date}`, date })],
    shortlistItems: contacts.map((_, index) =>
      buildShortlistItem({
        id: `item-${index + 1}`,
        shortlistId: `shortlist-${date}`,
        contactId: `contact-${index + 1}`,
        rank: index + 1,
        date,
      }),
    ),
  }
}

/** Makes the fake server create `records` when the app asks for today's list. */
export function serveShortlist(server: FakeServer, records: RecordLists = {}): void {
  server.on('GET /shortlists/today', () => {
    server.putRecords(records)
    return { date: TEST_DATE, items: [] }
  })
}

export function renderToday(options: RenderOptions = {}) {
  return renderScreen(TodayScreen, { name: 'Today', setUpServer: serveShortlist, ...options })
}

/** Returns the first text that matches `pattern` on each open card, from top to bottom. */
export function getCardTexts(pattern: RegExp): string[] {
  return screen
    .getAllByTestId('shortlist-card')
    .map((card) => within(card).getAllByText(pattern)[0]?.props.children)
}
