import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

import type { PlanLimit } from '@/types/billing'
import type { DraftPurpose } from '@/types/drafts'
import type { AccountKind, CalendarMethod, FileOrigin } from '@/types/sources'

export type TabParamList = {
  Today: undefined
  Signals: undefined
  /** `contactId` is the contact shown beside the list on the desktop. */
  Contacts: { contactId?: string } | undefined
  Briefcase: undefined
}

export type BillingParamList = {
  Paywall: { limit?: PlanLimit } | undefined
  ActiveContacts: { query?: string } | undefined
}

export type ContactsParamList = {
  ContactDetail: { contactId: string }
  ContactEdit: { contactId?: string } | undefined
  Tags: undefined
  QuickSort: undefined
  ArchiveGroups: undefined
}

export type DraftsParamList = {
  Draft: {
    contactId: string
    signalId?: string
    followUpId?: string
    purpose?: DraftPurpose
    /** What a `thanks` draft is for, such as a win's text. */
    topic?: string
    /** The second contact of an introduction, or the one whom `contactId` referred. */
    otherContactId?: string
  }
  Templates: undefined
}

export type DuplicatesParamList = {
  DuplicateReview: undefined
}

export type FollowUpsParamList = {
  FollowUps: undefined
}

export type ImportsParamList = {
  Onboarding: undefined
  Sources: undefined
  ImportFile: { origin: FileOrigin }
  ImportPhone: undefined
  ImportCalendar: { method: CalendarMethod }
  ConnectAccount: { kind: AccountKind; mode?: 'change' }
  ImportResult: { importId: string }
  ImportHistory: undefined
  TierPicker: undefined
}

export type MeetingsParamList = {
  MeetingBrief: { meetingId: string }
  ContactSuggestions: undefined
}

export type NotesParamList = {
  RecordNote: { contactId: string; meetingId?: string }
  TypeNote: { contactId: string; meetingId?: string }
  NoteReview: { voiceNoteId: string }
}

export type SettingsParamList = {
  Settings: undefined
}

export type SyncParamList = {
  UnsentChanges: undefined
}

export type WeekParamList = {
  Week: undefined
}

export type RootParamList = {
  /** `next` is the path of the link to open after sign-in. */
  SignIn: { next?: string } | undefined
  Tabs: NavigatorScreenParams<TabParamList> | undefined
} & BillingParamList &
  ContactsParamList &
  DraftsParamList &
  DuplicatesParamList &
  FollowUpsParamList &
  ImportsParamList &
  MeetingsParamList &
  NotesParamList &
  SettingsParamList &
  SyncParamList &
  WeekParamList

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>
