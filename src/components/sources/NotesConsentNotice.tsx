import { useMutation } from '@tanstack/react-query'
import NotebookPen from 'lucide-react-native/icons/notebook-pen'

import { Button } from '@/components/shared/buttons/Button'
import { Notice } from '@/components/shared/feedback/Notice'
import { useAccountDetails } from '@/hooks/imports/useAccountDetails'
import { useAccount } from '@/hooks/session/useAccount'
import { useConfirm } from '@/hooks/shared/useConfirm'
import { useSnackbar } from '@/hooks/shared/useSnackbar'

/** Offers notes and cities to an address book that was connected without them. */
export function NotesConsentNotice() {
  const { api } = useAccount()
  const confirm = useConfirm()
  const { showError, showSnackbar } = useSnackbar()
  const { data: details, refetch } = useAccountDetails('addressbook')
  const { mutate: grantConsent, isPending } = useMutation({
    mutationFn: () => api.grantNotesConsent(),
    async onSuccess() {
      await refetch()
      showSnackbar('Notes and cities will come in with the next refresh.')
    },
    onError: showError,
  })

  async function confirmConsent() {
    const isConfirmed = await confirm({
      title: 'Keep notes and cities?',
      message:
        'We add the notes and city on each card to your contacts. Photos are not kept, and your address book is never changed.',
      confirmLabel: 'Agree and keep them',
    })
    if (isConfirmed) grantConsent()
  }

  if (!details || details.hasNotesConsent) return null
  return (
    <Notice
      icon={NotebookPen}
      text="Notes and cities in your address book are left out."
      action={
        <Button
          label="Include"
          accessibilityLabel="Include notes and cities"
          variant="text"
          isLoading={isPending}
          onPress={() => void confirmConsent()}
        />
      }
    />
  )
}
