import { DraftScreen } from '@/screens/DraftScreen'
import type { Contact } from '@/types/contacts'
import type { DraftCreation } from '@/types/generated'

import { buildContact, buildDraft, TEST_TIME } from './builders'
import type { FakeServer } from './fakes/fakeServer'
import { type RenderOptions, renderScreen } from './render'

type DraftScreenOptions = RenderOptions & {
  contact?: Partial<Contact>
  signalId?: string
  followUpId?: string
}

export function listDraftRequests(server: FakeServer): DraftCreation[] {
  return server.getRequests('POST /drafts').map(({ body }) => body as DraftCreation)
}

/** Answers each request with its channel and number, such as "email draft 1". */
export function serveDrafts(server: FakeServer): void {
  server.on('POST /drafts', ({ body }) => {
    const { id, channel, followUpId = null } = body as DraftCreation
    const draft = buildDraft({
      id,
      channel,
      followUpId,
      subject: channel === 'email' ? 'Hello' : null,
      body: `${channel} draft ${listDraftRequests(server).length}`,
      basedOn: ['Marathon training'],
      isGenerated: true,
      createdAt: TEST_TIME,
      updatedAt: TEST_TIME,
    })
    server.putRecords({ drafts: [draft] })
    return draft
  })
}

export function renderDraftScreen(screenOptions: DraftScreenOptions = {}) {
  const { contact, signalId, followUpId, ...options } = screenOptions
  const addresses = { email: 'maya@example.com', phone: '+12025550100' }
  const contacts = [buildContact({ id: 'contact-1', ...addresses, ...contact })]
  return renderScreen(DraftScreen, {
    name: 'Draft',
    params: { contactId: 'contact-1', signalId, followUpId },
    setUpServer: serveDrafts,
    ...options,
    records: { contacts, ...options.records },
  })
}
