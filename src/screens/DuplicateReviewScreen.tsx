import { keepPreviousData } from '@tanstack/react-query'
import { useState } from 'react'

import { NoDuplicates } from '@/components/duplicates/NoDuplicates'
import { PairReview } from '@/components/duplicates/PairReview'
import { ErrorState } from '@/components/shared/feedback/ErrorState'
import { SkeletonRows } from '@/components/shared/feedback/Skeleton'
import { Screen } from '@/components/shared/layout/Screen'
import { StackHeader } from '@/components/shared/layout/StackHeader'
import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { buildComparisonQuery } from '@/services/duplicates/duplicatePairs'

export function DuplicateReviewScreen() {
  const [offset, setOffset] = useState(0)
  const { data: comparison, ...query } = useLocalQuery(buildComparisonQuery(offset), {
    placeholderData: keepPreviousData,
    gcTime: 0,
  })

  if (comparison) {
    const skipPair = () => setOffset((comparison.index + 1) % comparison.pairCount)
    return <PairReview key={comparison.pair.id} comparison={comparison} onSkip={skipPair} />
  }
  return (
    <Screen header={<StackHeader title="Duplicates" />}>
      {query.isPending && <SkeletonRows rowCount={4} />}
      {query.isError && <ErrorState error={query.error} onRetry={() => void query.refetch()} />}
      {query.isSuccess && <NoDuplicates />}
    </Screen>
  )
}
