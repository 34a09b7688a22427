import { useServices } from '@/hooks/session/useServices'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { buildMailUrl } from '@/services/drafts/composerUrls'

type ContactLinks = {
  callPhone: (phone: string) => void
  writeEmail: (email: string) => void
  openProfile: (url: string) => void
}

export function useContactLinks(): ContactLinks {
  const { openUrl, openWebPage } = useServices()
  const { showSnackbar } = useSnackbar()
  const reportFailure = (opening: Promise<unknown>, message: string): void =>
    void opening.catch(() => showSnackbar(message))

  return {
    // iOS also rejects when the user cancels its call prompt.
    callPhone: (phone) => reportFailure(openUrl(`tel:${phone}`), "The call didn't start."),
    writeEmail: (email) =>
      reportFailure(openUrl(buildMailUrl([email])), 'No mail app is set up on this device.'),
    openProfile: (url) => reportFailure(openWebPage(url), "Couldn't open the profile."),
  }
}
