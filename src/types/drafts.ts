import type { Contact, FollowUp } from './contacts'
import type { DraftCreation } from './generated'
import type { RecordOf } from './records'
import type { Signal } from './signals'

export type Draft = RecordOf<'drafts'>

export type DraftChannel = Draft['channel']

export type DraftPurpose = NonNullable<Draft['purpose']>

export type DraftFact = Draft['facts'][number]

export type IntroductionStep = NonNullable<Draft['introductionStep']>

/** The server takes each omitted choice from the parent draft. */
export type DraftChoices = Pick<
  DraftCreation,
  'purpose' | 'factChoices' | 'otherContactId' | 'introductionStep' | 'topic'
>

/** To whom the user asked for a draft, and about what. */
export type DraftContext = {
  contact: Contact
  signal: Signal | null
  followUp: FollowUp | null
  choices: DraftChoices
}

export type DraftText = { subject: string; body: string }

/** What the editor shows. A draft that the user writes has no record until it is first saved. */
export type EditableDraft = DraftText &
  Pick<
    Draft,
    | 'id'
    | 'contactId'
    | 'followUpId'
    | 'channel'
    | 'purpose'
    | 'otherContactId'
    | 'introductionStep'
    | 'facts'
    | 'isGenerated'
    | 'isPromise'
  > & {
    isEdited: boolean
    /** The template that the text came from. It is not stored. */
    template?: DraftTemplate
  }

export type DraftTemplate = RecordOf<'draftTemplates'>

export type TemplateField = 'first name' | 'full name' | 'company' | 'title' | 'city'

/** A missing field is absent or null. */
export type TemplateFieldValues = Partial<Record<TemplateField, string | null>>
