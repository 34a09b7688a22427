import { useNavigation } from '@react-navigation/native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import PenLine from 'lucide-react-native/icons/pen-line'

import { Button } from '@/components/shared/buttons/Button'
import { Notice } from '@/components/shared/feedback/Notice'
import { useInterruptedInputCount } from '@/hooks/forms/useUnsavedInputs'
import { useSyncStatus } from '@/hooks/sync/useSyncStatus'
import { formatCount } from '@/utils/text'

/** Leads to Unsent changes while a failed change or an interrupted form needs a decision. */
export function UnsentChangesNotice() {
  const navigation = useNavigation()
  const failedCount = useSyncStatus((status) => status.failedCount)
  const interruptedCount = useInterruptedInputCount()
  const action = (
    <Button label="Review" variant="text" onPress={() => navigation.navigate('UnsentChanges')} />
  )

  if (failedCount > 0) {
    const text = `${formatCount(failedCount, 'change')} didn't sync.`
    return <Notice icon={CircleAlert} color="error" text={text} action={action} />
  }
  if (interruptedCount === 0) return null
  return <Notice icon={PenLine} text="We kept what you hadn't saved." action={action} />
}
