import { FlashList } from '@shopify/flash-list'
import { type ReactElement, useState } from 'react'

import { RowGroupItem } from '@/components/shared/content/RowGroup'
import type { PairSelection } from '@/hooks/contacts/usePairSelection'
import { useScreenPadding } from '@/hooks/shared/useScreenPadding'
import type { Confidence, OpenPair } from '@/services/duplicates/duplicatePairs'
import { toggleValue } from '@/utils/toggleValue'

import { PairGroupHeading } from './PairGroupHeading'
import { PairRow } from './PairRow'

const CONFIDENCE_ORDER: Confidence[] = ['high', 'medium', 'low']

type Item =
  | { kind: 'heading'; confidence: Confidence; pairs: OpenPair[] }
  | { kind: 'pair'; pair: OpenPair; isFirst: boolean; isLast: boolean }

type PairListProps = {
  pairs: OpenPair[]
  selection: PairSelection
  header: ReactElement
  onOpen: (pair: OpenPair) => void
  onKeepApart: (pairs: OpenPair[]) => void
}

function listItems(allPairs: OpenPair[], collapsedGroups: Confidence[]): Item[] {
  return CONFIDENCE_ORDER.flatMap((confidence): Item[] => {
    const pairs = allPairs.filter((pair) => pair.confidence === confidence)
    if (pairs.length === 0) return []
    const rows = (collapsedGroups.includes(confidence) ? [] : pairs).map((pair, index) => ({
      kind: 'pair' as const,
      pair,
      isFirst: index === 0,
      isLast: index === pairs.length - 1,
    }))
    return [{ kind: 'heading', confidence, pairs }, ...rows]
  })
}

export function PairList({ pairs, selection, header, onOpen, onKeepApart }: PairListProps) {
  const { isChecked, setChecked } = selection
  const padding = useScreenPadding()
  const [collapsedGroups, setCollapsedGroups] = useState<Confidence[]>([])

  function renderItem({ item }: { item: Item }) {
    if (item.kind === 'pair') {
      return (
        <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
          <PairRow
            pair={item.pair}
            isChecked={isChecked(item.pair)}
            onCheck={setChecked}
            onOpen={onOpen}
          />
        </RowGroupItem>
      )
    }
    const uncheckedPairs = item.pairs.filter((pair) => !isChecked(pair))
    return (
      <PairGroupHeading
        confidence={item.confidence}
        pairCount={item.pairs.length}
        checkedCount={item.pairs.length - uncheckedPairs.length}
        isExpanded={!collapsedGroups.includes(item.confidence)}
        onToggleExpanded={() => setCollapsedGroups(toggleValue(collapsedGroups, item.confidence))}
        onCheckAll={(value) => setChecked(item.pairs, value)}
        onKeepUnchecked={() => onKeepApart(uncheckedPairs)}
      />
    )
  }

  return (
    <FlashList
      data={listItems(pairs, collapsedGroups)}
      renderItem={renderItem}
      keyExtractor={(item) => (item.kind === 'pair' ? item.pair.id : item.confidence)}
      getItemType={(item) => item.kind}
      ListHeaderComponent={header}
      // Anchoring on a row would scroll past a group's heading when the group opens or empties.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
    />
  )
}
