import type * as Api from './generated'

type Changes = Api.PullResponse['changes']

export type CollectionName = keyof Changes

/** A record as the server sends it. */
export type RecordOf<Name extends CollectionName> = Changes[Name][number]

type WritableFieldsByCollection = {
  users: Api.UserFields
  contacts: Api.ContactFields
  tags: Api.TagFields
  contactTags: Api.ContactTagFields
  savedFilters: Api.SavedFilterFields
  touches: Api.TouchFields
  followUps: Api.FollowUpFields
  shortlistItems: Api.ShortlistItemFields
  signals: Api.SignalFields
  voiceNotes: Api.VoiceNoteFields
  noteContacts: Api.NoteContactFields
  extractions: Api.ExtractionFields
  drafts: Api.DraftFields
  draftTemplates: Api.DraftTemplateFields
  briefcaseFiles: Api.BriefcaseFileFields
  duplicatePairs: Api.DuplicatePairFields
  meetings: Api.MeetingFields
  contactSuggestions: Api.ContactSuggestionFields
  wins: Api.WinFields
}

export type WritableCollectionName = keyof WritableFieldsByCollection

/** The fields of a record that the app may send. */
export type WritableFieldsOf<Name extends WritableCollectionName> = WritableFieldsByCollection[Name]

export type AnyFields = Record<string, unknown>

/** A record of any collection, as the sync code sees it. */
export type AnyRecord = AnyFields & { id: string; updatedAt: string; deletedAt: string | null }
