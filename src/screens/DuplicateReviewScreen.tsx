import { useState } from 'react'

import { BulkMergeButton } from '@/components/duplicates/BulkMergeButton'
import { formatReason } from '@/components/duplicates/duplicateLabels'
import { ManualMerge } from '@/components/duplicates/ManualMerge'
import { MergeSheet } from '@/components/duplicates/MergeSheet'
import { NoDuplicates } from '@/components/duplicates/NoDuplicates'
import { PairList } from '@/components/duplicates/PairList'
import { Button } from '@/components/shared/buttons/Button'
import { ErrorState } from '@/components/shared/feedback/ErrorState'
import { InterruptedSyncNotice } from '@/components/shared/feedback/InterruptedSyncNotice'
import { SkeletonRows } from '@/components/shared/feedback/Skeleton'
import { Screen } from '@/components/shared/layout/Screen'
import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { StackHeader } from '@/components/shared/layout/StackHeader'
import { usePairSelection } from '@/hooks/contacts/usePairSelection'
import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { useUndoableWrite } from '@/hooks/data/useUndoableWrite'
import { useAccount } from '@/hooks/session/useAccount'
import {
  buildOpenPairsQuery,
  dismissPairs,
  type OpenPair,
} from '@/services/duplicates/duplicatePairs'
import { formatCount } from '@/utils/text'

export function DuplicateReviewScreen() {
  const account = useAccount()
  const writeWithUndo = useUndoableWrite()
  const selection = usePairSelection()
  const query = useLocalQuery(buildOpenPairsQuery())
  const [comparedPair, setComparedPair] = useState<OpenPair | null>(null)
  const [isPicking, setIsPicking] = useState(false)
  const pairs = query.data ?? []
  const hasPairs = pairs.length > 0

  function keepApart(keptPairs: OpenPair[]) {
    const pairIds = keptPairs.map(({ id }) => id)
    const text =
      pairIds.length === 1 ? 'Kept both' : `${formatCount(pairIds.length, 'pair')} kept apart`
    setComparedPair(null)
    void writeWithUndo(dismissPairs(account, pairIds), text)
  }

  const pickButton = (
    <Button
      label="Pick two"
      accessibilityLabel="Pick two contacts to merge"
      variant="text"
      onPress={() => setIsPicking(true)}
    />
  )

  return (
    <>
      <Screen
        header={
          <>
            <StackHeader title="Duplicates" actions={hasPairs && pickButton} />
            <InterruptedSyncNotice />
          </>
        }
        isScrollable={!hasPairs}
        footer={
          hasPairs && (
            <BulkMergeButton pairIds={pairs.filter(selection.isChecked).map(({ id }) => id)} />
          )
        }
      >
        {query.isPending && <SkeletonRows rowCount={4} />}
        {query.isError && <ErrorState error={query.error} onRetry={() => void query.refetch()} />}
        {query.isSuccess && !hasPairs && <NoDuplicates onPickContacts={() => setIsPicking(true)} />}
        {hasPairs && (
          <PairList
            pairs={pairs}
            selection={selection}
            header={
              <ScreenTitle
                title={`${formatCount(pairs.length, 'pair')} to check`}
                description="Open a pair to compare them."
              />
            }
            onOpen={setComparedPair}
            onKeepApart={keepApart}
          />
        )}
      </Screen>
      {comparedPair && (
        <MergeSheet
          contactIds={[comparedPair.contact.id, comparedPair.otherContact.id]}
          subtitle={formatReason(comparedPair)}
          onClose={() => setComparedPair(null)}
          onKeepBoth={() => keepApart([comparedPair])}
        />
      )}
      {isPicking && <ManualMerge onClose={() => setIsPicking(false)} />}
    </>
  )
}
