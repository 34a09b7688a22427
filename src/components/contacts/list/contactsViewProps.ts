import type { ContactCriteriaState } from '@/hooks/contacts/useContactCriteria'
import type { ContactSelection } from '@/hooks/contacts/useContactSelection'

/** What the list and the table share, so that it outlasts a resize from one to the other. */
export type ContactsViewProps = {
  state: ContactCriteriaState
  selection: ContactSelection
  /** The contact that the route names. */
  openContactId: string | undefined
  onOpenContact: (contactId: string) => void
  onCloseContact: () => void
}
