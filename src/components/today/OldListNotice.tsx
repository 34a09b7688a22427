import type { UseQueryResult } from '@tanstack/react-query'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import History from 'lucide-react-native/icons/history'

import { Button } from '@/components/shared/buttons/Button'
import { Notice } from '@/components/shared/feedback/Notice'
import { useToday } from '@/hooks/shared/useToday'
import { useSyncStatus } from '@/hooks/sync/useSyncStatus'
import { useNextListText } from '@/hooks/today/useShortlist'
import { describeListAge } from '@/services/today/describeNextList'

type OldListNoticeProps = { date: string; refresh: UseQueryResult }

/** Shown above a list that is dated before today. */
export function OldListNotice({ date, refresh }: OldListNoticeProps) {
  const ageText = describeListAge(date, useToday())
  const nextListText = useNextListText(date)
  const isOffline = useSyncStatus((status) => status.isOffline)

  if (isOffline || !refresh.isError) {
    return <Notice icon={History} color="tierOther" text={`${ageText} ${nextListText}`} />
  }
  return (
    <Notice
      icon={CircleAlert}
      color="error"
      text={`${ageText} Couldn't check for a new one.`}
      action={<Button label="Retry" variant="text" onPress={() => void refresh.refetch()} />}
    />
  )
}
