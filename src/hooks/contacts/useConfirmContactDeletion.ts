import { useConfirm } from '@/hooks/shared/useConfirm'

/** Asks before deleting `subject`: a contact's name, or a count such as "3 contacts". */
export function useConfirmContactDeletion(): (subject: string) => Promise<boolean> {
  const confirm = useConfirm()
  return (subject) =>
    confirm({
      title: `Delete ${subject}?`,
      message: "Their notes, touches and follow-ups go too. This can't be undone.",
      confirmLabel: 'Yes, delete',
      isDestructive: true,
    })
}
