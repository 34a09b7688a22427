import CircleAlert from 'lucide-react-native/icons/circle-alert'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'

import { Button } from '@/components/shared/buttons/Button'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { getErrorMessage } from '@/utils/getErrorMessage'

type ErrorStateProps = { error: unknown; onRetry: () => void; title?: string }

export function ErrorState({ error, onRetry, title = "Couldn't load this" }: ErrorStateProps) {
  return (
    <EmptyState icon={CircleAlert} color="error" title={title} message={getErrorMessage(error)}>
      <Button label="Retry" variant="secondary" icon={RefreshCw} onPress={onRetry} />
    </EmptyState>
  )
}
