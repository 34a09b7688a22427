import { useAccount } from '@/hooks/session/useAccount'
import { useServices } from '@/hooks/session/useServices'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { startOutreach } from '@/services/drafts/pendingOutreach'

/** Opens the dialler. `OutreachPrompt` then asks whether the two spoke. */
export function useStartCall(): (contactId: string, phone: string) => Promise<void> {
  const account = useAccount()
  const { openUrl } = useServices()
  const { showSnackbar, showError } = useSnackbar()

  return (contactId, phone) =>
    openUrl(`tel:${phone}`).then(
      () => startOutreach(account, { contactId, channel: 'call' }).catch(showError),
      () => showSnackbar("The call didn't start."),
    )
}
