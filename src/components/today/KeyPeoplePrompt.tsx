import { RowGroup } from '@/components/shared/content/RowGroup'
import { TierPickerLink } from '@/components/sources/TierPickerLink'
import { QuickSortLink } from '@/components/triage/QuickSortLink'
import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { useSyncStatus } from '@/hooks/sync/useSyncStatus'
import { buildKeyPeopleCountsQuery } from '@/services/keyPeople/keyPeople'

/** Leads to the picker while nobody is top or warm, as the list then holds arbitrary imports. */
export function KeyPeoplePrompt() {
  const counts = useLocalQuery(buildKeyPeopleCountsQuery()).data
  const hasCompletedFirstSync = useSyncStatus((status) => status.hasCompletedFirstSync)
  if (!hasCompletedFirstSync || !counts || counts.top + counts.warm > 0) return null
  return (
    <RowGroup>
      <TierPickerLink />
      <QuickSortLink />
    </RowGroup>
  )
}
