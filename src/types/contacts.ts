import type { RecordOf } from './records'

export type Contact = RecordOf<'contacts'>
export type Tier = Contact['tier']
export type SourceKind = Contact['sources'][number]
export type Touch = RecordOf<'touches'>
export type TouchChannel = Touch['channel']
export type FollowUp = RecordOf<'followUps'>
export type Tag = RecordOf<'tags'>
export type SavedFilter = RecordOf<'savedFilters'>
/** What quick sort does with a contact. `keep` confirms the tier that it has. */
export type SortChoice = 'top' | 'warm' | 'keep' | 'archive'
