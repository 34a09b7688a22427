import CircleAlert from 'lucide-react-native/icons/circle-alert'

import { Notice } from '@/components/shared/feedback/Notice'
import { getErrorMessage } from '@/utils/getErrorMessage'

/** Shows a failed save next to its form. A snackbar would be covered by a sheet. */
export function SaveErrorNotice({ error }: { error: Error | null }) {
  if (!error) return null
  const text = getErrorMessage(error, "Couldn't save. Please try again.")
  return <Notice icon={CircleAlert} color="error" text={text} />
}
