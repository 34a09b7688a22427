import type { RecordOf } from './records'

export type Draft = RecordOf<'drafts'>

export type DraftChannel = Draft['channel']

export type DraftText = { subject: string; body: string }

/** What the editor shows. A draft that the user writes has no record until it is first saved. */
export type EditableDraft = DraftText &
  Pick<Draft, 'id' | 'contactId' | 'channel' | 'basedOn' | 'isGenerated'> & { isEdited: boolean }
