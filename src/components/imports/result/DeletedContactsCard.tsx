import { Button } from '@/components/shared/buttons/Button'
import { useRestoreDeletedContacts } from '@/hooks/imports/useImportActions'
import type { ImportSummary } from '@/types/generated'
import { formatCount } from '@/utils/text'

import { SummaryCard } from './SummaryCard'

export function DeletedContactsCard({ summary }: { summary: ImportSummary }) {
  const { mutate, isPending } = useRestoreDeletedContacts(summary.id)
  return (
    <SummaryCard
      title={`We left out ${formatCount(summary.restorableContactCount, 'person', 'people')} you deleted`}
      message="They would return with the details in this import. Their old notes stay erased."
    >
      <Button
        label="Add them back"
        variant="secondary"
        isLoading={isPending}
        onPress={() => mutate()}
      />
    </SummaryCard>
  )
}
