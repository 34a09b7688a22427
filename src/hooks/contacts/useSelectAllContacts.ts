import { useAccount } from '@/hooks/session/useAccount'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { type ContactCriteria, listContactIds } from '@/services/contacts/listContacts'

/** Returns a function that selects every match, including those that are not read yet. */
export function useSelectAllContacts(
  criteria: ContactCriteria,
  onSelect: (contactIds: ReadonlySet<string>) => void,
): () => void {
  const { database } = useAccount()
  const { showError } = useSnackbar()
  return () => {
    listContactIds(database, criteria).then((ids) => onSelect(new Set(ids)), showError)
  }
}
