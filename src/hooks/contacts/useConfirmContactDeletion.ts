import { useConfirm } from '@/hooks/shared/useConfirm'

/** Asks before deleting `subject`: a contact's name, or a count such as "3 contacts". */
export function useConfirmContactDeletion(): (subject: string) => Promise<boolean> {
  const confirm = useConfirm()
  return (subject) =>
    confirm({
      title: `Delete ${subject}?`,
      message:
        "Their details, notes, recordings and follow-ups are erased on all your devices. A note that also covers other people stays with them. This can't be undone.",
      confirmLabel: 'Yes, delete',
      isDestructive: true,
    })
}
