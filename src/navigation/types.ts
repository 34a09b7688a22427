import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

import type { BillingParamList } from '@/navigation/routes/billingRoutes'
import type { ContactsParamList } from '@/navigation/routes/contactsRoutes'
import type { DraftsParamList } from '@/navigation/routes/draftsRoutes'
import type { DuplicatesParamList } from '@/navigation/routes/duplicatesRoutes'
import type { ImportsParamList } from '@/navigation/routes/importsRoutes'
import type { NotesParamList } from '@/navigation/routes/notesRoutes'
import type { SettingsParamList } from '@/navigation/routes/settingsRoutes'
import type { SyncParamList } from '@/navigation/routes/syncRoutes'

export type TabParamList = {
  Today: undefined
  Signals: undefined
  /** `contactId` is the contact shown beside the list on the desktop. */
  Contacts: { contactId?: string } | undefined
  Briefcase: undefined
}

export type RootParamList = {
  SignIn: undefined
  Tabs: NavigatorScreenParams<TabParamList> | undefined
} & BillingParamList &
  ContactsParamList &
  DraftsParamList &
  DuplicatesParamList &
  ImportsParamList &
  NotesParamList &
  SettingsParamList &
  SyncParamList

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>
