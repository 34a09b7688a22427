import { Button } from '@/components/shared/buttons/Button'
import { useApplyOlderExport } from '@/hooks/imports/useImportActions'

import { SummaryCard } from './SummaryCard'

export function OlderExportCard({ importId }: { importId: string }) {
  const { mutate, isPending } = useApplyOlderExport(importId)
  return (
    <SummaryCard
      title="This export looks older than your last one"
      message="We added new people and filled gaps, but changed nobody's job."
    >
      <Button
        label="Use it anyway"
        variant="secondary"
        isLoading={isPending}
        onPress={() => mutate()}
      />
    </SummaryCard>
  )
}
