import { MAX_LENGTHS } from '@/constants/fieldLimits'
import { readTimezone } from '@/services/contacts/readTimezone'
import type { LocalQuery } from '@/services/database/localQuery'
import type { Account } from '@/services/session/openAccount'
import { readRecord } from '@/services/sync/recordRows'
import type { Draft, DraftChoices, DraftContext } from '@/types/drafts'
import { zDraftPurpose } from '@/types/generated/zod.gen'
import type { DraftsParamList } from '@/types/navigation'
import { toCalendarDate } from '@/utils/time/dates'

import { type DraftStart, readDraftStart, readUnsentDraft } from './readDraftStart'

export type DraftParams = DraftsParamList['Draft']

export type DraftSources = DraftContext & {
  start: DraftStart
  /** The user's own unsent text, which stays on offer when `start` is another draft. */
  unsentDraft: Draft | null
}

/** `params` may come from a link, so a choice that the server would refuse is ignored. */
async function readChoices({ database }: Account, params: DraftParams): Promise<DraftChoices> {
  const purpose = zDraftPurpose.safeParse(params.purpose).data
  const otherContact = params.otherContactId
    ? await readRecord(database, 'contacts', params.otherContactId)
    : null
  if (!purpose || (purpose === 'introduction' && !otherContact)) return {}
  const topic = params.topic?.slice(0, MAX_LENGTHS.draftTopic).trim()
  return { purpose, otherContactId: otherContact?.id, topic }
}

async function readDraftSources(
  account: Account,
  params: DraftParams,
): Promise<DraftSources | null> {
  const { database } = account
  const { contactId, signalId, followUpId } = params
  const contact = await readRecord(database, 'contacts', contactId)
  if (!contact) return null
  const signal = signalId ? await readRecord(database, 'signals', signalId) : null
  const followUp = followUpId ? await readRecord(database, 'followUps', followUpId) : null
  const context = { contact, signal, followUp, choices: await readChoices(account, params) }
  const timezone = await readTimezone(account)
  const today = toCalendarDate(account.clock.now(), timezone)
  const start = await readDraftStart(database, context, { today, timezone })
  return { ...context, start, unsentDraft: await readUnsentDraft(database, contactId) }
}

/** Omits `drafts` from its tables, because the editor's own saves must not reload it. */
export function buildDraftSourcesQuery(
  account: Account,
  params: DraftParams,
): LocalQuery<DraftSources | null> {
  return {
    queryKey: ['draftSources', params],
    tables: ['contacts', 'signals', 'followUps'],
    previewContactIds: [params.contactId, params.otherContactId ?? params.contactId],
    read: () => readDraftSources(account, params),
  }
}
