import ExternalLink from 'lucide-react-native/icons/external-link'
import { Linking } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { useSnackbar } from '@/hooks/shared/useSnackbar'

/** Opens the system browser, where the user is already signed in and can download files. */
export function LinkButton({ label, url }: { label: string; url: string }) {
  const { showError } = useSnackbar()
  return (
    <Button
      label={label}
      variant="secondary"
      icon={ExternalLink}
      onPress={() => void Linking.openURL(url).catch(showError)}
    />
  )
}
