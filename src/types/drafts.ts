import type { Contact, FollowUp } from './contacts'
import type { RecordOf } from './records'
import type { Signal } from './signals'

export type Draft = RecordOf<'drafts'>

export type DraftChannel = Draft['channel']

export type DraftPurpose =
  'catch_up' | 'follow_up' | 'thanks' | 'referral' | 'introduction' | 'visit' | 'sympathy'

/** To whom the user asked for a draft, and about what. */
export type DraftContext = { contact: Contact; signal: Signal | null; followUp: FollowUp | null }

export type DraftText = { subject: string; body: string }

/** What the editor shows. A draft that the user writes has no record until it is first saved. */
export type EditableDraft = DraftText &
  Pick<
    Draft,
    'id' | 'contactId' | 'followUpId' | 'channel' | 'basedOn' | 'isGenerated' | 'isPromise'
  > & {
    isEdited: boolean
  }

export type DraftTemplate = RecordOf<'draftTemplates'>

export type TemplateField = 'first name' | 'full name' | 'company' | 'title' | 'city'

/** A missing field is absent or null. */
export type TemplateFieldValues = Partial<Record<TemplateField, string | null>>
