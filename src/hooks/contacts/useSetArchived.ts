import { useUndoableWrite } from '@/hooks/data/useUndoableWrite'
import { useAccount } from '@/hooks/session/useAccount'
import { setContactsArchived } from '@/services/contacts/bulkEdits'
import type { Contact } from '@/types/contacts'

/** Archives or unarchives one contact, and offers Undo. */
export function useSetArchived(): (contact: Contact, isArchived: boolean) => Promise<void> {
  const account = useAccount()
  const writeWithUndo = useUndoableWrite()
  return ({ id, name }, isArchived) =>
    writeWithUndo(
      setContactsArchived(account, [id], isArchived),
      `${name} ${isArchived ? 'archived' : 'unarchived'}`,
    )
}
