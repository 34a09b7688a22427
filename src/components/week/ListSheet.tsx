import { FlashList } from '@shopify/flash-list'
import { Fragment, type ReactElement, type ReactNode } from 'react'

import { AppText } from '@/components/shared/content/AppText'
import { RowGroup, RowGroupItem } from '@/components/shared/content/RowGroup'
import { ErrorState } from '@/components/shared/feedback/ErrorState'
import { SkeletonRows } from '@/components/shared/feedback/Skeleton'
import { Sheet } from '@/components/shared/overlays/Sheet'
import type { SheetControl } from '@/hooks/week/useSheetSelection'

type ListSheetProps<Item> = SheetControl & {
  title: string
  subtitle?: string
  /** Undefined while they load. */
  items: Item[] | undefined
  /** The query that reads `items`, for its error. */
  query?: { error: Error | null; refetch: () => unknown }
  getKey: (item: Item) => string
  renderItem: (item: Item) => ReactElement
  emptyMessage?: string
  footer?: ReactNode
  onEndReached?: () => void
}

const MAX_SHORT_LIST_LENGTH = 6

/** Lists what is behind a figure. */
export function ListSheet<Item>(props: ListSheetProps<Item>) {
  const { items, query, getKey, renderItem, emptyMessage, onEndReached, ...sheetProps } = props

  // A sheet that loads its items stays tall, so that it does not jump when they arrive.
  const isShort = !query && items !== undefined && items.length <= MAX_SHORT_LIST_LENGTH

  function renderContent() {
    if (query?.error) return <ErrorState error={query.error} onRetry={query.refetch} />
    if (!items) return <SkeletonRows />
    if (items.length === 0) {
      return <AppText color="textSecondary">{emptyMessage ?? 'Nobody here right now.'}</AppText>
    }
    if (isShort) {
      return (
        <RowGroup>
          {items.map((item) => (
            <Fragment key={getKey(item)}>{renderItem(item)}</Fragment>
          ))}
        </RowGroup>
      )
    }
    return (
      <FlashList
        key={props.title}
        data={items}
        keyExtractor={getKey}
        onEndReached={onEndReached}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
            {renderItem(item)}
          </RowGroupItem>
        )}
      />
    )
  }

  return (
    <Sheet {...sheetProps} isScrollable={isShort}>
      {renderContent()}
    </Sheet>
  )
}
