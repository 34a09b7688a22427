import { fireEvent, screen } from '@testing-library/react-native'

import { DraftScreen } from '@/screens/DraftScreen'
import type { DraftParams } from '@/services/drafts/readDraftSources'
import type { Contact } from '@/types/contacts'
import type { Draft, DraftFact } from '@/types/drafts'
import type { DraftCreation } from '@/types/generated'

import { buildContact, buildDraft, TEST_DATE } from './builders'
import { buildErrorResponse } from './fakes/fakeHttp'
import type { FakeServer } from './fakes/fakeServer'
import { type RenderOptions, renderScreen } from './render'

type DraftScreenOptions = RenderOptions & Partial<DraftParams> & { contact?: Partial<Contact> }

const GENERATION_TIME = `${TEST_DATE}T14:59:00.000Z`
const MARATHON: DraftFact = { id: 'marathon', kind: 'note', label: 'Marathon', isUsed: true }

export function listDraftRequests(server: FakeServer): DraftCreation[] {
  return server.getRequests('POST /drafts').map(({ body }) => body as DraftCreation)
}

/** An untouched draft that the assistant wrote today. */
export function buildGeneratedDraft(overrides: Partial<Draft> = {}): Draft {
  const times = { createdAt: GENERATION_TIME, updatedAt: GENERATION_TIME }
  return buildDraft({ isGenerated: true, purpose: 'catch_up', ...times, ...overrides })
}

/**
 * Answers each request with its channel and number, such as "email draft 1". As on the server,
 * omitted choices are the parent's.
 */
export function serveDrafts(server: FakeServer): void {
  server.on('POST /drafts', ({ body }) => {
    const creation = body as DraftCreation
    const { id, channel, followUpId = null, factChoices } = creation
    const parent = server.getRecords('drafts').find((draft) => draft.id === creation.parentDraftId)
    const choices = creation.purpose ? creation : parent
    const draft = buildGeneratedDraft({
      id,
      channel,
      followUpId,
      purpose: choices?.purpose ?? 'catch_up',
      otherContactId: choices?.otherContactId ?? null,
      introductionStep: creation.introductionStep ?? choices?.introductionStep ?? null,
      subject: channel === 'email' ? 'Hello' : null,
      body: `${channel} draft ${listDraftRequests(server).length}`,
      facts: [{ ...MARATHON, isUsed: factChoices?.marathon ?? true }],
    })
    server.putRecords({ drafts: [draft] })
    return draft
  })
}

/** Answers a refresh with its parent, as the server does while the parent is current. */
export function serveCurrentDrafts(server: FakeServer): void {
  server.on('POST /drafts', ({ body }) =>
    server.getRecords('drafts').find(({ id }) => id === body.parentDraftId),
  )
}

export function refuseDrafts(server: FakeServer): void {
  server.on('POST /drafts', () =>
    buildErrorResponse(402, 'plan_limit_reached', { limit: 'drafts' }),
  )
}

export function renderDraftScreen(screenOptions: DraftScreenOptions = {}) {
  const { contact, signalId, followUpId, purpose, otherContactId, ...options } = screenOptions
  const addresses = { email: 'maya@example.com', phone: '+12025550100' }
  const contacts = [
    buildContact({ id: 'contact-1', ...addresses, ...contact }),
    buildContact({ id: 'daniel', name: 'Daniel Reyes', email: 'daniel@example.com' }),
  ]
  return renderScreen(DraftScreen, {
    name: 'Draft',
    params: { contactId: 'contact-1', signalId, followUpId, purpose, otherContactId },
    setUpServer: serveDrafts,
    ...options,
    records: { contacts, ...options.records },
  })
}

/** Not `pressButton`: the draft would arrive while its `act` ends, which React reports. */
export async function openDraftFromToday(): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name: 'Draft a message' }))
  await screen.findByLabelText('Message', { includeHiddenElements: true })
}
