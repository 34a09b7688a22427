import type { BillingServices } from './device/createBillingServices'
import type { DraftServices } from './device/createDraftServices'
import type { ImportServices } from './device/createImportServices'
import type { NoteServices } from './device/createNoteServices'
import type { ShellServices } from './device/createShellServices'
import type { Session } from './session/createSession'

/** Everything that an entry point hands to the app. The signed-in user's data is in `Account`. */
export type Services = { session: Session } & ShellServices &
  ImportServices &
  NoteServices &
  DraftServices &
  BillingServices
