/**
 * A message or call that was handed to another app, until the user says whether it took place. It
 * is stored, because a phone may close Warmlist meanwhile. It holds ids only, and is not synced.
 */
import { listCompletionChanges } from '@/services/contacts/followUps'
import { listTouchCreationChanges } from '@/services/contacts/touches'
import type { Queries } from '@/services/database/createDatabase'
import { readValue } from '@/services/database/keyValueStore'
import type { LocalQuery } from '@/services/database/localQuery'
import type { Account } from '@/services/session/openAccount'
import { type Change, updateRecord } from '@/services/sync/changes'
import { readRecord } from '@/services/sync/recordRows'
import type { WriteResult } from '@/services/sync/recordWriter'
import type { Contact, TouchChannel } from '@/types/contacts'
import type { IntroductionStep } from '@/types/drafts'

const STORAGE_KEY = 'pendingOutreach'

export type Outreach = {
  contactId: string
  channel: TouchChannel
  draftId?: string
  /** The text is on the clipboard. */
  isCopied?: boolean
  /** The unanswered signal that the message answers. */
  signalId?: string
  /** The follow-up that the message completes, unless the user unticks it. */
  followUpId?: string
  otherContactId?: string
  introductionStep?: IntroductionStep
}

type StoredOutreach = Outreach & { touchId: string; startedAt: string }

export type PendingOutreach = StoredOutreach & { contact: Contact; otherContact: Contact | null }

export function startOutreach(account: Account, outreach: Outreach): Promise<void> {
  const startedAt = account.clock.now().toISOString()
  const storedOutreach: StoredOutreach = { ...outreach, touchId: account.createId(), startedAt }
  return account.keyValues.set(STORAGE_KEY, JSON.stringify(storedOutreach))
}

export function clearOutreach(account: Account): Promise<void> {
  return account.keyValues.remove(STORAGE_KEY)
}

async function readPendingOutreach(database: Queries): Promise<PendingOutreach | null> {
  const json = await readValue(database, STORAGE_KEY)
  if (!json) return null
  const outreach = JSON.parse(json) as StoredOutreach
  const { contactId, otherContactId, draftId, touchId } = outreach
  const contact = await readRecord(database, 'contacts', contactId)
  const draft = draftId ? await readRecord(database, 'drafts', draftId) : null
  // Another device may have answered, or this one just before it was closed.
  const isAnswered = draft?.sent || (await readRecord(database, 'touches', touchId))
  if (!contact || isAnswered) return null
  const otherContact = otherContactId
    ? await readRecord(database, 'contacts', otherContactId)
    : null
  return { ...outreach, contact, otherContact }
}

export const PENDING_OUTREACH_QUERY: LocalQuery<PendingOutreach | null> = {
  queryKey: ['pendingOutreach'],
  tables: ['keyValues', 'contacts', 'drafts'],
  previewContactIds: [],
  read: readPendingOutreach,
}

/** The contacts who get a touch: both of an introduction, once the message to both is sent. */
export function listReachedContacts(outreach: PendingOutreach): Contact[] {
  const { contact, otherContact, introductionStep } = outreach
  return otherContact && introductionStep === 'connect' ? [contact, otherContact] : [contact]
}

/** A touch refers to the other person by id, so that deleting them leaves no name behind. */
function getIntroductionFields(outreach: PendingOutreach, { id }: Contact) {
  const { contact, otherContact, introductionStep } = outreach
  const otherContactId = id === contact.id ? otherContact?.id : contact.id
  return introductionStep && { introductionStep, otherContactId }
}

async function listTouchChanges(account: Account, outreach: PendingOutreach): Promise<Change[]> {
  const { channel, startedAt: at, touchId } = outreach
  const changeLists = await Promise.all(
    listReachedContacts(outreach).map((contact, index) =>
      listTouchCreationChanges(
        account,
        { contactId: contact.id, at, channel, ...getIntroductionFields(outreach, contact) },
        { id: index === 0 ? touchId : undefined },
      ),
    ),
  )
  return changeLists.flat()
}

/**
 * Logs the touches at the time of sending, which also ticks today's cards. Undo leaves the draft
 * unsent and its signal unread, although opening the draft from the feed had marked it read.
 */
export async function confirmOutreach(
  account: Account,
  outreach: PendingOutreach,
  completedFollowUpIds: string[],
): Promise<WriteResult & { completedCount: number }> {
  const { draftId, signalId } = outreach
  const contactIds = listReachedContacts(outreach).map(({ id }) => id)
  const completions = await listCompletionChanges(account, contactIds, completedFollowUpIds)
  const draft = draftId ? await readRecord(account.database, 'drafts', draftId) : null
  const { undo } = await account.records.write([
    ...(await listTouchChanges(account, outreach)),
    ...(draft ? [updateRecord('drafts', draft.id, { sent: true })] : []),
    ...completions,
  ])
  await clearOutreach(account)
  return {
    completedCount: completions.length,
    async undo() {
      await undo()
      if (signalId) {
        await account.records.write([updateRecord('signals', signalId, { read: false })])
      }
    },
  }
}
