/** Decides what the editor opens with: an earlier draft, its refreshed form, or a new one. */
import { and, desc, eq, isNull, or } from 'drizzle-orm'

import type { Queries } from '@/services/database/createDatabase'
import { drafts, followUps } from '@/services/database/tables'
import { readRecord } from '@/services/sync/recordRows'
import type { Draft, DraftChannel, DraftChoices, DraftContext, EditableDraft } from '@/types/drafts'
import { countDaysBetween, toCalendarDate } from '@/utils/time/dates'

import { readDefaultChannel } from './channels'
import { toEditableDraft } from './drafts'

/** For this long after the ask of an introduction, Draft opens with the message to both. */
const INTRODUCTION_DAY_COUNT = 14

export type DraftStart = {
  /** The draft to show. Null if there is none, or if its text is out of date. */
  draft: EditableDraft | null
  channel: DraftChannel
  /** The generated draft that the first request continues, which makes that request free. */
  parentDraftId?: string
  /** The first request only brings the parent up to date. */
  isRefresh?: boolean
  /** The choices of the first request. */
  choices?: DraftChoices
}

export type UserDate = { today: string; timezone: string }

/** For `followUp`, only the drafts about that follow-up or about none count. */
function readLatestDraft(database: Queries, { contact, followUp }: DraftContext) {
  const matchesFollowUp = followUp
    ? or(eq(drafts.followUpId, followUp.id), isNull(drafts.followUpId))
    : undefined
  return database
    .select()
    .from(drafts)
    .where(and(eq(drafts.contactId, contact.id), matchesFollowUp))
    .orderBy(desc(drafts.updatedAt))
    .get()
}

/** An edited draft reopens until a touch or a signal overtakes it, whatever was asked for. */
function canReopen(draft: Draft, { contact, signal, followUp, choices }: DraftContext): boolean {
  if (draft.sent || !draft.body.trim()) return false
  if (contact.lastTouchAt && contact.lastTouchAt > draft.updatedAt) return false
  const matchesSignal = !signal || draft.signalId === signal.id
  if (toEditableDraft(draft).isEdited) return matchesSignal || draft.updatedAt >= signal.detectedAt
  const matchesChoices =
    !choices.purpose ||
    (draft.purpose === choices.purpose &&
      draft.otherContactId === (choices.otherContactId ?? null) &&
      draft.topic === (choices.topic ?? null))
  return matchesSignal && matchesChoices && (!followUp || draft.followUpId !== null)
}

/** Words such as "tomorrow" hold for a day, and a follow-up only while it is open. */
async function isDraftCurrent(database: Queries, draft: Draft, date: UserDate): Promise<boolean> {
  if (toCalendarDate(draft.createdAt, date.timezone) !== date.today) return false
  const openFollowUps = await database
    .select({ id: followUps.id })
    .from(followUps)
    .where(and(eq(followUps.contactId, draft.contactId), eq(followUps.done, false)))
  return draft.facts
    .filter(({ kind, isUsed }) => isUsed && (kind === 'owed' || kind === 'awaited'))
    .every((fact) => openFollowUps.some(({ id }) => id === fact.id))
}

function isIntroductionOpen(draft: Draft, context: DraftContext, date: UserDate): boolean {
  const hasOtherTopic = context.signal || context.followUp || context.choices.purpose
  const ageDays = countDaysBetween(toCalendarDate(draft.updatedAt, date.timezone), date.today)
  return (
    !hasOtherTopic &&
    draft.sent &&
    draft.introductionStep === 'ask' &&
    ageDays <= INTRODUCTION_DAY_COUNT
  )
}

/** The latest draft that the user wrote or edited, unless it or a later one was sent. */
export async function readUnsentDraft(database: Queries, contactId: string): Promise<Draft | null> {
  const isEditedOrSent = or(
    eq(drafts.isGenerated, false),
    eq(drafts.isEdited, true),
    eq(drafts.sent, true),
  )
  const draft = await database
    .select()
    .from(drafts)
    .where(and(eq(drafts.contactId, contactId), isEditedOrSent))
    .orderBy(desc(drafts.updatedAt))
    .get()
  return draft && !draft.sent && draft.body.trim() ? draft : null
}

export async function readDraftStart(
  database: Queries,
  context: DraftContext,
  date: UserDate,
): Promise<DraftStart> {
  const latestDraft = await readLatestDraft(database, context)
  if (latestDraft && canReopen(latestDraft, context)) {
    const draft = toEditableDraft(latestDraft)
    const isShown = draft.isEdited || (await isDraftCurrent(database, latestDraft, date))
    return {
      draft: isShown ? draft : null,
      channel: draft.channel,
      parentDraftId: draft.isGenerated ? draft.id : undefined,
      isRefresh: true,
    }
  }
  const channel = await readDefaultChannel(database, context.contact)
  if (latestDraft && isIntroductionOpen(latestDraft, context, date)) {
    const { id, otherContactId } = latestDraft
    const otherContact = otherContactId && (await readRecord(database, 'contacts', otherContactId))
    const choices = {
      purpose: 'introduction',
      otherContactId,
      introductionStep: 'connect',
    } as const
    if (otherContact) return { draft: null, channel, parentDraftId: id, choices }
  }
  return { draft: null, channel, choices: context.choices }
}
